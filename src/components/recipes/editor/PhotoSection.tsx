import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { failureMessage } from '@/locales/failure';
import type { LocalFile } from '@/services/backend';
import { AS_EDIT, useDraftForm } from './context';

/** A photo is sent as soon as it is picked, so that a draft need only keep its key. */
export function PhotoSection({
  upload,
}: {
  upload: UseMutationResult<string, Error, LocalFile>;
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const key = useWatch({ control, name: 'photo_key' });
  const keep = (photoKey: string | null): void => setValue('photo_key', photoKey, AS_EDIT);
  const send = (photo: LocalFile): void => upload.mutate(photo, { onSuccess: keep });
  return (
    <Section title={t('photos.photo')}>
      <PhotoField
        hideLabel
        label={t('photos.photo')}
        value={key}
        busy={upload.isPending}
        error={upload.isError ? failureMessage(upload.error) : undefined}
        onChange={(photo) => (photo ? send(photo) : keep(null))}
      />
      {upload.isError && (
        <Button
          kind="outline"
          label={t('recipes.editor.resendPhoto')}
          onPress={() => send(upload.variables)}
        />
      )}
    </Section>
  );
}
