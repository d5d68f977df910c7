import { formatEnergyFit, formatPracticeLength } from '../../domain/practiceLabels.js';

/** Returns "Yoga · 12 min · High energy". */
export function formatPracticeDetails(practice) {
  // No-break spaces move the energy to the next line as a whole on a narrow phone.
  const energyFit = formatEnergyFit(practice.energyFit).replaceAll(' ', '\u00A0');
  return `${formatPracticeLength(practice)} · ${energyFit}`;
}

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
