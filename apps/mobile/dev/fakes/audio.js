const BUNDLED_SOUND_DURATION_SEC = 60;

/** `durationSec` is undefined for a source that cannot load. */
function createFakePlayer({ source, isLooping, lockScreenMetadata, onStatus }, durationSec) {
  const player = {
    source,
    lockScreenMetadata,
    positionSec: 0,
    isPlaying: false,
    isMuted: false,
    isReleased: false,

    play() {
      player.isPlaying = true;
      queueStatus();
    },
    pause() {
      player.isPlaying = false;
      queueStatus();
    },
    isPlayingNow: () => player.isPlaying,
    async seekTo(positionSec) {
      player.positionSec = positionSec;
    },
    setMuted(isMuted) {
      player.isMuted = isMuted;
    },
    release() {
      player.isPlaying = false;
      player.isReleased = true;
    },

    /** Moves a playing player forward, as the passing of `elapsedSec` would. */
    advance(elapsedSec) {
      if (!player.isPlaying) return;
      const positionSec = player.positionSec + elapsedSec;
      const hasEnded = !isLooping && positionSec >= durationSec;
      player.positionSec = hasEnded ? durationSec : positionSec % durationSec;
      player.isPlaying = !hasEnded;
      player.emitStatus({ hasEnded });
    },
    emitStatus(overrides) {
      if (player.isReleased) return;
      onStatus?.({
        isLoaded: durationSec !== undefined,
        isPlaying: player.isPlaying,
        isBuffering: false,
        hasEnded: false,
        hasFailed: durationSec === undefined,
        positionSec: player.positionSec,
        durationSec: durationSec ?? 0,
        ...overrides,
      });
    },
  };

  // Native players never report from inside the call that changed them.
  function queueStatus() {
    Promise.resolve().then(() => player.emitStatus());
  }

  queueStatus();
  return player;
}

/**
 * Silent players that move only when a test calls `advance`. Calling `pause` or `play` on one
 * directly acts as a lock-screen control does.
 *
 * A URI loads only when `recordingDurations` has its length in seconds.
 */
export function createFakeAudio() {
  const players = [];
  const recordingDurations = new Map();
  let interruptedPlayers = [];

  return {
    players,
    recordingDurations,
    configureSession: async () => {},

    createPlayer(options) {
      const { uri } = options.source;
      const durationSec = uri ? recordingDurations.get(uri) : BUNDLED_SOUND_DURATION_SEC;
      const player = createFakePlayer(options, durationSec);
      players.push(player);
      return player;
    },

    /** Like expo-audio, pauses every playing player for a call and resumes them after it. */
    startInterruption() {
      interruptedPlayers = players.filter(player => player.isPlaying);
      interruptedPlayers.forEach(player => player.pause());
    },
    endInterruption() {
      interruptedPlayers.filter(player => !player.isReleased).forEach(player => player.play());
    },

    getLockScreenPlayer: () =>
      players.find(player => player.lockScreenMetadata && !player.isReleased),
  };
}
