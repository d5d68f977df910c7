import { createListSchema, idParamsSchema } from '../schemas/common.js';
import {
  contentFilterSchema,
  hintBodySchemas,
  practiceBodySchemas,
  promptBodySchemas,
} from '../schemas/editorContent.js';
import { wordingCheckSchema, wordingResultSchema } from '../schemas/wording.js';
import {
  createContent,
  getContent,
  listContent,
  updateContent,
} from '../services/editor/content.js';
import { getCoverage } from '../services/editor/coverage.js';
import { listWordingWarnings } from '../services/wording/matcher.js';

const CONTENT_TYPES = [
  {
    tableName: 'practices',
    noun: 'practice',
    schemaId: 'EditorPractice',
    bodies: practiceBodySchemas,
  },
  { tableName: 'hints', noun: 'hint', schemaId: 'EditorHint', bodies: hintBodySchemas },
  { tableName: 'prompts', noun: 'prompt', schemaId: 'EditorPrompt', bodies: promptBodySchemas },
];

function registerContentType(app, { tableName, noun, schemaId, bodies }) {
  const path = `/v1/editor/${tableName}`;
  const itemSchema = { $ref: `${schemaId}#` };

  app.get(
    path,
    {
      schema: {
        summary: `List ${tableName}, drafts included`,
        querystring: contentFilterSchema,
        response: { 200: createListSchema(schemaId) },
      },
    },
    request => listContent(app, tableName, request.query)
  );

  app.post(
    path,
    { schema: { summary: `Create a ${noun}`, body: bodies.input, response: { 201: itemSchema } } },
    async (request, reply) => {
      const item = await createContent(app, tableName, request.body);
      return reply.code(201).send(item);
    }
  );

  app.get(
    `${path}/:id`,
    { schema: { summary: `Get a ${noun}`, params: idParamsSchema, response: { 200: itemSchema } } },
    request => getContent(app, tableName, request.params.id)
  );

  app.patch(
    `${path}/:id`,
    {
      schema: {
        summary: `Edit, publish or unpublish a ${noun}`,
        params: idParamsSchema,
        body: bodies.changes,
        response: { 200: itemSchema },
      },
    },
    request => updateContent(app, tableName, request.params.id, request.body)
  );
}

export default async function registerEditorContentRoutes(app) {
  CONTENT_TYPES.forEach(contentType => registerContentType(app, contentType));

  app.get(
    '/v1/editor/coverage',
    {
      schema: {
        summary: 'Count the free practices for each phase and energy',
        response: { 200: createListSchema('CoverageEntry') },
      },
    },
    () => getCoverage(app)
  );

  app.post(
    '/v1/editor/wording-checks',
    {
      schema: {
        summary: 'Find blocked terms without saving',
        body: wordingCheckSchema,
        response: { 200: wordingResultSchema },
      },
    },
    async request => ({ warnings: listWordingWarnings(request.body.texts) })
  );
}
