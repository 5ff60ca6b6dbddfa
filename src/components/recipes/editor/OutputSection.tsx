import { LIMITS } from '@brunoise/core/limits';
import type { Exact } from '@brunoise/core/numbers/exact';
import { outputOf } from '@brunoise/core/recipes/draft';
import { scaleBatch } from '@brunoise/core/recipes/scale';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormStepper } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ScaleSheet } from '../ScaleSheet';
import { AS_EDIT, useDraftForm } from './context';
import { QuantityField } from './QuantityField';

export function ScaleButton(): ReactNode {
  const { t } = useTranslation();
  const { getValues, setValues, trigger } = useDraftForm();
  const [open, setOpen] = useState(false);
  const draft = getValues();
  const recipe = { ...draft, ...outputOf(draft) };
  const scale = (factor: Exact): void => {
    const { lines, portions, yield_qty } = scaleBatch(recipe, factor);
    setValues({ lines, portions, yield_qty: draft.yield_qty && yield_qty }, AS_EDIT);
  };
  return (
    <>
      <Button
        kind="quiet"
        label={t('recipes.scale.title')}
        onPress={() => void trigger('yield_qty', { shouldFocus: true }).then(setOpen)}
      />
      {open && <ScaleSheet recipe={recipe} onScale={scale} onClose={() => setOpen(false)} />}
    </>
  );
}

export function OutputSection(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const [unit, named] = useWatch({ control, name: ['yield_unit', 'custom_units'] });
  return (
    <Column gap="xs">
      <Inline align="flex-start">
        <FormStepper
          control={control}
          name="portions"
          label={t('recipes.editor.portions')}
          most={LIMITS.portions}
        />
        <QuantityField
          grow
          name="yield_qty"
          label={t('recipes.editor.yield')}
          unit={unit}
          unitLabel={t('recipes.editor.yieldUnit')}
          ownUnits={['portion', ...named.flatMap(({ name }) => name || [])]}
          onUnit={(picked) => setValue('yield_unit', picked, AS_EDIT)}
        />
      </Inline>
      <Text kind="small" tone="muted">
        {t('recipes.editor.yieldHint')}
      </Text>
    </Column>
  );
}
