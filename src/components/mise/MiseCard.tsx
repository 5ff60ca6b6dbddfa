import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard, WaitingCard } from '@/components/today/TodayCard';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import { useKitchenClock, type KitchenClock } from '@/hooks/useKitchenClock';
import { useMiseList, type ShownMiseItem } from '@/hooks/useMise';
import { progressOf } from './progress';

const MOST_ROWS = 3;

const open = (): void => router.navigate('/mise');
const CARD = { icon: 'checkbox-outline', onPress: open } as const;

function TodaysMise({ clock }: { clock: KitchenClock }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { member } = useIdentity();
  const mise = useMiseList(clock.today);
  const card = { ...CARD, title: t('shell.places.mise') };
  if (!mise.data) return <WaitingCard {...card} query={mise} />;

  const renderCard = (items: ShownMiseItem[]): ReactNode => {
    if (items.length === 0) return <TodayCard {...card} status={t('floor.mise.nothingToday')} />;
    const { words, percent, finished } = progressOf(items);
    const mine = items.filter((item) => !item.done_at && item.assignee_id === member.id);
    return (
      <TodayCard {...card} status={words} progress={percent} tone={finished ? 'good' : 'muted'}>
        {mine.slice(0, MOST_ROWS).map(({ id, label, qty, unit }) => (
          <Row
            key={id}
            title={label}
            detail={t('floor.mise.forYou')}
            value={format.quantity(qty, unit)}
            onPress={open}
          />
        ))}
      </TodayCard>
    );
  };
  return (
    <Loaded compact query={mise}>
      {renderCard}
    </Loaded>
  );
}

/** On Today: how far the mise en place is, and what is still the member's to do. */
export function MiseCard(): ReactNode {
  const { t } = useTranslation();
  const clock = useKitchenClock();
  if (!clock.data) return <WaitingCard {...CARD} title={t('shell.places.mise')} query={clock} />;
  return <TodaysMise clock={clock.data} />;
}
