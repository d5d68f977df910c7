import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { press } from '../../support/interactions.js';
import { decodePhotoUri } from '../../support/journal.js';
import {
  choosePhotos,
  findButton,
  launchEditor,
  listStoredEntries,
  openStoredJournal,
  saveNote,
  takePhoto,
  waitForEditorToClose,
} from '../../support/journalScreens.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

const listFileUris = phone => [...phone.adapters.fileSystem.files.keys()];

async function listStoredPhotos(phone) {
  const [{ id: entryId, photoIds }] = await listStoredEntries(phone);
  const uris = photoIds.map(photoId =>
    openStoredJournal(phone).readPhotoUri({ entryId, photoId, variant: 'full' })
  );
  return (await Promise.all(uris)).map(decodePhotoUri);
}

test('stores library and camera photos in the order they were added', async () => {
  const phone = await launchEditor(server);

  await choosePhotos(phone, ['ridge', 'river']);
  await takePhoto(phone, 'balcony');
  await saveNote();

  expect(await listStoredPhotos(phone)).toEqual(['ridge', 'river', 'balcony']);
});

describe('with five photos chosen', () => {
  const FIVE_PHOTOS = ['1', '2', '3', '4', '5'];

  test('adds four and offers no more', async () => {
    await choosePhotos(await launchEditor(server), FIVE_PHOTOS);

    await findButton('Photo 4 of 4');
    expect(screen.getByText('A note can hold 4 photos.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose photos' })).not.toBeOnTheScreen();
  });

  test('deletes every pick', async () => {
    const phone = await launchEditor(server);

    await choosePhotos(phone, FIVE_PHOTOS);

    await findButton('Photo 4 of 4');
    expect(listFileUris(phone).filter(uri => uri.includes('/cache/'))).toEqual([]);
  });
});

describe('while a photo is being encrypted', () => {
  beforeEach(async () => {
    const phone = await launchEditor(server);
    jest.spyOn(phone.adapters.imageProcessor, 'createJpeg').mockReturnValue(new Promise(() => {}));
    await choosePhotos(phone, ['ridge']);
  });

  test('shows progress', () => {
    expect(screen.getByRole('progressbar', { name: 'Encrypting photo' })).toBeOnTheScreen();
  });

  test('disables Save', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('disables keeping a draft, which would omit the photo', async () => {
    await press('Good', 'radio');

    await press('Close');

    expect(screen.getByRole('button', { name: 'Keep as a draft' })).toBeDisabled();
  });
});

test('says when a photo cannot be added, and adds the others', async () => {
  const phone = await launchEditor(server);
  jest
    .spyOn(phone.adapters.imageProcessor, 'createJpeg')
    .mockRejectedValueOnce(new Error('decode'));

  await choosePhotos(phone, ['not an image', 'river']);

  expect(await screen.findByText(/That photo could not be added/)).toBeOnTheScreen();
  expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
});

test('discarding a note deletes its photos', async () => {
  const phone = await launchEditor(server);
  await choosePhotos(phone, ['ridge']);
  await findButton('Photo 1 of 1');

  await press('Close');
  await press('Discard note');

  await waitForEditorToClose();
  expect(listFileUris(phone)).toEqual([]);
});

test('a launch deletes a pick that a crash left behind', async () => {
  const phone = await launchEditor(server, {
    beforeLaunch: ({ adapters }) =>
      adapters.fileSystem.writeFile('file:///cache/Camera/1.jpg', 'plain'),
  });

  expect(listFileUris(phone)).toEqual([]);
});

test.each([
  ['camera', 'Take a photo', 'Camera access is off'],
  ['photoLibrary', 'Choose photos', 'Photo access is off'],
])('explains a denied %s and links to the settings', async (adapterName, label, expectedTitle) => {
  const { adapters } = await launchEditor(server);
  adapters[adapterName].isDenied = true;

  await press(label);
  await screen.findByText(expectedTitle);
  await press('Open settings');

  expect(adapters.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('says when the camera does not start', async () => {
  const { adapters } = await launchEditor(server);
  adapters.camera.isAvailable = false;

  await press('Take a photo');

  expect(await screen.findByText(/The camera is not available/)).toBeOnTheScreen();
});

describe('viewer', () => {
  async function launchViewer() {
    const phone = await launchEditor(server);
    await choosePhotos(phone, ['ridge', 'river']);
    await press('Photo 2 of 2');
    return phone;
  }

  test('opens on the photo that was pressed', async () => {
    await launchViewer();

    expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('shows every decrypted photo with the image cache off', async () => {
    await launchViewer();
    await screen.findAllByTestId('photo-thumbnail', { includeHiddenElements: true });

    const cachePolicies = screen.UNSAFE_getAllByType(Image).map(image => image.props.cachePolicy);

    expect(new Set(cachePolicies)).toEqual(new Set(['none']));
  });

  test('removes the photo on display', async () => {
    const phone = await launchViewer();

    await press('Show photo 1');
    await press('Remove photo');
    await press('Remove');
    await saveNote();

    expect(await listStoredPhotos(phone)).toEqual(['river']);
  });
});
