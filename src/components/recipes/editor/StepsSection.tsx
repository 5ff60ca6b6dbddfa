import { decimal } from '@brunoise/core/contract/fields';
import type { DraftStep } from '@brunoise/core/recipes/draft';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Reorderable } from '@/components/ui/Reorderable';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { colors, outline, radius, space } from '@/theme/tokens';
import { StepNumber } from '../StepNumber';
import { useDraftForm } from './context';
import { StepSheet } from './StepSheet';

interface RowProps {
  step: DraftStep;
  number: number;
  error?: string;
  handle: ReactNode;
  onPress(): void;
}

function StepRow({ step, number, error, handle, onPress }: RowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = decimal.safeParse(step.minutes).data;
  return (
    <View style={styles.step}>
      <Touchable onPress={onPress} style={styles.text}>
        <StepNumber number={number} />
        <Column gap="xs" align="flex-start" grow>
          <Text numberOfLines={4} style={styles.wide}>
            {step.text}
          </Text>
          {minutes && (
            <Badge
              icon="timer-outline"
              label={t('recipes.steps.min', { number: format.number(minutes) })}
            />
          )}
          {error && (
            <Text kind="small" tone="bad">
              {error}
            </Text>
          )}
        </Column>
      </Touchable>
      {handle}
    </View>
  );
}

export function StepsSection(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useDraftForm();
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'steps' });
  const faults = useFormState({ control, name: 'steps' }).errors.steps;
  const [open, setOpen] = useState<number | null>(null);
  const tooMany = faults?.root?.message ?? faults?.message;

  const add = (): void => {
    append({ text: '', minutes: null }, { shouldFocus: false });
    setOpen(fields.length);
  };
  const close = (index: number, keep: boolean): void => {
    const step = getValues(`steps.${index}`);
    const blank = !step.text.trim() && !step.minutes;
    setOpen(null);
    if (blank || !keep) remove(index);
    if (!blank && !keep) {
      toast.done(t('recipes.steps.removed'), async () =>
        insert(index, step, { shouldFocus: false }),
      );
    }
  };

  return (
    <Section
      title={t('recipes.steps.title')}
      hint={fields.length > 1 ? t('recipes.steps.hint') : undefined}
    >
      {fields.length > 0 && (
        <Reorderable
          items={fields.map(({ id }, index) => ({
            id,
            step: getValues(`steps.${index}`),
            error: (faults?.[index]?.text ?? faults?.[index]?.minutes)?.message,
          }))}
          nameOf={(_, index) => t('recipes.steps.step', { number: index + 1 })}
          renderItem={({ step, error }, index, handle) => (
            <StepRow
              {...{ step, error, handle }}
              number={index + 1}
              onPress={() => setOpen(index)}
            />
          )}
          onMove={move}
        />
      )}
      {tooMany && <Notice tone="bad" message={tooMany} />}
      <Button kind="add" label={t('recipes.steps.add')} onPress={add} />
      {open !== null && (
        <StepSheet
          index={open}
          count={fields.length}
          onMove={(from, to) => {
            move(from, to);
            setOpen(to);
          }}
          onNext={add}
          onRemove={() => close(open, false)}
          onClose={() => close(open, true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.inset,
    paddingRight: 0,
  },
  wide: { alignSelf: 'stretch' },
});
