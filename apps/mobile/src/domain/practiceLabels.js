import { ENERGY_LEVELS } from './constants.js';
import { ENERGY_LABELS, PRACTICE_TYPE_LABELS } from './labels.js';

/** Returns "Legs up the wall" for 'legs-up-the-wall'. */
export function formatPoseName(poseName) {
  return poseName[0].toUpperCase() + poseName.slice(1).replaceAll('-', ' ');
}

/** Returns "Yoga · 12 min". */
export function formatPracticeLength(practice) {
  return `${PRACTICE_TYPE_LABELS[practice.type]} · ${practice.durationMin} min`;
}

/** Returns "High energy", "Low or steady" or "Any energy". */
export function formatEnergyFit(energyFit) {
  const labels = ENERGY_LEVELS.filter(level => energyFit.includes(level)).map(
    level => ENERGY_LABELS[level]
  );
  if (labels.length === 1) return `${labels[0]} energy`;
  return labels.length === 2 ? `${labels[0]} or ${labels[1].toLowerCase()}` : 'Any energy';
}

/** Returns "Yoga · 12 min · High energy". */
export function formatPracticeDetails(practice) {
  // No-break spaces move the energy to the next line as a whole on a narrow phone.
  const energyFit = formatEnergyFit(practice.energyFit).replaceAll(' ', '\u00A0');
  return `${formatPracticeLength(practice)} · ${energyFit}`;
}

/** Returns "in 4, out 6", or "in 4, hold 2, out 6, rest 2". */
export function formatBreathPattern({ inhaleSec, holdSec, exhaleSec, restSec }) {
  return Object.entries({ in: inhaleSec, hold: holdSec, out: exhaleSec, rest: restSec })
    .filter(([, durationSec]) => durationSec > 0)
    .map(([label, durationSec]) => `${label} ${durationSec}`)
    .join(', ');
}
