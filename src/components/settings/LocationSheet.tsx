import { distinct } from '@brunoise/core/collections';
import type { Location } from '@brunoise/core/contract/identity';
import { LATEST_DAY_END, locationInput } from '@brunoise/core/contract/locations';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { Loaded } from '@/components/ui/Loaded';
import { SelectField } from '@/components/ui/SelectField';
import { useIdentity } from '@/hooks/useIdentity';
import { useCreateLocation, useTimeZones, useUpdateLocation } from '@/hooks/useLocations';
import { useZodForm } from '@/hooks/useZodForm';
import { dayEndName, zoneName } from './wording';

const HOURS = Array.from({ length: LATEST_DAY_END + 1 }, (_, hour) => hour);

interface Props {
  /** Without one, the sheet adds a location. */
  location?: Location;
  onClose(): void;
}

export function LocationSheet({ location, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const create = useCreateLocation();
  const update = useUpdateLocation();
  const { timezone } = useIdentity().location;
  const start = location ?? { name: '', timezone, day_end_hour: 0 };
  const { control, submit } = useZodForm(locationInput, start);
  const { value: dayEnd, onChange: setDayEnd } = useController({
    control,
    name: 'day_end_hour',
  }).field;

  const save = submit(async (body) => {
    if (location) await update.mutateAsync({ params: { id: location.id }, body });
    else await create.mutateAsync({ body });
    onClose();
  });
  return (
    <FormSheet
      title={t(location ? 'account.locations.edit' : 'account.locations.new')}
      control={control}
      onSubmit={save}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('common.name')} autoFocus={!location} />
      <Loaded compact query={useTimeZones()}>
        {({ names }) => (
          <FormSelect
            control={control}
            name="timezone"
            label={t('account.locations.timezone')}
            options={distinct([start.timezone, ...names]).map((id) => ({ id, name: zoneName(id) }))}
          />
        )}
      </Loaded>
      <SelectField
        label={t('account.locations.dayEnd')}
        hint={t('account.locations.dayEndHint')}
        options={HOURS.map((hour) => ({ id: String(hour), name: dayEndName(hour) }))}
        value={String(dayEnd)}
        onChange={(hour) => setDayEnd(Number(hour))}
      />
    </FormSheet>
  );
}
