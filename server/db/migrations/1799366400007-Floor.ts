import type { MigrationInterface, QueryRunner } from 'typeorm';

const OURS = 'org_id = (SELECT app_org())';
const HERE = `${OURS} AND app_works_at(location_id)`;

/** Mise en place and waste, with the cost of waste in a table that only managers read. */
export class Floor1799366400007 implements MigrationInterface {
  readonly name = 'Floor1799366400007';

  async up(runner: QueryRunner): Promise<void> {
    // A scalar subquery stays a look-up by key, where EXISTS may be planned as a hash of every row.
    const itemHere = `${OURS} AND (SELECT true FROM mise_items i WHERE i.id = item_id)`;
    await runner.query(`
      -- An item and all its copies share an origin_id, which a day's list holds at most once.
      CREATE TABLE mise_items (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        location_id uuid NOT NULL,
        date date NOT NULL,
        origin_id uuid NOT NULL,
        position integer NOT NULL,
        label text NOT NULL,
        qty numeric NOT NULL CHECK (qty > 0),
        unit text NOT NULL,
        recipe_id uuid,
        assignee_id uuid,
        UNIQUE (id, org_id),
        UNIQUE (location_id, date, origin_id),
        FOREIGN KEY (location_id, org_id) REFERENCES locations (id, org_id),
        FOREIGN KEY (recipe_id, org_id) REFERENCES recipes (id, org_id),
        FOREIGN KEY (assignee_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX ON mise_items (location_id, date, position);
      CREATE INDEX ON mise_items (recipe_id) WHERE recipe_id IS NOT NULL;
      ALTER TABLE mise_items ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON mise_items FOR SELECT USING (${HERE});
      CREATE POLICY planning ON mise_items USING (${HERE} AND (SELECT app_leads()));

      CREATE TABLE mise_ticks (
        item_id uuid NOT NULL,
        id uuid NOT NULL,
        org_id uuid NOT NULL,
        done_by uuid NOT NULL,
        done_at timestamptz NOT NULL,
        PRIMARY KEY (item_id, id),
        FOREIGN KEY (item_id, org_id) REFERENCES mise_items (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (done_by, org_id) REFERENCES members (id, org_id)
      );
      ALTER TABLE mise_ticks ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON mise_ticks FOR SELECT USING (${itemHere});
      CREATE POLICY ticking ON mise_ticks FOR INSERT
        WITH CHECK (${itemHere} AND done_by = app_member());

      -- tick_id has no foreign key, since an untick may arrive before the tick that it cancels.
      CREATE TABLE mise_unticks (
        item_id uuid NOT NULL,
        tick_id uuid NOT NULL,
        org_id uuid NOT NULL,
        PRIMARY KEY (item_id, tick_id),
        FOREIGN KEY (item_id, org_id) REFERENCES mise_items (id, org_id) ON DELETE CASCADE
      );
      ALTER TABLE mise_unticks ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON mise_unticks FOR SELECT USING (${itemHere});
      CREATE POLICY unticking ON mise_unticks FOR INSERT WITH CHECK (${itemHere});

      -- An entry that is taken back keeps its row, so that a replay cannot bring it back.
      CREATE TABLE waste_entries (
        id uuid NOT NULL,
        org_id uuid NOT NULL,
        location_id uuid NOT NULL,
        ingredient_id uuid,
        recipe_id uuid CHECK (num_nonnulls(ingredient_id, recipe_id) = 1),
        qty numeric NOT NULL CHECK (qty > 0),
        unit text NOT NULL CHECK (unit IN ('g', 'ml', 'piece', 'portion')),
        reason text NOT NULL
          CHECK (reason IN ('spoiled', 'overproduction', 'prep_error', 'returned', 'other')),
        photo_key uuid,
        logged_by uuid NOT NULL,
        logged_at timestamptz NOT NULL,
        received_at timestamptz NOT NULL,
        voided_at timestamptz,
        PRIMARY KEY (id, org_id),
        FOREIGN KEY (location_id, org_id) REFERENCES locations (id, org_id),
        FOREIGN KEY (ingredient_id, org_id) REFERENCES ingredients (id, org_id),
        FOREIGN KEY (recipe_id, org_id) REFERENCES recipes (id, org_id),
        FOREIGN KEY (photo_key, org_id) REFERENCES files (key, org_id),
        FOREIGN KEY (logged_by, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX ON waste_entries (location_id, logged_at, id);
      CREATE INDEX ON waste_entries (ingredient_id) WHERE ingredient_id IS NOT NULL;
      CREATE INDEX ON waste_entries (recipe_id) WHERE recipe_id IS NOT NULL;
      CREATE INDEX ON waste_entries (photo_key) WHERE photo_key IS NOT NULL;
      ALTER TABLE waste_entries ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON waste_entries FOR SELECT USING (${HERE});
      CREATE POLICY logging ON waste_entries FOR INSERT
        WITH CHECK (${HERE} AND logged_by = app_member());
      CREATE POLICY voiding ON waste_entries FOR UPDATE
        USING (${HERE} AND (logged_by = app_member() OR app_leads()))
        WITH CHECK (${HERE} AND voided_at IS NOT NULL);

      -- An exact ratio, or null for a cost that was not known. No policy lets a row change.
      CREATE TABLE waste_costs (
        entry_id uuid NOT NULL,
        org_id uuid NOT NULL,
        exact_cost text,
        PRIMARY KEY (entry_id, org_id),
        FOREIGN KEY (entry_id, org_id) REFERENCES waste_entries (id, org_id) ON DELETE CASCADE
      );
      ALTER TABLE waste_costs ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON waste_costs FOR SELECT USING (
        ${OURS} AND (SELECT app_manages())
        AND (SELECT true FROM waste_entries w WHERE w.id = entry_id)
      );
      CREATE POLICY freezing ON waste_costs FOR INSERT WITH CHECK (${OURS} AND app_is_job());
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE waste_costs, waste_entries, mise_unticks, mise_ticks, mise_items',
    );
  }
}
