import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingWork } from '@/components/queue/WaitingWork';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/useSignIn';

export function SignOutButton({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const signOut = useSignOut();
  const label = t('account.signOut.button');
  return (
    <>
      <Button kind="outline" icon="log-out-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet
          title={t('account.signOut.title')}
          onClose={() => setAsking(false)}
          footer={<Button label={label} onPress={signOut} />}
        >
          <Text>{t('account.signOut.message')}</Text>
          <WaitingWork memberId={memberId} />
        </Sheet>
      )}
    </>
  );
}
