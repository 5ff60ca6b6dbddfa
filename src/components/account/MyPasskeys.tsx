import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { useAddPasskey, useMyPasskeys, useRemoveMyPasskey } from '@/hooks/useProfile';
import { PasskeyList } from './PasskeyList';
import { PasskeyTrouble } from './PasskeyTrouble';

export function MyPasskeys(): ReactNode {
  const { t } = useTranslation();
  const add = useAddPasskey();
  const remove = useRemoveMyPasskey();
  const onSuccess = (): void => toast.done(t('account.passkeys.wasAdded'));
  return (
    <Section title={t('account.passkeys.title')} hint={t('account.passkeys.hint')}>
      <Loaded compact query={useMyPasskeys()}>
        {(passkeys) => (
          <PasskeyList
            passkeys={passkeys}
            onRemove={(id) => remove.mutateAsync({ params: { id } })}
          />
        )}
      </Loaded>
      <PasskeyTrouble error={add.error} />
      <Button
        kind="add"
        label={t('account.passkeys.add')}
        busy={add.isPending}
        onPress={() => add.mutate(undefined, { onSuccess })}
      />
    </Section>
  );
}
