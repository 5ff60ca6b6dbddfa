import type { DraftStep } from '@brunoise/core/recipes/draft';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { AS_EDIT, useDraftForm } from './context';
import { MoveButtons, type MoveProps } from './MoveButtons';

interface Props extends MoveProps {
  onNext(): void;
  onRemove(): void;
  onClose(): void;
}

/** Writes straight into the recipe's form, so that closing it loses nothing. */
export function StepSheet({ onNext, onRemove, onClose, ...move }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useDraftForm();
  const { index, count } = move;
  const path = `steps.${index}` as const;
  const step: DraftStep | undefined = useWatch({ control, name: path });
  const faults = useFormState({ control, name: path }).errors.steps?.[index];
  if (!step) return null;
  const change = (changes: Partial<DraftStep>): void => {
    setValue(path, { ...step, ...changes }, AS_EDIT);
    if (faults) clearErrors(path);
  };
  return (
    <Sheet
      title={t('recipes.steps.step', { number: index + 1 })}
      onClose={onClose}
      footer={
        <Inline>
          {index === count - 1 && (
            <Button
              grow
              kind="outline"
              label={t('recipes.steps.next')}
              disabled={!step.text.trim()}
              onPress={onNext}
            />
          )}
          <Button grow label={t('common.done')} onPress={onClose} />
        </Inline>
      }
    >
      <TextField
        key={count}
        multiline
        numberOfLines={5}
        autoFocus={!step.text}
        label={t('recipes.steps.text')}
        value={step.text}
        error={faults?.text?.message}
        onChange={(text) => change({ text })}
      />
      <Inline align="flex-end">
        <NumberField
          grow
          label={t('recipes.steps.timer')}
          after={t('recipes.steps.minutes')}
          value={step.minutes}
          error={faults?.minutes?.message}
          onChange={(minutes) => change({ minutes })}
        />
        <Column grow>
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('recipes.steps.remove')}
            onPress={onRemove}
          />
        </Column>
      </Inline>
      <MoveButtons {...move} />
    </Sheet>
  );
}
