import { STALL_TIMEOUT_MS } from '../../../../src/services/playback/audioTrack.js';
import { createPlaybackHarness } from '../../../support/playbackHarness.js';
import { createPractice } from '../../../support/practiceFixtures.js';

const RECORDING_URL = 'https://audio.example/flow.mp3';

let harness;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  harness = createPlaybackHarness(createPractice({ audioUrl: RECORDING_URL }));
  controller = harness.controller;
});
afterEach(() => jest.useRealTimers());

describe('a recording that loads', () => {
  let player;

  beforeEach(async () => {
    harness.audio.recordingDurations.set(RECORDING_URL, 300);
    await harness.play();
    player = harness.audio.getLockScreenPlayer();
  });

  test('sets the length of the timeline', () => {
    expect(controller.getSnapshot().timeline.durationSec).toBe(300);
  });

  test('is followed when the lock screen seeks', () => {
    player.seekTo(200);
    player.emitStatus();

    expect(controller.getSnapshot()).toMatchObject({ positionSec: 200, stepIndex: 2 });
  });

  test('has a position from before a seek ignored', () => {
    harness.advanceAudio(100);
    controller.rewind();
    player.emitStatus({ positionSec: 100.25 });

    expect(controller.getSnapshot().positionSec).toBe(85);
  });

  test('finishes when it stops at its end without an end event', () => {
    player.emitStatus({ isPlaying: false, positionSec: 299.9 });

    expect(controller.getSnapshot().status).toBe('finished');
  });

  test('plays without the bell or the voice', () => {
    harness.advanceAudio(40);

    expect([harness.countBells(), harness.speech.spokenTexts]).toEqual([0, []]);
  });

  test('gives way to the timed steps when it stalls', async () => {
    harness.advanceAudio(20);
    player.emitStatus({ isBuffering: true });
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + 5000);

    expect(controller.getSnapshot()).toMatchObject({ audioStatus: 'failed', positionSec: 25 });
  });

  test('gives way to the timed steps when the audio session is refused', () => {
    controller.pause();
    player.play = () => {
      throw new Error('Session activation failed');
    };
    controller.play();

    expect(controller.getSnapshot()).toMatchObject({ audioStatus: 'failed', isAdvancing: true });
  });
});

describe('a recording that cannot load', () => {
  beforeEach(() => harness.play());

  test('leaves the steps timed', async () => {
    await jest.advanceTimersByTimeAsync(61000);

    expect(controller.getSnapshot()).toMatchObject({ audioStatus: 'failed', stepIndex: 1 });
  });

  test('takes the position from timestamps when timers were suspended', async () => {
    jest.setSystemTime(Date.now() + 120000);
    await jest.advanceTimersByTimeAsync(100);

    expect(controller.getSnapshot().positionSec).toBeCloseTo(120.1);
  });

  test('still completes the session', async () => {
    await jest.advanceTimersByTimeAsync(600000);

    expect(harness.onSessionEnd).toHaveBeenCalledWith(expect.objectContaining({ completed: true }));
  });

  test('joins at the current position after a successful retry', async () => {
    await jest.advanceTimersByTimeAsync(30000);
    harness.audio.recordingDurations.set(RECORDING_URL, 600);
    controller.retryAudio();
    await harness.flushPromises();

    expect(harness.audio.getLockScreenPlayer()).toMatchObject({ positionSec: 30, isPlaying: true });
  });
});

test('removes a cached file that the player cannot read', async () => {
  harness.fileSystem.remoteFiles.set(RECORDING_URL, new Uint8Array([1]));
  harness.audio.recordingDurations.set(RECORDING_URL, 600);
  await harness.play();
  expect(harness.fileSystem.files.size).toBe(1);

  controller.close();
  await harness.play();

  expect(harness.fileSystem.files.size).toBe(0);
});
