import { notFound } from '@brunoise/core/contract/errors';
import { takeLock } from '../db/sql';
import type { Work } from '../work';
import { Members, type MemberRecord } from './entities';

/**
 * An organization's sign-ins and staff changes take turns until their transactions end. Otherwise
 * two managers could demote each other, or a sign-in slip past a deactivation.
 */
export async function lockAccounts({ db, orgId }: Work): Promise<void> {
  await takeLock(db, `accounts:${orgId}`);
}

export async function findMember({ db }: Work, id: string): Promise<MemberRecord> {
  const member = await db.findOneBy(Members, { id });
  if (!member) throw notFound('member');
  return member;
}
