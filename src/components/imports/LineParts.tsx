import type { Comparison } from '@brunoise/core/imports/effect';
import type { Reason } from '@brunoise/core/imports/line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface MoveProps {
  comparison: Comparison;
  /** The old price stays in use. */
  aside?: boolean;
}

/** The new price per kg, litre or piece, beside the old one. */
export function PriceMove({ comparison, aside }: MoveProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { base_unit, old_price_per_base: old, new_price_per_base: price, change_pct } = comparison;
  if (!base_unit || !price) return null;
  const rises = Number(change_pct) > 0;
  return (
    <Inline wrap>
      <Text kind="strong">{format.unitPrice(price, base_unit)}</Text>
      {old !== null && (
        <Text kind="small" tone="muted">
          {old === price
            ? t('imports.line.unchanged')
            : t(aside ? 'imports.line.against' : 'imports.line.from', {
                price: format.unitPrice(old, base_unit),
              })}
        </Text>
      )}
      {change_pct !== null && old !== price && (
        <Badge
          tone={rises ? 'bad' : 'good'}
          icon={rises ? 'trending-up' : 'trending-down'}
          label={format.signedPercent(change_pct)}
        />
      )}
    </Inline>
  );
}

export function Remark({ text, urgent }: { text: string; urgent?: boolean }): ReactNode {
  const tone = urgent ? 'pending' : 'muted';
  return (
    <Inline gap="xs" align="flex-start">
      <Icon
        name={urgent ? 'alert-circle-outline' : 'information-circle-outline'}
        size={18}
        tone={tone}
      />
      <Text kind="small" tone={tone} grow>
        {text}
      </Text>
    </Inline>
  );
}

export function Reasons({ reasons, urgent }: { reasons: Reason[]; urgent: boolean }): ReactNode {
  const { t } = useTranslation();
  return reasons.map((reason) => (
    <Remark key={reason} text={t(`imports.reasons.${reason}`)} urgent={urgent} />
  ));
}
