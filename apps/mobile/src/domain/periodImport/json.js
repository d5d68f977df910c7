import { createFileError } from './fileErrors.js';

export function isJsonText(text) {
  return /^\s*(\{|\[\s*[{\]])/.test(text);
}

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createFileError('invalid_json');
  }
}
