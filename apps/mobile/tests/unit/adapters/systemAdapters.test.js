import NetInfo from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Appearance, AppState } from 'react-native';
import { createAppearance } from '../../../src/adapters/appearance.js';
import { createAppState } from '../../../src/adapters/appState.js';
import { createConnectivity } from '../../../src/adapters/connectivity.js';
import { createHaptics } from '../../../src/adapters/haptics.js';
import { createLocalization } from '../../../src/adapters/localization.js';
import { createRandom } from '../../../src/adapters/random.js';
import { createSecureStorage } from '../../../src/adapters/secureStorage.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js')
);
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(bytes => bytes.fill(0xab)) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('random takes its bytes from the native generator', () => {
  expect(createRandom().getBytes(3)).toEqual(Uint8Array.of(0xab, 0xab, 0xab));
  expect(getRandomValues).toHaveBeenCalled();
});

test('random builds a version 4 UUID from the native generator', () => {
  expect(createRandom().createUuid()).toBe('abababab-abab-4bab-abab-abababababab');
});

test('secure storage writes items that never leave this device', async () => {
  await createSecureStorage().setItem('ritu.key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('ritu.key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('connectivity reports isConnected %j as %j', (isConnected, expectedValue) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(notify => notify({ isConnected }));

  createConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test('connectivity turns the reachability probe off', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('app state removes its native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

  createAppState().subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

test('haptics maps an effect name to the native style', () => {
  createHaptics().trigger('soft');

  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Soft);
});

test.each([
  [1, 0],
  [2, 1],
  [null, 1],
])('localization converts the native first weekday %j to %j', (firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(createLocalization().getFirstWeekday()).toBe(expectedWeekday);
});

test('localization reads the native locale once while the app stays open', () => {
  getLocales.mockClear().mockReturnValue([{ languageTag: 'en-GB' }]);
  const localization = createLocalization();

  localization.getLocale();
  localization.getLocale();

  expect(getLocales).toHaveBeenCalledTimes(1);
});

test('localization reads the locale again after the app state changes', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  const localization = createLocalization();
  localization.getLocale();
  getLocales.mockReturnValue([{ languageTag: 'de-DE' }]);

  const [, notify] = addEventListener.mock.lastCall;
  notify('active');

  expect(localization.getLocale()).toBe('de-DE');
});

test('appearance removes the override for the system scheme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  createAppearance().setScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
