import { readContentFile } from './readContentFile.js';

export const hints = readContentFile('hints.json');
