import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { createPush } from '../../../src/adapters/push.js';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const listener = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'first' });
});

const createNotification = data => ({ request: { content: { data } } });
const emit = (addListener, payload) => addListener.mock.calls[0][0](payload);

test.each([
  ['ios', 'development', 'sandbox'],
  ['ios', 'production', 'production'],
  ['ios', null, 'production'],
  ['android', 'development', 'production'],
])('on %s with the profile %s registers for %s', async (platform, profile, environment) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'token' });
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(profile);

  expect(await createPush().register()).toEqual({ token: 'token', platform, environment });
});

test('creates the Android channel that the server names', async () => {
  await createPush().register();

  expect(Notifications.setNotificationChannelAsync.mock.calls[0][0]).toBe('events');
});

test('reports a new token, and not the echo of reading the current one', async () => {
  const push = createPush();
  push.subscribeToTokenChanges(listener);
  emit(Notifications.addPushTokenListener, { data: 'first' });
  await push.register();
  emit(Notifications.addPushTokenListener, { data: 'first' });
  expect(listener).not.toHaveBeenCalled();

  emit(Notifications.addPushTokenListener, { data: 'second' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports and clears the tap that launched the app', () => {
  const notification = createNotification({ eventId: 'event-1' });
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });

  createPush().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['event-1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports taps on event pushes and ignores taps on reminders', () => {
  createPush().subscribeToTaps(listener);

  for (const data of [null, { eventId: 'event-1' }]) {
    const response = { notification: createNotification(data) };
    emit(Notifications.addNotificationResponseReceivedListener, response);
  }

  expect(listener.mock.calls).toEqual([['event-1']]);
});

test('reports a push that arrives in the foreground', () => {
  createPush().subscribeToMessages(listener);

  emit(Notifications.addNotificationReceivedListener, createNotification({ eventId: 'event-1' }));

  expect(listener.mock.calls).toEqual([['event-1']]);
});
