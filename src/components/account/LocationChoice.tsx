import type { Location, Member } from '@brunoise/core/contract/identity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Failure';
import { Row } from '@/components/ui/Row';
import { useChooseLocation } from '@/hooks/useLocations';

interface Props {
  member: Member;
  locations: Location[];
  currentId?: string;
}

export function LocationChoice({ member, locations, currentId }: Props): ReactNode {
  const { t } = useTranslation();
  const choose = useChooseLocation(member);
  const here = <Badge tone="inverse" icon="checkmark" label={t('account.profile.here')} />;
  return (
    <>
      <RowGroup>
        {locations.map((location) => (
          <Row
            key={location.id}
            icon="location-outline"
            title={location.name}
            trailing={location.id === currentId && here}
            onPress={() => choose.mutate(location)}
          />
        ))}
      </RowGroup>
      <Failure error={choose.error} />
    </>
  );
}
