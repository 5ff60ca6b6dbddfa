import type { ImportDocument } from '@brunoise/core/contract/imports';
import { UNCLEAR_COLUMNS } from '@brunoise/core/imports/heading';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Failure, NeedsConnection } from '@/components/ui/Failure';
import { Loaded } from '@/components/ui/Loaded';
import { useImport, useRetryImport } from '@/hooks/useImports';
import { ByHand } from './ByHand';
import { ColumnsScreen } from './Columns';
import { ImportMenu } from './ImportMenu';
import { ReviewScreen } from './ReviewScreen';
import { StatusCard } from './StatusCard';
import { documentName, sourceName } from './wording';

function WaysOn({ document: { id } }: { document: ImportDocument }): ReactNode {
  const { t } = useTranslation();
  const retry = useRetryImport();
  return (
    <>
      <Failure error={retry.error} />
      <ByHand kind="outline" />
      <Button
        label={t('common.retry')}
        busy={retry.isPending}
        onPress={() => retry.mutate({ params: { id } })}
      />
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImport(id);
  const { data: document } = query;
  const header: HeaderProps = {
    title: document ? documentName(document) : t('shell.places.imports'),
    parent: '/imports',
    actions: document && <ImportMenu document={document} />,
  };

  if (document?.error_code === UNCLEAR_COLUMNS) {
    return <ColumnsScreen document={document} header={header} />;
  }
  const failed = document?.status === 'failed';
  if (document && !failed && document.status !== 'processing') {
    return <ReviewScreen document={document} header={header} />;
  }
  return (
    <Screen {...header} footer={failed && <WaysOn document={document} />}>
      <Loaded query={query}>
        {(unread) => (
          <>
            <NeedsConnection brief />
            <StatusCard
              name={sourceName(unread)}
              status={failed ? 'failed' : 'processing'}
              message={unread.error ?? t('imports.processingHint')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
