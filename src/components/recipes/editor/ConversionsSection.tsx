import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MeasuresFields } from '@/components/ingredients/MeasuresFields';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useDraftForm } from './context';

export function ConversionsSection(): ReactNode {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const [piece, density, named] = useWatch({
    control,
    name: ['grams_per_piece', 'grams_per_ml', 'custom_units'],
  });
  const [shown, setShown] = useState(false);
  if (!shown && (piece || density || named.length > 0)) setShown(true);
  return (
    <Section title={t('ingredients.form.measuresTitle')} hint={t('recipes.editor.conversionsHint')}>
      {shown ? (
        <MeasuresFields ownUnits={['portion']} />
      ) : (
        <Button
          kind="add"
          label={t('recipes.editor.addConversion')}
          onPress={() => setShown(true)}
        />
      )}
    </Section>
  );
}
