import { getDayDifference, getYear } from './dates.js';
import { createExcerpt } from './journalSearch.js';
import { formatCount } from './labels.js';
import { getMoodLabel } from './moods.js';

export const UNREADABLE_ENTRY_TEXT = 'This note cannot be read';

const isSameYear = (date, today) => getYear(date) === getYear(today);

/** Describes an entry or draft in one line: by its text, or without one by whatever it holds. */
export function summariseEntry(entry) {
  if (entry.status === 'damaged' || entry.status === 'keyLost') return UNREADABLE_ENTRY_TEXT;
  const { text, mood, tags, photoIds } = entry;
  const photoCountText = photoIds.length > 0 && formatCount(photoIds.length, 'photo');
  const details = [getMoodLabel(mood), ...tags, photoCountText].filter(Boolean);
  return createExcerpt(text) || details.join(', ') || 'Nothing written yet';
}

/** Returns "Today", "Yesterday", "Monday 8 March" ("8 March" if `isShort`) or "8 March 2025". */
export function formatEntryDate(date, { today, formatters, isShort = false }) {
  const ageInDays = getDayDifference(date, today);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (!isSameYear(date, today)) return formatters.formatFullDate(date);
  return isShort ? formatters.formatDayMonth(date) : formatters.formatWeekdayDate(date);
}

/** Returns "March", or "March 2025" in another year. */
export function formatEntryMonth(date, { today, formatters }) {
  return isSameYear(date, today) ? formatters.formatMonth(date) : formatters.formatMonthYear(date);
}
