import { readFileSync } from 'node:fs';
import { addDays } from '../../../src/domain/dates.js';

const SCENE_DIRECTORY = new URL('../../../assets/scenes/', import.meta.url);

async function drawJpeg(svg) {
  const image = new Image(2400, 1800);
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

/** Resolves with the data URI of a 2,400 x 1,800 JPEG of the phase's landscape. */
export function createPhotoUri({ page }, phase) {
  return page.evaluate(
    drawJpeg,
    readFileSync(new URL(`${phase}-light.svg`, SCENE_DIRECTORY), 'utf8')
  );
}

async function saveEntries({ userId, entries }) {
  const { adapters, createJournalRepository } = globalThis.preview;
  const repository = createJournalRepository({ adapters, userId });
  for (const { photoUris, isDraft, ...values } of entries) {
    const id = crypto.randomUUID();
    const photoIds = [];
    for (const sourceUri of photoUris) {
      photoIds.push(await repository.importPhoto({ entryId: id, sourceUri }));
    }
    await (isDraft ? repository.saveDraft : repository.saveEntry)({ ...values, id, photoIds });
  }
}

/**
 * Stores entries of the form `{ ageInDays, photos?: phase[], isDraft?, ...content }`.
 * The app shows them once the page is reloaded.
 */
export async function seedJournal(app, entryList) {
  await app.findControl('Journal', 'tab').waitFor();
  const entries = [];
  for (const { ageInDays, photos = [], ...values } of entryList) {
    const photoUris = await Promise.all(photos.map(phase => createPhotoUri(app, phase)));
    entries.push({ ...values, photoUris, entryDate: addDays(app.today, -ageInDays) });
  }
  await app.page.evaluate(saveEntries, { userId: app.account.user.id, entries });
}
