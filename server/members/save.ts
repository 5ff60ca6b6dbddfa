import { distinct } from '@brunoise/core/collections';
import { notFound, Refusal } from '@brunoise/core/contract/errors';
import type { Member } from '@brunoise/core/contract/identity';
import type { MemberInput, StaffMember } from '@brunoise/core/contract/staff';
import { In, Not } from 'typeorm';
import { dropInvite, openEnrolment, voidCodes } from '../auth/enrolments';
import { Sessions } from '../auth/entities';
import { FOREIGN_KEY_VIOLATION, sqlState } from '../db/sql';
import { newAddressLetter } from '../mail/letters';
import { addressee, queueMail } from '../mail/outbox';
import { Locations } from '../organizations/entities';
import type { Work } from '../work';
import { addMember } from './add';
import { Members } from './entities';
import { lockAccounts } from './find';
import { getStaffMember } from './read';

async function ownLocations({ db }: Work, given: string[]): Promise<string[]> {
  const ids = distinct(given);
  if ((await db.countBy(Locations, { id: In(ids) })) < ids.length) throw notFound('location');
  return ids;
}

async function refuseTakenAddress({ db }: Work, email: string): Promise<void> {
  const holder = await db.findOneBy(Members, { email });
  if (!holder) return;
  const advice = holder.active ? '' : ' Reactivate them instead.';
  throw new Refusal(409, 'duplicate', `${holder.display_name} already has that address.${advice}`, {
    email: 'This address is taken',
  });
}

async function keepAManager({ db, orgId }: Work, before: Member, after: Member): Promise<void> {
  const manages = ({ role, active }: Member): boolean => active && role === 'manager';
  if (!manages(before) || manages(after)) return;
  const others = { org_id: orgId, id: Not(before.id), role: 'manager', active: true } as const;
  if (await db.existsBy(Members, others)) return;
  throw new Refusal(
    409,
    'last_manager',
    `${before.display_name} is the last active manager. Make someone else a manager first.`,
  );
}

async function inviteAnew(work: Work, member: Member): Promise<void> {
  await dropInvite(work, member.id);
  await openEnrolment(work, member, 'invite');
}

export async function inviteMember(work: Work, input: MemberInput): Promise<StaffMember> {
  await lockAccounts(work);
  await refuseTakenAddress(work, input.email);
  const location_ids = await ownLocations(work, input.location_ids);
  const member = await addMember(work, { ...input, location_ids });
  await openEnrolment(work, member, 'invite');
  return getStaffMember(work, member.id);
}

export async function updateMember(
  work: Work,
  id: string,
  input: Partial<MemberInput>,
): Promise<StaffMember> {
  await lockAccounts(work);
  const before = await getStaffMember(work, id);
  const location_ids = await ownLocations(work, input.location_ids ?? before.location_ids);
  const after = { ...before, ...input, location_ids };
  const readdressed = after.email !== before.email;
  if (readdressed) await refuseTakenAddress(work, after.email);
  await keepAManager(work, before, after);
  await work.db.update(Members, { id }, { ...input, location_ids });

  if (!after.active) await work.db.delete(Sessions, { member_id: id });
  if (readdressed || after.active !== before.active) {
    await voidCodes(work, id);
    if (before.invite && after.active) await inviteAnew(work, after);
  }
  if (readdressed && !before.invite)
    await queueMail(work, newAddressLetter(await addressee(work, before), after.email));
  return getStaffMember(work, id);
}

async function findInvited(work: Work, id: string): Promise<StaffMember> {
  await lockAccounts(work);
  const member = await getStaffMember(work, id);
  if (!member.invite)
    throw new Refusal(409, 'joined', `${member.display_name} has joined already.`);
  return member;
}

export async function resendInvite(work: Work, id: string): Promise<StaffMember> {
  const member = await findInvited(work, id);
  if (!member.active)
    throw new Refusal(409, 'deactivated', `Reactivate ${member.display_name} first.`);
  await inviteAnew(work, member);
  return getStaffMember(work, id);
}

export async function withdrawInvite(work: Work, id: string): Promise<void> {
  await findInvited(work, id);
  await updateMember(work, id, { active: false });
  try {
    await work.db.transaction((savepoint) => savepoint.delete(Members, { id }));
  } catch (error) {
    // Work was assigned to them already, so they stay on the list, deactivated.
    if (sqlState(error) !== FOREIGN_KEY_VIOLATION) throw error;
  }
}
