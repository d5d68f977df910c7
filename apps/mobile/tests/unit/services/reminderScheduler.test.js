import { createFakeNotifications } from '../../../dev/fakes/notifications.js';
import { REMINDER_IDS } from '../../../src/domain/reminders.js';
import { cancelReminders, replaceReminders } from '../../../src/services/reminderScheduler.js';

const DAILY_REMINDER = { id: REMINDER_IDS.dailyPractice };
const PERIOD_REMINDER = { id: REMINDER_IDS.beforePeriod };

let notifications;

beforeEach(() => {
  notifications = createFakeNotifications({ permission: 'granted' });
});

test('cancels a reminder that is no longer planned', async () => {
  await replaceReminders(notifications, [DAILY_REMINDER, PERIOD_REMINDER]);

  await replaceReminders(notifications, [PERIOD_REMINDER]);

  expect(notifications.listReminders()).toEqual([PERIOD_REMINDER]);
});

test('schedules nothing without the permission', async () => {
  notifications.setPermission('denied');

  await replaceReminders(notifications, [DAILY_REMINDER]);

  expect(notifications.listReminders()).toEqual([]);
});

test('applies overlapping updates in order', async () => {
  await Promise.all([
    replaceReminders(notifications, [DAILY_REMINDER, PERIOD_REMINDER]),
    cancelReminders(notifications),
  ]);

  expect(notifications.listReminders()).toEqual([]);
});

test('applies the next update after one fails', async () => {
  jest.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('native failure'));
  await expect(replaceReminders(notifications, [DAILY_REMINDER])).rejects.toThrow('native failure');

  await replaceReminders(notifications, [DAILY_REMINDER]);

  expect(notifications.listReminders()).toEqual([DAILY_REMINDER]);
});
