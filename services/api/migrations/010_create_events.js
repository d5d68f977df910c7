export async function up(knex) {
  await knex.raw(`
    CREATE TABLE events (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      title text NOT NULL CHECK (title <> ''),
      description text NOT NULL,
      format text NOT NULL CHECK (format IN ('yoga', 'breathing', 'meditation', 'circle')),
      starts_at timestamptz(3) NOT NULL,
      time_zone text NOT NULL,
      duration_min integer NOT NULL CHECK (duration_min > 0),
      city text NOT NULL CHECK (city <> ''),
      venue_name text NOT NULL,
      address text NOT NULL,
      lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
      lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
      capacity integer NOT NULL CHECK (capacity > 0),
      status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'cancelled')),
      -- Recounted under the row lock on every seat change, so that lists need no aggregate.
      registered_count integer NOT NULL DEFAULT 0 CHECK (registered_count <= capacity),
      waitlisted_count integer NOT NULL DEFAULT 0,
      version integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL DEFAULT now(),
      updated_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON events (starts_at, id);
    CREATE INDEX ON events (lower(city), starts_at, id) WHERE status = 'published';

    CREATE TABLE registrations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      status text NOT NULL CHECK (status IN ('registered', 'waitlisted', 'cancelled')),
      -- Drawn under the event's row lock. created_at is the transaction's start, which can differ
      -- from the order in which the lock was granted.
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      created_at timestamptz NOT NULL DEFAULT now(),
      UNIQUE (user_id, event_id)
    );
    CREATE INDEX ON registrations (event_id, status, sequence_number);

    -- A token ends with the session that registered it.
    CREATE TABLE device_tokens (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token text NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
      platform text NOT NULL CHECK (platform IN ('ios', 'android')),
      environment text NOT NULL CHECK (environment IN ('production', 'sandbox')),
      registered_at timestamptz NOT NULL
    );
    CREATE INDEX ON device_tokens (user_id);

    CREATE TABLE push_outbox (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      title text NOT NULL,
      body text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      next_attempt_at timestamptz NOT NULL DEFAULT 'epoch',
      -- Devices that need no further attempt, so that a retry does not notify them twice.
      completed_device_ids uuid[] NOT NULL DEFAULT '{}'
    );
    CREATE INDEX ON push_outbox (next_attempt_at);
    CREATE INDEX ON push_outbox (user_id, event_id, id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE push_outbox, device_tokens, registrations, events');
}
