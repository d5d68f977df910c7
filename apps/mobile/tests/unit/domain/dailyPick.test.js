import fc from 'fast-check';

import { ENERGY_LEVELS, PHASES } from '../../../src/domain/constants.js';
import { buildCycleForecast, getDayStatus } from '../../../src/domain/cycleForecast.js';
import { pickDailyHint, pickDailyPractice } from '../../../src/domain/dailyPick.js';
import { addDays, listDates } from '../../../src/domain/dates.js';
import { createPractice, readLaunchPractices } from '../../support/practiceFixtures.js';

const DATE = '2026-03-11';
const MONTH_DATES = listDates('2026-03-01', '2026-03-31');
const launchPractices = readLaunchPractices();

function pickPractice(practices, overrides) {
  return pickDailyPractice({
    practices,
    date: DATE,
    phase: 'follicular',
    energy: 'high',
    hasPremiumAccess: false,
    sessions: [],
    ...overrides,
  });
}

function createSession(practice, localDate, completed = true) {
  return { practiceId: practice.id, localDate, completed };
}

describe('pickDailyPractice', () => {
  const pair = [createPractice({ id: 'a' }), createPractice({ id: 'b' })];

  test.each([
    ['of another phase', { phases: ['luteal'] }],
    ['that is a draft', { status: 'draft' }],
    ['that is premium, for a free member', { isPremium: true }],
  ])('returns null rather than a practice %s', (name, overrides) => {
    expect(pickPractice([createPractice(overrides)])).toBeNull();
  });

  test('picks a premium practice for a member with access', () => {
    const practice = createPractice({ isPremium: true });

    expect(pickPractice([practice], { hasPremiumAccess: true })).toBe(practice);
  });

  test('skips a practice cached without its steps, even after access is granted', () => {
    const practice = createPractice({ isPremium: true, isLocked: true, steps: [] });

    expect(pickPractice([practice], { hasPremiumAccess: true })).toBeNull();
  });

  test('picks only practices that fit the energy level', () => {
    const practices = [createPractice({ id: 'low', energyFit: ['low'] }), pair[0]];

    const pickedIds = MONTH_DATES.map(date => pickPractice(practices, { date }).id);

    expect(new Set(pickedIds)).toEqual(new Set(['a']));
  });

  test('picks from every energy level when energy is unset', () => {
    const practices = [createPractice({ id: 'low', energyFit: ['low'] }), pair[0]];

    const pickedIds = MONTH_DATES.map(date => pickPractice(practices, { date, energy: null }).id);

    expect(new Set(pickedIds)).toEqual(new Set(['a', 'low']));
  });

  test('picks from any phase when phase is null', () => {
    const practice = createPractice({ phases: ['luteal'] });

    expect(pickPractice([practice], { phase: null })).toBe(practice);
  });

  test.each([1, 2, 3])('avoids a practice completed %i days earlier', dayCount => {
    const firstPick = pickPractice(pair);
    const sessions = [createSession(firstPick, addDays(DATE, -dayCount))];

    expect(pickPractice(pair, { sessions })).not.toBe(firstPick);
  });

  test.each([
    ['completed today', DATE, true],
    ['completed four days earlier', addDays(DATE, -4), true],
    ['left unfinished yesterday', addDays(DATE, -1), false],
  ])('keeps a pick that was %s', (name, localDate, completed) => {
    const firstPick = pickPractice(pair);
    const sessions = [createSession(firstPick, localDate, completed)];

    expect(pickPractice(pair, { sessions })).toBe(firstPick);
  });

  test('relaxes recency before energy', () => {
    const practices = [pair[0], createPractice({ id: 'low', energyFit: ['low'] })];
    const sessions = [createSession(pair[0], addDays(DATE, -1))];

    expect(pickPractice(practices, { sessions })).toBe(pair[0]);
  });

  test('relaxes energy when no practice fits it', () => {
    expect(pickPractice([pair[0]], { energy: 'low' })).toBe(pair[0]);
  });

  test('does not depend on the order of the catalogue', () => {
    const shuffled = fc.shuffledSubarray(launchPractices, { minLength: launchPractices.length });
    const property = fc.property(shuffled, fc.constantFrom(...MONTH_DATES), (practices, date) => {
      expect(pickPractice(practices, { date })).toBe(pickPractice(launchPractices, { date }));
    });

    fc.assert(property, { seed: 4 });
  });
});

describe('a free member who completes the pick on each of 90 days', () => {
  const dates = listDates('2026-03-01', addDays('2026-03-01', 89));
  const periodDates = dates.filter((date, index) => index % 28 < 5);
  const cycleSettings = { avgCycleLength: 28, avgPeriodLength: 5, isPaused: false };

  function getPhase(today) {
    return getDayStatus(buildCycleForecast({ periodDates, cycleSettings, today }), today).phase;
  }

  function simulatePicks(getDayOptions) {
    const sessions = [];
    return dates.map((date, index) => {
      const pick = pickPractice(launchPractices, { date, sessions, ...getDayOptions(date, index) });
      if (pick) sessions.push(createSession(pick, date));
      return pick;
    });
  }

  const scenarios = [
    [
      'following a cycle with changing energy',
      (date, index) => ({ phase: getPhase(date), energy: [...ENERGY_LEVELS, null][index % 4] }),
    ],
    ...[...PHASES, null].flatMap(phase =>
      [...ENERGY_LEVELS, null].map(energy => [
        `with phase ${phase} and energy ${energy}`,
        () => ({ phase, energy }),
      ])
    ),
  ];

  describe.each(scenarios)('%s', (name, getDayOptions) => {
    const picks = simulatePicks(getDayOptions);

    test('always gets a free practice', () => {
      expect(picks.filter(pick => pick?.isPremium === false)).toHaveLength(90);
    });

    test('never gets one from the previous three days', () => {
      const repeatedPicks = picks.filter((pick, index) =>
        picks.slice(Math.max(0, index - 3), index).includes(pick)
      );

      expect(repeatedPicks).toEqual([]);
    });
  });
});

describe('pickDailyHint', () => {
  const lowHint = { id: 'low', phase: 'luteal', energy: 'low', status: 'published' };
  const generalHint = { id: 'general', phase: 'luteal', energy: null, status: 'published' };
  const hints = [lowHint, generalHint];

  test.each([
    ['the hint for the phase and energy', 'luteal', 'low', lowHint],
    ['a general hint when none has the energy', 'luteal', 'high', generalHint],
    ['a general hint when energy is unset', 'luteal', null, generalHint],
    ['a general hint when phase is null', null, 'low', generalHint],
    ['null when the phase has no hints', 'menstrual', 'low', null],
  ])('returns %s', (name, phase, energy, expectedHint) => {
    expect(pickDailyHint({ hints, date: DATE, phase, energy })).toBe(expectedHint);
  });

  test('ignores drafts', () => {
    const drafts = [{ ...generalHint, status: 'draft' }];

    expect(pickDailyHint({ hints: drafts, date: DATE, phase: 'luteal', energy: null })).toBeNull();
  });

  test('varies with the date', () => {
    const generalHints = ['a', 'b', 'c'].map(id => ({ ...generalHint, id }));

    const pickedHints = MONTH_DATES.map(date =>
      pickDailyHint({ hints: generalHints, date, phase: 'luteal', energy: null })
    );

    expect(new Set(pickedHints).size).toBe(3);
  });
});
