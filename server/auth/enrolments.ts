import { randomUUID } from 'node:crypto';
import type { Member } from '@brunoise/core/contract/identity';
import { enqueue, type Job, type JobRun } from '../jobs/job';
import { inviteLetter, recoveryLetter } from '../mail/letters';
import { addressee } from '../mail/outbox';
import { findMember, lockAccounts } from '../members/find';
import type { Work } from '../work';
import { mintCode } from './codes';
import { Enrolments, type Enrolment } from './entities';

const LETTERS = { invite: inviteLetter, recovery: recoveryLetter };

/**
 * A code exists only here and in its mail, so each try at sending makes a new one. The earlier
 * ones stay good: a mail that seemed to fail may have arrived.
 */
export async function deliverCode(
  { services, transaction }: Pick<JobRun, 'services' | 'transaction'>,
  { id }: { id: string },
): Promise<void> {
  const letter = await transaction('write', async (work) => {
    await lockAccounts(work);
    const enrolment = await work.db.findOneBy(Enrolments, { id, open: true, mailed: false });
    if (!enrolment) return null;
    const to = await addressee(work, await findMember(work, enrolment.member_id));
    const code = await mintCode(work, enrolment);
    return { code, mail: LETTERS[enrolment.kind](to, code) };
  });
  if (!letter) return;
  await services.mailer.send(letter.mail).catch((error: Error) => {
    // A mail server's refusal may quote the link, and a job's failure is logged.
    throw new Error(error.message.replace(new RegExp(letter.code, 'gi'), '[code]'));
  });
  await transaction('write', ({ db }) => db.update(Enrolments, { id }, { mailed: true }));
}

export const mailCode: Job<{ id: string }> = { name: 'mail-code', run: deliverCode };

export function queueCode(work: Work, id: string, afterMs?: number): Promise<void> {
  return enqueue(work, mailCode, { id }, { key: id, afterMs });
}

/** Queues the mail that lets an active member register a passkey. Returns the enrolment's id. */
export async function openEnrolment(
  work: Work,
  member: Member,
  kind: Enrolment['kind'],
  afterMs?: number,
): Promise<string> {
  const id = randomUUID();
  await work.db.insert(Enrolments, {
    id,
    org_id: work.orgId,
    member_id: member.id,
    kind,
    open: member.active,
    mailed: false,
    created_at: work.now.toISOString(),
  });
  await queueCode(work, id, afterMs);
  return id;
}

/** Ends all of a member's codes, with those that still wait to be mailed. */
export async function voidCodes(work: Work, memberId: string): Promise<void> {
  await work.db.update(Enrolments, { member_id: memberId }, { open: false });
}

export async function dropInvite(work: Work, memberId: string): Promise<void> {
  await work.db.delete(Enrolments, { member_id: memberId, kind: 'invite' });
}
