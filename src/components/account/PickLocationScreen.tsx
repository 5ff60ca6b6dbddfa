import type { Member } from '@brunoise/core/contract/identity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/ui/Loaded';
import { useAccount } from '@/hooks/useIdentity';
import { useLocations } from '@/hooks/useLocations';
import { Doorway } from './Doorway';
import { LocationChoice } from './LocationChoice';
import { SignOutButton } from './SignOutButton';

/** A manager without a location may be the only one who could give them one. */
function AnyLocation({ member }: { member: Member }): ReactNode {
  return (
    <Loaded compact query={useLocations()}>
      {(locations) => <LocationChoice member={member} locations={locations} />}
    </Loaded>
  );
}

export function PickLocationScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  if (!account) return null;
  const { member, locations, organization } = account;
  const signOut = <SignOutButton memberId={member.id} />;

  if (locations.length === 0 && member.role !== 'manager') {
    return (
      <Doorway
        title={t('account.pickLocation.none')}
        lead={t('account.pickLocation.noneLead', { organization: organization.name })}
      >
        {signOut}
      </Doorway>
    );
  }
  return (
    <Doorway title={t('account.pickLocation.title')} lead={t('account.pickLocation.lead')}>
      {locations.length > 0 ? (
        <LocationChoice member={member} locations={locations} />
      ) : (
        <AnyLocation member={member} />
      )}
      {signOut}
    </Doorway>
  );
}
