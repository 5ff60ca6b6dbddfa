import { isStaleRevision } from '@brunoise/core/contract/errors';
import {
  TASK_KINDS,
  taskInput,
  type HaccpTask,
  type TaskInput,
} from '@brunoise/core/contract/haccpTasks';
import { WEEKDAYS } from '@brunoise/core/schedule/dates';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormText, FormTick } from '@/components/form/fields';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Submit } from '@/components/form/Submit';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NeedsConnection } from '@/components/ui/Failure';
import { Column, Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { ChoiceField } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useCreateHaccpTask, useHaccpTasks, useUpdateHaccpTask } from '@/hooks/useHaccp';
import { useIdentity } from '@/hooks/useIdentity';
import { useZodForm } from '@/hooks/useZodForm';
import { ScheduleFields } from './ScheduleFields';

const BLANK: TaskInput = {
  name: '',
  kind: 'temperature',
  frequency: 'daily',
  due_times: ['08:00'],
  weekdays: [...WEEKDAYS],
  min_c: null,
  max_c: null,
  photo_required: false,
  active: true,
};

interface Props {
  task?: HaccpTask;
  submitLabel?: string;
  onSave(values: TaskInput): Promise<HaccpTask>;
}

function TaskEditor({ task, submitLabel, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(taskInput, { ...(task ?? BLANK), active: true });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const [retiring, setRetiring] = useState(false);

  const finish = async (values: TaskInput): Promise<void> => {
    const { name, active } = await onSave(values);
    toast.done(t(active ? 'common.saved' : 'haccp.tasks.retiredNow', { name }));
    goBack('/haccp-tasks');
  };
  const changeKind = (value: TaskInput['kind']): void => {
    // A mistyped limit must not block the save from a field that is out of sight.
    if (value === 'check') for (const limit of ['min_c', 'max_c'] as const) form.resetField(limit);
    kind.onChange(value);
  };

  return (
    <Screen
      title={t(task ? 'haccp.tasks.edit' : 'haccp.tasks.new')}
      parent="/haccp-tasks"
      footer={<Submit control={control} submitLabel={submitLabel} onSubmit={form.submit(finish)} />}
    >
      <NeedsConnection />
      {task && (
        <Notice message={t(task.active ? 'haccp.tasks.fromNowOn' : 'haccp.tasks.isRetired')} />
      )}
      <FormText
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('haccp.tasks.nameExample')}
        autoFocus={!task}
      />
      <ChoiceField
        label={t('haccp.tasks.kind')}
        choices={TASK_KINDS.map((value) => ({ value, label: t(`haccp.tasks.kinds.${value}`) }))}
        value={kind.value}
        onChange={changeKind}
      />
      {kind.value === 'temperature' && (
        <Column gap="xs">
          <Inline align="flex-start">
            <FormNumber
              control={control}
              name="min_c"
              label={t('haccp.tasks.min')}
              after="°C"
              signed
              grow
            />
            <FormNumber
              control={control}
              name="max_c"
              label={t('haccp.tasks.max')}
              after="°C"
              signed
              grow
            />
          </Inline>
          <Text kind="small" tone="muted">
            {t('haccp.tasks.limitsHint')}
          </Text>
        </Column>
      )}
      <ScheduleFields form={form} />
      <FormTick
        control={control}
        name="photo_required"
        label={t('haccp.photoRequired')}
        hint={t('haccp.tasks.photoHint')}
      />
      {task?.active && (
        <Button
          kind="danger"
          icon="archive-outline"
          label={t('haccp.tasks.retire')}
          onPress={() => setRetiring(true)}
        />
      )}
      {task && retiring ? (
        <ConfirmSheet
          title={t('haccp.tasks.retireTitle', { name: task.name })}
          message={t('haccp.tasks.retireMessage')}
          confirmLabel={t('haccp.tasks.retire')}
          onConfirm={() => finish({ ...task, active: false })}
          onClose={() => setRetiring(false)}
        />
      ) : (
        <LeaveGuard control={control} />
      )}
    </Screen>
  );
}

export function NewTaskScreen(): ReactNode {
  const location_id = useIdentity().location.id;
  const create = useCreateHaccpTask();
  return (
    <TaskEditor onSave={(values) => create.mutateAsync({ body: { ...values, location_id } })} />
  );
}

export function EditTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isIt = (task: HaccpTask): boolean => task.id === id;
  const start = useHaccpTasks({ once: true });
  const latest = useHaccpTasks().data?.find(isIt);
  const update = useUpdateHaccpTask();
  const task = start.data?.find(isIt);
  if (!task) {
    return (
      <Screen title={t('haccp.tasks.edit')} parent="/haccp-tasks">
        <Loaded query={start}>{() => <Notice message={t('haccp.tasks.gone')} />}</Loaded>
      </Screen>
    );
  }

  const overtaken = isStaleRevision(update.error);
  const { revision } = (overtaken && latest) || task;
  const usualLabel = task.active ? undefined : t('haccp.tasks.restore');
  return (
    <TaskEditor
      task={task}
      submitLabel={overtaken ? t('common.saveOver') : usualLabel}
      onSave={(values) => update.mutateAsync({ params: { id }, body: { ...values, revision } })}
    />
  );
}
