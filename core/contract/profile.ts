import { z } from 'zod';
import { EVERYONE as roles } from '../roles';
import type { Calls } from './call';
import { id, idParams, instant, nothing } from './fields';
import { pageOf, pageQuery } from './paging';
import { creationAnswer, creationChallenge } from './webauthn';

export const passkey = z.object({
  id,
  /** What it was created on: `Safari on iPhone`. */
  device: z.string(),
  created_at: instant,
  last_used_at: instant.nullable(),
});
export type Passkey = z.output<typeof passkey>;

const deviceSession = passkey.extend({ last_used_at: instant, current: z.boolean() });
export type DeviceSession = z.output<typeof deviceSession>;

const list = { method: 'GET', roles, query: pageQuery } as const;
const removeOne = { method: 'DELETE', roles, params: idParams, reply: nothing } as const;

export const profileCalls = {
  listMyPasskeys: {
    ...list,
    summary: 'List my passkeys',
    path: '/me/passkeys',
    reply: pageOf(passkey),
  },
  beginPasskey: {
    summary: 'Get the options to create another passkey with',
    method: 'POST',
    path: '/me/passkeys/options',
    roles,
    reply: creationChallenge,
  },
  addPasskey: {
    summary: 'Register another passkey',
    method: 'POST',
    path: '/me/passkeys',
    roles,
    body: creationAnswer,
    reply: passkey,
    status: 201,
  },
  removeMyPasskey: {
    ...removeOne,
    summary: 'Remove a passkey of mine, and sign out the other devices that used it',
    path: '/me/passkeys/:id',
  },
  listMySessions: {
    ...list,
    summary: 'List the devices that I am signed in on',
    path: '/me/sessions',
    reply: pageOf(deviceSession),
  },
  endMySession: { ...removeOne, summary: 'Sign a device of mine out', path: '/me/sessions/:id' },
} as const satisfies Calls;
