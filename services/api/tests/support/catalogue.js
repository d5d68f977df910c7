import { randomUUID } from 'node:crypto';
import { insertMissingItems } from '../../src/db/catalogue.js';

const DEFAULT_ITEMS = {
  practices: {
    type: 'breathing',
    title: 'Even breath',
    durationMin: 3,
    phases: ['luteal'],
    energyFit: ['low'],
    steps: [{ title: 'Breathe', text: 'In and out.', durationSec: 180 }],
  },
  hints: { phase: 'luteal', text: 'You may like a slower evening.' },
  prompts: { phase: 'luteal', text: 'What could wait?' },
};

/** Inserts a published item and resolves with its id. */
export async function insertCatalogueItem(app, tableName, overrides) {
  const item = { ...DEFAULT_ITEMS[tableName], id: randomUUID(), status: 'published', ...overrides };
  await insertMissingItems(app.database, tableName, [item]);
  return item.id;
}
