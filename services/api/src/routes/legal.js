import { privacyDocument } from '../content/privacyDocument.js';
import { termsDocument } from '../content/termsDocument.js';
import { sendPage } from '../pages/layout.js';
import { renderLegalPage } from '../pages/legalPage.js';
import { legalParamsSchema } from '../schemas/legal.js';

const DOCUMENTS = { privacy: privacyDocument, terms: termsDocument };

export default async function registerLegalRoutes(app) {
  const config = { isPublic: true };

  app.get(
    '/v1/legal/:name',
    {
      config,
      schema: {
        summary: 'The privacy policy or the terms of use',
        params: legalParamsSchema,
        response: { 200: { $ref: 'LegalDocument#' } },
      },
    },
    async request => DOCUMENTS[request.params.name]
  );

  for (const [name, document] of Object.entries(DOCUMENTS)) {
    const html = renderLegalPage(document);
    app.get(`/${name}`, { config, schema: { hide: true } }, async (request, reply) =>
      sendPage(reply, html)
    );
  }
}
