import type { Passkey } from '@brunoise/core/contract/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  passkeys: Passkey[];
  onRemove(id: string): Promise<unknown>;
}

export function PasskeyList({ passkeys, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (passkeys.length === 0) return <Notice tone="pending" message={t('account.passkeys.none')} />;
  const warning = passkeys.length === 1 ? 'removeLast' : 'removeMessage';
  return (
    <RowGroup>
      {passkeys.map(({ id, device, created_at, last_used_at }) => (
        <Row
          key={id}
          icon="key-outline"
          title={device}
          detail={[
            t('account.passkeys.added', { day: format.day(created_at) }),
            last_used_at
              ? t('account.passkeys.lastUsed', { moment: format.moment(last_used_at) })
              : t('account.passkeys.neverUsed'),
          ].join('\n')}
          trailing={
            <Confirm
              title={t('account.passkeys.removeTitle')}
              message={t(`account.passkeys.${warning}`, { device })}
              confirmLabel={t('common.remove')}
              onConfirm={() => onRemove(id)}
            >
              {(ask) => (
                <IconButton
                  icon="trash-outline"
                  label={t('account.passkeys.remove', { device })}
                  onPress={ask}
                />
              )}
            </Confirm>
          }
        />
      ))}
    </RowGroup>
  );
}
