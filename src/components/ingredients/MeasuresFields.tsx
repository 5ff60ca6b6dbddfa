import type { NamedUnit } from '@brunoise/core/units/convert';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormText, FormUnit } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';

interface Values {
  grams_per_piece: string | null;
  grams_per_ml: string | null;
  custom_units: NamedUnit[];
}

/** Piece weight, density and named units, inside the `FormProvider` of an ingredient or a recipe. */
export function MeasuresFields({ ownUnits = [] }: { ownUnits?: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Values>();
  const { fields, append, remove } = useFieldArray({ control, name: 'custom_units' });
  const names = useWatch({ control, name: 'custom_units' }).map(({ name }) =>
    name.trim().toLowerCase(),
  );
  return (
    <Column>
      <Inline align="flex-start">
        <FormNumber
          grow
          control={control}
          name="grams_per_piece"
          label={t('ingredients.form.pieceWeight')}
          after="g"
        />
        <FormNumber
          grow
          control={control}
          name="grams_per_ml"
          label={t('ingredients.form.density')}
          after="g"
        />
      </Inline>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormText
            control={control}
            name={`custom_units.${index}.name`}
            label={t('ingredients.form.unitName')}
            placeholder={t('ingredients.form.unitExample')}
            autoCapitalize="none"
            after={
              <IconButton
                icon="trash-outline"
                label={t('ingredients.form.removeUnit')}
                onPress={() => remove(index)}
              />
            }
          />
          <Inline align="flex-start">
            <FormNumber
              grow
              control={control}
              name={`custom_units.${index}.qty`}
              label={t('ingredients.form.unitSize')}
            />
            <FormUnit
              grow
              control={control}
              name={`custom_units.${index}.unit`}
              label={t('ingredients.form.unitSizeUnit')}
              own={[...ownUnits, ...names.filter((name, other) => name && other !== index)]}
            />
          </Inline>
        </Card>
      ))}
      <Button
        kind="add"
        label={t('ingredients.form.addUnit')}
        onPress={() => append({ name: '', qty: '', unit: 'g' })}
      />
    </Column>
  );
}
