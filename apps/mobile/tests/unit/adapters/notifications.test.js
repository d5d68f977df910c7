import * as Notifications from 'expo-notifications';
import { createNotifications } from '../../../src/adapters/notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted', true, true, 'granted'],
  ['never requested on iOS', 'undetermined', false, true, 'undetermined'],
  ['never requested on Android 13', 'denied', false, true, 'undetermined'],
  ['refused for good', 'denied', false, false, 'denied'],
  ['granted but switched off on Android', 'denied', true, true, 'denied'],
])('maps a permission that is %s', async (name, status, granted, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

  expect(await createNotifications().getPermission()).toBe(expected);
});

test('creates the Android channel before it requests the permission', async () => {
  await createNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]
  );
});

test.each([
  [
    { type: 'daily', hour: 7, minute: 30 },
    { type: 'daily', hour: 7, minute: 30, channelId: 'reminders' },
  ],
  [
    { type: 'date', timestampMs: 1774602000000 },
    { type: 'date', date: 1774602000000, channelId: 'reminders' },
  ],
])('schedules the trigger %j under the reminder id', async (trigger, expectedTrigger) => {
  await createNotifications().scheduleReminder({ id: 'a', title: 'Title', body: 'Body', trigger });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Title', body: 'Body' },
    trigger: expectedTrigger,
  });
});
