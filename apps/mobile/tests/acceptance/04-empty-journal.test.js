import { screen, waitFor, within } from '@testing-library/react-native';
import { enterText } from '../support/interactions.js';
import { decodePhotoUri } from '../support/journal.js';
import {
  choosePhotos,
  findButton,
  launchEditor,
  launchJournal,
  saveNote,
  takePhoto,
} from '../support/journalScreens.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

test('a new user sees the empty message and the lock note', async () => {
  await launchJournal(server);

  expect(await screen.findByText('Your first note can be one word.')).toBeOnTheScreen();
  expect(screen.getByText(/cannot be read after a reinstall or on a new phone/)).toBeOnTheScreen();
});

test('an entry with text and two photos appears in the list', async () => {
  const phone = await launchEditor(server);

  await enterText('Your note', 'Walked to the ridge.');
  await choosePhotos(phone, ['ridge']);
  await takePhoto(phone, 'sunrise');
  await saveNote();

  const card = await findButton('Today, Day 11 · Follicular, Walked to the ridge., 2 photos');
  await waitFor(() => {
    const thumbnails = within(card).getAllByTestId('photo-thumbnail', {
      includeHiddenElements: true,
    });
    const photos = thumbnails.map(image => decodePhotoUri(image.props.source[0].uri));
    expect(photos).toEqual(['ridge', 'sunrise']);
  });
});
