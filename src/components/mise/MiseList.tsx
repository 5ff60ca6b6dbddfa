import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useIdentity } from '@/hooks/useIdentity';
import type { KitchenClock } from '@/hooks/useKitchenClock';
import { useMiseList, type ShownMiseItem } from '@/hooks/useMise';
import { sizes } from '@/theme/tokens';
import { MiseEditor } from './MiseEditor';
import { MiseRow } from './MiseRow';
import { progressOf } from './progress';

/** One day's tick list, which a chef can turn into its editor. */
export function MiseList({ date, clock }: { date: string; clock: KitchenClock }): ReactNode {
  const { t } = useTranslation();
  const { leads } = useIdentity();
  const mise = useMiseList(date);
  const [editing, setEditing] = useState(false);

  const renderList = (items: ShownMiseItem[]): ReactNode => {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="checkbox-outline"
          title={t('floor.mise.empty')}
          message={t(leads ? 'floor.mise.emptyHint' : 'floor.mise.emptyHintForCook')}
        />
      );
    }
    const { words, percent, finished } = progressOf(items);
    const anyRecipe = items.some((item) => item.recipe_id);
    const tone = finished ? 'good' : 'plain';
    return (
      <>
        <Inline gap="md" style={{ minHeight: sizes.target }}>
          <Text kind="strong" tone={tone}>
            {words}
          </Text>
          <Column grow>
            <Meter percent={percent} tone={tone} />
          </Column>
          {leads && (
            <Button
              kind="quiet"
              label={t(editing ? 'common.done' : 'floor.mise.arrange')}
              onPress={() => setEditing(!editing)}
            />
          )}
        </Inline>
        {editing ? (
          <MiseEditor date={date} items={items} />
        ) : (
          <List
            items={items}
            renderRow={(item) => <MiseRow item={item} clock={clock} amongRecipes={anyRecipe} />}
          />
        )}
      </>
    );
  };
  return <Loaded query={mise}>{renderList}</Loaded>;
}
