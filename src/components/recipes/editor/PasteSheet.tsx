import { readRecipe } from '@brunoise/core/paste/recipe';
import { withPaste } from '@brunoise/core/recipes/paste';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useZodForm } from '@/hooks/useZodForm';
import { AS_EDIT, useAddStep, useDraftForm, usePantry } from './context';

/** Adds a recipe's text to the form. It throws a `Refusal` where that would pass a limit. */
export function usePaste(): (text: string) => void {
  const { getValues, setValues, clearErrors } = useDraftForm();
  const pantry = usePantry();
  return (text) => {
    setValues(withPaste(getValues(), readRecipe(text), pantry), AS_EDIT);
    clearErrors();
  };
}

export function PasteSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const paste = usePaste();
  const schema = z.object({ text: z.string().regex(/\S/, t('recipes.paste.blank')) });
  const { control, submit } = useZodForm(schema, { text: '' });
  const read = submit(({ text }) => {
    paste(text);
    onClose();
  });
  return (
    <FormSheet
      title={t('recipes.paste.title')}
      control={control}
      submitLabel={t('recipes.paste.read')}
      onSubmit={read}
      onClose={onClose}
    >
      <FormText
        multiline
        autoFocus
        control={control}
        name="text"
        label={t('recipes.paste.text')}
        placeholder={t('recipes.paste.example')}
        hint={t('recipes.paste.hint')}
        style={styles.text}
      />
    </FormSheet>
  );
}

/** What a paste held that is neither a line nor a step, for the chef to keep or not. */
export function Remarks(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const addStep = useAddStep();
  const text = useWatch({ control, name: 'remarks' }).join('\n');
  if (!text) return null;
  const clear = (): void => setValue('remarks', [], AS_EDIT);
  const keep = (): void => {
    addStep(text);
    clear();
  };
  return (
    <Notice title={t('recipes.paste.remarks')} message={text}>
      <Inline wrap>
        <Button kind="outline" label={t('recipes.ask.keepAsStep')} onPress={keep} />
        <Button kind="quiet" label={t('recipes.paste.leaveOut')} onPress={clear} />
      </Inline>
    </Notice>
  );
}

const styles = StyleSheet.create({
  text: { height: 220 },
});
