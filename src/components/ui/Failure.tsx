import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { failureMessage } from '@/locales/failure';
import { Notice } from './Notice';

/** Shows why an action failed, if it did. */
export function Failure({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="bad" message={failureMessage(error)} /> : null;
}

/** Shown while offline, in a form that cannot be saved without the server. */
export function NeedsConnection(): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      tone="pending"
      icon="cloud-offline-outline"
      title={t('common.needsConnection')}
      message={t('common.needsConnectionToSave')}
    />
  );
}
