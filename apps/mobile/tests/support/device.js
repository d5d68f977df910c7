import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeAppearance } from '../../dev/fakes/appearance.js';
import { createFakeAppSwitcherCover } from '../../dev/fakes/appSwitcherCover.js';
import { createFakeAudio } from '../../dev/fakes/audio.js';
import { createFakeBilling } from '../../dev/fakes/billing.js';
import { createFakeCamera } from '../../dev/fakes/camera.js';
import { createFakeCrashReporter } from '../../dev/fakes/crashReporter.js';
import { createFakeDocumentPicker } from '../../dev/fakes/documentPicker.js';
import { FakeMapPageView } from '../../dev/fakes/FakeMapPageView.js';
import { FakeTimePicker } from '../../dev/fakes/FakeTimePicker.js';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createFakeImageProcessor } from '../../dev/fakes/imageProcessor.js';
import { createFakeKeepAwake } from '../../dev/fakes/keepAwake.js';
import { createFakeLocalAuthentication } from '../../dev/fakes/localAuthentication.js';
import { createFakeNotifications } from '../../dev/fakes/notifications.js';
import { createFakePhotoLibrary } from '../../dev/fakes/photoLibrary.js';
import { createFakePlatformSignIn } from '../../dev/fakes/platformSignIn.js';
import { createFakePrinter } from '../../dev/fakes/printer.js';
import { createFakePush } from '../../dev/fakes/push.js';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage.js';
import { createFakeSharing } from '../../dev/fakes/sharing.js';
import { createFakeSpeech } from '../../dev/fakes/speech.js';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { toZonedTime } from '../../src/domain/zonedTime.js';
import { httpAdapter } from './apiServer.cjs';

function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Records each request and refuses it while offline. `intercept((config, send) => response)`
 * replaces the transport until it is called again without a handler.
 */
function createNetwork(connection) {
  const forwardRequest = (config, send) => send(config);
  let handleRequest = forwardRequest;
  const requests = [];
  return {
    requests,
    intercept(handler = forwardRequest) {
      handleRequest = handler;
    },
    async send(config) {
      requests.push(config);
      if (!connection.get()) throw new Error('Network Error');
      return handleRequest(config, httpAdapter);
    },
  };
}

function createFeatureFakes() {
  const fileSystem = createFakeFileSystem();
  return {
    appearance: createFakeAppearance(),
    appSwitcherCover: createFakeAppSwitcherCover(),
    audio: createFakeAudio(),
    billing: createFakeBilling(),
    camera: createFakeCamera({ fileSystem }),
    clipboard: { copyText: jest.fn(async () => {}) },
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(),
    fileSystem,
    haptics: { trigger: jest.fn() },
    imageProcessor: createFakeImageProcessor({ fileSystem }),
    keepAwake: createFakeKeepAwake(),
    linking: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    localAuthentication: createFakeLocalAuthentication(),
    MapPageView: FakeMapPageView,
    notifications: createFakeNotifications(),
    photoLibrary: createFakePhotoLibrary({ fileSystem }),
    platformSignIn: createFakePlatformSignIn({ httpAdapter }),
    printer: createFakePrinter(),
    push: createFakePush(),
    random: { getBytes: length => new Uint8Array(randomBytes(length)), createUuid: randomUUID },
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    splashScreen: { hide: jest.fn() },
    storage: createFakeStorage(),
    TimePicker: FakeTimePicker,
  };
}

/** A simulated phone whose storage outlives app launches. Its clock runs on from `now`. */
export function createDevice(
  server,
  { now, timeZone = 'UTC', locale = 'en-GB', firstWeekday = 1 } = {}
) {
  const connection = createObservableValue(true);
  const appState = createObservableValue('active');
  const network = createNetwork(connection);
  let clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
  let currentTimeZone = timeZone;
  const clock = { now: () => Date.now() + clockOffsetMs };

  return {
    network,
    getToday: () => toZonedTime(clock.now(), currentTimeZone).date,
    setOnline: connection.set,
    setAppState: appState.set,
    setTime(isoTime) {
      clockOffsetMs = Date.parse(isoTime) - Date.now();
    },
    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
    },
    adapters: {
      ...createFeatureFakes(),
      appState: { getState: appState.get, subscribe: appState.subscribe },
      clock,
      config: { apiUrl: server.url, appVersion: '1.0.0' },
      connectivity: {
        subscribe(listener) {
          listener(connection.get());
          return connection.subscribe(listener);
        },
      },
      httpAdapter: network.send,
      localization: {
        getLocale: () => locale,
        getTimeZone: () => currentTimeZone,
        getFirstWeekday: () => firstWeekday,
      },
    },
  };
}
