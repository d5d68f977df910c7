import { readdirSync } from 'node:fs';
import { readContentFile } from './readContentFile.js';

export const practices = readdirSync(new URL('practices', import.meta.url))
  .filter(fileName => fileName.endsWith('.json'))
  .sort()
  .map(fileName => readContentFile(`practices/${fileName}`));
