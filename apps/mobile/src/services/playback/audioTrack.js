export const STALL_TIMEOUT_MS = 12000;
// iOS can report the end of a file as a pause before it reports it as the end.
const END_TOLERANCE_SEC = 0.3;

/**
 * Wraps one native player and turns its status stream into events. It drops positions that
 * predate a seek, and fails when the player was asked to play but makes no progress.
 *
 * @param {object} options the options of `audio.createPlayer`, and:
 * @param {object} options.audio the audio adapter
 * @param {(status: { positionSec: number, durationSec: number, isAdvancing: boolean }) => void}
 *   [options.onProgress]
 * @param {(isPlaying: boolean) => void} [options.onExternalChange] a call, unplugged headphones
 *   or a lock-screen control paused or resumed the player
 * @param {() => void} options.onEnd
 * @param {(reason: 'source' | 'stall' | 'session') => void} options.onFailure
 */
export function createAudioTrack({
  audio,
  onProgress,
  onExternalChange,
  onEnd,
  onFailure,
  ...playerOptions
}) {
  let shouldPlay = false;
  let wasPlaying = false;
  let isLoaded = false;
  let isReleased = false;
  let pendingSeek = null;
  let stallTimer = null;
  const player = audio.createPlayer({ ...playerOptions, onStatus: handleStatus });

  function setStalled(isStalled) {
    if (isStalled) {
      stallTimer ??= setTimeout(() => onFailure('stall'), STALL_TIMEOUT_MS);
    } else {
      clearTimeout(stallTimer);
      stallTimer = null;
    }
  }

  async function applyPendingSeek() {
    const seek = pendingSeek;
    try {
      await player.seekTo(seek.positionSec);
    } catch {
      if (!isReleased) onFailure('source');
    }
    if (pendingSeek === seek) pendingSeek = null;
  }

  function hasReachedEnd({ hasEnded, isPlaying, positionSec, durationSec }) {
    if (playerOptions.isLooping || pendingSeek) return hasEnded;
    const isNearEnd = durationSec > 0 && positionSec >= durationSec - END_TOLERANCE_SEC;
    return hasEnded || (!isPlaying && isNearEnd);
  }

  function handleStatus(status) {
    if (status.hasFailed) return onFailure('source');
    if (hasReachedEnd(status)) return onEnd();

    if (status.isLoaded && !isLoaded) {
      isLoaded = true;
      if (pendingSeek) applyPendingSeek();
    }

    // Only a transition counts: a status sent just before play() or pause() repeats the old state.
    const isExternalChange = status.isPlaying !== wasPlaying && status.isPlaying !== shouldPlay;
    wasPlaying = status.isPlaying;
    if (isExternalChange) {
      shouldPlay = status.isPlaying;
      onExternalChange?.(shouldPlay);
      if (isReleased) return;
    }

    const isAdvancing = shouldPlay && status.isPlaying && !status.isBuffering;
    setStalled(shouldPlay && !isAdvancing);
    if (!pendingSeek) {
      const { positionSec, durationSec } = status;
      onProgress?.({ positionSec, durationSec, isAdvancing });
    }
  }

  return {
    play() {
      shouldPlay = true;
      setStalled(true);
      try {
        player.play();
      } catch {
        // iOS refuses to activate the audio session during a call.
        onFailure('session');
      }
    },
    pause() {
      shouldPlay = false;
      setStalled(false);
      player.pause();
    },
    seekTo(positionSec) {
      pendingSeek = { positionSec };
      if (isLoaded) applyPendingSeek();
    },
    isPlayingNow: () => player.isPlayingNow(),
    setMuted: isMuted => player.setMuted(isMuted),
    release() {
      isReleased = true;
      setStalled(false);
      player.release();
    },
  };
}
