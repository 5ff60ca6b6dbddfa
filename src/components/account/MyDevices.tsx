import type { DeviceSession } from '@brunoise/core/contract/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useEndMySession, useMySessions } from '@/hooks/useProfile';

function EndButton({ id, device }: DeviceSession): ReactNode {
  const { t } = useTranslation();
  const end = useEndMySession();
  return (
    <Confirm
      title={t('account.profile.endTitle')}
      message={t('account.profile.endMessage', { device })}
      confirmLabel={t('account.signOut.button')}
      onConfirm={() => end.mutateAsync({ params: { id } })}
    >
      {(ask) => (
        <IconButton
          icon="log-out-outline"
          label={t('account.profile.endDevice', { device })}
          onPress={ask}
        />
      )}
    </Confirm>
  );
}

export function MyDevices(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const renderRow = (session: DeviceSession): ReactNode => (
    <Row
      key={session.id}
      icon="phone-portrait-outline"
      title={session.device}
      detail={
        session.current
          ? t('account.profile.since', { day: format.day(session.created_at) })
          : t('account.passkeys.lastUsed', { moment: format.moment(session.last_used_at) })
      }
      trailing={
        session.current ? (
          <Badge label={t('account.profile.thisDevice')} />
        ) : (
          <EndButton {...session} />
        )
      }
    />
  );
  return (
    <Section title={t('account.profile.devices')}>
      <Loaded compact query={useMySessions()}>
        {(sessions) => <RowGroup>{sessions.map(renderRow)}</RowGroup>}
      </Loaded>
    </Section>
  );
}
