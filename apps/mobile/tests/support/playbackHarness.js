import { createFakeAudio } from '../../dev/fakes/audio.js';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createFakeSpeech } from '../../dev/fakes/speech.js';
import { createPlaybackController } from '../../src/services/playback/playbackController.js';
import { createRecordingCache } from '../../src/services/playback/recordingCache.js';
import { createPractice } from './practiceFixtures.js';

const STATUS_INTERVAL_MS = 250;

/** Returns a controller on fake adapters. The caller enables Jest's fake timers. */
export function createPlaybackHarness(practice = createPractice()) {
  const audio = createFakeAudio();
  const speech = createFakeSpeech();
  const fileSystem = createFakeFileSystem();
  const haptics = { trigger: jest.fn() };
  const onSessionEnd = jest.fn();
  const controller = createPlaybackController({
    practice,
    phase: 'follicular',
    adapters: { audio, speech, haptics, clock: { now: () => Date.now() } },
    recordingCache: createRecordingCache({ fileSystem, userId: 'user-1' }),
    onSessionEnd,
  });

  const flushPromises = () => jest.advanceTimersByTimeAsync(0);

  return {
    audio,
    speech,
    fileSystem,
    haptics,
    onSessionEnd,
    controller,
    flushPromises,
    async play() {
      controller.play();
      await flushPromises();
    },
    /** Lets time pass with status events only, as on a locked Android phone, where timers stop. */
    advanceAudio(elapsedSec) {
      for (let elapsedMs = 0; elapsedMs < elapsedSec * 1000; elapsedMs += STATUS_INTERVAL_MS) {
        jest.setSystemTime(Date.now() + STATUS_INTERVAL_MS);
        audio.getLockScreenPlayer()?.advance(STATUS_INTERVAL_MS / 1000);
      }
    },
    async startCall() {
      audio.startInterruption();
      await flushPromises();
    },
    async endCall() {
      audio.endInterruption();
      await flushPromises();
    },
    /** @param {'play' | 'pause'} command */
    async sendRemoteCommand(command, player = audio.getLockScreenPlayer()) {
      player[command]();
      await flushPromises();
    },
    countBells: () => audio.players.filter(player => player.source.soundName === 'bell').length,
  };
}
