import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { failureMessage } from '@/locales/failure';
import { Notice } from './Notice';

/** Shows why an action failed, if it did. */
export function Failure({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="bad" message={failureMessage(error)} /> : null;
}

/** Shown while offline, where nothing works without the server. Outside a form it is `brief`. */
export function NeedsConnection({ brief }: { brief?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      tone="pending"
      icon="cloud-offline-outline"
      title={t('common.needsConnection')}
      message={brief ? undefined : t('common.needsConnectionToSave')}
    />
  );
}
