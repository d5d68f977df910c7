import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createPhotoUri } from './support/journal.mjs';
import { startPreview } from './support/preview.mjs';

const LOCATION_MARKER = 'GPSLatitude=51.5072';
const JPEG_START_LENGTH = 2;

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

const decodeDataUri = uri => Buffer.from(uri.split(',')[1], 'base64');

function addLocationSegment(jpeg) {
  const payload = Buffer.from(`http://ns.adobe.com/xap/1.0/\0${LOCATION_MARKER}`);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_LENGTH),
    header,
    payload,
    jpeg.subarray(JPEG_START_LENGTH),
  ]);
}

describe('a 2,400 px library photo, saved and reopened after a reload', () => {
  let storedPhoto;

  before(async () => {
    const app = await preview.openApp();
    await app.openTab('Journal');
    await app.press('Write a note');
    const buffer = addLocationSegment(decodeDataUri(await createPhotoUri(app, 'luteal')));
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.press('Choose photos');
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await app.findControl('Photo 1 of 1').waitFor();
    await app.press('Save');
    await app.waitForText('Note saved');

    await app.page.reload();
    await app.openTab('Journal');
    await app.press(/1 photo$/);
    await app.press('Photo 1 of 1');
    storedPhoto = await app.page.getByAltText('Photo 1 of 1').evaluate(async image => {
      await image.decode();
      return { uri: image.src, size: [image.naturalWidth, image.naturalHeight] };
    });
  });

  test('is reduced to 1,440 px', () => {
    assert.deepEqual(storedPhoto.size, [1440, 1080]);
  });

  test('has lost its location', () => {
    assert.equal(decodeDataUri(storedPhoto.uri).includes(LOCATION_MARKER), false);
  });
});
