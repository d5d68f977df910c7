import assert from 'node:assert/strict';
import { test } from 'node:test';
import { practices } from '../../seeds/content/practices.js';
import { ENERGY_LEVELS, PHASES, PRACTICE_TYPES } from '../../src/constants.js';
import { POSES } from '../../src/poses.js';

const ONE_SIDED_POSES = [
  'bird-dog',
  'low-lunge',
  'neck-release',
  'pigeon',
  'reverse-warrior',
  'seated-side-bend',
  'seated-twist',
  'tree',
  'triangle',
  'warrior-one',
  'warrior-two',
];

const freePractices = practices.filter(practice => !practice.isPremium);
const plusPractices = practices.filter(practice => practice.isPremium);
const allSteps = practices.flatMap(practice => practice.steps);

function listByType(type) {
  return practices.filter(practice => practice.type === type);
}

/** Fails with the titles of the items that do not satisfy `predicate`. */
function assertEvery(items, predicate) {
  assert.notEqual(items.length, 0);
  assert.deepEqual(
    items.filter(item => !predicate(item)).map(item => item.title),
    []
  );
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

test('has 40 free and 20 Plus practices', () => {
  assert.deepEqual([freePractices.length, plusPractices.length], [40, 20]);
});

for (const type of PRACTICE_TYPES) {
  test(`has at least 16 ${type} practices`, () => {
    assert.ok(listByType(type).length >= 16);
  });
}

test('makes every Plus practice 12 to 20 minutes long', () => {
  assertEvery(plusPractices, ({ durationMin }) => durationMin >= 12 && durationMin <= 20);
});

for (const phase of PHASES) {
  for (const energy of ENERGY_LEVELS) {
    test(`has at least four free practices of two types for ${phase}, ${energy}`, () => {
      const matches = freePractices.filter(
        practice => practice.phases.includes(phase) && practice.energyFit.includes(energy)
      );
      assert.ok(matches.length >= 4);
      assert.ok(new Set(matches.map(practice => practice.type)).size >= 2);
    });
  }
}

test('repeats no title, summary or step text', () => {
  const texts = [
    ...practices.flatMap(({ title, summary }) => [title, summary]),
    ...allSteps.map(step => step.text),
  ];
  assert.equal(new Set(texts).size, texts.length);
});

test('sums the steps to the duration', () => {
  assertEvery(
    practices,
    ({ steps, durationMin }) => sumValues(steps.map(step => step.durationSec)) === durationMin * 60
  );
});

test('opens with an arrival and closes with a rest', () => {
  assertEvery(
    practices,
    ({ steps }) => steps[0].title === 'Arrive' && steps.at(-1).title === 'Rest'
  );
});

test('keeps each step text within 150 characters', () => {
  assertEvery(allSteps, step => step.text.length <= 150);
});

test('leaves the voice at least 20 seconds for each step', () => {
  assertEvery(allSteps, step => step.durationSec >= 20);
});

test('gives every yoga step a pose that has artwork', () => {
  assertEvery(listByType('yoga'), ({ steps }) => steps.every(step => POSES.includes(step.pose)));
});

test('holds each one-sided pose equally long on both sides', () => {
  assertEvery(listByType('yoga'), ({ steps }) =>
    ONE_SIDED_POSES.every(pose => {
      const signedDurations = steps
        .filter(step => step.pose === pose)
        .map(step => (step.isMirrored ? -step.durationSec : step.durationSec));
      return sumValues(signedDurations) === 0;
    })
  );
});

test('gives every breathing step between the arrival and the rest a pattern', () => {
  assertEvery(listByType('breathing'), ({ steps }) =>
    steps.slice(1, -1).every(step => step.breathPattern)
  );
});

const pacedSteps = allSteps.filter(step => step.breathPattern);

test('ends every paced step on a complete breath', () => {
  assertEvery(
    pacedSteps,
    step => step.durationSec % sumValues(Object.values(step.breathPattern)) === 0
  );
});

test('holds no breath for more than two seconds', () => {
  assertEvery(
    pacedSteps,
    ({ breathPattern }) => Math.max(breathPattern.holdSec, breathPattern.restSec) <= 2
  );
});

test('paces no inhale or exhale faster than three seconds', () => {
  assertEvery(
    pacedSteps,
    ({ breathPattern }) => Math.min(breathPattern.inhaleSec, breathPattern.exhaleSec) >= 3
  );
});

test('uses at least 20 different cover poses', () => {
  assert.ok(new Set(practices.map(practice => practice.coverPose).filter(Boolean)).size >= 20);
});

test('keeps the cycle out of titles', () => {
  const cyclePattern = new RegExp([...PHASES, 'period', 'cycle', 'phase', 'fertil'].join('|'), 'i');
  assertEvery(practices, ({ title }) => !cyclePattern.test(title));
});
