import { z } from 'zod';
import { MANAGERS as roles, ROLES } from '../roles';
import type { Calls } from './call';
import { id, idParams, instant, listOf, name, nothing } from './fields';
import { emailAddress, member } from './identity';
import { pageOf, pageQuery } from './paging';
import { passkey } from './profile';

const MOST_LOCATIONS = 1000;

export const memberInput = z.object({
  email: emailAddress,
  display_name: name,
  role: z.enum(ROLES, 'Choose manager, chef or cook'),
  location_ids: listOf(id, MOST_LOCATIONS),
  active: z.boolean().optional(),
});
export type MemberInput = z.output<typeof memberInput>;

const staffMember = member.extend({
  /** Null once they have joined. An invite is `queued` until the mail server has taken it. */
  invite: z.enum(['queued', 'sent', 'expired']).nullable(),
  invite_expires_at: instant.nullable(),
  /** How many devices they are signed in on. */
  sessions: z.number(),
});
export type StaffMember = z.output<typeof staffMember>;

const one = { roles, params: idParams } as const;

export const staffCalls = {
  listMembers: {
    summary: 'List the staff, with those who are invited or deactivated',
    method: 'GET',
    path: '/members',
    roles,
    query: pageQuery,
    reply: pageOf(staffMember),
  },
  inviteMember: {
    summary: 'Add a member and mail their invite',
    method: 'POST',
    path: '/members',
    roles,
    body: memberInput,
    reply: staffMember,
    status: 201,
  },
  getMember: {
    ...one,
    summary: 'Read a member',
    method: 'GET',
    path: '/members/:id',
    reply: staffMember,
  },
  updateMember: {
    ...one,
    summary: 'Change, deactivate or reactivate a member. The last active manager must stay one',
    method: 'PATCH',
    path: '/members/:id',
    body: memberInput.partial(),
    reply: staffMember,
  },
  resendInvite: {
    ...one,
    summary: 'Mail a new invite in place of the last',
    method: 'POST',
    path: '/members/:id/invite',
    reply: staffMember,
  },
  withdrawInvite: {
    ...one,
    summary: 'Remove a member who has not joined, or deactivate them if records name them',
    method: 'DELETE',
    path: '/members/:id/invite',
    reply: nothing,
  },
  signOutMember: {
    ...one,
    summary: 'Sign a member out on every device',
    method: 'DELETE',
    path: '/members/:id/sessions',
    reply: nothing,
  },
  listMemberPasskeys: {
    ...one,
    summary: "List a member's passkeys",
    method: 'GET',
    path: '/members/:id/passkeys',
    query: pageQuery,
    reply: pageOf(passkey),
  },
  removeMemberPasskey: {
    summary: "Remove a member's passkey, and sign out the devices that used it",
    method: 'DELETE',
    path: '/members/:id/passkeys/:passkey_id',
    roles,
    params: idParams.extend({ passkey_id: id }),
    reply: nothing,
  },
} as const satisfies Calls;
