import type { Passkey } from '@brunoise/core/contract/profile';
import type { StaffMember } from '@brunoise/core/contract/staff';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCall, useList, useSave, type Save } from './calls';

const WHILE_QUEUED_MS = 2000;

/** An invite is mailed by a job, which the screen follows. */
function whileQueued(members: (StaffMember | undefined)[] = []): number | false {
  return members.some((member) => member?.invite === 'queued') && WHILE_QUEUED_MS;
}

export function useStaff(): UseQueryResult<StaffMember[]> {
  return useList(
    'listMembers',
    { query: {} },
    { refetchInterval: ({ state }) => whileQueued(state.data) },
  );
}

export function useMember(id: string): UseQueryResult<StaffMember> {
  return useCall(
    'getMember',
    { params: { id } },
    { refetchInterval: ({ state }) => whileQueued([state.data]) },
  );
}

export function useMemberPasskeys(id: string): UseQueryResult<Passkey[]> {
  return useList('listMemberPasskeys', { params: { id }, query: {} });
}

export function useInviteMember(): Save<'inviteMember'> {
  return useSave('inviteMember');
}

export function useUpdateMember(): Save<'updateMember'> {
  return useSave('updateMember');
}

export function useResendInvite(): Save<'resendInvite'> {
  return useSave('resendInvite');
}

export function useWithdrawInvite(): Save<'withdrawInvite'> {
  return useSave('withdrawInvite');
}

export function useSignOutMember(): Save<'signOutMember'> {
  return useSave('signOutMember');
}

export function useRemoveMemberPasskey(): Save<'removeMemberPasskey'> {
  return useSave('removeMemberPasskey');
}
