import type { StaffMember } from '@brunoise/core/contract/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasskeyList } from '@/components/account/PasskeyList';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/Confirm';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import {
  useMemberPasskeys,
  useRemoveMemberPasskey,
  useSignOutMember,
  useUpdateMember,
} from '@/hooks/useStaff';

export function MemberPasskeys({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const remove = useRemoveMemberPasskey();
  const onRemove = (passkey_id: string): Promise<unknown> =>
    remove.mutateAsync({ params: { id, passkey_id } });
  return (
    <Section title={t('account.passkeys.title')} hint={t('account.passkeys.lostHint')}>
      <Loaded compact query={useMemberPasskeys(id)}>
        {(passkeys) => <PasskeyList passkeys={passkeys} onRemove={onRemove} />}
      </Loaded>
    </Section>
  );
}

export function MemberAccess({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOutMember();
  const update = useUpdateMember();
  const { id, display_name: name, sessions } = member;
  return (
    <Section
      title={t('account.staff.access')}
      hint={t('account.staff.signedInOn', { count: sessions })}
    >
      {sessions > 0 && (
        <ConfirmButton
          kind="outline"
          icon="log-out-outline"
          title={t('account.staff.signOutTitle', { name })}
          message={t('account.staff.signOutMessage')}
          confirmLabel={t('account.staff.signOut')}
          onConfirm={() => signOut.mutateAsync({ params: { id } })}
        />
      )}
      <ConfirmButton
        icon="person-remove-outline"
        title={t('account.staff.deactivateTitle', { name })}
        message={t('account.staff.deactivateMessage')}
        confirmLabel={t('account.staff.deactivate')}
        onConfirm={() => update.mutateAsync({ params: { id }, body: { active: false } })}
      />
    </Section>
  );
}

export function Deactivated({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateMember();
  return (
    <Notice
      tone="pending"
      icon="person-remove-outline"
      title={t('account.staff.deactivated')}
      message={t('account.staff.isDeactivated')}
    >
      <Button
        kind="outline"
        label={t('account.staff.reactivate')}
        busy={update.isPending}
        onPress={() =>
          update.mutate({ params: { id }, body: { active: true } }, { onError: toast.failed })
        }
      />
    </Notice>
  );
}
