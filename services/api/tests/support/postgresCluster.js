import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { createDatabaseIfMissing } from '../../dev/databaseAdmin.js';
import { findFreePort } from './freePort.js';
import { waitUntil } from './waitUntil.js';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** The directory of PostgreSQL's server programs, or undefined when they are not installed. */
export function findPostgresDirectory() {
  const debianVersions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : [];
  return [
    ...debianVersions.map(version => join(DEBIAN_ROOT, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ].find(directory => ['initdb', 'postgres'].every(name => existsSync(join(directory, name))));
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedIds() {
  const getId = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid() === 0 ? { uid: getId('-u'), gid: getId('-g') } : {};
}

/** Starts a temporary cluster on loopback, which a test may crash without affecting others. */
export async function startPostgresCluster() {
  const programDirectory = findPostgresDirectory();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'ritu-postgres-'));
  const processOptions = { ...getUnprivilegedIds(), cwd: dataDirectory };
  if (processOptions.uid) {
    await chown(dataDirectory, processOptions.uid, processOptions.gid);
  }
  await promisify(execFile)(
    join(programDirectory, 'initdb'),
    [
      '-D',
      dataDirectory,
      '--username=ritu',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    processOptions
  ).catch(async error => {
    await rm(dataDirectory, { recursive: true });
    throw error;
  });

  const port = await findFreePort();
  const url = `postgres://ritu@127.0.0.1:${port}/ritu`;
  let child;
  let exit;

  async function start() {
    child = spawn(
      join(programDirectory, 'postgres'),
      ['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', ''],
      { ...processOptions, stdio: 'ignore' }
    );
    exit = once(child, 'exit');
    await waitUntil(() =>
      createDatabaseIfMissing(url).then(
        () => true,
        () => false
      )
    );
  }

  /** An immediate shutdown: no checkpoint is written, so the next start replays the WAL. */
  async function crash() {
    child.kill('SIGQUIT');
    await exit;
  }

  await start();
  return {
    url,
    start,
    crash,
    async remove() {
      await crash();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
