import type { Finding, ImportedRecipe, RecipeImport } from '@brunoise/core/contract/recipeSheets';
import { earningsOf, savedCost } from '@brunoise/core/costing/earnings';
import { isZero } from '@brunoise/core/numbers/exact';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EarningsBadge } from '@/components/recipes/MarginBadge';
import { costWords } from '@/components/recipes/wording';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextTabs } from '@/components/ui/TextTabs';
import { useFormat } from '@/hooks/useFormat';

type NewIngredient = RecipeImport['new_ingredients'][number];
type Entry = Finding | ImportedRecipe | NewIngredient;
type Tab = 'problems' | 'recipes' | 'ingredients' | 'warnings';

function RecipeRow({ name, type, action, line_count, costing }: ImportedRecipe): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const earnings = costing && earningsOf(costing, savedCost(costing));
  const known = earnings && (earnings.complete || !isZero(earnings.costPerPortion));
  return (
    <Row
      title={name}
      detail={`${t(`recipeSheets.actions.${action}.${type}`)} · ${t('recipeSheets.lines', { count: line_count })}`}
      value={known ? costWords(format.money(earnings.costPerPortion), earnings.complete) : null}
      trailing={earnings && <EarningsBadge type={type} earnings={earnings} />}
    />
  );
}

function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const row = t('recipeSheets.row', { row: entry.row });
  if ('action' in entry) return <RecipeRow {...entry} />;
  if ('message' in entry) return <Row title={entry.message} detail={row} />;
  const { name, similar_to, base_unit } = entry;
  const remark = similar_to
    ? t('recipeSheets.similarTo', { name: similar_to })
    : t(`recipeSheets.measured.${base_unit}`);
  return (
    <Row
      title={name}
      detail={`${row} · ${remark}`}
      trailing={similar_to !== null && <Badge tone="pending" label={t('recipeSheets.similar')} />}
    />
  );
}

/** All that a preview lists, a tab for each kind, under `children`. */
export function PreviewList({
  preview,
  children,
}: {
  preview: RecipeImport;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Tab>();
  const { problems, recipes, new_ingredients, warnings } = preview;
  const groups: { tab: Tab; entries: Entry[]; count: number }[] = [
    { tab: 'problems', entries: problems, count: preview.problem_count },
    { tab: 'recipes', entries: recipes, count: recipes.length },
    { tab: 'warnings', entries: warnings, count: preview.warning_count },
    { tab: 'ingredients', entries: new_ingredients, count: new_ingredients.length },
  ];
  const filled = groups.filter(({ count }) => count > 0);
  const {
    tab,
    entries = [],
    count = 0,
  } = filled.find((group) => group.tab === chosen) ?? filled[0] ?? {};
  const footnote =
    tab === 'recipes'
      ? problems.length === 0 && t('recipeSheets.perPortion')
      : count > entries.length && t('recipeSheets.onlyFirst', { count: entries.length });

  return (
    <List
      items={entries.map((entry, at) => ({ id: `${tab} ${at}`, entry }))}
      renderRow={({ entry }) => <EntryRow entry={entry} />}
      header={
        <Column>
          {children}
          <TextTabs
            tabs={filled.map((group) => ({
              value: group.tab,
              label: t(`recipeSheets.tabs.${group.tab}`, { count: group.count }),
            }))}
            value={tab}
            onChange={setChosen}
          />
        </Column>
      }
      footer={
        footnote ? (
          <Text kind="small" tone="muted" align="center">
            {footnote}
          </Text>
        ) : undefined
      }
    />
  );
}
