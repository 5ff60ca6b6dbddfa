import { LIMITS } from '@brunoise/core/limits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormStepper } from '@/components/form/fields';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { AS_EDIT, useDraftForm } from './context';
import { QuantityField } from './QuantityField';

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
