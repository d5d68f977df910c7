import { userChangesSchema } from '../schemas/users.js';
import { exportUserData } from '../services/userExport.js';
import { updateProfile } from '../services/users.js';

export default async function registerMeRoutes(app) {
  app.get(
    '/v1/me',
    { schema: { summary: 'Get the signed-in user', response: { 200: { $ref: 'User#' } } } },
    async request => request.user
  );

  app.patch(
    '/v1/me',
    {
      schema: {
        summary: 'Change the locale or the event update preference',
        body: userChangesSchema,
        response: { 200: { $ref: 'User#' } },
      },
    },
    request => updateProfile(app, request.user.id, request.body)
  );

  app.get(
    '/v1/me/export',
    {
      config: { rateLimit: { max: app.config.ipLimits.signInRequestsPerMinute } },
      schema: {
        summary: 'Get everything that the server holds about the user',
        response: { 200: { $ref: 'UserExport#' } },
      },
    },
    request => exportUserData(app, request.user.id)
  );
}
