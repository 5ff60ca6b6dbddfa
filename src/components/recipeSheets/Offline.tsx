import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';

/** Says why a screen's buttons are off. */
export function Offline(): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <Notice tone="pending" icon="cloud-offline-outline" title={t('common.needsConnection')} />;
}
