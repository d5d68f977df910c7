export async function up(knex) {
  await knex.raw(`
    CREATE TABLE entitlements (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      plan text NOT NULL CHECK (plan IN ('monthly', 'yearly', 'none')),
      status text NOT NULL CHECK (status IN ('none', 'active', 'grace', 'lapsed', 'refunded')),
      -- The end of access: of the paid period, or of the store's grace period.
      expires_at timestamptz,
      will_renew boolean NOT NULL DEFAULT false,
      source text,
      updated_at timestamptz NOT NULL DEFAULT now(),
      CHECK (status NOT IN ('active', 'grace') OR expires_at IS NOT NULL)
    )
  `);
}

export async function down(knex) {
  await knex.schema.dropTable('entitlements');
}
