import { createListSchema, idParamsSchema } from '../schemas/common.js';
import {
  createEventPageSchema,
  editorEventQuerySchema,
  eventChangesSchema,
  newEventSchema,
} from '../schemas/events.js';
import {
  createEvent,
  getEditorEvent,
  getEditorEventPage,
  getEventRegistrations,
  updateEvent,
} from '../services/events/editorEvents.js';

const editorEventReference = { $ref: 'EditorEvent#' };

export default async function registerEditorEventRoutes(app) {
  app.get(
    '/v1/editor/events',
    {
      schema: {
        summary: 'Search events by title, city and venue, latest start first',
        querystring: editorEventQuerySchema,
        response: { 200: createEventPageSchema('EditorEvent') },
      },
    },
    request => getEditorEventPage(app, request.query)
  );

  app.post(
    '/v1/editor/events',
    {
      schema: {
        summary: 'Create an event',
        body: newEventSchema,
        response: { 201: editorEventReference },
      },
    },
    async (request, reply) => reply.code(201).send(await createEvent(app, request.body))
  );

  app.get(
    '/v1/editor/events/:id',
    {
      schema: {
        summary: 'Get an event of any status',
        params: idParamsSchema,
        response: { 200: editorEventReference },
      },
    },
    request => getEditorEvent(app, request.params.id)
  );

  app.patch(
    '/v1/editor/events/:id',
    {
      schema: {
        summary: 'Change, publish, unpublish or cancel an event',
        params: idParamsSchema,
        body: eventChangesSchema,
        response: { 200: editorEventReference },
      },
    },
    request => updateEvent(app, request.params.id, request.body)
  );

  app.post(
    '/v1/editor/events/:id/cancel',
    {
      schema: {
        summary: 'Cancel an event and notify its registered and waitlisted members',
        params: idParamsSchema,
        response: { 200: editorEventReference },
      },
    },
    request => updateEvent(app, request.params.id, { status: 'cancelled' })
  );

  app.get(
    '/v1/editor/events/:id/registrations',
    {
      schema: {
        summary: 'List registered members, then the waitlist, each in order',
        params: idParamsSchema,
        response: { 200: createListSchema('EventRegistration') },
      },
    },
    async request => ({ items: await getEventRegistrations(app, request.params.id) })
  );
}
