import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Failure } from './Failure';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes once this succeeds, and shows why if it fails. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const action = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });
  const buttons = (
    <>
      <Button kind="danger" label={confirmLabel} busy={action.isPending} onPress={action.mutate} />
      <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet topmost title={title} onClose={onClose} footer={buttons}>
      <Text>{message}</Text>
      <Failure error={action.error} />
    </Sheet>
  );
}

export function DiscardSheet(props: Pick<Props, 'onConfirm' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...props}
    />
  );
}
