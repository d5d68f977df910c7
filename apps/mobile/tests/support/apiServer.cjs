const { fork } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const path = require('node:path');
// Under jest-expo, axios's default adapter is a stubbed fetch.
const axios = require('axios/dist/node/axios.cjs');

const nodeAdapter = axios.getAdapter('http');
const httpAdapter = config => nodeAdapter({ ...config, proxy: false });

function createRequestFunction(baseURL, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return async (method, url, data) => {
    const config = {
      adapter: httpAdapter,
      baseURL,
      headers,
      method,
      url,
      data,
      validateStatus: null,
    };
    const { status, data: body } = await axios.request(config);
    if (status < 400) return body;
    // An axios error is circular, which a Jest worker cannot report.
    const error = new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
    throw Object.assign(error, { response: { status, data: body } });
  };
}

function waitForMessage(child, isMatch) {
  return new Promise((resolve, reject) => {
    const handleExit = exitCode => reject(new Error(`The API host exited with code ${exitCode}`));
    child.once('exit', handleExit).on('message', function handleMessage(message) {
      if (!isMatch(message)) return;
      child.off('exit', handleExit).off('message', handleMessage);
      resolve(message);
    });
  });
}

/** Starts the API's dev entry on a database of its own. `request` resolves with the response body. */
async function startApiServer() {
  const child = fork(path.join(__dirname, 'apiHost.mjs'), { execArgv: [] });
  const { url } = await waitForMessage(child, message => 'url' in message);
  const request = createRequestFunction(url);

  async function callHost(methodName, ...parameters) {
    const callId = randomUUID();
    child.send({ callId, methodName, parameters });
    const { result, errorMessage } = await waitForMessage(child, reply => reply.callId === callId);
    if (errorMessage) throw new Error(errorMessage);
    return result;
  }

  return {
    url,
    request,

    /** @param {{ email?: string, isEditor?: boolean, plan?: 'none' | 'active' | 'expired' }} options */
    async createUser({ email = `${randomUUID().slice(0, 8)}@example.com`, isEditor, plan } = {}) {
      const session = await request('POST', '/dev/sessions', { email, isEditor, plan });
      return { ...session, request: createRequestFunction(url, session.token) };
    },

    async readSignInCode(email) {
      const messages = await request('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
      return messages.at(-1).text.match(/\d{6}/)[0];
    },

    /** Resolves with the rows of `sql`, whose placeholders are `?`. */
    query: (sql, bindings = []) => callHost('query', sql, bindings),

    readLogLines: () => callHost('readLogLines'),

    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}

/** Stores `edits` (`{ type, payload }`) for `account`, as another phone of theirs would. */
async function syncEdits(account, edits) {
  const BATCH_SIZE = 500;
  const modifiedAt = new Date().toISOString();
  const operations = edits.map(edit => ({ operationId: randomUUID(), modifiedAt, ...edit }));
  for (let index = 0; index < operations.length; index += BATCH_SIZE) {
    const batch = operations.slice(index, index + BATCH_SIZE);
    await account.request('POST', '/v1/sync', { operations: batch });
  }
}

/** Onboards `account` on the server with `periodDates` and a 28-day cycle unless overridden. */
async function seedCycleData(account, { periodDates, cycleSettings }) {
  const settings = { avgCycleLength: 28, avgPeriodLength: 5, isPaused: false, ...cycleSettings };
  await syncEdits(account, [
    { type: 'cycleSettings', payload: settings },
    ...periodDates.map(date => ({
      type: 'periodDay',
      payload: { date, isLogged: true, flow: null },
    })),
  ]);
  account.user = await account.request('GET', '/v1/me');
}

module.exports = { httpAdapter, seedCycleData, startApiServer, syncEdits };
