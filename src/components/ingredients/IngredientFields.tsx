import { fold } from '@brunoise/core/text';
import { BASE_UNITS } from '@brunoise/core/units/standard';
import { useMemo, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormNumber, FormText } from '@/components/form/fields';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useIngredients } from '@/hooks/useIngredients';
import { MeasuresFields } from './MeasuresFields';
import { PackPriceFields } from './PackPriceFields';
import type { IngredientFormState } from './useIngredientForm';

/** An ingredient's fields. One without an `id` is new, and takes its first price. */
export function IngredientFields({
  form,
  id,
}: {
  form: IngredientFormState;
  id?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [name, whole, named = []] = useWatch({
    control,
    name: ['name', 'counted_whole', 'custom_units'],
  });
  const { data: all } = useIngredients();
  const otherNames = useMemo(
    () => new Set(all?.flatMap((other) => (other.id === id ? [] : fold(other.name)))),
    [all, id],
  );
  const taken = otherNames.has(fold(name)) && form.formState.submitCount === 0;
  // Only the server knows the recipes' lines, so it is the one to ask.
  const asksWhole = Boolean(form.formState.errors.counted_whole) || typeof whole === 'boolean';

  return (
    <FormProvider {...form}>
      <Column>
        <FormText
          control={control}
          name="name"
          label={t('common.name')}
          hint={taken ? t('ingredients.form.nameTaken') : undefined}
        />
        <FormChoice
          control={control}
          name="base_unit"
          label={t('ingredients.form.measuredBy')}
          choices={BASE_UNITS.map((value) => ({
            value,
            label: t(`ingredients.form.bases.${value}`),
          }))}
        />
      </Column>
      {!id && (
        <Section title={t('ingredients.form.priceTitle')} hint={t('ingredients.form.priceHint')}>
          <PackPriceFields
            prefix="new_price."
            ownUnits={named.flatMap((unit) => unit.name || [])}
          />
        </Section>
      )}
      <FormNumber
        control={control}
        name="yield_pct"
        label={t('ingredients.form.yield')}
        hint={t('ingredients.form.yieldHint')}
        after="%"
      />
      {asksWhole && (
        <FormChoice
          control={control}
          name="counted_whole"
          label={t('recipes.ask.trim')}
          choices={[
            { value: true, label: t('recipes.ask.whole') },
            { value: false, label: t('recipes.ask.trimmed') },
          ]}
        />
      )}
      <Section
        title={t('ingredients.form.measuresTitle')}
        hint={t('ingredients.form.measuresHint')}
      >
        <MeasuresFields />
      </Section>
    </FormProvider>
  );
}
