import { getAccess } from '../services/access.js';

export default async function registerEntitlementRoutes(app) {
  app.get(
    '/v1/entitlement',
    {
      schema: {
        summary: 'Get the plan and what it opens',
        response: { 200: { $ref: 'Entitlement#' } },
      },
    },
    request => getAccess(app, request.user.id)
  );
}
