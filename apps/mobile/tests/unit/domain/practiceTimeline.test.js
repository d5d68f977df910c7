import fc from 'fast-check';

import {
  buildTimeline,
  formatPlaybackTime,
  getBreathSegment,
  getStepIndex,
} from '../../../src/domain/practiceTimeline.js';
import { createPractice } from '../../support/practiceFixtures.js';

const { steps } = createPractice();

describe('buildTimeline', () => {
  test('starts each step where the previous one ends', () => {
    expect(buildTimeline(steps).steps.map(step => step.startSec)).toEqual([0, 60, 300]);
  });

  test('scales the steps to whole seconds of a recording', () => {
    const timeline = buildTimeline(steps, 305.5);

    expect(timeline.steps.map(step => step.endSec)).toEqual([30, 152, 305.5]);
  });
});

test.each([
  [0, 0],
  [59.9, 0],
  [60, 1],
  [600, 2],
])('getStepIndex at %d s is %i', (positionSec, expectedIndex) => {
  expect(getStepIndex(buildTimeline(steps), positionSec)).toBe(expectedIndex);
});

describe('getBreathSegment', () => {
  const pattern = { inhaleSec: 4, holdSec: 2, exhaleSec: 6, restSec: 1 };

  test.each([
    [0, { name: 'inhale', remainingSec: 4, level: 0, cycleIndex: 0 }],
    [1, { name: 'inhale', remainingSec: 3, level: 0.25 }],
    [4, { name: 'hold', remainingSec: 2, level: 1 }],
    [9, { name: 'exhale', remainingSec: 3, level: 0.5 }],
    [12, { name: 'rest', remainingSec: 1, level: 0 }],
    [13, { name: 'inhale', cycleIndex: 1 }],
  ])('follows the pattern at %d s', (elapsedSec, expectedSegment) => {
    expect(getBreathSegment(pattern, elapsedSec)).toMatchObject(expectedSegment);
  });

  test('omits a segment of zero length', () => {
    expect(getBreathSegment({ ...pattern, holdSec: 0 }, 4).name).toBe('exhale');
  });

  test('keeps the level between 0 and 1', () => {
    const property = fc.property(fc.double({ min: 0, max: 1200, noNaN: true }), elapsedSec => {
      const { level } = getBreathSegment(pattern, elapsedSec);
      expect(level).toBeGreaterThanOrEqual(0);
      expect(level).toBeLessThanOrEqual(1);
    });

    fc.assert(property, { seed: 4 });
  });
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [225, '3:45'],
  [1200, '20:00'],
])('formatPlaybackTime(%d) is %s', (totalSec, expectedText) => {
  expect(formatPlaybackTime(totalSec)).toBe(expectedText);
});
