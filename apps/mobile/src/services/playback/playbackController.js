import { PRACTICE_TYPE_LABELS } from '../../domain/labels.js';
import { buildTimeline, getTimelinePoint, REWIND_SEC } from '../../domain/practiceTimeline.js';
import { createPlayhead } from './playhead.js';
import { createPracticeCues } from './practiceCues.js';
import { createPracticeTrack } from './practiceTrack.js';

const REFRESH_INTERVAL_MS = 100;
// The position runs at most this far past the last status event. A call can suspend the app
// before its pause event arrives, and the length of the call must not count.
const MAX_EXTRAPOLATION_SEC = 0.5;

/** Changes whenever something that the player displays does. */
function getDisplayKey({ status, audioStatus, timeline, positionSec, stepIndex, breath }) {
  const breathKey = breath && `${breath.name}/${Math.ceil(breath.remainingSec)}`;
  const times = [timeline.durationSec, Math.floor(positionSec)];
  return [status, audioStatus, stepIndex, breathKey, ...times].join();
}

/**
 * Runs one practice. With a recording, the position is the recording's. Otherwise it is the time
 * for which the phase's loop has been playing or, when audio fails, the time since play().
 *
 * @param {object} options
 * @param {import('../../api/schema').components['schemas']['Practice']} options.practice
 * @param {string} options.phase selects the bundled loop
 * @param {object} options.adapters audio, speech, haptics and clock
 * @param {ReturnType<import('./recordingCache.js').createRecordingCache>} options.recordingCache
 * @param {(session: { startedAtMs: number, completed: boolean }) => void} options.onSessionEnd
 *   called once: at the end, or on close() after any progress
 */
export function createPlaybackController({
  practice,
  phase,
  adapters,
  recordingCache,
  onSessionEnd,
}) {
  const { audio, clock } = adapters;
  const hasRecording = Boolean(practice.audioUrl);
  const playhead = createPlayhead(clock);
  const cues = createPracticeCues(adapters);
  const listeners = new Set();

  let timeline = buildTimeline(practice.steps);
  /** @type {'ready' | 'playing' | 'paused' | 'finished'} */
  let status = 'ready';
  /** @type {'loading' | 'loaded' | 'failed'} */
  let audioStatus = 'loading';
  let settings = { isSoundEnabled: true, isVoiceEnabled: true };
  let track = null;
  let loadCount = 0;
  let startedAtMs = null;
  let refreshTimer = null;
  let snapshot = createSnapshot();

  function getPosition() {
    const maxAdvanceSec = audioStatus === 'failed' ? Infinity : MAX_EXTRAPOLATION_SEC;
    return Math.min(playhead.getPosition(maxAdvanceSec), timeline.durationSec);
  }

  function createSnapshot() {
    const positionSec = getPosition();
    const point = getTimelinePoint(timeline, positionSec);
    const isAdvancing = playhead.isRunning();
    const hasVoiceGuide = !hasRecording || audioStatus === 'failed';
    return { status, audioStatus, isAdvancing, hasVoiceGuide, timeline, positionSec, ...point };
  }

  function hasBell() {
    return settings.isSoundEnabled && !hasRecording && audioStatus !== 'failed';
  }

  function refresh() {
    const next = createSnapshot();
    if (next.isAdvancing) {
      if (next.positionSec >= timeline.durationSec) return finish();
      const hasVoice = settings.isVoiceEnabled && next.hasVoiceGuide;
      cues.playDueCues(next, { hasBell: hasBell(), hasVoice });
    }
    const hasChanged =
      getDisplayKey(next) !== getDisplayKey(snapshot) || next.isAdvancing !== snapshot.isAdvancing;
    if (hasChanged) {
      snapshot = next;
      listeners.forEach(listener => listener());
    }
  }

  function setStatus(nextStatus) {
    const isPlaying = nextStatus === 'playing';
    status = nextStatus;
    // With audio, the playhead starts when the track reports progress.
    playhead.set(getPosition(), isPlaying && audioStatus === 'failed');
    clearInterval(refreshTimer);
    if (isPlaying) {
      refreshTimer = setInterval(refresh, REFRESH_INTERVAL_MS);
    } else {
      cues.stopSpeech();
      cues.stopBell();
    }
  }

  function finish() {
    playhead.set(timeline.durationSec, false);
    setStatus('finished');
    // The bell starts before the track stops, which keeps a locked phone's audio session open.
    cues.playEndCues({ hasBell: hasBell() });
    releaseTrack();
    onSessionEnd({ startedAtMs, completed: true });
    refresh();
  }

  function handleProgress({ positionSec, durationSec, isAdvancing }) {
    if (hasRecording && durationSec > 0 && durationSec !== timeline.durationSec) {
      timeline = buildTimeline(practice.steps, durationSec);
    }
    const loopPositionSec = isAdvancing ? playhead.getPosition() : getPosition();
    playhead.set(hasRecording ? positionSec : loopPositionSec, isAdvancing);
    audioStatus = status === 'playing' && !isAdvancing ? 'loading' : 'loaded';
    refresh();
  }

  function handleExternalChange(isPlaying) {
    setStatus(isPlaying ? 'playing' : 'paused');
    refresh();
  }

  function handleAudioFailure(reason) {
    playhead.set(getPosition(), status === 'playing');
    audioStatus = 'failed';
    releaseTrack();
    if (hasRecording && reason === 'source') recordingCache.remove(practice);
    refresh();
  }

  function releaseTrack() {
    loadCount += 1;
    track?.release();
    track = null;
  }

  async function loadTrack() {
    releaseTrack();
    const loadId = loadCount;
    playhead.set(getPosition(), false);
    audioStatus = 'loading';
    try {
      await audio.configureSession();
      const uri = hasRecording ? await recordingCache.resolveUri(practice) : null;
      if (loadId !== loadCount) return;
      track = createPracticeTrack({
        audio,
        source: hasRecording ? { uri } : { soundName: phase },
        isLooping: !hasRecording,
        // A practice's own title could name a phase, and anyone can read a lock screen.
        lockScreenMetadata: { title: PRACTICE_TYPE_LABELS[practice.type], artist: 'Ritu' },
        onProgress: handleProgress,
        onExternalChange: handleExternalChange,
        onEnd: finish,
        onFailure: handleAudioFailure,
      });
      track.setMuted(!settings.isSoundEnabled);
      if (hasRecording && getPosition() > 0) track.seekTo(getPosition());
      if (status === 'playing') track.play();
    } catch {
      if (loadId === loadCount) handleAudioFailure('session');
    }
  }

  function seekTo(positionSec) {
    if (status === 'ready' || status === 'finished') return;
    if (positionSec >= timeline.durationSec) return finish();
    cues.stopSpeech();
    playhead.set(Math.max(0, positionSec), playhead.isRunning());
    if (hasRecording) track?.seekTo(getPosition());
    refresh();
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    play() {
      if (status === 'playing' || status === 'finished') return;
      if (status === 'ready') {
        startedAtMs = clock.now();
        loadTrack();
      }
      setStatus('playing');
      track?.play();
      refresh();
    },
    pause() {
      if (status !== 'playing') return;
      setStatus('paused');
      track?.pause();
      refresh();
    },
    rewind: () => seekTo(getPosition() - REWIND_SEC),
    skipStep: () => seekTo(getTimelinePoint(timeline, getPosition()).step.endSec),
    seekToStep: stepIndex => seekTo(timeline.steps[stepIndex].startSec),
    retryAudio() {
      loadTrack();
      refresh();
    },

    /** @param {{ isSoundEnabled: boolean, isVoiceEnabled: boolean }} nextSettings */
    setSettings(nextSettings) {
      settings = nextSettings;
      track?.setMuted(!settings.isSoundEnabled);
      if (!settings.isSoundEnabled) cues.stopBell();
      if (!settings.isVoiceEnabled) cues.stopSpeech();
    },

    /** Stops all sound and returns to the start. */
    close() {
      const isAbandoned = status !== 'finished' && getPosition() > 0;
      setStatus('ready');
      playhead.set(0, false);
      releaseTrack();
      if (isAbandoned) onSessionEnd({ startedAtMs, completed: false });
    },
  };
}
