import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Inline } from '@/components/ui/Layout';
import type { LocalFile } from '@/services/backend';
import { Photo } from './Photo';
import { PhotoSheet } from './PhotoSheet';

interface Props extends FieldProps {
  /** An uploaded file's key, or a file on this device. */
  value: string | LocalFile | null | undefined;
  onChange(photo: LocalFile | null): void;
  busy?: boolean;
}

export function PhotoField({ value, onChange, busy, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      {value ? (
        <Inline gap="md" wrap>
          <Photo photo={value} label={field.label} style={styles.preview} />
          <Button kind="quiet" label={t('photos.remove')} onPress={() => onChange(null)} />
        </Inline>
      ) : (
        <Button
          kind="add"
          icon="camera-outline"
          label={t('photos.add')}
          busy={busy}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <PhotoSheet
          onPhotos={([photo]) => onChange(photo ?? null)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: 144, height: 108 },
});
