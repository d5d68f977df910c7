import { execFileSync } from 'node:child_process';
import path from 'node:path';
import withDocumentsBackupExclusion from '../../plugins/withDocumentsBackupExclusion.js';

const projectRoot = path.resolve(__dirname, '../..');
let infoPlist;
let manifest;
let gradleProperties;
let androidStrings;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
  androidStrings = android.strings.resources.string;
});

afterEach(() => jest.restoreAllMocks());

// expo-dev-client adds the local network key and strips it from release builds.
function listUsageKeys() {
  return Object.keys(infoPlist)
    .filter(key => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

function listAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].split('.').pop())
    .sort();
}

test('asks iOS only for the camera, Face ID and photos', () => {
  expect(listUsageKeys()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("explains each iOS permission in Ritu's own words", () => {
  for (const key of listUsageKeys()) expect(infoPlist[key]).toMatch(/^Ritu .*\byou\b.*\.$/);
});

test('runs in the iOS background only for audio', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('declares only the Android permissions in use', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    'BILLING',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

// DETECT_SCREEN_CAPTURE stays: expo-screen-capture registers its callback at launch on Android 14.
test('blocks the storage, microphone and overlay permissions that libraries add', () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('excludes app data from Android backups and device transfers', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('excludes AsyncStorage from iOS backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('excludes the Documents directory from iOS backups at launch', async () => {
  const contents = 'return super.application(application, didFinishLaunchingWithOptions: options)';
  const { appDelegate } = withDocumentsBackupExclusion({}).mods.ios;

  const { modResults } = await appDelegate({ modRequest: {}, modResults: { contents } });

  expect(modResults.contents).toMatch(/isExcludedFromBackup = true[^]*return super/);
});

test.each([
  ['', false],
  ['token', true],
])('with SENTRY_AUTH_TOKEN %j, uploading source maps is %s', (token, expected) => {
  jest.replaceProperty(process, 'env', { ...process.env, SENTRY_AUTH_TOKEN: token });
  jest.resetModules();

  const { plugins } = require('../../app.config.js')({ config: { plugins: [] } });

  expect(plugins.flat().includes('@sentry/react-native/expo')).toBe(expected);
});

test('raises the AsyncStorage size limit on Android', () => {
  expect(gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('keeps the English layout left to right on a right-to-left phone', () => {
  expect(androidStrings).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    })
  );
});
