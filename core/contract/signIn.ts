import { z } from 'zod';
import { EVERYONE } from '../roles';
import type { Calls } from './call';
import { nothing, text } from './fields';
import { emailAddress, identity } from './identity';
import { creationAnswer, creationChallenge, requestAnswer, requestChallenge } from './webauthn';

export const codeRequest = z.object({ email: emailAddress });

export const codeInput = codeRequest.extend({
  code: text(100).min(1, 'Enter the code from the e-mail'),
});
export type CodeInput = z.output<typeof codeInput>;

export const admitted = identity.extend({ token: z.string() });
export type Admitted = z.output<typeof admitted>;

const open = { method: 'POST', roles: 'public' } as const;

export const signInCalls = {
  requestCode: {
    ...open,
    summary: 'Mail a code that registers a new passkey. The reply is the same for any address',
    path: '/auth/code',
    body: codeRequest,
    reply: nothing,
    status: 202,
  },
  beginEnrolment: {
    ...open,
    summary: 'Trade a mailed code for the options to create a passkey with',
    path: '/auth/enroll/options',
    body: codeInput,
    reply: creationChallenge,
  },
  finishEnrolment: {
    ...open,
    summary: 'Register the new passkey, use up the code and sign in',
    path: '/auth/enroll/verify',
    body: creationAnswer,
    reply: admitted,
  },
  beginSignIn: {
    ...open,
    summary: 'Get a challenge for a passkey to sign',
    path: '/auth/passkey/options',
    body: nothing,
    reply: requestChallenge,
  },
  finishSignIn: {
    ...open,
    summary: 'Sign in with the signed challenge. An unknown passkey gets 404',
    path: '/auth/passkey/verify',
    body: requestAnswer,
    reply: admitted,
  },
  signOut: {
    summary: 'End this token',
    method: 'POST',
    path: '/auth/sign-out',
    roles: EVERYONE,
    reply: nothing,
  },
} as const satisfies Calls;
