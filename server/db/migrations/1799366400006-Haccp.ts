import type { MigrationInterface, QueryRunner } from 'typeorm';

/** HACCP tasks and sign-offs, which can only be added to, and the devices that get notices. */
export class Haccp1799366400006 implements MigrationInterface {
  readonly name = 'Haccp1799366400006';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'insufficient_privilege';
      END $$;

      -- A row for each revision of a task. Checks are not stored: they follow from these.
      CREATE TABLE haccp_tasks (
        id uuid NOT NULL,
        revision integer NOT NULL,
        org_id uuid NOT NULL,
        location_id uuid NOT NULL,
        valid_from timestamptz NOT NULL,
        timezone text NOT NULL,
        day_end_hour integer NOT NULL,
        name text NOT NULL,
        kind text NOT NULL CHECK (kind IN ('check', 'temperature')),
        frequency text NOT NULL CHECK (frequency IN ('daily', 'per_shift', 'weekly')),
        due_times text[] NOT NULL,
        weekdays integer[] NOT NULL,
        min_c numeric,
        max_c numeric CHECK (max_c >= min_c),
        photo_required boolean NOT NULL,
        active boolean NOT NULL,
        PRIMARY KEY (id, revision),
        UNIQUE (location_id, id, revision, org_id),
        FOREIGN KEY (location_id, org_id) REFERENCES locations (id, org_id)
      );
      ALTER TABLE haccp_tasks ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON haccp_tasks FOR SELECT
        USING (org_id = app_org() AND app_works_at(location_id));
      CREATE POLICY planning ON haccp_tasks FOR INSERT
        WITH CHECK (org_id = app_org() AND app_works_at(location_id) AND app_leads());
      CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON haccp_tasks
        EXECUTE FUNCTION refuse_change();

      -- A manager may change the clock of a location whose tasks they cannot see.
      CREATE FUNCTION gate.follow_location(location uuid, now timestamptz) RETURNS void
      LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        INSERT INTO haccp_tasks
        SELECT t.id, t.revision + 1, t.org_id, t.location_id, greatest(now, t.valid_from),
          l.timezone, l.day_end_hour, t.name, t.kind, t.frequency, t.due_times, t.weekdays,
          t.min_c, t.max_c, t.photo_required, t.active
        FROM (
          SELECT DISTINCT ON (id) * FROM haccp_tasks
          WHERE location_id = location ORDER BY id, revision DESC
        ) t JOIN locations l ON l.id = t.location_id
        WHERE l.org_id = app_org() AND app_leads()
          AND (t.timezone, t.day_end_hour) <> (l.timezone, l.day_end_hour)
      $$;

      CREATE TABLE haccp_records (
        id uuid NOT NULL,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL,
        location_id uuid NOT NULL,
        task_id uuid NOT NULL,
        task_revision integer NOT NULL,
        date date NOT NULL,
        due_at timestamptz NOT NULL,
        missed_at timestamptz NOT NULL,
        value_c numeric CHECK (value_c BETWEEN -40 AND 300),
        value_bool boolean,
        in_range boolean NOT NULL,
        corrective_note text CHECK (in_range OR corrective_note IS NOT NULL),
        note text,
        photo_key uuid,
        corrects_id uuid,
        signed_by uuid NOT NULL,
        signed_by_name text NOT NULL,
        signed_at timestamptz NOT NULL,
        received_at timestamptz NOT NULL,
        PRIMARY KEY (id, org_id),
        FOREIGN KEY (location_id, task_id, task_revision, org_id)
          REFERENCES haccp_tasks (location_id, id, revision, org_id),
        FOREIGN KEY (photo_key, org_id) REFERENCES files (key, org_id),
        FOREIGN KEY (corrects_id, org_id) REFERENCES haccp_records (id, org_id),
        FOREIGN KEY (signed_by, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX ON haccp_records (location_id, date);
      CREATE INDEX ON haccp_records (photo_key) WHERE photo_key IS NOT NULL;
      ALTER TABLE haccp_records ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON haccp_records FOR SELECT
        USING (org_id = app_org() AND app_works_at(location_id));
      CREATE POLICY signing ON haccp_records FOR INSERT
        WITH CHECK (org_id = app_org() AND app_works_at(location_id) AND signed_by = app_member());
      CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON haccp_records
        EXECUTE FUNCTION refuse_change();

      CREATE TABLE device_tokens (
        session_id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        member_id uuid NOT NULL,
        token text NOT NULL,
        platform text NOT NULL,
        FOREIGN KEY (session_id, org_id) REFERENCES sessions (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );
      ALTER TABLE device_tokens ENABLE ROW LEVEL SECURITY;
      CREATE POLICY own ON device_tokens USING (org_id = app_org() AND member_id = app_member());
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE device_tokens, haccp_records, haccp_tasks;
      DROP FUNCTION gate.follow_location, refuse_change;
    `);
  }
}
