export const REWIND_SEC = 15;

// `level` is how full the lungs are, from 0 to 1, at the start and at the end of the segment.
const BREATH_SEGMENTS = [
  { name: 'inhale', patternKey: 'inhaleSec', startLevel: 0, endLevel: 1 },
  { name: 'hold', patternKey: 'holdSec', startLevel: 1, endLevel: 1 },
  { name: 'exhale', patternKey: 'exhaleSec', startLevel: 1, endLevel: 0 },
  { name: 'rest', patternKey: 'restSec', startLevel: 0, endLevel: 0 },
];

/**
 * Returns `{ durationSec, steps }`, with `startSec` and `endSec` added to each step.
 *
 * @param {{ durationSec: number }[]} steps
 * @param {number} [recordingDurationSec] scales the steps in proportion to fill a recording
 */
export function buildTimeline(steps, recordingDurationSec) {
  const writtenDurationSec = steps.reduce((sum, step) => sum + step.durationSec, 0);
  const durationSec = recordingDurationSec ?? writtenDurationSec;
  // Whole seconds survive a native seek unchanged, so seeking to a step lands inside it.
  const scaleOffset = offsetSec =>
    offsetSec === writtenDurationSec
      ? durationSec
      : Math.floor((offsetSec * durationSec) / writtenDurationSec);

  let offsetSec = 0;
  const timedSteps = steps.map(step => {
    const startSec = scaleOffset(offsetSec);
    offsetSec += step.durationSec;
    return { ...step, startSec, endSec: scaleOffset(offsetSec) };
  });
  return { durationSec, steps: timedSteps };
}

/** A boundary belongs to the step that starts there; the end of the timeline to the last step. */
export function getStepIndex(timeline, positionSec) {
  const stepIndex = timeline.steps.findIndex(step => positionSec < step.endSec);
  return stepIndex === -1 ? timeline.steps.length - 1 : stepIndex;
}

/**
 * Returns the part of the breath at `elapsedSec` into a step that repeats `breathPattern`.
 *
 * @returns {{ name: 'inhale' | 'hold' | 'exhale' | 'rest', cycleIndex: number,
 *   remainingSec: number, level: number, endLevel: number }}
 */
export function getBreathSegment(breathPattern, elapsedSec) {
  const segments = BREATH_SEGMENTS.filter(segment => breathPattern[segment.patternKey] > 0);
  const cycleSec = segments.reduce((sum, segment) => sum + breathPattern[segment.patternKey], 0);
  const cycleOffsetSec = elapsedSec % cycleSec;

  let endSec = 0;
  const { name, patternKey, startLevel, endLevel } = segments.find(segment => {
    endSec += breathPattern[segment.patternKey];
    return cycleOffsetSec < endSec;
  });
  const remainingSec = endSec - cycleOffsetSec;
  return {
    name,
    cycleIndex: Math.floor(elapsedSec / cycleSec),
    remainingSec,
    level: endLevel + ((startLevel - endLevel) * remainingSec) / breathPattern[patternKey],
    endLevel,
  };
}

/** Returns the step at `positionSec`, and its breath segment when the step is paced. */
export function getTimelinePoint(timeline, positionSec) {
  const stepIndex = getStepIndex(timeline, positionSec);
  const step = timeline.steps[stepIndex];
  const stepElapsedSec = positionSec - step.startSec;
  const breath = step.breathPattern ? getBreathSegment(step.breathPattern, stepElapsedSec) : null;
  return { stepIndex, step, stepElapsedSec, breath };
}

/** Formats the whole seconds of `totalSec` as m:ss. */
export function formatPlaybackTime(totalSec) {
  const wholeSec = Math.floor(totalSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
