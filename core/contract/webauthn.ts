import { z } from 'zod';
import { id } from './fields';

// The parts of WebAuthn's JSON that Brunoise uses. Binary values are base64url.

const type = z.literal('public-key');
const required = z.literal('required');

function binary(longest: number): z.ZodString {
  return z
    .string()
    .max(longest)
    .regex(/^[\w+/=-]*$/, 'Use base64url');
}

export const creationOptions = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type, alg: z.number() })),
  timeout: z.number(),
  attestation: z.literal('none'),
  excludeCredentials: z.array(z.object({ type, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.literal(true),
    userVerification: required,
  }),
});
export type CreationOptions = z.output<typeof creationOptions>;

export const requestOptions = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.number(),
  userVerification: required,
});
export type RequestOptions = z.output<typeof requestOptions>;

const credential = { id: binary(1400), rawId: binary(1400), type };
const clientDataJSON = binary(4000);

export const attestation = z.object({
  ...credential,
  response: z.object({ clientDataJSON, attestationObject: binary(20_000) }),
});
export type Attestation = z.output<typeof attestation>;

export const assertion = z.object({
  ...credential,
  response: z.object({
    clientDataJSON,
    authenticatorData: binary(4000),
    signature: binary(2000),
    userHandle: binary(100).nullish(),
  }),
});
export type Assertion = z.output<typeof assertion>;

export interface Challenged<Options> {
  challenge_id: string;
  options: Options;
}

export interface Answer<Credential> {
  challenge_id: string;
  credential: Credential;
}

export const creationChallenge = z.object({ challenge_id: id, options: creationOptions });
export const requestChallenge = z.object({ challenge_id: id, options: requestOptions });
export const creationAnswer = z.object({ challenge_id: id, credential: attestation });
export const requestAnswer = z.object({ challenge_id: id, credential: assertion });

/** The code of a 401 that is about a challenge or a signature, and not about the caller's token. */
export const PASSKEY_REFUSED = 'passkey_refused';
