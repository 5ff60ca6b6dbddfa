import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '@/components/ui/Failure';
import { Notice } from '@/components/ui/Notice';
import { PasskeyFailure } from '@/services/passkeys';

/** Shows why a passkey failed, on the device or at the server. */
export function PasskeyTrouble({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!(error instanceof PasskeyFailure)) return <Failure error={error} />;
  return <Notice tone="bad" message={t(`account.troubles.${error.trouble}`)} />;
}
