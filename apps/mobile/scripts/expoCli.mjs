import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_DIRECTORY = path.join(import.meta.dirname, '..');
export const DEV_DIRECTORY = path.join(APP_DIRECTORY, 'dev');
export const ARTIFACTS_DIRECTORY = path.join(APP_DIRECTORY, '../../artifacts');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's CLI off the network, and makes `import()` work outside the dev project's root. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_METRO_LAZY: '1',
};
