import type { MigrationInterface, QueryRunner } from 'typeorm';

const AS_OWNER = 'SECURITY DEFINER SET search_path = public, pg_temp';

/** Passkeys, the mailed codes that register them, and what sign-in keeps before it knows who asks. */
export class Accounts1799366400003 implements MigrationInterface {
  readonly name = 'Accounts1799366400003';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE passkeys (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        member_id uuid NOT NULL,
        credential_id text NOT NULL UNIQUE,
        public_key bytea NOT NULL,
        counter bigint NOT NULL,
        domain text NOT NULL,
        device text NOT NULL,
        created_at timestamptz NOT NULL,
        last_used_at timestamptz,
        UNIQUE (id, org_id),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX ON passkeys (member_id);
      ALTER TABLE passkeys ENABLE ROW LEVEL SECURITY;
      -- A manager may see and remove a member's passkey, but not give them one.
      CREATE POLICY own ON passkeys
        USING (org_id = app_org() AND (member_id = app_member() OR app_manages()))
        WITH CHECK (org_id = app_org() AND (member_id = app_member() OR app_is_job()));

      ALTER TABLE sessions ADD passkey_id uuid,
        ADD FOREIGN KEY (passkey_id, org_id) REFERENCES passkeys (id, org_id) ON DELETE CASCADE;
      CREATE INDEX ON sessions (passkey_id);

      CREATE TABLE enrolments (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        member_id uuid NOT NULL,
        kind text NOT NULL CHECK (kind IN ('invite', 'recovery')),
        open boolean NOT NULL,
        mailed boolean NOT NULL,
        created_at timestamptz NOT NULL,
        UNIQUE (id, org_id),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id) ON DELETE CASCADE
      );
      CREATE INDEX ON enrolments (member_id);
      CREATE UNIQUE INDEX ON enrolments (member_id) WHERE kind = 'invite';
      ALTER TABLE enrolments ENABLE ROW LEVEL SECURITY;
      CREATE POLICY managing ON enrolments USING (org_id = app_org() AND app_manages());

      CREATE TABLE enrolment_codes (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        enrolment_id uuid NOT NULL,
        code_hash text NOT NULL,
        tries_left integer NOT NULL CHECK (tries_left >= 0),
        expires_at timestamptz NOT NULL,
        FOREIGN KEY (enrolment_id, org_id) REFERENCES enrolments (id, org_id) ON DELETE CASCADE
      );
      CREATE INDEX ON enrolment_codes (enrolment_id);
      ALTER TABLE enrolment_codes ENABLE ROW LEVEL SECURITY;
      CREATE POLICY managing ON enrolment_codes
        USING (org_id = app_org() AND app_manages()) WITH CHECK (org_id = app_org() AND app_is_job());

      -- The sign-in look-ups, which cross organizations. Inside an organization they find nothing.
      CREATE FUNCTION gate.find_organizations(address text) RETURNS SETOF uuid
      LANGUAGE sql STABLE ${AS_OWNER} AS $$
        SELECT org_id FROM members WHERE email = address AND app_org() IS NULL
      $$;

      CREATE FUNCTION gate.find_passkey(credential text, rp text) RETURNS TABLE (id uuid, org_id uuid)
      LANGUAGE sql STABLE ${AS_OWNER} AS $$
        SELECT id, org_id FROM passkeys
        WHERE credential_id = credential AND domain = rp AND app_org() IS NULL
      $$;

      -- Guesses at one address take turns, so that many at once get no more tries than one by one.
      CREATE FUNCTION gate.try_code(address text, hash text, now timestamptz) RETURNS SETOF enrolments
      LANGUAGE sql ${AS_OWNER} AS $$
        SELECT pg_advisory_xact_lock(hashtextextended('code:' || address, 0));
        WITH live AS (
          SELECT c.* FROM members m
          JOIN enrolments e ON e.member_id = m.id AND e.open
          JOIN enrolment_codes c ON c.enrolment_id = e.id AND c.tries_left > 0 AND c.expires_at > now
          WHERE m.email = address AND m.active AND app_org() IS NULL
        ), missed AS (
          UPDATE enrolment_codes SET tries_left = tries_left - 1
          WHERE id IN (SELECT id FROM live) AND hash NOT IN (SELECT code_hash FROM live)
        )
        SELECT * FROM enrolments WHERE id IN (SELECT enrolment_id FROM live WHERE code_hash = hash)
      $$;

      -- Unlogged, so that writing waits for no disk. A crash loses only minutes of either.
      CREATE UNLOGGED TABLE gate.challenges (
        id uuid PRIMARY KEY,
        challenge text NOT NULL,
        purpose jsonb NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON gate.challenges (expires_at);
      ALTER TABLE gate.challenges ENABLE ROW LEVEL SECURITY;

      CREATE UNLOGGED TABLE gate.rate_limits (key text PRIMARY KEY, points integer NOT NULL, expire bigint);
      ALTER TABLE gate.rate_limits ENABLE ROW LEVEL SECURITY;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP FUNCTION gate.try_code, gate.find_passkey, gate.find_organizations;
      ALTER TABLE sessions DROP passkey_id;
      DROP TABLE gate.rate_limits, gate.challenges, enrolment_codes, enrolments, passkeys;
    `);
  }
}
