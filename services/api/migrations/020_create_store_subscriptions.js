export async function up(knex) {
  await knex.raw(`
    CREATE TABLE store_subscriptions (
      store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
      -- Apple's originalTransactionId or Google's purchase token.
      reference text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      plan text NOT NULL CHECK (plan IN ('monthly', 'yearly')),
      status text NOT NULL CHECK (status IN ('active', 'grace', 'lapsed', 'refunded')),
      expires_at timestamptz NOT NULL,
      will_renew boolean NOT NULL,
      -- Google issues a new token on a plan change; the old one then grants nothing.
      is_replaced boolean NOT NULL DEFAULT false,
      checked_at timestamptz NOT NULL,
      next_check_at timestamptz,
      PRIMARY KEY (store, reference)
    );
    CREATE INDEX store_subscriptions_user_id_index ON store_subscriptions (user_id);
    CREATE INDEX store_subscriptions_next_check_at_index ON store_subscriptions (next_check_at)
      WHERE next_check_at IS NOT NULL AND NOT is_replaced;
  `);
}

export async function down(knex) {
  await knex.schema.dropTable('store_subscriptions');
}
