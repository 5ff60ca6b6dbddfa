import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/toast';
import { useUndoImport } from '@/hooks/useImports';

export function UndoSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const undo = useUndoImport();
  const confirm = async (): Promise<void> => {
    await undo.mutateAsync({ params: { id } });
    toast.done(t('imports.undone'));
  };
  return (
    <ConfirmSheet
      title={t('imports.undoTitle')}
      message={t('imports.undoMessage')}
      confirmLabel={t('imports.undo')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
