import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { DEV_SETTINGS } from '../../dev/settings.js';

const DEV_ENTRY_URL = new URL('../../dev/index.js', import.meta.url);
const PRODUCTION_ENTRY_URL = new URL('../../src/index.js', import.meta.url);

/** `exit` rejects with the error output when the process ends; `stop` resolves with its code. */
function forkServer(entryUrl, environment) {
  const child = fork(entryUrl, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    execArgv: [],
    silent: true,
  });
  const logLines = [];
  const logReader = createInterface(child.stdout).on('line', line => logLines.push(line));
  const result = Promise.all([once(child, 'close'), text(child.stderr)]);
  const exit = result.then(([[exitCode], errorOutput]) => {
    throw Object.assign(new Error(errorOutput), { exitCode });
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [[exitCode]] = await result;
    return exitCode;
  }
  return { child, logReader, logLines, exit, stop };
}

/** Starts the dev entry on a free loopback port and resolves once it listens. */
export async function startDevProcess(environment) {
  const { child, logLines, exit, stop } = forkServer(DEV_ENTRY_URL, environment);
  const [{ url }] = await Promise.race([once(child, 'message'), exit]);
  return { url, logLines, stop };
}

/** Starts the production entry on a free loopback port, with `environment` over dev settings. */
export async function startProductionProcess(environment) {
  const { logReader, logLines, exit, stop } = forkServer(PRODUCTION_ENTRY_URL, {
    ...DEV_SETTINGS,
    ...environment,
    LOG_LEVEL: 'info',
  });
  const listening = new Promise(resolve => {
    logReader.on('line', line => {
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) {
        resolve(url);
      }
    });
  });
  return { url: await Promise.race([listening, exit]), logLines, stop };
}

/** Sends a request over a real connection and resolves with `{ status, body }`. */
export async function sendRequest(url, { method = 'GET', token, body } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}
