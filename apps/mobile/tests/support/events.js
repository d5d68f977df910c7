import { openTab, press } from './interactions.js';

const DAY_MS = 86_400_000;

export function buildEvent(overrides) {
  return {
    title: 'Moon circle',
    description: 'Cushions, tea and time to talk.',
    format: 'circle',
    startsAt: new Date(Date.now() + DAY_MS).toISOString(),
    timeZone: 'UTC',
    durationMin: 90,
    city: 'Lisbon',
    venueName: 'The upstairs room',
    address: 'Largo da Graça, Lisboa',
    lat: 38.7166,
    lng: -9.1305,
    capacity: 10,
    status: 'published',
    ...overrides,
  };
}

/** Publishes an event. The result's functions act on it from outside the phone under test. */
export async function publishEvent(server, overrides) {
  const editor = await server.createUser({ email: 'organiser@example.com', isEditor: true });
  const event = await editor.request('POST', '/v1/editor/events', buildEvent(overrides));
  const registrationUrl = `/v1/events/${event.id}/registration`;
  return {
    ...event,
    update: changes => editor.request('PATCH', `/v1/editor/events/${event.id}`, changes),
    unregister: account => account.request('DELETE', registrationUrl),
    /** Registers `account`, or a new member, and resolves with that account. */
    async register(account) {
      const member = account ?? (await server.createUser());
      await member.request('PUT', registrationUrl);
      return member;
    },
  };
}

export async function openEvent(event) {
  await openTab('Events');
  await press(new RegExp(`^${event.title}`));
}
