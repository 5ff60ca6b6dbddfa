import type { Margin } from '@brunoise/core/costing/earnings';
import type { ReactNode } from 'react';
import { Meter } from '@/components/ui/Meter';
import type { Tone } from '@/theme/tokens';

interface Props {
  margin: Margin;
  complete: boolean;
  target: string;
}

export function marginTone(margin: Margin, complete: boolean): Tone {
  if (margin.belowTarget) return 'bad';
  return complete ? 'good' : 'pending';
}

/** A margin drawn against its target. */
export function MarginMeter({ margin, complete, target }: Props): ReactNode {
  return (
    <Meter
      percent={margin.pct.round(1).valueOf()}
      mark={Number(target)}
      tone={marginTone(margin, complete)}
    />
  );
}
