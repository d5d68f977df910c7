import { planReminders } from '../../../src/domain/reminders.js';

function planWith({ preferences, ...input }) {
  return planReminders({
    preferences: { dailyReminderTime: '08:05', ...preferences },
    nextStartDate: '2026-03-29',
    timeZone: 'UTC',
    nowMs: Date.parse('2026-03-11T12:00:00Z'),
    ...input,
  });
}

const PERIOD_ONLY = { isPeriodReminderOn: true };

test('plans nothing until a reminder is turned on', () => {
  expect(planWith({})).toEqual([]);
});

test('repeats the practice reminder daily at the chosen time', () => {
  expect(planWith({ preferences: { isDailyReminderOn: true } })).toMatchObject([
    { trigger: { type: 'daily', hour: 8, minute: 5 } },
  ]);
});

test.each([
  ['UTC', '2026-03-27T09:00:00Z'],
  ['Asia/Tokyo', '2026-03-27T00:00:00Z'],
  ['America/New_York', '2026-03-27T13:00:00Z'],
])('plans the period reminder at 09:00 in %s, two days before the start', (timeZone, instant) => {
  expect(planWith({ preferences: PERIOD_ONLY, timeZone })).toMatchObject([
    { trigger: { type: 'date', timestampMs: Date.parse(instant) } },
  ]);
});

test('plans no period reminder once its time has come', () => {
  const nowMs = Date.parse('2026-03-27T09:00:00Z');

  expect(planWith({ preferences: PERIOD_ONLY, nowMs })).toEqual([]);
});

test('plans no period reminder without a predicted start', () => {
  expect(planWith({ preferences: PERIOD_ONLY, nextStartDate: null })).toEqual([]);
});

test('mentions no period, phase or fertility', () => {
  const reminders = planWith({ preferences: { ...PERIOD_ONLY, isDailyReminderOn: true } });

  const text = reminders.map(({ title, body }) => `${title} ${body}`).join(' ');
  expect(reminders).toHaveLength(2);
  expect(text).not.toMatch(/period|cycle|phase|fertil|ovula|menstru|luteal|follicular/i);
});
