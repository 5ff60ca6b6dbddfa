import type { MenuSummary } from '@brunoise/core/contract/margins';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TodayCard, WaitingCard } from '@/components/today/TodayCard';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMenuSummary } from '@/hooks/useMargins';
import { space } from '@/theme/tokens';
import { STANDING_LOOKS } from './StandingBadge';

function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Column gap="sm" style={styles.invitation}>
        <Text kind="heading" role="heading" aria-level={2}>
          {t('today.firstSteps.title')}
        </Text>
        <Text tone="muted">{t('today.firstSteps.message')}</Text>
        <Button
          icon="add"
          label={t('today.firstSteps.recipe')}
          onPress={() => router.push('/recipes/new')}
        />
      </Column>
      <Row
        icon="nutrition-outline"
        title={t('today.firstSteps.ingredient')}
        onPress={() => router.push('/ingredients/new')}
      />
      <Row
        icon="receipt-outline"
        title={t('today.firstSteps.invoice')}
        onPress={() => router.push('/imports')}
      />
    </RowGroup>
  );
}

/** The most pressing first. */
const NEWS = ['below_target', 'incomplete', 'on_target'] as const;

/** On Today: how the menu stands against its targets, or the first step towards a menu. */
export function MenuCard(): ReactNode {
  const { t } = useTranslation();
  const summary = useMenuSummary();
  const card = {
    icon: 'stats-chart-outline',
    title: t('shell.places.overview'),
    onPress: () => router.push('/overview'),
  } as const;
  if (!summary.data) return <WaitingCard {...card} query={summary} />;

  const renderCard = ({ has_recipes, dishes }: MenuSummary): ReactNode => {
    if (!has_recipes) return <FirstSteps />;
    const news = NEWS.find((standing) => dishes[standing] > 0);
    if (!news) return <TodayCard {...card} status={t('margins.menu.nonePriced')} />;
    const status = t(`margins.menu.news.${news}`, { count: dishes[news] });
    return <TodayCard {...card} status={status} tone={STANDING_LOOKS[news].tone} />;
  };
  return (
    <Loaded compact query={summary}>
      {renderCard}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  invitation: { padding: space.md },
});
