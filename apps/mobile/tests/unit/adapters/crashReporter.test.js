import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../../src/adapters/crashReporter.js';

const JOURNAL_TEXT = 'quarrelled with my sister';
const SETTINGS = { dsn: 'http://key@127.0.0.1/1', appVersion: '1.2.3' };

const DEBUG_ID = '5b2f3a52-1f0c-4c5e-9f55-0d6f4c1c7a11';

// Sentry's Metro plugin adds this map to the bundle, keyed by a stack trace taken inside it.
globalThis._sentryDebugIds = { [createBundleError('').stack]: DEBUG_ID };

// Sentry keeps the first fetch that it sees, so all tests share one mock.
globalThis.fetch = jest.fn();

beforeEach(() => {
  fetch.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

function createBundleError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at saveEntry (address at /main.jsbundle:1:4200)`;
  return error;
}

async function captureRequestBody(error) {
  createCrashReporter(SETTINGS).captureError(error);
  await Sentry.flush();
  return fetch.mock.lastCall[1].body;
}

function parseEvent(requestBody) {
  return JSON.parse(requestBody.split('\n')[2]);
}

test('does not start Sentry without a DSN', () => {
  createCrashReporter({ appVersion: '1.2.3' }).captureError(new Error('failure'));

  expect(Sentry.getClient()).toBeUndefined();
});

test('sends the error type, code position and app version', async () => {
  const event = parseEvent(await captureRequestBody(createBundleError('failure')));

  expect(event.release).toBe('ritu@1.2.3');
  expect(event.exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ lineno: 1, colno: 4200 }] } },
  ]);
});

test("sends the bundle's debug id, which selects the source map", async () => {
  const event = parseEvent(await captureRequestBody(createBundleError('failure')));

  const [{ filename }] = event.exception.values[0].stacktrace.frames;
  expect(event.debug_meta.images).toEqual([
    { type: 'sourcemap', code_file: filename, debug_id: DEBUG_ID },
  ]);
});

test('tells Sentry not to record the IP address', async () => {
  const event = parseEvent(await captureRequestBody(createBundleError('failure')));

  expect(event.sdk.settings.infer_ip).toBe('never');
});

test('sends no field outside the allow-list', async () => {
  Sentry.setUser({ email: 'member@ritu.test' });

  const event = parseEvent(await captureRequestBody(createBundleError('failure')));

  expect(Object.keys(event).sort()).toEqual([
    'debug_meta',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
});

test.each([
  ['the message', createBundleError(`Cannot save "${JOURNAL_TEXT}"`)],
  [
    'a line that parses as a frame',
    createBundleError(`\n at ${JOURNAL_TEXT} (/main.jsbundle:1:2)`),
  ],
  ['the error name', Object.assign(new Error('failure'), { name: JOURNAL_TEXT })],
  ['the cause', new Error('failure', { cause: new Error(JOURNAL_TEXT) })],
  ['a thrown object', { text: JOURNAL_TEXT }],
  ['a thrown string', JOURNAL_TEXT],
])('omits journal text held in %s', async (name, error) => {
  expect(await captureRequestBody(error)).not.toMatch(/quarrelled|sister/);
});

test('drops the report silently when Sentry is unreachable', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  createCrashReporter(SETTINGS).captureError(new Error('failure'));

  expect(await Sentry.flush()).toBe(true);
});
