import { readFile } from 'node:fs/promises';
import { findOrCreateUser } from '../src/db/users.js';
import { createEvent } from '../src/services/events/editorEvents.js';
import { getUpcomingCities } from '../src/services/events/memberEvents.js';
import { registerForEvent } from '../src/services/events/registrations.js';

const VENUES = {
  lisbonGarden: {
    city: 'Lisbon',
    venueName: 'Jardim da Estrela',
    address: 'Praça da Estrela, 1200-667 Lisboa',
    lat: 38.7147,
    lng: -9.1592,
    timeZone: 'Europe/Lisbon',
  },
  lisbonStudio: {
    city: 'Lisbon',
    venueName: 'The upstairs room',
    address: 'Largo da Graça, 1170-165 Lisboa',
    lat: 38.7166,
    lng: -9.1305,
    timeZone: 'Europe/Lisbon',
  },
  berlinStudio: {
    city: 'Berlin',
    venueName: 'The courtyard studio',
    address: 'Paul-Lincke-Ufer, 10999 Berlin',
    lat: 52.4945,
    lng: 13.4275,
    timeZone: 'Europe/Berlin',
  },
  portoRiver: {
    city: 'Porto',
    venueName: 'Jardim do Passeio Alegre',
    address: 'Rua do Passeio Alegre, 4150-570 Porto',
    lat: 41.1486,
    lng: -8.6693,
    timeZone: 'Europe/Lisbon',
  },
};

/** Adds sample events, dated from today, unless the database already has an upcoming event. */
export async function seedSampleEvents(context) {
  if ((await getUpcomingCities(context)).length > 0) {
    return;
  }
  const samples = JSON.parse(await readFile(new URL('sampleEvents.json', import.meta.url)));
  for (const { daysFromToday, time, venue, attendeeCount, ...fields } of samples) {
    const { timeZone } = VENUES[venue];
    const startsAt = await resolveStartTime(context.database, { daysFromToday, time, timeZone });
    const event = await createEvent(context, {
      status: 'published',
      startsAt,
      ...VENUES[venue],
      ...fields,
    });
    for (let number = 1; number <= attendeeCount; number += 1) {
      const attendee = await findOrCreateUser(context.database, `attendee${number}@ritu.test`);
      await registerForEvent(context, attendee.id, event.id);
    }
  }
}

async function resolveStartTime(database, bindings) {
  const { rows } = await database.raw(
    `SELECT (current_date + CAST(:daysFromToday AS integer) + CAST(:time AS time))
       AT TIME ZONE :timeZone AS "startsAt"`,
    bindings
  );
  return rows[0].startsAt;
}
