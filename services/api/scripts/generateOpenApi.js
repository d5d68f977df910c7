// Writes openapi/v1.json, or the file named by the first argument. It needs no database.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';

const outputPath = process.argv[2] ?? fileURLToPath(new URL('../openapi/v1.json', import.meta.url));

// No request is served, so these values only have to pass validation.
const config = loadConfig({
  DATABASE_URL: 'postgres://unused.invalid',
  PUBLIC_URL: 'https://unused.invalid',
  AUTH_SECRET: 'unused'.repeat(6),
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused@unused.invalid',
});
const app = await buildApp({ config, database: null, adapters: {} }).ready();

await mkdir(dirname(outputPath), { recursive: true });
await writeFile(outputPath, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
