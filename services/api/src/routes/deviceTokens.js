import { emptyResponseSchema } from '../schemas/common.js';
import { deviceTokenSchema } from '../schemas/deviceTokens.js';
import { registerDeviceToken, unregisterDeviceToken } from '../services/deviceTokens.js';

export default async function registerDeviceTokenRoutes(app) {
  app.put(
    '/v1/me/device-token',
    {
      schema: {
        summary: "Set the push token of this session's phone",
        body: deviceTokenSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await registerDeviceToken(app, request.user, request.body);
      return reply.code(204).send();
    }
  );

  app.delete(
    '/v1/me/device-token',
    {
      schema: {
        summary: "Remove the push token of this session's phone",
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await unregisterDeviceToken(app, request.user);
      return reply.code(204).send();
    }
  );
}
