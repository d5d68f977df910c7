import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';

function describeRoute({ schema, url, route }) {
  const response = { ...schema?.response, default: { description: 'Error', $ref: 'Error#' } };
  const security = route.config?.isPublic ? [] : [{ sessionToken: [] }];
  return { url, schema: { ...schema, response, security } };
}

async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ritu API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: schema => schema.$id },
    convertConstToEnum: false,
    transform: describeRoute,
  });
}

export default fastifyPlugin(registerOpenApi, { name: 'openApi' });
