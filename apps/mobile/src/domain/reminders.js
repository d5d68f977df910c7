import { addDays } from './dates.js';
import { fromZonedTime } from './zonedTime.js';

export const REMINDER_IDS = { dailyPractice: 'daily-practice', beforePeriod: 'before-period' };

const PERIOD_REMINDER_LEAD_DAYS = 2;
const PERIOD_REMINDER_TIME = '09:00';

function planDailyReminder(time) {
  const [hour, minute] = time.split(':').map(Number);
  return {
    id: REMINDER_IDS.dailyPractice,
    title: 'A few minutes for you',
    body: 'Today’s practice is here whenever you are ready.',
    trigger: { type: 'daily', hour, minute },
  };
}

function planPeriodReminder({ nextStartDate, timeZone, nowMs }) {
  if (nextStartDate === null) return null;
  const date = addDays(nextStartDate, -PERIOD_REMINDER_LEAD_DAYS);
  const instant = fromZonedTime({ date, time: PERIOD_REMINDER_TIME }, timeZone);
  if (instant === null || Date.parse(instant) <= nowMs) return null;
  return {
    id: REMINDER_IDS.beforePeriod,
    // Anyone can read a lock screen, so the text does not say what is coming.
    title: 'A gentle note',
    body: 'You may like to look at the days ahead in Ritu.',
    trigger: { type: 'date', timestampMs: Date.parse(instant) },
  };
}

/**
 * Returns the reminders that should be scheduled, at most one of each kind.
 *
 * @param {object} input
 * @param {{ isDailyReminderOn: boolean, dailyReminderTime: string, isPeriodReminderOn: boolean }} input.preferences
 * @param {string | null} input.nextStartDate Null while paused or with no logged period.
 * @param {string} input.timeZone
 * @param {number} input.nowMs
 */
export function planReminders({ preferences, nextStartDate, timeZone, nowMs }) {
  return [
    preferences.isDailyReminderOn && planDailyReminder(preferences.dailyReminderTime),
    preferences.isPeriodReminderOn && planPeriodReminder({ nextStartDate, timeZone, nowMs }),
  ].filter(Boolean);
}
