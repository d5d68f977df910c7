const CONTENT_COLUMNS = `
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published')),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
`;
const PHASES = `ARRAY['menstrual', 'follicular', 'ovulatory', 'luteal']`;
const ENERGY_LEVELS = `ARRAY['low', 'steady', 'high']`;

export async function up(knex) {
  await knex.raw(`
    CREATE TABLE practices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      type text NOT NULL CHECK (type IN ('yoga', 'breathing', 'meditation')),
      title text NOT NULL CHECK (title <> ''),
      summary text NOT NULL DEFAULT '',
      duration_min integer NOT NULL CHECK (duration_min BETWEEN 3 AND 20),
      phases text[] NOT NULL CHECK (cardinality(phases) > 0 AND phases <@ ${PHASES}),
      energy_fit text[] NOT NULL
        CHECK (cardinality(energy_fit) > 0 AND energy_fit <@ ${ENERGY_LEVELS}),
      cover_pose text,
      steps jsonb NOT NULL CHECK (jsonb_typeof(steps) = 'array'),
      audio_url text,
      is_premium boolean NOT NULL DEFAULT false,
      ${CONTENT_COLUMNS}
    );

    CREATE TABLE hints (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      phase text NOT NULL CHECK (phase = ANY (${PHASES})),
      energy text CHECK (energy = ANY (${ENERGY_LEVELS})),
      text text NOT NULL CHECK (length(text) BETWEEN 1 AND 160),
      ${CONTENT_COLUMNS}
    );

    CREATE TABLE prompts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      phase text NOT NULL CHECK (phase = ANY (${PHASES})),
      text text NOT NULL CHECK (text <> ''),
      is_premium boolean NOT NULL DEFAULT true CHECK (is_premium),
      ${CONTENT_COLUMNS}
    );

    -- The source of each list's ETag. A trigger maintains it, so that no writer can forget to.
    CREATE TABLE catalogue_revisions (
      table_name text PRIMARY KEY,
      revision uuid NOT NULL DEFAULT gen_random_uuid()
    );

    CREATE FUNCTION update_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE catalogue_revisions SET revision = DEFAULT WHERE table_name = TG_TABLE_NAME;
      RETURN NULL;
    END $$;
  `);

  for (const tableName of ['practices', 'hints', 'prompts']) {
    await knex('catalogue_revisions').insert({ table_name: tableName });
    await knex.raw(
      `CREATE TRIGGER update_revision AFTER INSERT OR UPDATE OR DELETE ON ??
       FOR EACH ROW EXECUTE FUNCTION update_catalogue_revision()`,
      [tableName]
    );
  }
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE catalogue_revisions, prompts, hints, practices;
    DROP FUNCTION update_catalogue_revision;
  `);
}
