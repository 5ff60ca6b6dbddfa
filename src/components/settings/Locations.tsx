import type { Location } from '@brunoise/core/contract/identity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useLocations } from '@/hooks/useLocations';
import { LocationSheet } from './LocationSheet';
import { dayEndName, zoneName } from './wording';

export function Locations(): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ location?: Location } | null>(null);
  const renderRow = (location: Location): ReactNode => (
    <Row
      key={location.id}
      icon="location-outline"
      title={location.name}
      detail={t('account.locations.detail', {
        zone: zoneName(location.timezone),
        hour: dayEndName(location.day_end_hour),
      })}
      onPress={() => setEditing({ location })}
    />
  );
  return (
    <Section title={t('account.locations.title')} hint={t('account.locations.hint')}>
      <Loaded compact query={useLocations()}>
        {(locations) => <RowGroup>{locations.map(renderRow)}</RowGroup>}
      </Loaded>
      <Button kind="add" label={t('account.locations.add')} onPress={() => setEditing({})} />
      {editing && <LocationSheet location={editing.location} onClose={() => setEditing(null)} />}
    </Section>
  );
}
