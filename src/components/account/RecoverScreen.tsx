import { codeRequest } from '@brunoise/core/contract/signIn';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_KEYBOARD } from '@/components/form/emailKeyboard';
import { FormText } from '@/components/form/fields';
import { Submit } from '@/components/form/Submit';
import { goBack } from '@/components/shell/places';
import { useHome } from '@/hooks/useIdentity';
import { useRequestCode } from '@/hooks/useSignIn';
import { useZodForm } from '@/hooks/useZodForm';
import { Doorway } from './Doorway';

export function RecoverScreen(): ReactNode {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, submit } = useZodForm(codeRequest, { email });
  const request = useRequestCode();
  const home = useHome();
  const send = submit(async (body) => {
    await request.mutateAsync({ body });
    router.replace({ pathname: '/join', params: { ...body, sent: 'yes' } });
  });
  return (
    <Doorway
      title={t('account.recover.title')}
      lead={t('account.recover.lead')}
      onBack={() => goBack(home)}
    >
      <FormText
        control={control}
        name="email"
        label={t('account.email')}
        hint={t('account.recover.hint')}
        autoComplete="email"
        onSubmitEditing={send}
        {...EMAIL_KEYBOARD}
      />
      <Submit control={control} submitLabel={t('account.recover.button')} onSubmit={send} />
    </Doorway>
  );
}
