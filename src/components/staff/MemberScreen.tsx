import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonCard } from '@/components/account/Person';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { together } from '@/hooks/loading';
import { useLocations } from '@/hooks/useLocations';
import { useMember } from '@/hooks/useStaff';
import { Deactivated, MemberAccess, MemberPasskeys } from './MemberAccess';
import { MemberSheet } from './MemberSheet';
import { PendingInvite } from './PendingInvite';
import { useRoleWords } from './useRoleWords';

export function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const page = together(useMember(id), useLocations());
  const roleWords = useRoleWords();
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      title={t('account.staff.member')}
      parent="/staff"
      footer={
        page.data && (
          <Button
            icon="create-outline"
            label={t('account.staff.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <Loaded query={page}>
        {([member, locations]) => (
          <>
            <PersonCard member={member} detail={roleWords(member, locations)} />
            {!member.active && <Deactivated id={id} />}
            {!member.invite && <MemberPasskeys id={id} />}
            {member.active &&
              (member.invite ? (
                <PendingInvite member={member} state={member.invite} />
              ) : (
                <MemberAccess member={member} />
              ))}
            {editing && <MemberSheet member={member} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
