import { isNotFound } from '@brunoise/core/contract/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loading } from '@/hooks/loading';
import { failureMessage } from '@/locales/failure';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface Props<T> {
  query: Loading<T>;
  /** For one part of a screen: its states take little room. */
  compact?: boolean;
  /** Left out where another screen takes over once the data is there. */
  children?(data: T): ReactNode;
}

/** Shows a query's data, or else its loading, offline or error state. */
export function Loaded<T>({ query, compact, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused } = query;
  const retry = <Button kind="outline" label={t('common.retry')} onPress={query.refetch} />;
  const State = compact ? Notice : EmptyState;

  const gone = isNotFound(error);
  if (data !== undefined && !gone) {
    return (
      <>
        {error && !isPaused && (
          <Notice tone="pending" title={t('common.notRefreshed')} message={failureMessage(error)}>
            {retry}
          </Notice>
        )}
        {children?.(data)}
      </>
    );
  }
  if (isPaused)
    return (
      <State
        icon="cloud-offline-outline"
        title={t('common.needsConnection')}
        message={t('common.needsConnectionHint')}
      />
    );
  if (error)
    return (
      <State icon="warning-outline" title={t('common.loadFailed')} message={failureMessage(error)}>
        {retry}
      </State>
    );
  return <Skeleton rows={compact ? 1 : undefined} />;
}
