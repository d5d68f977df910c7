import { readdir } from 'node:fs/promises';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../errors.js';
import { createAjv, findInputProblem } from '../validation.js';

const SCHEMA_DIRECTORY = new URL('../schemas/', import.meta.url);

async function loadSharedSchemas() {
  const fileNames = (await readdir(SCHEMA_DIRECTORY)).sort();
  const modules = await Promise.all(fileNames.map(name => import(new URL(name, SCHEMA_DIRECTORY))));
  return modules.flatMap(Object.values).filter(schema => schema.$id);
}

async function registerValidation(app) {
  const schemas = await loadSharedSchemas();
  schemas.forEach(schema => app.addSchema(schema));

  // JSON has types, so a body is never coerced; a path or a query string has only text.
  const bodyAjv = createAjv({ schemas });
  const urlAjv = createAjv({ schemas, coerceTypes: 'array' });
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? bodyAjv : urlAjv).compile(schema)
  );

  // HTTP clients commonly send a default content type on a PUT or DELETE that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done)
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, async (request, body) => {
    if (body !== '') {
      throw new ApiError(415, 'unsupported_media_type', 'Content-Type must be application/json');
    }
  });

  app.addHook('preValidation', async request => {
    const problem = findInputProblem([request.body, request.query, request.params]);
    if (problem) {
      throw new ApiError(400, 'invalid_request', problem);
    }
  });
}

export default fastifyPlugin(registerValidation, { name: 'validation' });
