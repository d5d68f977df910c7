import { readFile } from 'node:fs/promises';
import { TEST_PLANS } from '../planControls.js';
import { TEST_LOGINS } from '../testUsers.js';

const PAGE_DIRECTORY = new URL('../page/', import.meta.url);

export default async function registerPageRoutes(app) {
  // Helmet's default policy upgrades requests to HTTPS, which the dev entry does not serve.
  const helmet = { contentSecurityPolicy: false };

  app.get('/dev', { helmet }, async (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(await readFile(new URL('index.html', PAGE_DIRECTORY)))
  );
  app.get('/dev/page.js', async (request, reply) =>
    reply.type('text/javascript').send(await readFile(new URL('page.js', PAGE_DIRECTORY)))
  );
  app.get('/dev/options', async () => ({
    emails: TEST_LOGINS.map(({ email }) => email),
    plans: TEST_PLANS,
  }));
}
