import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Cooks read these to cook from. */
const OPEN_TABLES = ['ingredients', 'recipes', 'recipe_lines'];
const MONEY_TABLES = [
  'costing_settings',
  'suppliers',
  'supplier_products',
  'price_entries',
  'current_prices',
  'menu_terms',
  'recipe_costs',
];

const MEASURES = `
  grams_per_piece numeric CHECK (grams_per_piece > 0),
  grams_per_ml numeric CHECK (grams_per_ml > 0),
  custom_units jsonb NOT NULL`;

/** Ingredients, suppliers, prices and recipes, with all money in tables of its own. */
export class RecipeBook1799366400002 implements MigrationInterface {
  readonly name = 'RecipeBook1799366400002';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE costing_settings (
        org_id uuid PRIMARY KEY REFERENCES organizations,
        alert_threshold_pct numeric NOT NULL CHECK (alert_threshold_pct BETWEEN 1 AND 50),
        default_vat_pct numeric NOT NULL,
        default_price_includes_vat boolean NOT NULL,
        default_target_margin_pct numeric NOT NULL,
        vat_chosen boolean NOT NULL
      );

      CREATE TABLE ingredients (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL REFERENCES organizations,
        name text NOT NULL,
        base_unit text NOT NULL CHECK (base_unit IN ('g', 'ml', 'piece')),
        yield_pct numeric NOT NULL CHECK (yield_pct BETWEEN 1 AND 100),
        ${MEASURES},
        revision integer NOT NULL,
        archived boolean NOT NULL DEFAULT false,
        updated_at timestamptz NOT NULL,
        UNIQUE (id, org_id)
      );
      CREATE INDEX ON ingredients (org_id, name) WHERE NOT archived;
      CREATE INDEX ON ingredients (org_id, name) WHERE archived;

      CREATE TABLE suppliers (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL REFERENCES organizations,
        name text NOT NULL,
        customer_no text,
        archived boolean NOT NULL DEFAULT false,
        UNIQUE (org_id, id)
      );

      CREATE TABLE supplier_products (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        supplier_id uuid NOT NULL,
        ingredient_id uuid NOT NULL,
        supplier_code text,
        description text NOT NULL,
        pack_qty numeric NOT NULL CHECK (pack_qty > 0),
        pack_unit text NOT NULL,
        archived boolean NOT NULL DEFAULT false,
        UNIQUE (id, org_id),
        UNIQUE (ingredient_id, id, org_id),
        FOREIGN KEY (supplier_id, org_id) REFERENCES suppliers (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (ingredient_id, org_id) REFERENCES ingredients (id, org_id) ON DELETE CASCADE
      );
      CREATE INDEX ON supplier_products (supplier_id);
      CREATE UNIQUE INDEX ON supplier_products (supplier_id, supplier_code) WHERE NOT archived;

      CREATE TABLE price_entries (
        id uuid PRIMARY KEY,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL,
        ingredient_id uuid NOT NULL,
        price numeric NOT NULL CHECK (price >= 0),
        qty numeric NOT NULL CHECK (qty > 0),
        unit text NOT NULL,
        effective_on date NOT NULL,
        source text NOT NULL CHECK (source IN ('manual', 'invoice', 'pricelist')),
        document_id uuid,
        supplier_product_id uuid,
        offer boolean NOT NULL,
        voided_at timestamptz,
        created_by uuid,
        created_at timestamptz NOT NULL,
        UNIQUE (id, org_id),
        FOREIGN KEY (ingredient_id, org_id) REFERENCES ingredients (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (ingredient_id, supplier_product_id, org_id)
          REFERENCES supplier_products (ingredient_id, id, org_id),
        FOREIGN KEY (created_by, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX ON price_entries (ingredient_id, effective_on, seq);

      CREATE TABLE current_prices (
        ingredient_id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        entry_id uuid NOT NULL UNIQUE,
        FOREIGN KEY (ingredient_id, org_id) REFERENCES ingredients (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (entry_id, org_id) REFERENCES price_entries (id, org_id) ON DELETE CASCADE
      );

      CREATE TABLE recipes (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL REFERENCES organizations,
        name text NOT NULL,
        type text NOT NULL CHECK (type IN ('dish', 'sub')),
        yield_qty numeric NOT NULL CHECK (yield_qty > 0),
        yield_unit text NOT NULL,
        portions integer NOT NULL CHECK (portions >= 1),
        ${MEASURES},
        steps jsonb NOT NULL,
        photo_key uuid,
        revision integer NOT NULL,
        archived boolean NOT NULL DEFAULT false,
        updated_at timestamptz NOT NULL,
        UNIQUE (id, org_id),
        FOREIGN KEY (photo_key, org_id) REFERENCES files (key, org_id)
      );
      CREATE INDEX ON recipes (org_id, name) WHERE NOT archived;
      CREATE INDEX ON recipes (org_id, name) WHERE archived;
      CREATE INDEX ON recipes (photo_key) WHERE photo_key IS NOT NULL;

      CREATE TABLE recipe_lines (
        recipe_id uuid NOT NULL,
        position integer NOT NULL,
        org_id uuid NOT NULL,
        ingredient_id uuid,
        sub_recipe_id uuid CHECK (num_nonnulls(ingredient_id, sub_recipe_id) = 1),
        qty numeric NOT NULL CHECK (qty > 0),
        unit text NOT NULL,
        as_bought boolean NOT NULL,
        note text,
        PRIMARY KEY (recipe_id, position),
        FOREIGN KEY (recipe_id, org_id) REFERENCES recipes (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (ingredient_id, org_id) REFERENCES ingredients (id, org_id),
        FOREIGN KEY (sub_recipe_id, org_id) REFERENCES recipes (id, org_id)
      );
      CREATE INDEX ON recipe_lines (ingredient_id) WHERE ingredient_id IS NOT NULL;
      CREATE INDEX ON recipe_lines (sub_recipe_id) WHERE sub_recipe_id IS NOT NULL;

      CREATE TABLE menu_terms (
        recipe_id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        selling_price numeric CHECK (selling_price >= 0),
        price_includes_vat boolean NOT NULL,
        vat_pct numeric NOT NULL,
        target_margin_pct numeric NOT NULL,
        FOREIGN KEY (recipe_id, org_id) REFERENCES recipes (id, org_id) ON DELETE CASCADE
      );

      -- The cost of one batch as an exact ratio. Every other figure is derived from it on reading.
      CREATE TABLE recipe_costs (
        recipe_id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        exact_total_cost text NOT NULL,
        complete boolean NOT NULL,
        FOREIGN KEY (recipe_id, org_id) REFERENCES recipes (id, org_id) ON DELETE CASCADE
      ) WITH (fillfactor = 50);
    `);

    // Inside a SELECT, a function is called once for the query and not for each row.
    for (const table of [...OPEN_TABLES, ...MONEY_TABLES]) {
      await runner.query(`
        ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY;
        CREATE POLICY leads ON ${table} USING (org_id = (SELECT app_org()) AND (SELECT app_leads()))`);
    }
    for (const table of OPEN_TABLES) {
      await runner.query(
        `CREATE POLICY reading ON ${table} FOR SELECT USING (org_id = (SELECT app_org()))`,
      );
    }
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`DROP TABLE ${[...OPEN_TABLES, ...MONEY_TABLES].join()}`);
  }
}
