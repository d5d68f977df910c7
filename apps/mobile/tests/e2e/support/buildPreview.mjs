// Exports the dev entry for the browser.
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../../scripts/expoCli.mjs';
import { PREVIEW_DIRECTORY } from './paths.mjs';

execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
  cwd: DEV_DIRECTORY,
  env: EXPO_ENVIRONMENT,
  stdio: ['ignore', 'ignore', 'inherit'],
});
rmSync(PREVIEW_DIRECTORY, { recursive: true, force: true });
cpSync(path.join(DEV_DIRECTORY, 'dist'), PREVIEW_DIRECTORY, { recursive: true });
