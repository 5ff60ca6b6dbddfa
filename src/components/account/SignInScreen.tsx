import { isNotFound } from '@brunoise/core/contract/errors';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingWork } from '@/components/queue/WaitingWork';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useSignIn, useWasSignedOut } from '@/hooks/useSignIn';
import { Unreachable } from '@/services/backend';
import { PasskeyFailure } from '@/services/passkeys';
import { Doorway } from './Doorway';
import { PasskeyTrouble } from './PasskeyTrouble';

function SignInTrouble({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const unknown = isNotFound(error);
  // A device that holds no passkey fails before the server can say that it knows none.
  const absent = error instanceof PasskeyFailure && error.trouble === 'none';
  if (!unknown && !absent) return <PasskeyTrouble error={error} />;
  return (
    <Column role="alert">
      <Notice
        tone="pending"
        icon="mail-outline"
        title={t('account.signIn.noAccount')}
        message={t(unknown ? 'account.signIn.unknownPasskey' : 'account.signIn.noPasskey')}
      />
    </Column>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const wasSignedOut = useWasSignedOut();
  const retry = signIn.error instanceof Unreachable;
  return (
    <Doorway title={t('account.signIn.headline')} lead={t('account.signIn.tagline')}>
      <WaitingWork />
      {wasSignedOut && !signIn.error && (
        <Notice
          tone="pending"
          title={t('account.signIn.signedOut')}
          message={t('account.signIn.signedOutHint')}
        />
      )}
      <SignInTrouble error={signIn.error} />
      <Column gap="xs">
        <Button
          icon={retry ? 'refresh' : 'finger-print'}
          label={t(retry ? 'common.retry' : 'account.signIn.button')}
          busy={signIn.isPending}
          onPress={signIn.mutate}
        />
        <Inline wrap gap="none" justify="space-around">
          <Button
            kind="quiet"
            label={t('account.signIn.haveCode')}
            onPress={() => router.push('/join')}
          />
          <Button
            kind="quiet"
            label={t('account.recover.title')}
            onPress={() => router.push('/recover')}
          />
        </Inline>
      </Column>
    </Doorway>
  );
}
