import { codeInput } from '@brunoise/core/contract/signIn';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_KEYBOARD } from '@/components/form/emailKeyboard';
import { FormText } from '@/components/form/fields';
import { WaitingWork } from '@/components/queue/WaitingWork';
import { goBack } from '@/components/shell/places';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useHome } from '@/hooks/useIdentity';
import { useJoin } from '@/hooks/useSignIn';
import { useZodForm } from '@/hooks/useZodForm';
import { Doorway } from './Doorway';
import { PasskeyTrouble } from './PasskeyTrouble';

/** A mailed link gives `email` and `code`. "New or lost phone" gives `email` and `sent`. */
type Given = { email?: string; code?: string; sent?: string };

function JoinForm({ email = '', code = '', sent }: Given): ReactNode {
  const { t } = useTranslation();
  const { control, submit, getValues } = useZodForm(codeInput, { email, code });
  const { mutate, isPending, isSuccess, error } = useJoin();
  const busy = isPending || isSuccess;
  const present = useAccount()?.member;
  const home = useHome();
  useEffect(() => {
    if (isSuccess) router.dismissTo(home);
  }, [isSuccess, home]);

  const join = submit((values) => busy || mutate(values));
  const askAgain = (): void =>
    router.replace({ pathname: '/recover', params: { email: getValues('email') } });
  return (
    <Doorway
      title={t(sent ? 'account.join.sentTitle' : 'account.join.title')}
      lead={t(sent ? 'account.join.sentLead' : 'account.join.lead')}
      onBack={() => goBack(home)}
    >
      <FormText
        control={control}
        name="email"
        label={t('account.email')}
        autoComplete="email"
        {...EMAIL_KEYBOARD}
      />
      <FormText
        control={control}
        name="code"
        label={t('account.join.code')}
        placeholder={t('account.join.codeExample')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        onSubmitEditing={join}
      />
      {present && !busy && (
        <>
          <Notice message={t('account.join.takesOver', { name: present.display_name })} />
          <WaitingWork memberId={present.id} />
        </>
      )}
      <PasskeyTrouble error={error} />
      <Column gap="xs">
        <Button icon="finger-print" label={t('account.join.button')} busy={busy} onPress={join} />
        <Button kind="quiet" label={t('account.join.newCode')} onPress={askAgain} />
      </Column>
    </Doorway>
  );
}

export function JoinScreen(): ReactNode {
  const { email, code, sent } = useLocalSearchParams<Given>();
  // The mail's link may be opened while this screen waits for the code to be typed.
  return <JoinForm key={`${email} ${code}`} {...{ email, code, sent }} />;
}
