// modified_at and operation_id decide which write wins; version orders a user's changes.
const SYNC_COLUMNS = `
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  modified_at timestamptz NOT NULL,
  operation_id text NOT NULL,
  version bigint NOT NULL
`;

export async function up(knex) {
  await knex.raw(`
    CREATE TABLE period_days (
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      ${SYNC_COLUMNS},
      date date NOT NULL,
      is_logged boolean NOT NULL,
      flow text CHECK (flow IN ('light', 'medium', 'heavy')),
      PRIMARY KEY (user_id, date),
      CHECK (is_logged OR flow IS NULL)
    );
    CREATE INDEX ON period_days (user_id, version);

    CREATE TABLE daily_states (
      ${SYNC_COLUMNS},
      date date NOT NULL,
      energy text CHECK (energy IN ('low', 'steady', 'high')),
      -- Free text belongs in the encrypted journal, never on the server.
      note text CHECK (note IS NULL),
      PRIMARY KEY (user_id, date)
    );
    CREATE INDEX ON daily_states (user_id, version);

    CREATE TABLE cycle_settings (
      ${SYNC_COLUMNS},
      avg_cycle_length integer NOT NULL CHECK (avg_cycle_length BETWEEN 21 AND 45),
      avg_period_length integer NOT NULL CHECK (avg_period_length BETWEEN 2 AND 10),
      is_paused boolean NOT NULL,
      PRIMARY KEY (user_id)
    );

    CREATE TABLE practice_sessions (
      id uuid NOT NULL,
      ${SYNC_COLUMNS},
      practice_id uuid NOT NULL REFERENCES practices,
      started_at timestamptz NOT NULL,
      local_date date NOT NULL,
      completed boolean NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX ON practice_sessions (user_id, version);

    CREATE TABLE favourites (
      ${SYNC_COLUMNS},
      practice_id uuid NOT NULL REFERENCES practices,
      is_favourite boolean NOT NULL,
      PRIMARY KEY (user_id, practice_id)
    );

    CREATE TABLE sync_operations (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      operation_id text NOT NULL,
      received_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, operation_id)
    );
    CREATE INDEX ON sync_operations (received_at);
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE sync_operations, favourites, practice_sessions, cycle_settings, daily_states,
      period_days
  `);
}
