import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { requestPurchase } from 'expo-iap';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { createAppState } from '../../../src/adapters/appState.js';
import { createBilling } from '../../../src/adapters/billing.js';
import { createCamera } from '../../../src/adapters/camera.js';
import { createDocumentPicker } from '../../../src/adapters/documentPicker.js';
import { createNotifications } from '../../../src/adapters/notifications.js';
import { createPhotoLibrary } from '../../../src/adapters/photoLibrary.js';
import { createSharing } from '../../../src/adapters/sharing.js';
import { withSystemScreen } from '../../../src/adapters/systemScreen.js';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-iap', () => ({
  ErrorCode: { UserCancelled: 'user-cancelled' },
  fetchProducts: async ({ skus }) => [{ id: skus[0], platform: 'ios' }],
  initConnection: async () => true,
  purchaseErrorListener: () => ({ remove() {} }),
  purchaseUpdatedListener: () => ({ remove() {} }),
  requestPurchase: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let reportedStates, emitNativeState;

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    emitNativeState = listener;
  });
  reportedStates = [];
  createAppState().subscribe(state => reportedStates.push(state));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['photo picker', launchImageLibraryAsync, () => createPhotoLibrary().pickPhotos({ limit: 1 })],
  ['file picker', getDocumentAsync, () => createDocumentPicker().pickFile()],
  ['share sheet', shareAsync, () => createSharing().shareText({ text: '', fileName: 'a.csv' })],
  ['payment sheet', requestPurchase, () => createBilling().requestPurchase({ plan: 'monthly' })],
  ['camera prompt', Camera.requestCameraPermissionsAsync, () => createCamera().requestPermission()],
  ['notification prompt', requestPermissionsAsync, () => createNotifications().requestPermission()],
])("reports 'inactive' under Android's %s", async (name, nativeFunction, presentScreen) => {
  nativeFunction.mockImplementation(async () => {
    emitNativeState('background');
    return { canceled: true };
  });

  await presentScreen();

  expect(reportedStates).toEqual(['inactive']);
});

test("reports 'background' after a system screen has failed", async () => {
  await Promise.allSettled([withSystemScreen(() => Promise.reject(new Error('No activity')))]);

  emitNativeState('background');

  expect(reportedStates).toEqual(['background']);
});

test("reports 'background' under a system screen on iOS, where it means that the member left", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await withSystemScreen(() => emitNativeState('background'));

  expect(reportedStates).toEqual(['background']);
});
