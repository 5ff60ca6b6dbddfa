import { notFound } from '@brunoise/core/contract/errors';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import type { StaffMember } from '@brunoise/core/contract/staff';
import { idleSince } from '../auth/sessions';
import { listPage } from '../db/paging';
import { rows } from '../db/sql';
import type { Work } from '../work';

const STAFF = `
  SELECT m.*, code.expires_at AS invite_expires_at,
    CASE WHEN e.id IS NULL THEN NULL
      WHEN e.open AND NOT e.mailed THEN 'queued'
      WHEN code.expires_at IS NOT NULL THEN 'sent'
      ELSE 'expired'
    END AS invite,
    (SELECT count(*)::int FROM sessions WHERE member_id = m.id AND last_used_at > $2) AS sessions
  FROM members m
  LEFT JOIN enrolments e ON e.member_id = m.id AND e.kind = 'invite'
  CROSS JOIN LATERAL (
    SELECT max(expires_at) AS expires_at FROM enrolment_codes
    WHERE enrolment_id = e.id AND e.open AND tries_left > 0 AND expires_at > $1
  ) AS code`;

export function listStaff({ db, orgId, now }: Work, query: PageQuery): Promise<Page<StaffMember>> {
  return listPage<StaffMember>(db, query, {
    sql: `${STAFF} WHERE m.org_id = $3`,
    params: [now, idleSince(now), orgId],
    orderBy: ['display_name', 'id'],
  });
}

export async function getStaffMember({ db, now }: Work, id: string): Promise<StaffMember> {
  const [member] = await rows<StaffMember>(db, `${STAFF} WHERE m.id = $3`, [
    now,
    idleSince(now),
    id,
  ]);
  if (!member) throw notFound('member');
  return member;
}
