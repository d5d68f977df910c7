import { readContentFile } from './readContentFile.js';

export const prompts = readContentFile('prompts.json');
