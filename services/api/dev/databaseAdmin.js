import { createDatabase } from '../src/db/connection.js';

const INVALID_CATALOG_NAME = '3D000';

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function executeStatement(databaseUrl, sql, bindings = []) {
  const database = createDatabase({ url: databaseUrl });
  try {
    await database.raw(sql, bindings);
  } finally {
    await database.destroy();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), 'CREATE DATABASE ??', [
      getDatabaseName(databaseUrl),
    ]);
  }
}

export async function dropDatabase(databaseUrl) {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    'DROP DATABASE IF EXISTS ?? WITH (FORCE)',
    [getDatabaseName(databaseUrl)]
  );
}
