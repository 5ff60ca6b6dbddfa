import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStepper } from '@/components/floor/DayStepper';
import { useChosenDate } from '@/components/floor/useChosenDate';
import { Screen } from '@/components/shell/Screen';
import { Loaded } from '@/components/ui/Loaded';
import { useIdentity, useLocationHint } from '@/hooks/useIdentity';
import { useKitchenClock } from '@/hooks/useKitchenClock';
import { MiseList } from './MiseList';
import { PlanButtons } from './PlanButtons';

export function MiseScreen(): ReactNode {
  const { t } = useTranslation();
  const { leads } = useIdentity();
  const kitchenClock = useKitchenClock();
  const [date, setDate] = useChosenDate();
  const today = kitchenClock.data?.today;

  return (
    <Screen
      tab
      fixed
      title={t('shell.places.mise')}
      subtitle={useLocationHint()}
      footer={leads && today ? <PlanButtons date={date ?? today} today={today} /> : null}
    >
      <Loaded query={kitchenClock}>
        {(clock) => (
          <>
            <DayStepper date={date ?? clock.today} today={clock.today} onChange={setDate} />
            <MiseList key={date} date={date ?? clock.today} clock={clock} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
