import { existsSync } from 'node:fs';
import path from 'node:path';
import { ARTIFACTS_DIRECTORY } from '../../../scripts/expoCli.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PREVIEW_DIRECTORY =
  process.env.PREVIEW_DIRECTORY ?? path.join(ARTIFACTS_DIRECTORY, 'preview');

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
