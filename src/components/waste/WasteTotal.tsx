import type { WasteEntry } from '@brunoise/core/contract/waste';
import { wasteTotal } from '@brunoise/core/floor/waste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { costWords } from '@/components/recipes/wording';
import { Card } from '@/components/ui/Card';
import { Stat } from '@/components/ui/Stat';
import { useFormat } from '@/hooks/useFormat';

export function WasteTotal({ entries }: { entries: WasteEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { total, unknown, waiting } = wasteTotal(entries);
  const cost = useFormat().money(total);
  const gaps = [
    unknown > 0 && t('floor.waste.unknown', { count: unknown }),
    waiting > 0 && t('floor.waste.waiting', { count: waiting }),
  ].filter(Boolean);
  const known = costWords(cost, gaps.length === 0);
  return (
    <Card>
      <Stat
        size="hero"
        label={t('floor.waste.total')}
        value={unknown + waiting < entries.length ? known : t('floor.waste.notKnown')}
        detail={gaps.join(' ')}
      />
    </Card>
  );
}
