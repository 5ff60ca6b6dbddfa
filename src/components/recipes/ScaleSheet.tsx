import { positiveDecimal } from '@brunoise/core/contract/fields';
import type { RecipeType } from '@brunoise/core/contract/recipes';
import { LIMITS } from '@brunoise/core/limits';
import { exact, toDecimal, uncut, type Exact } from '@brunoise/core/numbers/exact';
import { scaleOutput, type Output } from '@brunoise/core/recipes/scale';
import { isRecipeUnit } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormNumber } from '@/components/form/fields';
import { Submit } from '@/components/form/Submit';
import { Notice } from '@/components/ui/Notice';
import { ChoiceField } from '@/components/ui/Pills';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import { outputWords } from './wording';

const MULTIPLES = ['0.5', '2', '3', '5'];

interface Props {
  recipe: Output & { type: RecipeType };
  onScale(factor: Exact): unknown;
  onClose(): void;
}

/** A dish is scaled by its portions, so that a portion stays the same. A sub-recipe, by its yield. */
export function ScaleSheet({ recipe, onScale, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const byPortions = recipe.type === 'dish' || isRecipeUnit(recipe.yield_unit);
  const now = byPortions ? exact(recipe.portions) : uncut(recipe.yield_qty);
  const factorFor = (size: string): Exact => uncut(size).div(now);
  const newSize = positiveDecimal
    .refine((size) => !byPortions || exact(size).divisible(1), t('recipes.scale.whole'))
    .refine(
      (size) => factorFor(size).mul(recipe.portions).lte(LIMITS.portions),
      t('recipes.scale.tooMany', { most: format.number(String(LIMITS.portions)) }),
    );

  const { control, setValue, submit } = useZodForm(z.object({ size: newSize }), {
    size: toDecimal(now),
  });
  const size = newSize.safeParse(useWatch({ control, name: 'size' })).data;
  const factor = size ? factorFor(size) : null;
  const output = factor && scaleOutput(recipe, factor);
  const scale = submit(async (values) => {
    await onScale(factorFor(values.size));
    onClose();
  });

  return (
    <Sheet
      title={t('recipes.scale.title')}
      onClose={onClose}
      footer={<Submit control={control} submitLabel={t('recipes.scale.apply')} onSubmit={scale} />}
    >
      <Text tone="muted">{t('recipes.scale.hint', { output: outputWords(recipe, format) })}</Text>
      <ChoiceField
        hideLabel
        label={t('recipes.scale.multiple')}
        choices={MULTIPLES.map((multiple) => ({
          value: toDecimal(now.mul(multiple)),
          label: `× ${format.number(multiple)}`,
        })).filter(({ value }) => newSize.safeParse(value).success)}
        value={size}
        onChange={(value) => setValue('size', value, { shouldValidate: true })}
      />
      <FormNumber
        control={control}
        name="size"
        label={t('recipes.scale.size')}
        after={format.unit(byPortions ? 'portion' : recipe.yield_unit, size)}
        hint={output ? t('recipes.makes', { output: outputWords(output, format) }) : undefined}
        onSubmitEditing={scale}
      />
      {output && !factor.mul(recipe.portions).equals(output.portions) && (
        <Notice tone="pending" message={t('recipes.scale.rounded', { count: output.portions })} />
      )}
    </Sheet>
  );
}
