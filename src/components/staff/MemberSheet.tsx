import type { Member } from '@brunoise/core/contract/identity';
import { memberInput } from '@brunoise/core/contract/staff';
import { ROLES } from '@brunoise/core/roles';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_KEYBOARD } from '@/components/form/emailKeyboard';
import { FormChoice, FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { toast } from '@/components/ui/toast';
import { useIdentity } from '@/hooks/useIdentity';
import { useInviteMember, useUpdateMember } from '@/hooks/useStaff';
import { useZodForm } from '@/hooks/useZodForm';
import { LocationsField } from './LocationsField';

/** Without `active`, so that an edit cannot undo another manager's deactivation. */
const details = memberInput.omit({ active: true });

interface Props {
  /** Without one, the sheet invites. */
  member?: Member;
  onClose(): void;
}

export function MemberSheet({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { location } = useIdentity();
  const invite = useInviteMember();
  const update = useUpdateMember();
  const { control, submit } = useZodForm(
    details,
    member ?? { display_name: '', email: '', role: 'cook', location_ids: [location.id] },
  );
  const role = useWatch({ control, name: 'role' });
  const { value, onChange } = useController({ control, name: 'location_ids' }).field;

  const save = submit(async (body) => {
    if (member) await update.mutateAsync({ params: { id: member.id }, body });
    else {
      await invite.mutateAsync({ body });
      toast.done(t('account.staff.invited', { email: body.email }));
    }
    onClose();
  });
  return (
    <FormSheet
      title={t(member ? 'account.staff.edit' : 'account.staff.inviteTitle')}
      submitLabel={t(member ? 'common.save' : 'account.staff.sendInvite')}
      control={control}
      onSubmit={save}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="display_name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!member}
      />
      <FormText control={control} name="email" label={t('account.email')} {...EMAIL_KEYBOARD} />
      <FormChoice
        control={control}
        name="role"
        label={t('account.staff.role')}
        hint={t(`account.staff.roleHints.${role}`)}
        choices={ROLES.map((choice) => ({
          value: choice,
          label: t(`account.roles.${choice}`),
        })).reverse()}
      />
      <LocationsField value={value} onChange={onChange} />
    </FormSheet>
  );
}
