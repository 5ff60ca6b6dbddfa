import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsCard } from '@/components/alerts/AlertsCard';
import { CookCard } from '@/components/cooking/CookCard';
import { ChecksCard } from '@/components/haccp/ChecksCard';
import { MenuCard } from '@/components/margins/MenuCard';
import { MiseCard } from '@/components/mise/MiseCard';
import { QueueCard } from '@/components/queue/QueueCard';
import { Screen } from '@/components/shell/Screen';
import { Column } from '@/components/ui/Layout';
import { useIdentity } from '@/hooks/useIdentity';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { leads, location, member } = useIdentity();
  return (
    <Screen
      tab
      title={t('shell.places.today')}
      subtitle={`${location.name} · ${member.display_name}`}
    >
      <Column>
        <QueueCard />
        <ChecksCard />
        <MiseCard />
        {leads && <AlertsCard />}
        {leads && <MenuCard />}
        <CookCard />
      </Column>
    </Screen>
  );
}
