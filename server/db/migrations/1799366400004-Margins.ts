import type { MigrationInterface, QueryRunner } from 'typeorm';

const TABLES = ['price_alerts', 'book_versions', 'pricings'];

/** Price alerts, and what is needed to cost a dish as it once stood. All of it is money. */
export class Margins1799366400004 implements MigrationInterface {
  readonly name = 'Margins1799366400004';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE price_entries ADD was_current boolean NOT NULL DEFAULT false;
      ALTER TABLE recipe_costs ADD standing text;

      -- An alert points at its two prices, so that they follow the ingredient's units.
      CREATE TABLE price_alerts (
        id uuid PRIMARY KEY,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL,
        ingredient_id uuid NOT NULL,
        old_entry_id uuid NOT NULL,
        new_entry_id uuid NOT NULL UNIQUE,
        change_pct numeric,
        gradual boolean NOT NULL,
        -- Only ever read whole, and far quicker to write than jsonb.
        affected json NOT NULL,
        affected_count integer NOT NULL,
        seen_by uuid[] NOT NULL DEFAULT '{}',
        created_at timestamptz NOT NULL,
        FOREIGN KEY (ingredient_id, org_id) REFERENCES ingredients (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (old_entry_id, org_id) REFERENCES price_entries (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (new_entry_id, org_id) REFERENCES price_entries (id, org_id) ON DELETE CASCADE
      );
      CREATE INDEX ON price_alerts (org_id, seq);
      CREATE INDEX ON price_alerts (ingredient_id);
      CREATE INDEX ON price_alerts (old_entry_id);

      -- Each state that an ingredient or a recipe has had. A version outlives its item, since a
      -- dish's past cost may hold an ingredient that has been deleted since.
      CREATE TABLE book_versions (
        item_id uuid NOT NULL,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL REFERENCES organizations,
        day date NOT NULL,
        uses uuid[] NOT NULL,
        contents jsonb NOT NULL,
        PRIMARY KEY (item_id, seq)
      );

      -- Each menu price that a recipe has had, with the last version written when it was set.
      CREATE TABLE pricings (
        recipe_id uuid NOT NULL,
        version_seq bigint NOT NULL,
        org_id uuid NOT NULL,
        selling_price numeric,
        price_includes_vat boolean NOT NULL,
        priced_at timestamptz NOT NULL,
        PRIMARY KEY (recipe_id, version_seq),
        FOREIGN KEY (recipe_id, org_id) REFERENCES recipes (id, org_id) ON DELETE CASCADE
      );
    `);
    for (const table of TABLES) {
      await runner.query(`
        ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY;
        CREATE POLICY leads ON ${table} USING (org_id = (SELECT app_org()) AND (SELECT app_leads()))`);
    }
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE ${TABLES.join()};
      ALTER TABLE recipe_costs DROP standing;
      ALTER TABLE price_entries DROP was_current;
    `);
  }
}
