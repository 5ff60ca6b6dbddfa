import { toggled } from '@brunoise/core/collections';
import {
  FREQUENCIES,
  MOST_DUE_TIMES,
  type taskInput,
  type TaskInput,
} from '@brunoise/core/contract/haccpTasks';
import { WEEKDAYS } from '@brunoise/core/schedule/dates';
import type { ReactNode } from 'react';
import { get, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { ChoiceField, Pill } from '@/components/ui/Pills';
import type { ZodForm } from '@/hooks/useZodForm';
import { weekdayName } from './useCheckWords';

interface Props {
  form: ZodForm<z.input<typeof taskInput>, TaskInput>;
}

const SECOND_SHIFT = '16:00';

function DueTimes({ form: { control }, several }: Props & { several: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'due_times' });
  const times = field.value;
  return (
    <Field
      label={t(several ? 'haccp.tasks.times' : 'haccp.tasks.time')}
      error={fieldState.error?.message}
    >
      <Column gap="sm">
        {times.map((time, index) => (
          <Inline key={index} align="flex-start">
            <DateField
              grow
              hideLabel
              mode="time"
              label={
                several ? t('haccp.tasks.nthTime', { number: index + 1 }) : t('haccp.tasks.time')
              }
              value={time}
              error={get({ times: fieldState.error }, `times.${index}.message`)}
              onChange={(value) =>
                field.onChange(times.map((old, at) => (at === index ? value : old)))
              }
            />
            {times.length > 1 && (
              <IconButton
                icon="close"
                label={t('haccp.tasks.removeTime', { number: index + 1 })}
                onPress={() => field.onChange(times.filter((_, at) => at !== index))}
              />
            )}
          </Inline>
        ))}
        {several && times.length < MOST_DUE_TIMES && (
          <Button
            kind="add"
            label={t('haccp.tasks.addTime')}
            onPress={() => field.onChange([...times, ''])}
          />
        )}
      </Column>
    </Field>
  );
}

function Weekdays({ form: { control }, single }: Props & { single: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const chosen = field.value ?? [];
  const label = t(single ? 'haccp.tasks.day' : 'haccp.tasks.days');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Inline wrap role={single ? 'radiogroup' : 'group'} aria-label={label}>
        {WEEKDAYS.map((day) => (
          <Pill
            key={day}
            role={single ? 'radio' : 'checkbox'}
            label={weekdayName(day)}
            selected={chosen.includes(day)}
            onPress={() => field.onChange(single ? [day] : toggled(chosen, day))}
          />
        ))}
      </Inline>
    </Field>
  );
}

/** How often a task is due, at what times and on which days. */
export function ScheduleFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'frequency' });

  const changeFrequency = (frequency: TaskInput['frequency']): void => {
    if (frequency === field.value) return;
    const first = form.getValues('due_times').slice(0, 1);
    form.setValue('due_times', frequency === 'per_shift' ? [...first, SECOND_SHIFT] : first);
    if (frequency === 'weekly') form.setValue('weekdays', WEEKDAYS.slice(0, 1));
    if (field.value === 'weekly') form.setValue('weekdays', [...WEEKDAYS]);
    form.clearErrors(['due_times', 'weekdays']);
    field.onChange(frequency);
  };

  return (
    <>
      <ChoiceField
        label={t('haccp.tasks.frequency')}
        choices={FREQUENCIES.map((value) => ({
          value,
          label: t(`haccp.tasks.frequencies.${value}`),
        }))}
        value={field.value}
        onChange={changeFrequency}
      />
      <DueTimes form={form} several={field.value === 'per_shift'} />
      <Weekdays form={form} single={field.value === 'weekly'} />
    </>
  );
}
