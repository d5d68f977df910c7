import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import bell from '../../assets/sounds/bell.m4a';
import follicular from '../../assets/sounds/follicular.m4a';
import luteal from '../../assets/sounds/luteal.m4a';
import menstrual from '../../assets/sounds/menstrual.m4a';
import ovulatory from '../../assets/sounds/ovulatory.m4a';

const BUNDLED_SOUNDS = { bell, menstrual, follicular, ovulatory, luteal };
const STATUS_INTERVAL_MS = 250;

function normaliseStatus(status, player) {
  // While buffering, Android reports `playing` and iOS does not, although it is not paused.
  const isPlaying = !status.didJustFinish && (status.playing || !player.paused);
  return {
    isLoaded: status.isLoaded,
    isPlaying,
    isBuffering: isPlaying && (status.isBuffering || !status.playing || status.duration === 0),
    hasEnded: status.didJustFinish,
    hasFailed: Boolean(status.error),
    positionSec: Math.round(status.currentTime * 1000) / 1000,
    durationSec: status.duration,
  };
}

export function createAudio() {
  return {
    /** Lets audio play with the silent switch on and with the screen locked. */
    configureSession: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      }),

    /**
     * @param {object} options
     * @param {{ uri: string } | { soundName: string }} options.source `soundName`: 'bell' or a phase
     * @param {boolean} [options.isLooping]
     * @param {{ title: string, artist: string }} [options.lockScreenMetadata] shows the controls
     * @param {(status: ReturnType<typeof normaliseStatus>) => void} [options.onStatus]
     */
    createPlayer({ source, isLooping = false, lockScreenMetadata, onStatus }) {
      const player = createAudioPlayer(source.uri ? source : BUNDLED_SOUNDS[source.soundName], {
        updateInterval: STATUS_INTERVAL_MS,
      });
      player.loop = isLooping;
      const subscription = player.addListener('playbackStatusUpdate', status =>
        onStatus?.(normaliseStatus(status, player))
      );
      if (lockScreenMetadata) {
        // A loop's own position says nothing about the practice, so it gets no scrub bar.
        player.setActiveForLockScreen(true, lockScreenMetadata, {
          isLiveStream: isLooping,
          showSeekBackward: !isLooping,
        });
      }

      return {
        play: () => player.play(),
        pause: () => player.pause(),
        /** The native player's state now, which status events trail. */
        isPlayingNow: () => !player.paused,
        // Without zero tolerances, iOS may land anywhere in the file.
        seekTo: positionSec => player.seekTo(positionSec, 0, 0),
        setMuted(isMuted) {
          player.muted = isMuted;
        },
        release() {
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}
