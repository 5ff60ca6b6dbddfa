import type { Location } from '@brunoise/core/contract/identity';
import type { StaffMember } from '@brunoise/core/contract/staff';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Initials } from '@/components/account/Person';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { TextTabs } from '@/components/ui/TextTabs';
import { together } from '@/hooks/loading';
import { useIdentity } from '@/hooks/useIdentity';
import { useLocations } from '@/hooks/useLocations';
import { useStaff } from '@/hooks/useStaff';
import { MemberSheet } from './MemberSheet';
import { INVITE_TONES } from './PendingInvite';
import { useRoleWords } from './useRoleWords';

function MemberRow({
  member,
  locations,
}: {
  member: StaffMember;
  locations: Location[];
}): ReactNode {
  const { t } = useTranslation();
  const roleWords = useRoleWords();
  const { id, invite, active } = member;
  const you = useIdentity().member.id === id && <Badge label={t('account.staff.you')} />;
  return (
    <Row
      leading={<Initials name={member.display_name} />}
      title={member.display_name}
      detail={roleWords(member, locations)}
      trailing={
        invite && active ? (
          <Badge tone={INVITE_TONES[invite]} label={t(`account.staff.invites.${invite}`)} />
        ) : (
          you
        )
      }
      onPress={() => router.push(`/staff/${id}`)}
    />
  );
}

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const [active, setActive] = useState(true);
  const [inviting, setInviting] = useState(false);
  const alone = (
    <EmptyState
      icon="people-outline"
      title={t('account.staff.alone')}
      message={t('account.staff.aloneHint')}
    />
  );
  const noneDeactivated = (
    <EmptyState
      icon="person-remove-outline"
      title={t('account.staff.noneDeactivated')}
      message={t('account.staff.noneDeactivatedHint')}
    />
  );
  const invite = (): void => {
    setActive(true);
    setInviting(true);
  };

  return (
    <Screen
      fixed
      title={t('shell.places.staff')}
      footer={
        <Button icon="person-add-outline" label={t('account.staff.invite')} onPress={invite} />
      }
    >
      <TextTabs<boolean>
        tabs={[
          { value: true, label: t('account.staff.team') },
          { value: false, label: t('account.staff.deactivated') },
        ]}
        value={active}
        onChange={setActive}
      />
      <Loaded query={together(useStaff(), useLocations())}>
        {([staff, locations]) => (
          <List
            items={staff.filter((member) => member.active === active)}
            renderRow={(member) => <MemberRow member={member} locations={locations} />}
            empty={noneDeactivated}
            footer={active && staff.length === 1 ? alone : undefined}
          />
        )}
      </Loaded>
      {inviting && <MemberSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
