import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudio } from '../../../src/adapters/audio.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METADATA = { title: 'Yoga', artist: 'Ritu' };

let nativePlayer;
let subscription;

function readStatus(nativeStatus) {
  const onStatus = jest.fn();
  createAudio().createPlayer({ source: { uri: 'file:///a.m4a' }, onStatus });
  nativePlayer.addListener.mock.calls[0][1]({ didJustFinish: false, ...nativeStatus });
  return onStatus.mock.calls[0][0];
}

beforeEach(() => {
  subscription = { remove: jest.fn() };
  nativePlayer = {
    paused: true,
    addListener: jest.fn(() => subscription),
    setActiveForLockScreen: jest.fn(),
    seekTo: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
});

test('configures playback for the silent switch and the locked screen', async () => {
  await createAudio().configureSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('shows lock-screen controls without a scrub bar for a loop', () => {
  createAudio().createPlayer({
    source: { soundName: 'luteal' },
    isLooping: true,
    lockScreenMetadata: METADATA,
  });

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, METADATA, {
    isLiveStream: true,
    showSeekBackward: false,
  });
});

test('leaves the lock screen alone without metadata', () => {
  createAudio().createPlayer({ source: { soundName: 'bell' } });

  expect(nativePlayer.setActiveForLockScreen).not.toHaveBeenCalled();
});

test('seeks in seconds with zero tolerance', () => {
  createAudio()
    .createPlayer({ source: { uri: 'file:///a.m4a' } })
    .seekTo(225);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(225, 0, 0);
});

test.each([
  ['iOS', { playing: false, isBuffering: true }, false],
  ['Android', { playing: true, isBuffering: true }, true],
])('reports buffering on %s as playing, not as a pause', (platform, nativeStatus, isPaused) => {
  nativePlayer.paused = isPaused;

  expect(readStatus(nativeStatus)).toMatchObject({ isPlaying: true, isBuffering: true });
});

test('reports a source whose length is not yet known as buffering', () => {
  expect(readStatus({ playing: true, isBuffering: false, duration: 0 }).isBuffering).toBe(true);
});

test('reports an interruption as a pause', () => {
  expect(readStatus({ playing: false, isBuffering: false }).isPlaying).toBe(false);
});

test('reads the playing state from the native player, without a status event', () => {
  const player = createAudio().createPlayer({ source: { soundName: 'bell' } });
  nativePlayer.paused = false;

  expect(player.isPlayingNow()).toBe(true);
});

test('reports a native error as a failure', () => {
  expect(readStatus({ playing: false, error: 'Source error' }).hasFailed).toBe(true);
});

test('unsubscribes before it frees the native player', () => {
  createAudio()
    .createPlayer({ source: { soundName: 'bell' } })
    .release();

  expect(subscription.remove.mock.invocationCallOrder[0]).toBeLessThan(
    nativePlayer.release.mock.invocationCallOrder[0]
  );
});
