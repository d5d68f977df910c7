import { pickByDate } from './dailyPick.js';
import { isPracticeLocked } from './practiceAccess.js';

function compareItems(first, second) {
  return (
    Number(first.isLocked) - Number(second.isLocked) ||
    first.practice.durationMin - second.practice.durationMin ||
    (first.practice.title < second.practice.title ? -1 : 1)
  );
}

/**
 * Returns the library's rows: a featured open practice that changes with `date`, then the other
 * open ones from short to long, then the locked ones.
 *
 * @param {object} options
 * @param {{ type: string | null, phase: string | null, isFavouritesOnly: boolean }} options.filter
 *   null accepts every value
 * @param {Set<string>} options.favouriteIds
 * @returns {{ practice: object, isFeatured: boolean, isLocked: boolean, isFavourite: boolean,
 *   isDone: boolean }[]}
 */
export function listLibraryItems({
  practices,
  filter,
  date,
  hasPremiumAccess,
  favouriteIds,
  sessions,
}) {
  const matches = practices.filter(
    practice =>
      (!filter.type || practice.type === filter.type) &&
      (!filter.phase || practice.phases.includes(filter.phase)) &&
      (!filter.isFavouritesOnly || favouriteIds.has(practice.id))
  );
  const openMatches = matches.filter(practice => !isPracticeLocked(practice, hasPremiumAccess));
  // The suffix gives a different ranking from the practice of the day, which Today already shows.
  const featuredPractice = pickByDate(openMatches, `${date}/featured`);
  const doneIds = new Set(
    sessions.filter(session => session.completed).map(session => session.practiceId)
  );

  const items = matches.map(practice => ({
    practice,
    isFeatured: practice === featuredPractice,
    isLocked: isPracticeLocked(practice, hasPremiumAccess),
    isFavourite: favouriteIds.has(practice.id),
    isDone: doneIds.has(practice.id),
  }));
  return items.sort(
    (first, second) =>
      Number(second.isFeatured) - Number(first.isFeatured) || compareItems(first, second)
  );
}
