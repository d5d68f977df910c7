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
  // Dropping a database waits for a checkpoint, which can be slow on a busy machine.
  const database = createDatabase({ url: databaseUrl, statementTimeoutMs: 0 });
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
  const serverUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const databaseName = getDatabaseName(databaseUrl);
  // WITH (FORCE) fails for a role that is not a superuser while autovacuum visits the database.
  await executeStatement(
    serverUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ? AND usename = current_user`,
    [databaseName]
  );
  await executeStatement(serverUrl, 'DROP DATABASE IF EXISTS ??', [databaseName]);
}
