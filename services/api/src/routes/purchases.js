import { createEnumSchema, createObjectSchema, emptyResponseSchema } from '../schemas/common.js';
import { handleAppStoreNotification, verifyPurchase } from '../services/purchases.js';

// Apple's token is a JWS with a certificate chain, about 5 KB.
const MAX_PURCHASE_TOKEN_LENGTH = 16_384;
const MAX_NOTIFICATION_LENGTH = 65_536;

export default async function registerPurchaseRoutes(app) {
  app.post(
    '/v1/purchases',
    {
      // Each request spends the stores' API quota, so it gets the same low per-IP limit as sign-in.
      config: {
        rateLimit: { max: app.config.ipLimits.signInRequestsPerMinute },
      },
      schema: {
        summary: 'Check a purchase with its store and update the plan',
        body: createObjectSchema({
          store: createEnumSchema(['app_store', 'google_play']),
          purchaseToken: { type: 'string', minLength: 1, maxLength: MAX_PURCHASE_TOKEN_LENGTH },
        }),
        response: { 200: { $ref: 'Entitlement#' } },
      },
    },
    request => verifyPurchase(app, request.user.id, request.body)
  );

  app.post(
    '/v1/store-notifications/app-store',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Receive an App Store Server Notification, version 2',
        body: {
          type: 'object',
          required: ['signedPayload'],
          properties: { signedPayload: { type: 'string', maxLength: MAX_NOTIFICATION_LENGTH } },
        },
        response: { 200: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await handleAppStoreNotification(app, request.body.signedPayload);
      return reply.send();
    }
  );
}
