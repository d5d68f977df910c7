import { ENERGY_LABELS, PHASE_LABELS } from '../labels.js';

function isCoveredBy(practice, { phase, energy }) {
  return (
    practice.status === 'published' &&
    !practice.isPremium &&
    practice.phases.includes(phase) &&
    practice.energyFit.includes(energy)
  );
}

/** Lists the coverage entries that replacing `storedPractice` with `nextPractice` would empty. */
export function listEmptiedEntries({ coverage, storedPractice, nextPractice }) {
  return coverage.filter(
    entry =>
      entry.freeCount === 1 &&
      isCoveredBy(storedPractice, entry) &&
      !isCoveredBy(nextPractice, entry)
  );
}

/** Returns "Luteal, low energy". */
export function formatCoveragePair({ phase, energy }) {
  return `${PHASE_LABELS[phase]}, ${ENERGY_LABELS[energy].toLowerCase()} energy`;
}
