import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';

// The server names this channel in its Android messages.
const EVENT_CHANNEL_ID = 'events';

function getEventId(notification) {
  return notification.request.content.data?.eventId;
}

async function getEnvironment(platform) {
  // A store build has no provisioning profile, so its environment reads as null.
  const isDevelopmentBuild =
    platform === 'ios' && (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
  return isDevelopmentBuild ? 'sandbox' : 'production';
}

/** Remote pushes. Each `subscribeTo…` function returns its unsubscribe function. */
export function createPush() {
  let currentToken = null;

  return {
    /** Resolves with the phone's own APNs or FCM token: `{ token, platform, environment }`. */
    async register() {
      await Notifications.setNotificationChannelAsync(EVENT_CHANNEL_ID, {
        name: 'Event updates',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { data: token, type: platform } = await Notifications.getDevicePushTokenAsync();
      currentToken = token;
      return { token, platform, environment: await getEnvironment(platform) };
    },

    unregister: () => Notifications.unregisterForNotificationsAsync(),

    subscribeToTokenChanges(listener) {
      // Reading the token also emits it, so a listener that registers again would never stop.
      const subscription = Notifications.addPushTokenListener(({ data: token }) => {
        if (currentToken !== null && token !== currentToken) {
          currentToken = token;
          listener();
        }
      });
      return () => subscription.remove();
    },

    /** Reports the event id of each push that arrives while the app is open. */
    subscribeToMessages(listener) {
      const subscription = Notifications.addNotificationReceivedListener(notification => {
        const eventId = getEventId(notification);
        if (eventId) listener(eventId);
      });
      return () => subscription.remove();
    },

    /** Reports the event id of each tapped push, starting with the one that launched the app. */
    subscribeToTaps(listener) {
      function reportTap(response) {
        const eventId = response && getEventId(response.notification);
        if (eventId) {
          Notifications.clearLastNotificationResponse();
          listener(eventId);
        }
      }
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
