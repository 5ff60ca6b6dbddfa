import { toggled } from '@brunoise/core/collections';
import type { Location } from '@brunoise/core/contract/identity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pills';
import { useLocations } from '@/hooks/useLocations';

interface Props {
  value: string[];
  onChange(ids: string[]): void;
}

export function LocationsField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('account.staff.locations');
  const renderPill = ({ id, name }: Location): ReactNode => (
    <Pill
      key={id}
      role="checkbox"
      label={name}
      selected={value.includes(id)}
      onPress={() => onChange(toggled(value, id))}
    />
  );
  return (
    <Field label={label} hint={value.length === 0 ? t('account.staff.noLocationHint') : undefined}>
      <Loaded compact query={useLocations()}>
        {(locations) => (
          <Inline wrap role="group" aria-label={label}>
            {locations.map(renderPill)}
          </Inline>
        )}
      </Loaded>
    </Field>
  );
}
