import { randomBytes, randomUUID } from 'node:crypto';
import type { Member } from '@brunoise/core/contract/identity';
import type { Work } from '../work';
import { Members } from './entities';

export type NewMember = Pick<Member, 'email' | 'display_name' | 'role' | 'location_ids'>;

export async function addMember(work: Work, details: NewMember): Promise<Member> {
  const member = { active: true, ...details, id: randomUUID(), org_id: work.orgId };
  await work.db.insert(Members, { ...member, auth_subject: randomBytes(32).toString('base64url') });
  return member;
}
