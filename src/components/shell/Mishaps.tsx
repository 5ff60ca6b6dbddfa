import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useHome } from '@/hooks/useIdentity';
import { usePageTitle } from '@/hooks/usePageTitle';

export function NotFound(): ReactNode {
  const { t } = useTranslation();
  const home = useHome();
  usePageTitle(t('shell.notFound'));
  return (
    <Column grow justify="center" role="main">
      <EmptyState
        icon="compass-outline"
        title={t('shell.notFound')}
        message={t('shell.notFoundHint')}
      >
        <Button
          label={t(home === '/' ? 'shell.goHome' : 'shell.goToSignIn')}
          onPress={() => router.replace(home)}
        />
      </EmptyState>
    </Column>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column grow justify="center" role="main">
      <EmptyState icon="flame-outline" title={t('shell.crashed')} message={t('shell.crashedHint')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Column>
  );
}
