import { emptyResponseSchema } from '../schemas/common.js';
import { deleteAccount } from '../services/accountDeletion.js';

export default async function registerAccountDeletionRoutes(app) {
  app.delete(
    '/v1/me',
    {
      schema: {
        summary: 'Delete the account; its session tokens then answer 410 for 30 days',
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(app, request.user.id);
      return reply.code(204).send();
    }
  );
}
