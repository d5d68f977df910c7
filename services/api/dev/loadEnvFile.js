import { existsSync } from 'node:fs';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

/** Reads the ignored .env file, if there is one. Variables that are already set win. */
export function loadEnvFile() {
  if (existsSync(ENV_FILE_URL)) {
    process.loadEnvFile(ENV_FILE_URL);
  }
}
