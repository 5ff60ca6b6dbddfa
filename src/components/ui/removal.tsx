import type { Removal } from '@brunoise/core/contract/fields';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ConfirmButton } from './Confirm';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { toast } from './toast';

interface DeleteProps {
  name: string;
  label: string;
  message: string;
  onDelete(): Promise<Removal>;
  onDeleted(): void;
}

/** Asks, deletes, and says whether the thing was deleted or archived. */
export function DeleteButton({
  name,
  label,
  message,
  onDelete,
  onDeleted,
}: DeleteProps): ReactNode {
  const { t } = useTranslation();
  const remove = async (): Promise<void> => {
    const { archived } = await onDelete();
    toast.done(t(archived ? 'common.archivedForHistory' : 'common.deleted', { name }));
    onDeleted();
  };
  return (
    <ConfirmButton
      icon="trash-outline"
      label={label}
      title={t('common.deleteTitle', { name })}
      message={message}
      confirmLabel={t('common.delete')}
      onConfirm={remove}
    />
  );
}

export function ArchivedNotice({
  name,
  onRestore,
}: {
  name: string;
  onRestore(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const restore = useMutation({
    mutationFn: () => onRestore(),
    onSuccess: () => toast.done(t('common.restored', { name })),
    onError: toast.failed,
  });
  return (
    <Notice
      tone="pending"
      icon="archive-outline"
      title={t('common.archived')}
      message={t('common.isArchived')}
    >
      <Button
        kind="outline"
        label={t('common.restore')}
        busy={restore.isPending}
        onPress={restore.mutate}
      />
    </Notice>
  );
}

export function NoneArchived(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="archive-outline"
      title={t('common.noneArchived')}
      message={t('common.noneArchivedHint')}
    />
  );
}
