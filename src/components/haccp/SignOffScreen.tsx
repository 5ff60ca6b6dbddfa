import type { HaccpRecord } from '@brunoise/core/contract/haccpChecks';
import { isInRange, signOffRules } from '@brunoise/core/schedule/signOff';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormText } from '@/components/form/fields';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Submit } from '@/components/form/Submit';
import { PhotoField } from '@/components/photos/PhotoField';
import { goBack } from '@/components/shell/places';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { useIdentity } from '@/hooks/useIdentity';
import { newStamp, useEnqueue } from '@/hooks/useQueue';
import { useZodForm } from '@/hooks/useZodForm';
import type { LocalFile } from '@/services/backend';
import { textStyles } from '@/theme/type';
import { AddressedCheck, CheckFrame, type CheckProps } from './AddressedCheck';
import { useCheckWords } from './useCheckWords';
import { YesOrNo } from './YesOrNo';

/** A new photo, or in a correction the key of the original's. */
type Evidence = LocalFile | string | null;

function SignOffForm({
  check,
  clock,
  original,
}: CheckProps & { original?: HaccpRecord }): ReactNode {
  const { t } = useTranslation();
  const words = useCheckWords();
  const enqueue = useEnqueue();
  const { member } = useIdentity();
  const terms = original ?? check;
  const { control, submit } = useZodForm(signOffRules(terms), {
    value_c: original?.value_c ?? null,
    value_bool: original?.value_bool ?? null,
    corrective_note: original?.corrective_note ?? '',
    note: original?.note ?? '',
    photo_key: original?.photo_key ?? null,
  });
  const answer = useController({ control, name: 'value_bool' });
  const photo = useController({ control, name: 'photo_key' });
  const inRange = isInRange(terms, useWatch({ control }));
  const colleague = !original && check.records.find(({ signed_by }) => signed_by !== member.id);

  const save = submit(async ({ photo_key, ...finding }) => {
    const { id, at } = newStamp();
    const evidence = photo_key as Evidence;
    const { task_id, task_revision, due_at, name, kind } = terms;
    const body = {
      ...finding,
      // The field is hidden again once a mistyped reading is put right.
      corrective_note: inRange ? null : finding.corrective_note,
      id,
      task_id,
      task_revision,
      due_at,
      signed_at: at,
      corrects_id: original?.id,
      photo_key: typeof evidence === 'string' ? evidence : null,
    };
    await enqueue({
      call: 'signOffCheck',
      input: { body },
      label: t('haccp.queueLabel', { name, reading: words.reading({ kind, ...finding }) }),
      photo: typeof evidence === 'string' ? null : evidence,
    });
    toast.done(t('haccp.signedOff', { name }));
    goBack('/haccp');
  });

  const submitLabel = t(original ? 'haccp.saveCorrection' : 'haccp.signOff');
  return (
    <CheckFrame
      check={check}
      clock={clock}
      footer={<Submit control={control} submitLabel={submitLabel} onSubmit={save} />}
    >
      {original && (
        <Notice
          title={t('haccp.correcting', {
            reading: words.reading(original),
            name: original.signed_by_name,
          })}
          message={t('haccp.correctingHint')}
        />
      )}
      {colleague && (
        <Notice message={t('haccp.signedAlready', { name: colleague.signed_by_name })} />
      )}
      {terms.kind === 'temperature' ? (
        <FormNumber
          control={control}
          name="value_c"
          label={t('haccp.temperature')}
          hint={
            (terms.min_c ?? terms.max_c)
              ? t('haccp.shouldBe', { limits: words.limits(terms) })
              : undefined
          }
          after="°C"
          signed
          autoFocus
          onSubmitEditing={save}
          style={textStyles.hero}
        />
      ) : (
        <YesOrNo
          value={answer.field.value}
          onChange={answer.field.onChange}
          error={answer.fieldState.error?.message}
        />
      )}
      {inRange === false && (
        <Notice tone="bad" title={words.fault(terms)}>
          <FormText
            control={control}
            name="corrective_note"
            label={t('haccp.correctiveNote')}
            placeholder={t('haccp.correctiveHint')}
            multiline
          />
        </Notice>
      )}
      <PhotoField
        label={t(terms.photo_required ? 'haccp.photoRequired' : 'photos.photo')}
        value={photo.field.value as Evidence}
        onChange={photo.field.onChange}
        error={photo.fieldState.error?.message}
      />
      <FormText control={control} name="note" label={t('haccp.note')} multiline />
      <LeaveGuard control={control} />
    </CheckFrame>
  );
}

export function SignOffScreen(): ReactNode {
  const { corrects } = useLocalSearchParams<{ corrects?: string }>();
  return (
    <AddressedCheck>
      {(found) => (
        <SignOffForm {...found} original={found.check.records.find(({ id }) => id === corrects)} />
      )}
    </AddressedCheck>
  );
}
