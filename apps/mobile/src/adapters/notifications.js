import * as Notifications from 'expo-notifications';
import { withSystemScreen } from './systemScreen.js';

const REMINDER_CHANNEL_ID = 'reminders';

// Android 13 reports `status: 'denied'` before it has ever asked, so `canAskAgain` decides.
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toNativeTrigger(trigger) {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return trigger.type === 'daily'
    ? { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: REMINDER_CHANNEL_ID }
    : { type: DATE, date: trigger.timestampMs, channelId: REMINDER_CHANNEL_ID };
}

// Android 13 shows its permission prompt only once a channel exists. This does nothing on iOS.
function createReminderChannel() {
  return Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** The notification permission and local reminders. Remote pushes are in `push.js`. */
export function createNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** @returns {Promise<'granted' | 'undetermined' | 'denied'>} */
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createReminderChannel();
      const response = await withSystemScreen(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      );
      return toPermission(response);
    },

    /** Replaces any scheduled reminder that has the same `id`. */
    async scheduleReminder({ id, title, body, trigger }) {
      await createReminderChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: toNativeTrigger(trigger),
      });
    },

    cancelReminder: id => Notifications.cancelScheduledNotificationAsync(id),
  };
}
