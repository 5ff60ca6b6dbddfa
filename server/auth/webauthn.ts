import { Refusal } from '@brunoise/core/contract/errors';
import {
  creationOptions,
  PASSKEY_REFUSED,
  requestOptions,
  type Assertion,
  type Attestation,
  type CreationOptions,
  type RequestOptions,
} from '@brunoise/core/contract/webauthn';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { MemberRecord } from '../members/entities';
import { organizationOf } from '../organizations/identity';
import type { Settings } from '../settings';
import type { Work } from '../work';
import { CHALLENGE_MS } from './challenges';
import type { PasskeyRecord } from './entities';
import { androidOrigins } from './phoneApps';

/** ES256, EdDSA and RS256. */
const ALGORITHMS = [-7, -8, -257];
/** We ask for no attestation. Checking the other formats would fetch addresses that they name. */
const ATTESTATION_FORMATS = ['none', 'packed'];

export function passkeyDomain({ PUBLIC_URL }: Settings): string {
  return new URL(PUBLIC_URL).hostname;
}

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

function expecting(settings: Settings, challenge: string): Expectations {
  return {
    expectedChallenge: challenge,
    expectedOrigin: [settings.PUBLIC_URL, ...androidOrigins(settings)],
    expectedRPID: passkeyDomain(settings),
    requireUserVerification: true,
  };
}

/** The library throws for most faults, but only returns `verified: false` for a wrong signature. */
async function verifiedBy<T>(check: () => Promise<T | false>): Promise<T> {
  const result = await check().catch(() => false as const);
  if (result === false)
    throw new Refusal(401, PASSKEY_REFUSED, 'That passkey could not be verified. Try again.');
  return result;
}

export async function optionsToCreate(
  work: Work,
  member: MemberRecord,
  existing: PasskeyRecord[] = [],
): Promise<CreationOptions> {
  const { name } = await organizationOf(work);
  return creationOptions.parse(
    await generateRegistrationOptions({
      rpName: 'Brunoise',
      rpID: passkeyDomain(work.services.settings),
      userID: isoBase64URL.toBuffer(member.auth_subject),
      // Some pickers show only this, and one address may belong to two organizations.
      userName: `${member.email} (${name})`,
      userDisplayName: member.display_name,
      timeout: CHALLENGE_MS,
      supportedAlgorithmIDs: ALGORITHMS,
      excludeCredentials: existing.map((passkey) => ({ id: passkey.credential_id })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    }),
  );
}

export async function optionsToSignIn(settings: Settings): Promise<RequestOptions> {
  return requestOptions.parse(
    await generateAuthenticationOptions({
      rpID: passkeyDomain(settings),
      timeout: CHALLENGE_MS,
      userVerification: 'required',
    }),
  );
}

export function verifyAttestation(
  settings: Settings,
  challenge: string,
  attestation: Attestation,
): Promise<WebAuthnCredential> {
  return verifiedBy(async () => {
    const bytes = isoBase64URL.toBuffer(attestation.response.attestationObject);
    if (!ATTESTATION_FORMATS.includes(decodeAttestationObject(bytes).get('fmt'))) return false;
    const result = await verifyRegistrationResponse({
      ...expecting(settings, challenge),
      supportedAlgorithmIDs: ALGORITHMS,
      response: { ...attestation, clientExtensionResults: {} },
    });
    const credential = result.verified && result.registrationInfo.credential;
    return credential && credential.id === attestation.id && credential;
  });
}

/** Returns the passkey's new signature count. */
export function verifyAssertion(
  settings: Settings,
  challenge: string,
  { response: { userHandle, ...response }, ...assertion }: Assertion,
  { passkey, member }: { passkey: PasskeyRecord; member: MemberRecord },
): Promise<number> {
  return verifiedBy(async () => {
    if (userHandle && userHandle !== member.auth_subject) return false;
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expecting(settings, challenge),
      response: { ...assertion, response, clientExtensionResults: {} },
      credential: {
        id: passkey.credential_id,
        publicKey: new Uint8Array(passkey.public_key),
        counter: Number(passkey.counter),
      },
    });
    return verified && authenticationInfo.newCounter;
  });
}
