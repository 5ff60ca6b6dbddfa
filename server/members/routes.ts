import type { staffCalls } from '@brunoise/core/contract/staff';
import { Sessions } from '../auth/entities';
import { listPasskeys, removePasskey } from '../auth/passkeys';
import type { Handlers } from '../http/handlers';
import { findMember } from './find';
import { getStaffMember, listStaff } from './read';
import { inviteMember, resendInvite, updateMember, withdrawInvite } from './save';

export const staffRoutes: Handlers<typeof staffCalls> = {
  listMembers: (work, { query }) => listStaff(work, query),
  inviteMember: (work, { body }) => inviteMember(work, body),
  getMember: (work, { params }) => getStaffMember(work, params.id),
  updateMember: (work, { params, body }) => updateMember(work, params.id, body),
  resendInvite: (work, { params }) => resendInvite(work, params.id),
  withdrawInvite: (work, { params }) => withdrawInvite(work, params.id).then(() => ({})),
  async signOutMember(work, { params }) {
    const { id } = await findMember(work, params.id);
    await work.db.delete(Sessions, { member_id: id });
    return {};
  },
  async listMemberPasskeys(work, { params, query }) {
    const { id } = await findMember(work, params.id);
    return listPasskeys(work, id, query);
  },
  removeMemberPasskey: (work, { params }) =>
    removePasskey(work, params.id, params.passkey_id).then(() => ({})),
};
