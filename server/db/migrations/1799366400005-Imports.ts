import type { MigrationInterface, QueryRunner } from 'typeorm';

const MONEY_TABLES = ['import_documents', 'import_files', 'import_lines', 'supplier_columns'];

/** Imported documents, their lines under review, and each supplier's confirmed columns. */
export class Imports1799366400005 implements MigrationInterface {
  readonly name = 'Imports1799366400005';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;

      CREATE TABLE import_documents (
        id uuid PRIMARY KEY,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL REFERENCES organizations,
        kind text NOT NULL CHECK (kind IN ('invoice', 'pricelist')),
        status text NOT NULL CHECK (status IN ('processing', 'ready', 'failed', 'applied', 'undone')),
        error text,
        error_code text,
        reading_no integer NOT NULL DEFAULT 0,
        supplier_id uuid,
        sender text,
        number text CHECK (number <> ''),
        dated_on date,
        printed_dates jsonb NOT NULL DEFAULT '[]',
        columns jsonb,
        chosen_columns jsonb,
        tally jsonb NOT NULL DEFAULT '{}',
        created_by uuid NOT NULL,
        created_at timestamptz NOT NULL,
        UNIQUE (id, org_id),
        FOREIGN KEY (supplier_id, org_id) REFERENCES suppliers (id, org_id),
        FOREIGN KEY (created_by, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX ON import_documents (org_id, seq);
      CREATE INDEX ON import_documents (supplier_id, number);

      CREATE TABLE import_files (
        document_id uuid NOT NULL,
        position integer NOT NULL,
        org_id uuid NOT NULL,
        file_key uuid NOT NULL,
        sha256 text NOT NULL,
        PRIMARY KEY (document_id, position),
        FOREIGN KEY (document_id, org_id) REFERENCES import_documents (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (file_key, org_id) REFERENCES files (key, org_id)
      );
      CREATE INDEX ON import_files (file_key);
      CREATE INDEX ON import_files (sha256);

      CREATE TABLE import_lines (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        document_id uuid NOT NULL,
        position integer NOT NULL,
        raw_text text NOT NULL,
        search_text text NOT NULL,
        supplier_code text,
        description text NOT NULL,
        qty numeric,
        unit_price numeric,
        pack_qty numeric CHECK (pack_qty > 0),
        pack_unit text,
        printed_pack jsonb NOT NULL,
        pack_by_hand boolean NOT NULL,
        discount_pct numeric,
        included_vat_pct numeric,
        total numeric,
        exclusion text,
        doubts jsonb NOT NULL,
        matched_ingredient_id uuid,
        matched_by_hand boolean NOT NULL,
        confidence double precision NOT NULL CHECK (confidence BETWEEN 0 AND 1),
        product_id uuid,
        new_name text,
        choice text,
        decision text NOT NULL CHECK (decision IN ('pending', 'accept', 'skip', 'new')),
        reasons jsonb NOT NULL,
        gives_way boolean NOT NULL,
        stage text NOT NULL,
        rank integer NOT NULL,
        price_entry_id uuid,
        effect jsonb CHECK ((effect IS NULL) = (price_entry_id IS NULL)),
        taught boolean NOT NULL,
        UNIQUE (document_id, position),
        FOREIGN KEY (document_id, org_id) REFERENCES import_documents (id, org_id) ON DELETE CASCADE,
        -- A mere match keeps nothing from being deleted. An applied line does, through its entry.
        FOREIGN KEY (matched_ingredient_id, org_id) REFERENCES ingredients (id, org_id)
          ON DELETE SET NULL (matched_ingredient_id),
        FOREIGN KEY (product_id, org_id) REFERENCES supplier_products (id, org_id)
          ON DELETE SET NULL (product_id),
        FOREIGN KEY (price_entry_id, org_id) REFERENCES price_entries (id, org_id)
      );
      CREATE INDEX ON import_lines (document_id, stage, rank, position);
      CREATE INDEX ON import_lines (matched_ingredient_id, document_id)
        WHERE matched_ingredient_id IS NOT NULL;
      CREATE INDEX ON import_lines (product_id) WHERE product_id IS NOT NULL;
      CREATE UNIQUE INDEX ON import_lines (price_entry_id) WHERE price_entry_id IS NOT NULL;

      CREATE TABLE supplier_columns (
        supplier_id uuid NOT NULL,
        headers_hash text NOT NULL,
        org_id uuid NOT NULL,
        choice jsonb NOT NULL,
        PRIMARY KEY (supplier_id, headers_hash),
        FOREIGN KEY (supplier_id, org_id) REFERENCES suppliers (id, org_id) ON DELETE CASCADE
      );
      CREATE INDEX ON supplier_columns (org_id, headers_hash);

      ALTER TABLE price_entries ADD CONSTRAINT price_entries_document_fkey
        FOREIGN KEY (document_id, org_id) REFERENCES import_documents (id, org_id);
    `);

    for (const table of MONEY_TABLES) {
      await runner.query(`
        ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY;
        CREATE POLICY leads ON ${table} USING (org_id = (SELECT app_org()) AND (SELECT app_leads()))`);
    }
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE price_entries DROP CONSTRAINT price_entries_document_fkey;
      UPDATE price_entries SET document_id = NULL WHERE document_id IS NOT NULL;
      DROP TABLE ${MONEY_TABLES.join()}`);
  }
}
