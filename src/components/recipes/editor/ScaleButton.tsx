import type { Exact } from '@brunoise/core/numbers/exact';
import { outputOf } from '@brunoise/core/recipes/draft';
import { scaleBatch } from '@brunoise/core/recipes/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ScaleSheet } from '../ScaleSheet';
import { AS_EDIT, useDraftForm } from './context';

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
