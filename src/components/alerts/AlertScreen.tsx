import type { AffectedDish, PriceAlert } from '@brunoise/core/contract/alerts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostCauses } from '@/components/margins/CostCauses';
import { FromTo } from '@/components/margins/FromTo';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NoMatch } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useAlert, useMarkAlertSeen } from '@/hooks/useAlerts';
import { useFormat } from '@/hooks/useFormat';
import { useSearch } from '@/hooks/useSearch';
import { HurtDish } from './HurtDish';

const MOST_WITHOUT_SEARCH = 10;

function Rise({ alert }: { alert: PriceAlert }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { base_unit, change_pct, gradual } = alert;
  return (
    <Card onPress={() => router.push(`/ingredients/${alert.ingredient_id}`)}>
      <Inline>
        <Column gap="none" grow>
          <Text kind="hero">
            {change_pct ? format.signedPercent(change_pct) : t('margins.alerts.fromZero')}
          </Text>
          <FromTo
            from={format.unitPrice(alert.old_price, base_unit)}
            to={format.unitPrice(alert.new_price, base_unit)}
          />
          <Text kind="small" tone="muted">
            {t(gradual ? 'margins.alerts.crept' : 'margins.alerts.rose', {
              from: format.day(alert.old_price_on),
              to: format.day(alert.new_price_on),
            })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Inline>
    </Card>
  );
}

function AlertDetails({ alert }: { alert: PriceAlert }): ReactNode {
  const { t } = useTranslation();
  const { affected, affected_count: count } = alert;
  const dishes = useMemo(
    () => affected.map((dish) => ({ ...dish, id: dish.recipe_id })),
    [affected],
  );
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState(dishes.find((dish) => dish.standing === 'below_target')?.id);
  const [explained, setExplained] = useState<AffectedDish | null>(null);

  const header = (
    <Column>
      <Rise alert={alert} />
      {count > 0 ? (
        <Section title={t('margins.alerts.hurt', { count })} hint={t('margins.alerts.hurtHint')}>
          {count > MOST_WITHOUT_SEARCH && <SearchField value={query} onChange={setQuery} />}
        </Section>
      ) : (
        <Notice
          tone="good"
          title={t('margins.alerts.noneHurt')}
          message={t('margins.alerts.noneHurtHint')}
        />
      )}
    </Column>
  );
  return (
    <>
      <List
        header={header}
        items={useSearch(dishes, query)}
        empty={query ? <NoMatch /> : undefined}
        renderRow={(dish) => (
          <HurtDish
            dish={dish}
            open={dish.id === openId}
            onToggle={() => setOpenId(dish.id === openId ? undefined : dish.id)}
            onExplain={() => setExplained(dish)}
          />
        )}
      />
      {explained && (
        <Sheet
          title={t('margins.story.whyDish', { name: explained.name })}
          onClose={() => setExplained(null)}
        >
          <CostCauses priced recipeId={explained.recipe_id} />
        </Sheet>
      )}
    </>
  );
}

function SeenButton({ alert: { id, seen } }: { alert: PriceAlert }): ReactNode {
  const { t } = useTranslation();
  const mark = useMarkAlertSeen();
  const toggle = async (): Promise<void> => {
    await mark.mutateAsync({ params: { id }, body: { seen: !seen } });
    goBack('/alerts');
  };
  return (
    <Button
      kind={seen ? 'outline' : 'main'}
      icon={seen ? undefined : 'checkmark'}
      label={t(seen ? 'margins.alerts.markUnseen' : 'margins.alerts.markSeen')}
      busy={mark.isPending}
      onPress={() => toggle().catch(toast.failed)}
    />
  );
}

export function AlertScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const alert = useAlert(id);
  const kind = t('margins.alerts.title');
  return (
    <Screen
      fixed
      title={alert.data?.ingredient_name ?? kind}
      subtitle={alert.data && kind}
      parent="/alerts"
      footer={alert.isSuccess && <SeenButton alert={alert.data} />}
    >
      <Loaded query={alert}>{(loaded) => <AlertDetails alert={loaded} />}</Loaded>
    </Screen>
  );
}
