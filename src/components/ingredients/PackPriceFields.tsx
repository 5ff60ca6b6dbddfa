import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormUnit } from '@/components/form/fields';
import { Inline } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  /** Where the form keeps `price`, `qty` and `unit`: `new_price.`. */
  prefix?: string;
  ownUnits: readonly string[];
  onSubmit?(): void;
}

/** A price as it is bought, "19.75 for 25 kg", inside a `FormProvider`. */
export function PackPriceFields({ prefix = '', ownUnits, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <Inline align="flex-start">
      <FormNumber
        onSubmitEditing={onSubmit}
        grow
        control={control}
        name={`${prefix}price`}
        label={t('ingredients.price.price')}
        before={useFormat().currencySymbol}
      />
      <FormNumber
        onSubmitEditing={onSubmit}
        grow
        control={control}
        name={`${prefix}qty`}
        label={t('ingredients.price.qty')}
      />
      <FormUnit
        grow
        control={control}
        name={`${prefix}unit`}
        label={t('common.unit')}
        own={ownUnits}
      />
    </Inline>
  );
}
