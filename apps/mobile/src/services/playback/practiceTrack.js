import { createAudioTrack } from './audioTrack.js';

// The probe is muted, so any bundled loop serves.
const PROBE_SOURCE = { soundName: 'follicular' };

function ignoreEvent() {}

/**
 * An audio track that stays paused after a call. Takes the options of `createAudioTrack`.
 *
 * expo-audio resumes its players when an interruption ends. It has no option against that, and
 * reports it exactly as it reports the lock screen's Play. The difference is that an interruption
 * acts on every player and a remote control on one, so a second, muted player tells them apart.
 */
export function createPracticeTrack({ audio, onExternalChange, ...trackOptions }) {
  const probe = createAudioTrack({
    audio,
    source: PROBE_SOURCE,
    isLooping: true,
    // Android may route a headset's button to either player.
    onExternalChange: handleExternalChange,
    onEnd: ignoreEvent,
    onFailure: ignoreEvent,
  });
  probe.setMuted(true);
  const track = createAudioTrack({
    ...trackOptions,
    audio,
    onExternalChange: handleExternalChange,
  });

  // The track goes last, because its failure releases both players.
  function play() {
    probe.play();
    track.play();
  }

  function pause() {
    probe.pause();
    track.pause();
  }

  function handleExternalChange(isPlaying) {
    const isResumedByMember = isPlaying && track.isPlayingNow() !== probe.isPlayingNow();
    // Calling play() also reclaims Android's audio focus, which the lock screen's Play does not.
    if (isResumedByMember) play();
    else pause();
    onExternalChange(isResumedByMember);
  }

  return {
    play,
    pause,
    seekTo: track.seekTo,
    setMuted: track.setMuted,
    release() {
      probe.release();
      track.release();
    },
  };
}
