import { DOCUMENT_KINDS, type DocumentKind } from '@brunoise/core/documents/reading';
import { LIMITS } from '@brunoise/core/limits';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { PhotoSheet } from '@/components/photos/PhotoSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DiscardSheet } from '@/components/ui/ConfirmSheet';
import { Failure, NeedsConnection } from '@/components/ui/Failure';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { ChoiceField } from '@/components/ui/Pills';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useStartImport } from '@/hooks/useImports';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import type { LocalFile } from '@/services/backend';
import { radius } from '@/theme/tokens';
import { StatusCard } from './StatusCard';
import { SupplierField } from './SupplierField';

const isPhoto = ({ type }: LocalFile): boolean => type.startsWith('image/');
const isPaper = (file: LocalFile): boolean => isPhoto(file) || file.type === 'application/pdf';

function Pages({
  files,
  onChange,
}: {
  files: LocalFile[];
  onChange(files: LocalFile[]): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {files.map((file, index) => {
        const name = isPhoto(file) ? t('imports.start.page', { number: index + 1 }) : file.name;
        return (
          <Row
            key={index}
            title={name}
            icon={isPhoto(file) ? undefined : 'document-text-outline'}
            leading={isPhoto(file) && <Photo photo={file} label="" style={styles.page} />}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('imports.start.remove', { name })}
                onPress={() => onChange(files.filter((_, other) => other !== index))}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}

export function StartSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const online = useOnline();
  const { start, sent } = useStartImport();
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [chosenKind, setKind] = useState<DocumentKind>();
  const [supplierId, setSupplierId] = useState<string | null>(null);
  const [above, setAbove] = useState<'photos' | 'discard' | null>(null);
  const kind = chosenKind ?? (files.every(isPaper) ? 'invoice' : 'pricelist');

  const changeFiles = (next: LocalFile[]): void => {
    start.reset();
    setFiles(next);
  };
  const pick = useMutation({
    mutationFn: () => documents.pick(),
    onSuccess: (file) => file && changeFiles([file]),
  });
  const open = ({ id }: { id: string }): void => {
    onClose();
    router.push(`/imports/${id}`);
  };

  const sources = (
    <>
      <Inline>
        <Tile
          icon="camera-outline"
          label={t('imports.start.photo')}
          onPress={() => setAbove('photos')}
        />
        <Tile icon="document-text-outline" label={t('imports.start.file')} onPress={pick.mutate} />
      </Inline>
      <Text kind="small" tone="muted" align="center">
        {t('imports.start.hint')}
      </Text>
    </>
  );
  const details = (
    <>
      <Pages files={files} onChange={changeFiles} />
      {files.every(isPhoto) && files.length < LIMITS.documentPages && (
        <Button kind="add" label={t('imports.start.addPage')} onPress={() => setAbove('photos')} />
      )}
      <ChoiceField
        label={t('imports.start.kind')}
        hint={t(`imports.start.kindHints.${kind}`)}
        choices={DOCUMENT_KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {online && (
        <SupplierField
          none={t('imports.start.detect')}
          value={supplierId}
          onChange={setSupplierId}
        />
      )}
    </>
  );
  const progress = (
    <StatusCard
      name={t(`imports.kinds.${kind}`)}
      status="uploading"
      message={t('imports.uploadingFile', {
        number: Math.min(files.filter((file) => sent.has(file)).length + 1, files.length),
        total: files.length,
      })}
    />
  );
  const footer = files.length > 0 && (
    <>
      <Failure error={start.error} />
      <Button
        label={t(start.isError ? 'common.retry' : 'imports.start.read')}
        disabled={!online || start.isPending}
        onPress={() => start.mutate({ files, kind, supplier_id: supplierId }, { onSuccess: open })}
      />
    </>
  );

  return (
    <Sheet
      title={t('imports.start.title')}
      footer={footer}
      onClose={files.some(isPhoto) && !start.isPending ? () => setAbove('discard') : onClose}
    >
      <NeedsConnection brief />
      <Failure error={pick.error} />
      {files.length === 0 && sources}
      {files.length > 0 && (start.isPending ? progress : details)}
      {above === 'photos' && (
        <PhotoSheet
          use="document"
          most={LIMITS.documentPages - files.length}
          onPhotos={(pages) => changeFiles([...files, ...pages])}
          onClose={() => setAbove(null)}
        />
      )}
      {above === 'discard' && <DiscardSheet onConfirm={onClose} onClose={() => setAbove(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { width: 44, height: 56, borderRadius: radius.small },
});
