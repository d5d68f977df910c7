import { waitFor } from '@testing-library/react-native';
import nacl from 'tweetnacl';
import { enterText } from '../support/interactions.js';
import {
  choosePhotos,
  findButton,
  launchEditor,
  openStoredJournal,
  saveNote,
  takePhoto,
} from '../support/journalScreens.js';
import {
  dumpDatabase,
  findMarker,
  recordConsole,
  recordStorageWrites,
} from '../support/markerSearch.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

const MARKER = 'MarmaladeHarbour7391Quince';

afterEach(() => jest.restoreAllMocks());

// Leaving and re-entering the foreground persists the store and starts a sync.
async function persistAndSync(phone) {
  const countSyncs = () => phone.network.requests.filter(({ url }) => url === '/v1/sync').length;
  const previousCount = countSyncs();
  await phone.setAppState('background');
  await phone.setAppState('active');
  await waitFor(() => expect(countSyncs()).toBeGreaterThan(previousCount));
}

/** Drafts, saves and searches for a marked entry, and returns every location that could hold it. */
async function writeMarkedEntry() {
  const listConsoleCalls = recordConsole();
  const phone = await launchEditor(server);
  const { storage, secureStorage, fileSystem, crashReporter } = phone.adapters;
  const listStorageWrites = recordStorageWrites(storage);

  await enterText('Your note', `Dear diary: ${MARKER}.`);
  await choosePhotos(phone, [`library ${MARKER}`]);
  await takePhoto(phone, `camera ${MARKER}`);
  await findButton('Photo 2 of 2');
  await persistAndSync(phone);
  await saveNote();
  await enterText('Search your notes', MARKER);
  await findButton(/Dear diary/);
  await persistAndSync(phone);

  const locations = {
    storage: storage.values,
    draftWrites: listStorageWrites().filter(([key]) => key.includes('/draft/')),
    allStorageWrites: listStorageWrites(),
    secureStorage: secureStorage.values,
    files: [...fileSystem.files].map(([uri, bytes]) => [
      uri,
      Buffer.from(bytes).toString('latin1'),
    ]),
    requests: phone.network.requests.map(({ url, params, headers, data }) => [
      url,
      params,
      headers,
      data,
    ]),
    appLog: listConsoleCalls(),
    crashReports: crashReporter.listErrors(),
    serverLog: await server.readLogLines(),
    database: await dumpDatabase(server),
  };
  return { phone, locations };
}

test('no plaintext is in storage, files, requests, logs or the database', async () => {
  const { locations } = await writeMarkedEntry();

  expect(findMarker(MARKER, locations)).toEqual([]);
});

test('the search finds the plaintext when the cipher is bypassed', async () => {
  const returnInput = bytes => bytes;
  const bypassedCipher = Object.assign(jest.spyOn(nacl, 'secretbox'), { open: returnInput });
  bypassedCipher.mockImplementation(returnInput);

  const { locations } = await writeMarkedEntry();

  expect(findMarker(MARKER, locations)).toEqual([
    'storage',
    'draftWrites',
    'allStorageWrites',
    'files',
  ]);
});

test('the search covers the requests, the server log and the database', async () => {
  const { phone, locations } = await writeMarkedEntry();

  expect(findMarker('/v1/sync', locations)).toEqual(['requests', 'serverLog']);
  expect(findMarker(phone.account.user.email, locations)).toContain('database');
});

test('the key is in the secure store only', async () => {
  const { phone, locations } = await writeMarkedEntry();

  const key = await phone.adapters.secureStorage.getItem(
    `ritu.${phone.account.user.id}.journalKey`
  );

  expect(findMarker(key, locations)).toEqual(['secureStorage']);
});

test('the server holds no row and receives no request for the entry', async () => {
  const { phone, locations } = await writeMarkedEntry();
  const { database, requests } = locations;

  const [entry] = (await openStoredJournal(phone).listEntries()).entries;

  expect(findMarker(entry.id, { database, requests })).toEqual([]);
  expect(Object.keys(database).filter(name => /journal|entries|photo/.test(name))).toEqual([]);
});
