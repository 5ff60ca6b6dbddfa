import { randomUUID } from 'node:crypto';
import { notFound } from '@brunoise/core/contract/errors';
import type { Member } from '@brunoise/core/contract/identity';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import type { Passkey } from '@brunoise/core/contract/profile';
import type {
  Answer,
  Attestation,
  Challenged,
  CreationOptions,
} from '@brunoise/core/contract/webauthn';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import { listPage } from '../db/paging';
import type { MemberWork } from '../http/handlers';
import { newPasskeyLetter } from '../mail/letters';
import { addressee, queueMail } from '../mail/outbox';
import { findMember } from '../members/find';
import type { Work } from '../work';
import { issueChallenge, spendChallenge, staleChallenge } from './challenges';
import { deviceName } from './device';
import { Passkeys, Sessions } from './entities';
import { optionsToCreate, passkeyDomain, verifyAttestation } from './webauthn';

export async function storePasskey(
  work: Work,
  member: Member,
  credential: WebAuthnCredential,
  device: string,
): Promise<Passkey> {
  const passkey = {
    id: randomUUID(),
    device,
    created_at: work.now.toISOString(),
    last_used_at: null,
  };
  await work.db.insert(Passkeys, {
    ...passkey,
    org_id: work.orgId,
    member_id: member.id,
    credential_id: credential.id,
    public_key: Buffer.from(credential.publicKey),
    counter: String(credential.counter),
    domain: passkeyDomain(work.services.settings),
  });
  return passkey;
}

/** Verifies and stores a new passkey, and tells its owner by mail. */
export async function registerPasskey(
  work: Work,
  member: Member,
  answer: { challenge: string; credential: Attestation; userAgent: string },
): Promise<Passkey> {
  const device = deviceName(answer.userAgent);
  const verified = await verifyAttestation(
    work.services.settings,
    answer.challenge,
    answer.credential,
  );
  await queueMail(work, newPasskeyLetter(await addressee(work, member), device));
  return storePasskey(work, member, verified, device);
}

export async function beginPasskey(work: MemberWork): Promise<Challenged<CreationOptions>> {
  const member = await findMember(work, work.member.id);
  const existing = await work.db.findBy(Passkeys, { member_id: member.id });
  const options = await optionsToCreate(work, member, existing);
  return issueChallenge(work.services, { kind: 'add', sessionId: work.sessionId }, options);
}

export async function addPasskey(
  work: MemberWork,
  { challenge_id, credential }: Answer<Attestation>,
): Promise<Passkey> {
  const { challenge, sessionId } = await spendChallenge(work.services, challenge_id, 'add');
  if (sessionId !== work.sessionId) throw staleChallenge();
  return registerPasskey(work, work.member, { challenge, credential, userAgent: work.userAgent });
}

export function listPasskeys(
  work: Work,
  memberId: string,
  query: PageQuery,
): Promise<Page<Passkey>> {
  return listPage<Passkey>(work.db, query, {
    sql: 'SELECT id, device, created_at, last_used_at FROM passkeys WHERE member_id = $1',
    params: [memberId],
    orderBy: ['created_at', 'id'],
  });
}

/** The sessions that it began end with it, except the one that asks. */
export async function removePasskey(work: MemberWork, memberId: string, id: string): Promise<void> {
  await work.db.update(Sessions, { id: work.sessionId, passkey_id: id }, { passkey_id: null });
  const { affected } = await work.db.delete(Passkeys, { id, member_id: memberId });
  if (!affected) throw notFound('passkey');
}
