import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Member } from '@brunoise/core/contract/identity';
import { rows } from '../db/sql';
import type { Services } from '../services';
import type { Work } from '../work';
import { Sessions } from './entities';

const IDLE_MS = 30 * 24 * 3600 * 1000;

export interface Session {
  sessionId: string;
  member: Member;
}

/** Signs a member in and returns the token, of which only the hash is stored. */
export async function startSession(work: Work, memberId: string, device: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await work.db.insert(Sessions, {
    id: randomUUID(),
    org_id: work.orgId,
    member_id: memberId,
    token_hash: hash('sha256', token),
    device,
    created_at: work.now.toISOString(),
    last_used_at: work.now.toISOString(),
  });
  return token;
}

/** The live session of an active member, with their role and locations as they are now. */
export async function findSession(services: Services, token: string): Promise<Session | undefined> {
  const now = services.now();
  const [session] = await rows<Session>(
    services.database.unscoped,
    'SELECT session_id AS "sessionId", member FROM gate.open_session($1, $2, $3)',
    [hash('sha256', token), now, new Date(now.getTime() - IDLE_MS)],
  );
  return session;
}
