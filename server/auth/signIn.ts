import { Refusal } from '@brunoise/core/contract/errors';
import type { Member } from '@brunoise/core/contract/identity';
import type { Admitted, CodeInput } from '@brunoise/core/contract/signIn';
import type {
  Answer,
  Assertion,
  Attestation,
  Challenged,
  CreationOptions,
  RequestOptions,
} from '@brunoise/core/contract/webauthn';
import { rows } from '../db/sql';
import type { Visit } from '../http/handlers';
import { findMember, lockAccounts } from '../members/find';
import { identityOf } from '../organizations/identity';
import type { Services } from '../services';
import { runWork, type Work } from '../work';
import { issueChallenge, spendChallenge } from './challenges';
import { tryCode, wrongCode } from './codes';
import { deviceName } from './device';
import { dropInvite, voidCodes } from './enrolments';
import { Enrolments, Passkeys } from './entities';
import { registerPasskey } from './passkeys';
import { startSession } from './sessions';
import { optionsToCreate, optionsToSignIn, passkeyDomain, verifyAssertion } from './webauthn';

/** Once a look-up has told the organization, the rest runs under its access rules. */
function within<T>(
  services: Services,
  orgId: string,
  task: (work: Work) => Promise<T>,
): Promise<T> {
  return runWork(services, { orgId, member: null, effect: 'write' }, async (work) => {
    await lockAccounts(work);
    return task(work);
  });
}

async function admit(
  work: Work,
  member: Member,
  passkeyId: string,
  userAgent: string,
): Promise<Admitted> {
  await work.db.update(Passkeys, { id: passkeyId }, { last_used_at: work.now.toISOString() });
  const token = await startSession(work, member.id, deviceName(userAgent), passkeyId);
  return { token, ...(await identityOf(work, member)) };
}

export async function beginEnrolment(
  { services }: Visit,
  input: CodeInput,
): Promise<Challenged<CreationOptions>> {
  const { id, org_id: orgId, member_id } = await tryCode(services, input);
  // No passkey is excluded: a code must also work on a device that still holds an older one.
  const options = await within(services, orgId, async (work) =>
    optionsToCreate(work, await findMember(work, member_id)),
  );
  return issueChallenge(services, { kind: 'enrol', orgId, enrolmentId: id }, options);
}

/** The code is used up only here, so that a cancelled passkey prompt costs nothing. */
export async function finishEnrolment(
  { services, userAgent }: Visit,
  { challenge_id, credential }: Answer<Attestation>,
): Promise<Admitted> {
  const { challenge, orgId, enrolmentId } = await spendChallenge(services, challenge_id, 'enrol');
  return within(services, orgId, async (work) => {
    const enrolment = await work.db.findOneBy(Enrolments, { id: enrolmentId, open: true });
    if (!enrolment) throw wrongCode();
    const member = await findMember(work, enrolment.member_id);
    const passkey = await registerPasskey(work, member, { challenge, credential, userAgent });
    await voidCodes(work, member.id);
    await dropInvite(work, member.id);
    return admit(work, member, passkey.id, userAgent);
  });
}

export async function beginSignIn({ services }: Visit): Promise<Challenged<RequestOptions>> {
  return issueChallenge(services, { kind: 'sign-in' }, await optionsToSignIn(services.settings));
}

function unknownPasskey(): Refusal {
  return new Refusal(
    404,
    'unknown_passkey',
    'That passkey is not known here. Ask your manager for an invite.',
  );
}

export async function finishSignIn(
  { services, userAgent }: Visit,
  { challenge_id, credential }: Answer<Assertion>,
): Promise<Admitted> {
  const { settings, database } = services;
  const { challenge } = await spendChallenge(services, challenge_id, 'sign-in');
  const [found] = await rows<{ id: string; org_id: string }>(
    database.unscoped,
    'SELECT * FROM gate.find_passkey($1, $2)',
    [credential.id, passkeyDomain(settings)],
  );
  if (!found) throw unknownPasskey();

  return within(services, found.org_id, async (work) => {
    const passkey = await work.db.findOneBy(Passkeys, { id: found.id });
    if (!passkey) throw unknownPasskey();
    const member = await findMember(work, passkey.member_id);
    const counter = await verifyAssertion(settings, challenge, credential, { passkey, member });
    if (!member.active)
      throw new Refusal(
        401,
        'deactivated',
        'Your account has been deactivated. Talk to your manager.',
      );
    await work.db.update(Passkeys, { id: passkey.id }, { counter: String(counter) });
    return admit(work, member, passkey.id, userAgent);
  });
}
