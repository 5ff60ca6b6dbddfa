import { Refusal } from '@brunoise/core/contract/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureMessage } from '@/locales/failure';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface Loading<T> {
  data: T | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch(): unknown;
}

/** Several queries as one, which has its data once they all have. */
export function together<T extends unknown[]>(
  ...queries: { [K in keyof T]: Loading<T[K]> }
): Loading<T> {
  const data = queries.map((query) => query.data);
  return {
    data: data.includes(undefined) ? undefined : (data as T),
    error: queries.map((query) => query.error).find(Boolean) ?? null,
    isPaused: queries.map((query) => query.isPaused).includes(true),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}

interface Props<T> {
  query: Loading<T>;
  /** For one part of a screen: its states take little room. */
  compact?: boolean;
  children(data: T): ReactNode;
}

/** Shows a query's data, or else its loading, offline or error state. */
export function Loaded<T>({ query, compact, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused } = query;
  const retry = <Button kind="outline" label={t('common.retry')} onPress={query.refetch} />;
  const State = compact ? Notice : EmptyState;

  const gone = error instanceof Refusal && error.status === 404;
  if (data !== undefined && !gone) {
    return (
      <>
        {error && !isPaused && (
          <Notice tone="pending" title={t('common.notRefreshed')} message={failureMessage(error)}>
            {retry}
          </Notice>
        )}
        {children(data)}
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
