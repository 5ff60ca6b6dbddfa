import type { StaffMember } from '@brunoise/core/contract/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/shell/places';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/Confirm';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useResendInvite, useWithdrawInvite } from '@/hooks/useStaff';

export const INVITE_TONES = { queued: 'pending', sent: 'pending', expired: 'bad' } as const;

interface Props {
  member: StaffMember;
  state: NonNullable<StaffMember['invite']>;
}

export function PendingInvite({ member, state }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const resend = useResendInvite();
  const withdraw = useWithdrawInvite();
  const { id, email, display_name: name, invite_expires_at: until } = member;
  const onSuccess = (): void => toast.done(t('account.staff.invited', { email }));
  return (
    <Column gap="sm">
      <Notice
        tone={INVITE_TONES[state]}
        icon="mail-outline"
        title={t(`account.staff.invites.${state}`)}
        message={t(`account.staff.inviteHints.${state}`, { day: until ? format.day(until) : '' })}
      />
      <Button
        kind="outline"
        icon="paper-plane-outline"
        label={t('account.staff.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate({ params: { id } }, { onSuccess, onError: toast.failed })}
      />
      <ConfirmButton
        icon="close-circle-outline"
        title={t('account.staff.withdrawTitle')}
        message={t('account.staff.withdrawMessage', { name })}
        confirmLabel={t('account.staff.withdraw')}
        onConfirm={() => withdraw.mutateAsync({ params: { id } }).then(() => goBack('/staff'))}
      />
    </Column>
  );
}
