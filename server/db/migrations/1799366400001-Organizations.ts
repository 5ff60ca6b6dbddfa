import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The access rules' vocabulary, and who and where: organizations, members, sessions and files. */
export class Organizations1799366400001 implements MigrationInterface {
  readonly name = 'Organizations1799366400001';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE migrations ENABLE ROW LEVEL SECURITY;

      -- A setting reverts to '' when its transaction ends.
      CREATE FUNCTION app_org() RETURNS uuid LANGUAGE sql STABLE
        RETURN nullif(current_setting('app.org_id', true), '')::uuid;
      CREATE FUNCTION app_member() RETURNS uuid LANGUAGE sql STABLE
        RETURN nullif(current_setting('app.member_id', true), '')::uuid;
      CREATE FUNCTION app_is_job() RETURNS boolean LANGUAGE sql STABLE
        RETURN current_setting('app.role', true) = 'job';
      CREATE FUNCTION app_manages() RETURNS boolean LANGUAGE sql STABLE
        RETURN current_setting('app.role', true) IN ('manager', 'job');
      CREATE FUNCTION app_leads() RETURNS boolean LANGUAGE sql STABLE
        RETURN current_setting('app.role', true) IN ('chef', 'manager', 'job');
      CREATE FUNCTION app_works_at(location uuid) RETURNS boolean LANGUAGE sql STABLE
        RETURN app_is_job()
          OR location = ANY (nullif(current_setting('app.location_ids', true), '')::uuid[]);

      CREATE TABLE organizations (
        id uuid PRIMARY KEY,
        name text NOT NULL,
        currency text NOT NULL,
        created_at timestamptz NOT NULL
      );
      ALTER TABLE organizations ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON organizations FOR SELECT USING (id = app_org());
      CREATE POLICY founding ON organizations FOR INSERT WITH CHECK (id = app_org() AND app_is_job());

      CREATE TABLE locations (
        id uuid PRIMARY KEY,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        org_id uuid NOT NULL REFERENCES organizations,
        name text NOT NULL,
        timezone text NOT NULL,
        day_end_hour integer NOT NULL CHECK (day_end_hour BETWEEN 0 AND 11),
        UNIQUE (id, org_id)
      );
      CREATE INDEX ON locations (org_id, seq);
      ALTER TABLE locations ENABLE ROW LEVEL SECURITY;
      CREATE POLICY working ON locations FOR SELECT USING (org_id = app_org() AND app_works_at(id));
      CREATE POLICY managing ON locations USING (org_id = app_org() AND app_manages());

      CREATE TABLE members (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL REFERENCES organizations,
        auth_subject text NOT NULL UNIQUE,
        email text NOT NULL,
        display_name text NOT NULL,
        role text NOT NULL CHECK (role IN ('manager', 'chef', 'cook')),
        location_ids uuid[] NOT NULL,
        active boolean NOT NULL,
        UNIQUE (id, org_id),
        UNIQUE (email, org_id)
      );
      CREATE INDEX ON members (org_id, display_name, id);
      ALTER TABLE members ENABLE ROW LEVEL SECURITY;
      CREATE POLICY colleagues ON members FOR SELECT USING (
        org_id = app_org() AND (
          id = app_member() OR EXISTS (SELECT FROM unnest(location_ids) AS l WHERE app_works_at(l))
        )
      );
      CREATE POLICY managing ON members USING (org_id = app_org() AND app_manages());

      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        member_id uuid NOT NULL,
        token_hash text NOT NULL UNIQUE,
        device text NOT NULL,
        created_at timestamptz NOT NULL,
        last_used_at timestamptz NOT NULL,
        UNIQUE (id, org_id),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX ON sessions (member_id);
      ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
      CREATE POLICY own ON sessions
        USING (org_id = app_org() AND (member_id = app_member() OR app_manages()));

      CREATE TABLE files (
        key uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        uploaded_by uuid NOT NULL,
        name text NOT NULL,
        content_type text NOT NULL,
        sha256 text NOT NULL,
        audience text NOT NULL CHECK (audience IN ('uploader', 'everyone', 'leads', 'location')),
        location_id uuid CHECK ((location_id IS NOT NULL) = (audience = 'location')),
        created_at timestamptz NOT NULL,
        UNIQUE (key, org_id),
        FOREIGN KEY (uploaded_by, org_id) REFERENCES members (id, org_id),
        FOREIGN KEY (location_id, org_id) REFERENCES locations (id, org_id)
      );
      ALTER TABLE files ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON files FOR SELECT USING (
        org_id = app_org() AND CASE audience
          WHEN 'uploader' THEN uploaded_by = app_member() OR app_is_job()
          WHEN 'leads' THEN app_leads()
          WHEN 'location' THEN app_works_at(location_id)
          ELSE true
        END
      );
      CREATE POLICY uploading ON files FOR INSERT
        WITH CHECK (org_id = app_org() AND uploaded_by = app_member() AND audience = 'uploader');
      CREATE POLICY attaching ON files FOR UPDATE
        USING (org_id = app_org() AND uploaded_by = app_member() AND audience = 'uploader')
        WITH CHECK (org_id = app_org());
      CREATE POLICY clearing ON files FOR DELETE USING (org_id = app_org() AND app_is_job());

      CREATE TABLE file_contents (
        key uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        bytes bytea NOT NULL,
        FOREIGN KEY (key, org_id) REFERENCES files (key, org_id) ON DELETE CASCADE
      );
      ALTER TABLE file_contents ENABLE ROW LEVEL SECURITY;
      CREATE POLICY reading ON file_contents FOR SELECT
        USING (EXISTS (SELECT FROM files WHERE files.key = file_contents.key));
      CREATE POLICY uploading ON file_contents FOR INSERT WITH CHECK (org_id = app_org());

      -- The few things that the restricted role does with the owner's rights.
      CREATE SCHEMA gate;

      CREATE FUNCTION gate.open_session(hash text, now timestamptz, idle_since timestamptz)
      RETURNS TABLE (session_id uuid, member jsonb)
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
        UPDATE sessions SET last_used_at = now
        WHERE token_hash = hash AND last_used_at > idle_since AND last_used_at < now - interval '1 minute';
        RETURN QUERY
          SELECT s.id, to_jsonb(m) - 'auth_subject' FROM sessions s JOIN members m ON m.id = s.member_id
          WHERE s.token_hash = hash AND s.last_used_at > idle_since AND m.active;
      END $$;

      CREATE FUNCTION gate.add_job(name text, payload jsonb, run_at timestamptz, job_key text)
      RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        SELECT graphile_worker.add_job(
          name, json_build_object('org_id', app_org(), 'payload', payload),
          run_at => run_at, job_key => name || ':' || app_org() || ':' || job_key
        ) WHERE app_org() IS NOT NULL
      $$;

      -- A chef may not work at the first location, whose midnight turns the price dates.
      CREATE FUNCTION gate.price_timezone() RETURNS text
      LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
        SELECT timezone FROM locations WHERE org_id = app_org() ORDER BY seq LIMIT 1
      $$;

      CREATE TABLE gate.workers (id text PRIMARY KEY, seen_at timestamptz NOT NULL);
      ALTER TABLE gate.workers ENABLE ROW LEVEL SECURITY;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP SCHEMA gate CASCADE;
      DROP TABLE file_contents, files, sessions, members, locations, organizations;
      DROP FUNCTION app_works_at, app_leads, app_manages, app_is_job, app_member, app_org;
    `);
  }
}
