import { randomUUID } from 'node:crypto';
import { Refusal } from '@brunoise/core/contract/errors';
import { PASSKEY_REFUSED, type Challenged } from '@brunoise/core/contract/webauthn';
import { MINUTE_MS } from '@brunoise/core/schedule/dates';
import { rows } from '../db/sql';
import type { Services } from '../services';

export const CHALLENGE_MS = 5 * MINUTE_MS;

/** What a challenge was given for. It is good for nothing else. */
type Purpose =
  | { kind: 'sign-in' }
  | { kind: 'enrol'; orgId: string; enrolmentId: string }
  | { kind: 'add'; sessionId: string };

export function staleChallenge(): Refusal {
  return new Refusal(401, PASSKEY_REFUSED, 'That took too long. Try again.');
}

export async function issueChallenge<Options extends { challenge: string }>(
  services: Services,
  purpose: Purpose,
  options: Options,
): Promise<Challenged<Options>> {
  const id = randomUUID();
  const now = services.now();
  await services.database.owner.query(
    `WITH expired AS (
       DELETE FROM gate.challenges
       WHERE id IN (SELECT id FROM gate.challenges WHERE expires_at <= $5 FOR UPDATE SKIP LOCKED)
     )
     INSERT INTO gate.challenges VALUES ($1, $2, $3, $4)`,
    [id, options.challenge, purpose, new Date(now.getTime() + CHALLENGE_MS), now],
  );
  return { challenge_id: id, options };
}

/** Outside the call's transaction, so that a challenge stays spent when its answer is refused. */
export async function spendChallenge<Kind extends Purpose['kind']>(
  services: Services,
  id: string,
  kind: Kind,
): Promise<Extract<Purpose, { kind: Kind }> & { challenge: string }> {
  const [spent] = await rows<{ challenge: string; purpose: Extract<Purpose, { kind: Kind }> }>(
    services.database.owner.manager,
    `WITH spent AS (DELETE FROM gate.challenges WHERE id = $1 RETURNING *)
     SELECT challenge, purpose FROM spent WHERE purpose ->> 'kind' = $2 AND expires_at > $3`,
    [id, kind, services.now()],
  );
  if (!spent) throw staleChallenge();
  return { ...spent.purpose, challenge: spent.challenge };
}
