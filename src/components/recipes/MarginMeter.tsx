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

/** A margin drawn against its target. An incomplete one is not drawn as if it had reached it. */
export function MarginMeter({ margin, complete, target }: Props): ReactNode {
  return (
    <Meter
      percent={complete || margin.belowTarget ? margin.pct.round(1).valueOf() : 0}
      mark={Number(target)}
      tone={marginTone(margin, complete)}
    />
  );
}
