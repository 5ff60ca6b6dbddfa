import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useIdentity } from '@/hooks/useIdentity';
import { goTo, MENU, placesFor, type Place } from './places';

export function MenuSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { member, organization } = useIdentity();
  const open = (place: Place): void => {
    onClose();
    goTo(place);
  };
  return (
    <Sheet title={organization.name} onClose={onClose}>
      {placesFor(member.role, MENU).map((group, index) => (
        <RowGroup key={index}>
          {group.map((place) => (
            <Row
              key={place.name}
              icon={place.icon}
              title={t(`shell.places.${place.name}`)}
              onPress={() => open(place)}
            />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}
