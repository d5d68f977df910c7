import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createAppSwitcherCover } from '../../../src/adapters/appSwitcherCover.js';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('applies the strongest blur on iOS', async () => {
  await createAppSwitcherCover().enable();

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('marks the window secure on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createAppSwitcherCover().enable();

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
