import { addDays } from './dates.js';
import { hashText } from './hash.js';
import { isPracticeLocked } from './practiceAccess.js';

const RECENT_DAY_COUNT = 3;

/** Returns the item that ranks first on `date`, whatever the order of `items`, or null. */
export function pickByDate(items, date) {
  let bestItem = null;
  let bestRank = Infinity;
  for (const item of items) {
    const rank = hashText(`${date}/${item.id}`);
    if (rank < bestRank || (rank === bestRank && item.id < bestItem.id)) {
      bestItem = item;
      bestRank = rank;
    }
  }
  return bestItem;
}

// Sessions on `date` itself are excluded, so completing the pick does not replace it.
function collectRecentPracticeIds(sessions, date) {
  const firstDate = addDays(date, -RECENT_DAY_COUNT);
  const recentSessions = sessions.filter(
    session => session.completed && session.localDate >= firstDate && session.localDate < date
  );
  return new Set(recentSessions.map(session => session.practiceId));
}

/**
 * Returns the practice of the day, or null when no open, published practice fits `phase`.
 * Without a candidate, recency is relaxed first and energy second.
 *
 * @param {object} options
 * @param {import('../api/schema').components['schemas']['Practice'][]} options.practices
 * @param {string} options.date 'YYYY-MM-DD'
 * @param {string | null} options.phase null (paused, or no estimate) accepts every phase
 * @param {string | null} options.energy null accepts every energy level
 * @param {boolean} options.hasPremiumAccess
 * @param {{ practiceId: string, localDate: string, completed: boolean }[]} options.sessions
 */
export function pickDailyPractice({ practices, date, phase, energy, hasPremiumAccess, sessions }) {
  const phaseMatches = practices.filter(
    practice =>
      practice.status === 'published' &&
      !isPracticeLocked(practice, hasPremiumAccess) &&
      (!phase || practice.phases.includes(phase))
  );
  const energyMatches = phaseMatches.filter(
    practice => !energy || practice.energyFit.includes(energy)
  );
  const candidates = energyMatches.length > 0 ? energyMatches : phaseMatches;

  const recentIds = collectRecentPracticeIds(sessions, date);
  const nonRecentCandidates = candidates.filter(practice => !recentIds.has(practice.id));
  return pickByDate(nonRecentCandidates, date) ?? pickByDate(candidates, date);
}

/**
 * Returns a hint for `phase` and `energy`, else a general hint (one without an energy level) for
 * `phase`, else null. A null `phase` gives a general hint of any phase.
 */
export function pickDailyHint({ hints, date, phase, energy }) {
  const phaseMatches = hints.filter(
    hint => hint.status === 'published' && (!phase || hint.phase === phase)
  );
  const energyMatches = phase && energy ? phaseMatches.filter(hint => hint.energy === energy) : [];
  const generalHints = phaseMatches.filter(hint => !hint.energy);
  return pickByDate(energyMatches, date) ?? pickByDate(generalHints, date);
}
