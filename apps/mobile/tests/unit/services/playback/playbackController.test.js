import { createPlaybackHarness } from '../../../support/playbackHarness.js';
import { createPractice } from '../../../support/practiceFixtures.js';

const RECORDING_URL = 'https://audio.example/flow.mp3';
const START_TIME_MS = Date.parse('2026-03-11T08:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));
afterEach(() => jest.useRealTimers());

describe.each([
  ['the bundled loop', null],
  ['a recording', RECORDING_URL],
])('with %s', (name, audioUrl) => {
  let harness;
  let controller;

  beforeEach(async () => {
    harness = createPlaybackHarness(createPractice({ audioUrl }));
    controller = harness.controller;
    harness.audio.recordingDurations.set(RECORDING_URL, 600);
    await harness.play();
  });

  test('advances on status events alone', () => {
    harness.advanceAudio(75);

    expect(controller.getSnapshot()).toMatchObject({ positionSec: 75, stepIndex: 1 });
  });

  test('does not count time spent paused', async () => {
    harness.advanceAudio(10);
    controller.pause();
    await jest.advanceTimersByTimeAsync(60000);
    await harness.play();
    harness.advanceAudio(5);

    expect(controller.getSnapshot().positionSec).toBe(15);
  });

  test('stays paused at 4:00 when the system resumes its players after a call', async () => {
    harness.advanceAudio(240);
    await harness.startCall();
    await jest.advanceTimersByTimeAsync(180000);
    await harness.endCall();
    harness.advanceAudio(5);

    expect(controller.getSnapshot()).toMatchObject({ status: 'paused', positionSec: 240 });
  });

  test('leaves no player playing after a call', async () => {
    await harness.startCall();
    await harness.endCall();

    expect(harness.audio.players.filter(player => player.isPlaying)).toEqual([]);
  });

  test('resumes from the lock screen after a call', async () => {
    await harness.startCall();
    await harness.endCall();
    await harness.sendRemoteCommand('play');
    harness.advanceAudio(5);

    expect(controller.getSnapshot()).toMatchObject({ status: 'playing', positionSec: 5 });
  });

  test('stays paused after a call that follows a resume from the lock screen', async () => {
    await harness.sendRemoteCommand('pause');
    await harness.sendRemoteCommand('play');
    await harness.startCall();
    await harness.endCall();

    expect(controller.getSnapshot().status).toBe('paused');
  });

  test.each([
    [['pause'], false],
    [['pause', 'play'], true],
  ])('follows the commands %j that a headset sends to the probe', async (commands, isPlaying) => {
    const probePlayer = harness.audio.players.find(player => !player.lockScreenMetadata);
    for (const command of commands) await harness.sendRemoteCommand(command, probePlayer);

    expect(harness.audio.getLockScreenPlayer().isPlaying).toBe(isPlaying);
  });

  test('makes one player audible', () => {
    expect(harness.audio.players.filter(player => !player.isMuted)).toHaveLength(1);
  });

  test('does not count a call whose pause event arrives after it', async () => {
    harness.advanceAudio(240);
    await jest.advanceTimersByTimeAsync(900000);
    await harness.startCall();

    expect(Math.floor(controller.getSnapshot().positionSec)).toBe(240);
  });

  test('rewinds to 3:45 after a call at 4:00 and continues from there', async () => {
    harness.advanceAudio(240);
    await harness.startCall();
    controller.rewind();
    await harness.play();
    harness.advanceAudio(1);

    expect(controller.getSnapshot().positionSec).toBe(226);
  });

  test('rewinds from 0:05 to 0:00', () => {
    harness.advanceAudio(5);
    controller.rewind();

    expect(controller.getSnapshot().positionSec).toBe(0);
  });

  test('skips to the start of the next step', () => {
    controller.skipStep();

    expect(controller.getSnapshot()).toMatchObject({ positionSec: 60, stepIndex: 1 });
  });

  test('resumes from the lock screen', async () => {
    harness.advanceAudio(20);
    await harness.sendRemoteCommand('pause');
    await harness.sendRemoteCommand('play');
    harness.advanceAudio(5);

    expect(controller.getSnapshot()).toMatchObject({ status: 'playing', positionSec: 25 });
  });

  test('does not count time spent buffering', async () => {
    harness.advanceAudio(10);
    harness.audio.getLockScreenPlayer().emitStatus({ isBuffering: true });
    await jest.advanceTimersByTimeAsync(5000);

    expect(controller.getSnapshot()).toMatchObject({ audioStatus: 'loading', positionSec: 10 });
  });

  test('keeps the practice title off the lock screen', () => {
    expect(harness.audio.getLockScreenPlayer().lockScreenMetadata).toEqual({
      title: 'Yoga',
      artist: 'Ritu',
    });
  });

  test('mutes the track without stopping it when sound is turned off', () => {
    controller.setSettings({ isSoundEnabled: false, isVoiceEnabled: true });

    expect(harness.audio.getLockScreenPlayer()).toMatchObject({ isMuted: true, isPlaying: true });
  });

  test('reports exactly one completed session', () => {
    harness.advanceAudio(610);
    controller.skipStep();
    controller.close();

    expect(harness.onSessionEnd.mock.calls).toEqual([
      [{ startedAtMs: START_TIME_MS, completed: true }],
    ]);
  });

  test('finishes when the last step is skipped', () => {
    controller.seekToStep(2);
    controller.skipStep();

    expect(controller.getSnapshot().status).toBe('finished');
  });

  test('reports an uncompleted session when closed early', () => {
    harness.advanceAudio(30);
    controller.close();

    expect(harness.onSessionEnd.mock.calls).toEqual([
      [{ startedAtMs: START_TIME_MS, completed: false }],
    ]);
  });

  test('reports no session when closed before any progress', () => {
    controller.close();

    expect(harness.onSessionEnd).not.toHaveBeenCalled();
  });

  test('releases every player on close', () => {
    harness.advanceAudio(61);
    controller.close();

    expect(harness.audio.players.filter(player => !player.isReleased)).toEqual([]);
  });

  test('notifies subscribers once a second', () => {
    const listener = jest.fn();
    controller.subscribe(listener);
    harness.advanceAudio(10);

    expect(listener).toHaveBeenCalledTimes(10);
  });
});

test('plays the loop of the given phase', async () => {
  const { audio, play } = createPlaybackHarness();
  await play();

  expect(audio.getLockScreenPlayer().source).toEqual({ soundName: 'follicular' });
});

test('creates no player when closed while the audio session is being configured', async () => {
  const { audio, controller, flushPromises } = createPlaybackHarness();
  controller.play();
  controller.close();
  await flushPromises();

  expect(audio.players).toEqual([]);
});
