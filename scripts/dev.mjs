// Starts the API's dev entry, then Expo on the app's dev entry. Stopping either stops both.
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../apps/mobile/scripts/expoCli.mjs';

const API_DIRECTORY = path.join(import.meta.dirname, '../services/api');
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

function tieToThisProcess(child) {
  child.on('exit', exitCode => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
  return child;
}

if (!existsSync(path.join(API_DIRECTORY, 'node_modules'))) {
  console.error('The server’s packages are missing. Run: npm ci --prefix services/api');
  process.exit(1);
}
process.on('SIGINT', () => process.exit(0));
process.on('SIGTERM', () => process.exit(0));

const api = tieToThisProcess(fork('dev/index.js', { cwd: API_DIRECTORY }));
const [{ url: apiUrl }] = await once(api, 'message');
console.log(`Browser preview: http://localhost:${EXPO_PORT}`);

// Expo gets the terminal, which it needs to print the QR code and read its key commands.
tieToThisProcess(
  spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--scheme', 'ritu', '--port', EXPO_PORT],
    {
      // The SVG transformer finds each .svgrrc relative to the working directory.
      cwd: DEV_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: new URL(apiUrl).port },
      stdio: 'inherit',
    }
  )
);
