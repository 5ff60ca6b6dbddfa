import type { PriceAlert } from '@brunoise/core/contract/alerts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { someNames } from '@/components/margins/wording';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  alert: PriceAlert;
  /** Among alerts that have been seen. */
  markNew?: boolean;
}

export function AlertRow({ alert, markNew }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { base_unit, change_pct, affected, affected_count } = alert;
  const prices = t('margins.story.prices', {
    from: format.unitPrice(alert.old_price, base_unit),
    to: format.unitPrice(alert.new_price, base_unit),
  });
  const names = someNames(
    affected.map(({ name }) => name),
    affected_count,
    format,
  );
  return (
    <Row
      title={alert.ingredient_name}
      detail={`${prices}\n${names ? t('margins.alerts.hurts', { names }) : t('margins.alerts.noneHurt')}`}
      value={change_pct ? format.signedPercent(change_pct) : t('margins.alerts.fromZero')}
      trailing={
        markNew && !alert.seen ? (
          <Badge tone="inverse" label={t('margins.alerts.new')} />
        ) : (
          <Text kind="caption" tone="muted">
            {format.day(alert.new_price_on)}
          </Text>
        )
      }
      onPress={() => router.push(`/alerts/${alert.id}`)}
    />
  );
}
