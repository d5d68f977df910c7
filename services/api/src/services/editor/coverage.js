import { ENERGY_LEVELS, PHASES } from '../../constants.js';
import { listFreePracticeFits } from '../../db/editorContent.js';

/** Counts the free, published practices for each of the 12 phase and energy pairs. */
export async function getCoverage({ database }) {
  const fits = await listFreePracticeFits(database);
  const items = PHASES.flatMap(phase =>
    ENERGY_LEVELS.map(energy => ({
      phase,
      energy,
      freeCount: fits.filter(fit => fit.phases.includes(phase) && fit.energyFit.includes(energy))
        .length,
    }))
  );
  return { items };
}
