import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;

/** Undefined for a user id without a passwd entry, as in many containers. */
function findSystemUserName() {
  try {
    return userInfo().username;
  } catch {
    return undefined;
  }
}

// The default parser returns a local-time Date, which shifts the day in most time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg reads $USER, which containers and service managers often leave unset.
pg.defaults.user ??= findSystemUserName();

export function createKnexConfig({
  url,
  poolSize = 10,
  statementTimeoutMs = STATEMENT_TIMEOUT_MS,
}) {
  return {
    client: 'pg',
    connection: {
      connectionString: url,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      statement_timeout: statementTimeoutMs,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: 2 * CONNECTION_TIMEOUT_MS,
    // Keeps bound values, which can be personal data, out of error messages and logs.
    compileSqlOnError: false,
    // Knex prints connection failures that it also throws; the caller reports them once.
    log: { warn: () => {} },
    migrations: { directory: fileURLToPath(new URL('../../migrations', import.meta.url)) },
    seeds: { directory: fileURLToPath(new URL('../../seeds', import.meta.url)) },
  };
}

/** @param {{ url: string, poolSize?: number, statementTimeoutMs?: number }} options */
export function createDatabase(options) {
  return knex(createKnexConfig(options));
}
