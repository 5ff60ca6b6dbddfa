import type { FloorItem } from '@brunoise/core/contract/cooking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStepper } from '@/components/floor/DayStepper';
import { useChosenDate } from '@/components/floor/useChosenDate';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { useLocationHint } from '@/hooks/useIdentity';
import { useKitchenClock } from '@/hooks/useKitchenClock';
import { useRecentWaste } from '@/hooks/useWaste';
import { RecentItems } from './RecentItems';
import { WasteList } from './WasteList';
import { WastePicker } from './WastePicker';
import { WasteSheet } from './WasteSheet';

export function WasteScreen(): ReactNode {
  const { t } = useTranslation();
  const kitchenClock = useKitchenClock();
  const recent = useRecentWaste();
  const [date, setDate] = useChosenDate();
  const [picking, setPicking] = useState(false);
  const [item, setItem] = useState<FloorItem | null>(null);

  const showLogged = (): void => {
    setItem(null);
    setPicking(false);
    setDate(null);
  };
  const footer = (
    <>
      <RecentItems items={recent} onPick={setItem} />
      <Button icon="add" label={t('floor.waste.log')} onPress={() => setPicking(true)} />
    </>
  );

  return (
    <Screen tab fixed title={t('shell.places.waste')} subtitle={useLocationHint()} footer={footer}>
      <Loaded query={kitchenClock}>
        {(clock) => (
          <>
            <DayStepper
              pastOnly
              date={date ?? clock.today}
              today={clock.today}
              onChange={setDate}
            />
            <WasteList date={date ?? clock.today} clock={clock} />
          </>
        )}
      </Loaded>
      {picking && !item && (
        <WastePicker recent={recent} onPick={setItem} onClose={() => setPicking(false)} />
      )}
      {item && <WasteSheet item={item} onLogged={showLogged} onClose={() => setItem(null)} />}
    </Screen>
  );
}
