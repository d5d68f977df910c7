import { formatPracticeDetails } from '../../domain/practiceLabels.js';

/** Returns the spoken label of a row from `listLibraryItems`, in the order of its visible text. */
export function formatItemLabel({ practice, isDone, isLocked }) {
  return [
    practice.title,
    isLocked && 'Plus',
    formatPracticeDetails(practice),
    isDone && 'done',
    isLocked && 'locked',
  ]
    .filter(Boolean)
    .join(', ');
}
