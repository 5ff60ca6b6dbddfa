import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** The way on from a document that cannot be read. */
export function ByHand({ kind }: { kind: 'outline' | 'quiet' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button kind={kind} label={t('imports.byHand')} onPress={() => router.push('/ingredients')} />
  );
}
