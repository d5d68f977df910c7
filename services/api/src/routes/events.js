import { createListSchema, idParamsSchema } from '../schemas/common.js';
import { createEventPageSchema, eventQuerySchema } from '../schemas/events.js';
import {
  getMemberEvent,
  getRegisteredEvents,
  getUpcomingCities,
  getUpcomingEventPage,
} from '../services/events/memberEvents.js';
import { cancelRegistration, registerForEvent } from '../services/events/registrations.js';

export default async function registerEventRoutes(app) {
  app.get(
    '/v1/events',
    {
      schema: {
        summary: 'List upcoming published events, soonest first',
        querystring: eventQuerySchema,
        response: { 200: createEventPageSchema('Event') },
      },
    },
    request => getUpcomingEventPage(app, request.user.id, request.query)
  );

  app.get(
    '/v1/event-cities',
    {
      schema: {
        summary: 'List the cities of upcoming events, most events first',
        response: { 200: createListSchema('EventCity') },
      },
    },
    async () => ({ items: await getUpcomingCities(app) })
  );

  app.get(
    '/v1/me/events',
    {
      schema: {
        summary: "List the member's events, including cancelled ones and those of the last 30 days",
        response: { 200: createListSchema('Event') },
      },
    },
    async request => ({ items: await getRegisteredEvents(app, request.user.id) })
  );

  app.get(
    '/v1/events/:id',
    {
      schema: {
        summary: 'Get a published or cancelled event',
        params: idParamsSchema,
        response: { 200: { $ref: 'Event#' } },
      },
    },
    request => getMemberEvent(app, request.user.id, request.params.id)
  );

  app.put(
    '/v1/events/:id/registration',
    {
      schema: {
        summary: 'Take a seat, or join the waitlist when none is left',
        params: idParamsSchema,
        response: { 200: { $ref: 'RegistrationResult#' } },
      },
    },
    request => registerForEvent(app, request.user.id, request.params.id)
  );

  app.delete(
    '/v1/events/:id/registration',
    {
      schema: {
        summary: 'Give up a seat or leave the waitlist',
        params: idParamsSchema,
        response: { 200: { $ref: 'RegistrationResult#' } },
      },
    },
    request => cancelRegistration(app, request.user.id, request.params.id)
  );
}
