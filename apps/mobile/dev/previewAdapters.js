import Constants from 'expo-constants';
import { createAppState } from '../src/adapters/appState.js';
import { createCamera } from '../src/adapters/camera.js';
import { createClipboard } from '../src/adapters/clipboard.js';
import { createClock } from '../src/adapters/clock.js';
import { createDocumentPicker } from '../src/adapters/documentPicker.js';
import { createHaptics } from '../src/adapters/haptics.js';
import { createImageProcessor } from '../src/adapters/imageProcessor.js';
import { createKeepAwake } from '../src/adapters/keepAwake.js';
import { createLinking } from '../src/adapters/linking.js';
import { createLocalization } from '../src/adapters/localization.js';
import { createPhotoLibrary } from '../src/adapters/photoLibrary.js';
import { createRandom } from '../src/adapters/random.js';
import { createSpeech } from '../src/adapters/speech.js';
import { createSplashScreen } from '../src/adapters/splashScreen.js';
import { createStorage } from '../src/adapters/storage.js';
import { createConnectivity } from '../src/adapters/connectivity.js';
import { createJournalRepository } from '../src/services/journal/journalRepository.js';
import { createFakeAppearance } from './fakes/appearance.js';
import { createFakeAppSwitcherCover } from './fakes/appSwitcherCover.js';
import { createBrowserAudio } from './fakes/browserAudio.js';
import { createBrowserFileSystem } from './fakes/browserFileSystem.js';
import { FakeMapPageView } from './fakes/FakeMapPageView.js';
import { FakeTimePicker } from './fakes/FakeTimePicker.js';
import { createFakeLocalAuthentication } from './fakes/localAuthentication.js';
import { createFakeNotifications } from './fakes/notifications.js';
import { createFakePrinter } from './fakes/printer.js';
import { createFakeSecureStorage } from './fakes/secureStorage.js';
import { createFakeSharing } from './fakes/sharing.js';
import { createVendorFakes } from './vendorFakes.js';

/** Browser tests name their server in the page's `apiUrl` query parameter. */
export function createDevAdapters({ apiPort }) {
  const { hostname, searchParams } = new URL(window.location.href);
  const apiUrl = searchParams.get('apiUrl') ?? `http://${hostname}:${apiPort}`;
  const storage = createStorage();

  const adapters = {
    ...createVendorFakes(),
    appearance: createFakeAppearance(),
    appState: createAppState(),
    appSwitcherCover: createFakeAppSwitcherCover(),
    audio: createBrowserAudio(),
    camera: createCamera(),
    clipboard: createClipboard(),
    clock: createClock(),
    config: { apiUrl, appVersion: Constants.expoConfig.version },
    connectivity: createConnectivity(),
    documentPicker: createDocumentPicker(),
    fileSystem: createBrowserFileSystem(),
    haptics: createHaptics(),
    imageProcessor: createImageProcessor(),
    keepAwake: createKeepAwake(),
    linking: createLinking(),
    localAuthentication: createFakeLocalAuthentication(),
    localization: createLocalization(),
    MapPageView: FakeMapPageView,
    notifications: createFakeNotifications(),
    photoLibrary: createPhotoLibrary(),
    printer: createFakePrinter(),
    random: createRandom(),
    secureStorage: createFakeSecureStorage(storage),
    sharing: createFakeSharing(),
    speech: createSpeech(),
    splashScreen: createSplashScreen(),
    storage,
    TimePicker: FakeTimePicker,
  };

  // Lets screenshot scenarios, and a developer in the console, steer the fakes and seed a journal.
  globalThis.preview = { adapters, createJournalRepository };
  return adapters;
}
