export async function up(knex) {
  await knex.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE CHECK (email = lower(email) AND length(email) <= 254),
      is_editor boolean NOT NULL DEFAULT false,
      locale text NOT NULL DEFAULT 'en',
      wants_event_updates boolean NOT NULL DEFAULT true,
      sync_version bigint NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token_hash bytea NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (expires_at);

    -- Tokens of deleted accounts, linked to no user.
    CREATE TABLE deleted_sessions (
      token_hash bytea PRIMARY KEY,
      expires_at timestamptz NOT NULL
    );

    -- Keyed by a hash of the address, so that a request for a code stores no personal data.
    CREATE TABLE sign_in_codes (
      email_hash bytea PRIMARY KEY,
      code_hash bytea NOT NULL,
      expires_at timestamptz NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0
    );

    -- One row for each counted send or failure; subject_hash identifies an address or an IP.
    CREATE TABLE sign_in_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      subject_hash bytea NOT NULL,
      type text NOT NULL CHECK (type IN ('send', 'failure')),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_events (subject_hash, type, created_at);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE sign_in_events, sign_in_codes, deleted_sessions, sessions, users');
}
