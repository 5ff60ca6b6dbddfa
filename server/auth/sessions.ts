import { hash, randomBytes, randomUUID } from 'node:crypto';
import { notFound } from '@brunoise/core/contract/errors';
import type { Member } from '@brunoise/core/contract/identity';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import type { DeviceSession } from '@brunoise/core/contract/profile';
import { DAY_MS } from '@brunoise/core/schedule/dates';
import { LessThanOrEqual } from 'typeorm';
import { listPage } from '../db/paging';
import { rows } from '../db/sql';
import type { MemberWork } from '../http/handlers';
import type { Services } from '../services';
import type { Work } from '../work';
import { Sessions } from './entities';

const IDLE_MS = 30 * DAY_MS;

export interface Session {
  sessionId: string;
  member: Member;
}

/** A session that has not been used since then has ended. */
export function idleSince(now: Date): string {
  return new Date(now.getTime() - IDLE_MS).toISOString();
}

/** Signs a member in and returns the token, of which only the hash is stored. */
export async function startSession(
  work: Work,
  memberId: string,
  device: string,
  passkeyId: string | null = null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await work.db.delete(Sessions, {
    member_id: memberId,
    last_used_at: LessThanOrEqual(idleSince(work.now)),
  });
  await work.db.insert(Sessions, {
    id: randomUUID(),
    org_id: work.orgId,
    member_id: memberId,
    token_hash: hash('sha256', token),
    passkey_id: passkeyId,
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
    [hash('sha256', token), now, idleSince(now)],
  );
  return session;
}

export function listSessions(work: MemberWork, query: PageQuery): Promise<Page<DeviceSession>> {
  return listPage<DeviceSession>(work.db, query, {
    sql: 'SELECT *, id = $2 AS current FROM sessions WHERE member_id = $1 AND last_used_at > $3',
    params: [work.member.id, work.sessionId, idleSince(work.now)],
    orderBy: ['created_at', 'id'],
    descending: true,
  });
}

export async function endSession(work: MemberWork, id: string): Promise<void> {
  const { affected } = await work.db.delete(Sessions, { id, member_id: work.member.id });
  if (!affected) throw notFound('device');
}
