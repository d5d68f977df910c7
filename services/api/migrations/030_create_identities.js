export async function up(knex) {
  await knex.raw(`
    CREATE TABLE identities (
      provider text NOT NULL CHECK (provider IN ('apple', 'google')),
      subject text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      encrypted_refresh_token text,
      created_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (provider, subject)
    );
    CREATE INDEX ON identities (user_id);

    -- Refresh tokens of deleted accounts, linked to no user.
    CREATE TABLE pending_revocations (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      provider text NOT NULL CHECK (provider IN ('apple', 'google')),
      encrypted_refresh_token text NOT NULL,
      next_attempt_at timestamptz NOT NULL DEFAULT 'epoch',
      expires_at timestamptz NOT NULL
    );

    -- A sign-in that is waiting for the provider's callback.
    CREATE TABLE authorization_requests (
      state_hash bytea PRIMARY KEY,
      provider text NOT NULL CHECK (provider IN ('apple', 'google')),
      nonce text NOT NULL,
      app_state text NOT NULL,
      app_redirect_uri text NOT NULL,
      code_challenge text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    -- A verified sign-in that is waiting for the app's PKCE verifier.
    CREATE TABLE authorization_grants (
      code_hash bytea PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      code_challenge text NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON authorization_grants (user_id);
  `);
}

export async function down(knex) {
  await knex.raw(
    'DROP TABLE authorization_grants, authorization_requests, pending_revocations, identities'
  );
}
