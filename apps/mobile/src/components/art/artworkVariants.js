import { phasePalettes, skinTones } from '../../../styles/colors.js';
import { hashText } from '../../domain/hash.js';

/** Returns `preferredPhase` when `practice` belongs to it, else the practice's first phase. */
export function getArtworkPhase(practice, preferredPhase) {
  return practice.phases.includes(preferredPhase) ? preferredPhase : practice.phases[0];
}

/** Covers use the light palette in both schemes: hair and leggings vanish on a night sky. */
export function getCoverPalette(phase) {
  return phasePalettes[phase].light;
}

/** Keyed by title, which is the same in every database, so a practice always keeps its variant. */
export function pickVariant(variants, practice) {
  return variants[hashText(practice.title) % variants.length];
}

export function getSkinTone(practice) {
  return pickVariant(skinTones, practice);
}
