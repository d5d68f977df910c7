import { toZonedTime } from '../domain/zonedTime.js';
import { createPlaybackController } from '../services/playback/playbackController.js';
import { createRecordingCache } from '../services/playback/recordingCache.js';
import { selectTimeZone } from './deviceSlice.js';
import { savePracticeSession } from './memberEdits.js';

/** Returns an idle playback controller that saves its session to this store when it ends. */
export function createPracticePlayback({ practice, phase }) {
  return (dispatch, getState, { adapters, userId }) =>
    createPlaybackController({
      practice,
      phase,
      adapters,
      recordingCache: createRecordingCache({ fileSystem: adapters.fileSystem, userId }),
      onSessionEnd({ startedAtMs, completed }) {
        dispatch(
          savePracticeSession({
            id: adapters.random.createUuid(),
            practiceId: practice.id,
            startedAt: new Date(startedAtMs).toISOString(),
            localDate: toZonedTime(startedAtMs, selectTimeZone(getState())).date,
            completed,
          })
        );
      },
    });
}
