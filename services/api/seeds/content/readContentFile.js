import { readFileSync } from 'node:fs';

/** @param {string} relativePath Path of a JSON file, relative to this directory. */
export function readContentFile(relativePath) {
  return JSON.parse(readFileSync(new URL(relativePath, import.meta.url), 'utf8'));
}
