import type { FloorItem } from '@brunoise/core/contract/cooking';
import { wasteDetails } from '@brunoise/core/contract/waste';
import { WASTE_REASONS } from '@brunoise/core/floor/waste';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChoice, FormNumber } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { PhotoField } from '@/components/photos/PhotoField';
import { useFormat } from '@/hooks/useFormat';
import { useLogWaste } from '@/hooks/useWaste';
import { useZodForm } from '@/hooks/useZodForm';
import type { LocalFile } from '@/services/backend';

interface Props {
  item: FloorItem;
  onLogged(): void;
  onClose(): void;
}

const wasteForm = wasteDetails.safeExtend({ photo: z.custom<LocalFile | null>() });

export function WasteSheet({ item, onLogged, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const log = useLogWaste(item);
  const { control, submit } = useZodForm(wasteForm, {
    qty: '',
    unit: item.units[0],
    reason: undefined,
    photo: null,
  });
  const unit = useWatch({ control, name: 'unit' });
  const { field: picture } = useController({ control, name: 'photo' });
  const save = submit(async ({ photo, ...details }) => {
    await log(details, photo);
    onLogged();
  });

  return (
    <FormSheet
      title={item.name}
      control={control}
      submitLabel={t('floor.waste.log')}
      onSubmit={save}
      onClose={onClose}
    >
      <FormNumber
        autoFocus
        control={control}
        name="qty"
        label={t('common.quantity')}
        after={format.unit(unit, '2')}
      />
      {item.units.length > 1 && (
        <FormChoice
          hideLabel
          control={control}
          name="unit"
          label={t('common.unit')}
          choices={item.units.map((value) => ({ value, label: format.unit(value) }))}
        />
      )}
      <FormChoice
        control={control}
        name="reason"
        label={t('floor.waste.reason')}
        choices={WASTE_REASONS.map((value) => ({
          value,
          label: t(`floor.waste.reasons.${value}`),
        }))}
      />
      <PhotoField
        label={t('floor.waste.photo')}
        value={picture.value}
        onChange={picture.onChange}
      />
    </FormSheet>
  );
}
