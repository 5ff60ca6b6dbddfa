import type { ImportDocument } from '@brunoise/core/contract/imports';
import { UNCLEAR_COLUMNS } from '@brunoise/core/imports/heading';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/shell/places';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Failure } from '@/components/ui/Failure';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardImport, useOpenOriginal } from '@/hooks/useImports';
import { ColumnsSheet } from './Columns';
import { UndoSheet } from './UndoSheet';
import { documentName } from './wording';

export function ImportMenu({ document }: { document: ImportDocument }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'menu' | 'columns' | 'discard' | 'undo' | null>(null);
  const original = useOpenOriginal();
  const discard = useDiscardImport();
  const { id, status, files, columns, error_code } = document;
  const untouched = status !== 'applied' && status !== 'undone';
  const hasColumns = status !== 'processing' && Boolean(columns?.headers.length);
  const close = (): void => setOpen(null);
  const confirmDiscard = async (): Promise<void> => {
    await discard.mutateAsync({ params: { id } });
    goBack('/imports');
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={documentName(document)} onClose={close}>
          <Failure error={original.error} />
          <RowGroup>
            {files.map((file, index) => (
              <Row
                key={file.key}
                icon="document-text-outline"
                title={
                  files.length > 1
                    ? t('imports.originalPage', { number: index + 1 })
                    : t('imports.original')
                }
                onPress={() => original.mutate(file)}
              />
            ))}
            {untouched && hasColumns && error_code !== UNCLEAR_COLUMNS && (
              <Row
                icon="grid-outline"
                title={t('imports.status.columns')}
                onPress={() => setOpen('columns')}
              />
            )}
            {status !== 'undone' && (
              <Row
                tone="bad"
                icon={untouched ? 'trash-outline' : 'arrow-undo-outline'}
                title={t(untouched ? 'imports.discard' : 'imports.undo')}
                onPress={() => setOpen(untouched ? 'discard' : 'undo')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {open === 'columns' && <ColumnsSheet document={document} onClose={close} />}
      {open === 'undo' && <UndoSheet id={id} onClose={close} />}
      {open === 'discard' && (
        <ConfirmSheet
          title={t('imports.discardTitle')}
          message={t('imports.discardMessage')}
          confirmLabel={t('imports.discard')}
          onConfirm={confirmDiscard}
          onClose={close}
        />
      )}
    </>
  );
}
