import Constants from 'expo-constants';
import { createAppearance } from './appearance.js';
import { createAppState } from './appState.js';
import { createAppSwitcherCover } from './appSwitcherCover.js';
import { createAudio } from './audio.js';
import { createBilling } from './billing.js';
import { createCamera } from './camera.js';
import { createClipboard } from './clipboard.js';
import { createClock } from './clock.js';
import { createConnectivity } from './connectivity.js';
import { createCrashReporter } from './crashReporter.js';
import { createDocumentPicker } from './documentPicker.js';
import { createFileSystem } from './fileSystem.js';
import { createHaptics } from './haptics.js';
import { createImageProcessor } from './imageProcessor.js';
import { createKeepAwake } from './keepAwake.js';
import { createLinking } from './linking.js';
import { createLocalAuthentication } from './localAuthentication.js';
import { createLocalization } from './localization.js';
import { MapPageView } from './MapPageView.js';
import { createNotifications } from './notifications.js';
import { createPhotoLibrary } from './photoLibrary.js';
import { createPlatformSignIn } from './platformSignIn.js';
import { createPrinter } from './printer.js';
import { createPush } from './push.js';
import { createRandom } from './random.js';
import { createSecureStorage } from './secureStorage.js';
import { createSharing } from './sharing.js';
import { createSpeech } from './speech.js';
import { createSplashScreen } from './splashScreen.js';
import { createStorage } from './storage.js';
import { TimePicker } from './TimePicker.js';

/** Creates every real adapter. Crash reports are off without `sentryDsn`. */
export function createDeviceAdapters({ apiUrl, sentryDsn }) {
  const appVersion = Constants.expoConfig.version;
  return {
    appearance: createAppearance(),
    appState: createAppState(),
    appSwitcherCover: createAppSwitcherCover(),
    audio: createAudio(),
    billing: createBilling(),
    camera: createCamera(),
    clipboard: createClipboard(),
    clock: createClock(),
    config: { apiUrl, appVersion },
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter({ dsn: sentryDsn, appVersion }),
    documentPicker: createDocumentPicker(),
    fileSystem: createFileSystem(),
    haptics: createHaptics(),
    imageProcessor: createImageProcessor(),
    keepAwake: createKeepAwake(),
    linking: createLinking(),
    localAuthentication: createLocalAuthentication(),
    localization: createLocalization(),
    MapPageView,
    notifications: createNotifications(),
    photoLibrary: createPhotoLibrary(),
    platformSignIn: createPlatformSignIn(),
    printer: createPrinter(),
    push: createPush(),
    random: createRandom(),
    secureStorage: createSecureStorage(),
    sharing: createSharing(),
    speech: createSpeech(),
    splashScreen: createSplashScreen(),
    storage: createStorage(),
    TimePicker,
  };
}
