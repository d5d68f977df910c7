import { createFakeFileSystem } from '../../../../dev/fakes/fileSystem.js';
import { createRecordingCache } from '../../../../src/services/playback/recordingCache.js';
import { createPractice } from '../../../support/practiceFixtures.js';

const practice = createPractice({ audioUrl: 'https://audio.example/flow.MP3?version=1' });

let fileSystem;
let cache;

/** Resolves the URI and waits for the download that this starts. */
async function resolveAndDownload(recordedPractice) {
  fileSystem.remoteFiles.set(recordedPractice.audioUrl, new Uint8Array([1, 2]));
  const uri = await cache.resolveUri(recordedPractice);
  await new Promise(resolve => setTimeout(resolve));
  return uri;
}

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  cache = createRecordingCache({ fileSystem, userId: 'user-1' });
});

test('streams a recording the first time', async () => {
  expect(await resolveAndDownload(practice)).toBe(practice.audioUrl);
});

test("returns a file in the user's directory afterwards, with the URL's extension", async () => {
  await resolveAndDownload(practice);

  expect(await cache.resolveUri(practice)).toMatch(
    /^file:\/\/\/cache\/user-1\/recordings\/.+\.mp3$/
  );
});

test('replaces the file when the URL changes', async () => {
  const updatedPractice = { ...practice, audioUrl: 'https://audio.example/new.m4a' };
  await resolveAndDownload(practice);
  await resolveAndDownload(updatedPractice);

  expect([...fileSystem.files.keys()]).toEqual([await cache.resolveUri(updatedPractice)]);
});

test('streams again after a failed download', async () => {
  await cache.resolveUri(practice);
  await new Promise(resolve => setTimeout(resolve));

  expect(await resolveAndDownload(practice)).toBe(practice.audioUrl);
});

test('runs one download of a file at a time', async () => {
  const downloadFile = jest.spyOn(fileSystem, 'downloadFile');

  await Promise.all([resolveAndDownload(practice), resolveAndDownload(practice)]);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});
