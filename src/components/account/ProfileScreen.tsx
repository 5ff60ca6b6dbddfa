import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Section } from '@/components/ui/Section';
import { useIdentity } from '@/hooks/useIdentity';
import { LocationChoice } from './LocationChoice';
import { MyDevices } from './MyDevices';
import { MyPasskeys } from './MyPasskeys';
import { PersonCard } from './Person';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, organization, locations, location } = useIdentity();
  const role = t(`account.roles.${member.role}`);
  return (
    <Screen title={t('shell.places.profile')} footer={<SignOutButton memberId={member.id} />}>
      <PersonCard
        member={member}
        detail={t('account.profile.roleAt', { role, organization: organization.name })}
      />
      <Section title={t('account.profile.location')}>
        <LocationChoice member={member} locations={locations} currentId={location.id} />
      </Section>
      <MyPasskeys />
      <MyDevices />
    </Screen>
  );
}
