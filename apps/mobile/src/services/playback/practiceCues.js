// Leaves room for the bell's strike, and keeps the voice quiet while steps are being skipped.
const SPEECH_DELAY_SEC = 1;
const BREATH_HAPTICS = { inhale: 'medium', exhale: 'soft' };

/** The bell, the voice and the breathing haptics that accompany a running timeline. */
export function createPracticeCues({ audio, speech, haptics }) {
  let bellPlayer = null;
  let currentStepIndex = 0;
  let spokenStepIndex = null;
  let currentBreathKey = null;

  function releaseBell() {
    bellPlayer?.release();
    bellPlayer = null;
  }

  function ringBell() {
    releaseBell();
    try {
      bellPlayer = audio.createPlayer({ source: { soundName: 'bell' } });
      bellPlayer.play();
    } catch {
      // iOS refuses to play during a call. The practice continues without this bell.
    }
  }

  /** The current step is read again from its start when playback continues. */
  function stopSpeech() {
    if (spokenStepIndex !== null) speech.stop();
    spokenStepIndex = null;
  }

  return {
    /** Plays whatever is due at `point`, a result of `getTimelinePoint`. */
    playDueCues({ stepIndex, step, stepElapsedSec, breath }, { hasBell, hasVoice }) {
      if (stepIndex !== currentStepIndex) {
        currentStepIndex = stepIndex;
        stopSpeech();
        if (hasBell) ringBell();
      }

      if (hasVoice && spokenStepIndex === null && stepElapsedSec >= SPEECH_DELAY_SEC) {
        spokenStepIndex = stepIndex;
        speech.speak(`${step.title}. ${step.text}`);
      }

      const breathKey = breath && `${stepIndex}/${breath.cycleIndex}/${breath.name}`;
      if (breathKey !== currentBreathKey) {
        currentBreathKey = breathKey;
        const hapticStyle = BREATH_HAPTICS[breath?.name];
        if (hapticStyle) haptics.trigger(hapticStyle);
      }
    },
    playEndCues({ hasBell }) {
      stopSpeech();
      haptics.trigger('success');
      if (hasBell) ringBell();
    },
    stopSpeech,
    stopBell: releaseBell,
  };
}
