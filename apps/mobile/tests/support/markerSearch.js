import { inspect } from 'node:util';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'];

const stringify = value =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

/** `marker` as it is, and as it reads inside base64 at each of the three byte alignments. */
function listMarkerForms(marker) {
  const base64Forms = [0, 1, 2].map(offset =>
    Buffer.from(marker.slice(offset)).toString('base64').slice(0, -4)
  );
  return [marker, ...base64Forms];
}

/** Returns a function that lists what has been passed to the console since this call. */
export function recordConsole() {
  const spies = CONSOLE_METHODS.map(methodName => jest.spyOn(console, methodName));
  return () => spies.flatMap(spy => spy.mock.calls);
}

/** Returns a function that lists every `[key, value]` written to `storage` since this call. */
export function recordStorageWrites(storage) {
  const spy = jest.spyOn(storage, 'setItem');
  return () => spy.mock.calls;
}

/** Resolves with the rows of every table, as `{ tableName: rows }`. */
export async function dumpDatabase(server) {
  const tables = await server.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await server.query('SELECT record::text AS text FROM ?? AS record', [tablename]);
    dump[tablename] = rows.map(row => row.text);
  }
  return dump;
}

/** Returns the names of the `locations` whose contents hold any form of `marker`. */
export function findMarker(marker, locations) {
  const forms = listMarkerForms(marker);
  return Object.keys(locations).filter(name => {
    const text = stringify(locations[name]);
    return forms.some(form => text.includes(form));
  });
}
