import { randomUUID } from 'node:crypto';

const EXTREME_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e-320,
  [],
  [null],
  {},
  { toString: null },
  '',
  ' ',
  'a\0b',
  '\ud800',
  '😀'.repeat(60),
  'İ'.repeat(60),
  'x'.repeat(70_000),
  "'\\%_?:id$1",
  '__proto__',
  'constructor',
  'https://',
  '2026-02-30',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '2999-12-31T23:59:59-23:59',
  '2999-12-31T23:59:59-14:59',
  '1900-01-01T00:00:00+14:00',
  randomUUID(),
  `urn:uuid:${randomUUID()}`,
  `99999999999999_${randomUUID()}`,
];

function listBoundaryValues({ enum: members = [], minimum, maximum, maxLength } = {}) {
  const numbers = [minimum, minimum - 1, maximum, maximum + 1].filter(Number.isFinite);
  const texts = maxLength ? ['x'.repeat(maxLength), 'x'.repeat(maxLength + 1)] : [];
  return [...members, ...numbers, ...texts];
}

/** Yields `{ path, value }`: copies of `original` with one node, at any depth, replaced. */
function* generateMutations(original, schema, path) {
  for (const replacement of [...EXTREME_VALUES, ...listBoundaryValues(schema)]) {
    yield { path: `${path} = ${JSON.stringify(replacement)?.slice(0, 40)}`, value: replacement };
  }
  yield* generateChildMutations(original, schema, path);
}

function* generateChildMutations(original, schema, path) {
  if (typeof original !== 'object' || original === null) {
    return;
  }
  // The schema adds the optional properties that the example leaves out.
  for (const key of Object.keys({ ...schema?.properties, ...original })) {
    const childSchema = schema?.properties?.[key] ?? schema?.items;
    for (const mutation of generateMutations(original[key], childSchema, `${path}.${key}`)) {
      const value = Object.assign(structuredClone(original), { [key]: mutation.value });
      yield { path: mutation.path, value };
    }
  }
}

function getParameterSchema({ parameters = [] }, location) {
  const entries = parameters
    .filter(parameter => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  return { properties: Object.fromEntries(entries) };
}

function toTextValues(values) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)])
  );
}

/** Yields `{ path, input }` for each single-value change to an operation's valid `example`. */
export function* generateInputs(operation, example = {}) {
  for (const [part, location] of Object.entries({ params: 'path', query: 'query' })) {
    const schema = getParameterSchema(operation, location);
    for (const { path, value } of generateChildMutations(example[part] ?? {}, schema, part)) {
      yield { path, input: { ...example, [part]: toTextValues(value) } };
    }
  }
  if (operation.requestBody) {
    const [{ schema }] = Object.values(operation.requestBody.content);
    for (const { path, value } of generateMutations(example.body, schema, 'body')) {
      yield { path, input: { ...example, body: value } };
    }
  }
}
