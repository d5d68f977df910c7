import { REMINDER_IDS } from '../domain/reminders.js';

// The phone has one schedule, so updates run in order and the last one wins.
let lastUpdate = Promise.resolve();

async function applyReminders(notifications, reminders) {
  const isPermitted = reminders.length > 0 && (await notifications.getPermission()) === 'granted';
  for (const id of Object.values(REMINDER_IDS)) {
    const reminder = isPermitted && reminders.find(candidate => candidate.id === id);
    await (reminder ? notifications.scheduleReminder(reminder) : notifications.cancelReminder(id));
  }
}

/** Makes `reminders` (from `planReminders`) the only scheduled ones. */
export function replaceReminders(notifications, reminders) {
  const update = lastUpdate.then(() => applyReminders(notifications, reminders));
  // The caller receives the failure; the next update only waits for it.
  lastUpdate = update.catch(() => {});
  return update;
}

export function cancelReminders(notifications) {
  return replaceReminders(notifications, []);
}
