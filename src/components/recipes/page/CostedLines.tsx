import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { Recipe, RecipeLine } from '@brunoise/core/contract/recipes';
import type { Book } from '@brunoise/core/costing/book';
import { ONE, type Exact } from '@brunoise/core/numbers/exact';
import { partOf } from '@brunoise/core/recipes/working';
import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AskConversion } from '@/components/ingredients/AskConversion';
import { AskPrice } from '@/components/ingredients/AskPrice';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/theme/tokens';
import { LineWorking } from '../LineWorking';
import { useFirstRows } from '../useFirstRows';
import { LineSummary } from './LineSummary';

/** Deeper levels are not set further in, so that any depth stays readable on a phone. */
const DEEPEST_INDENT = 4;

interface Level {
  book: Book<Ingredient, Recipe>;
  /** The cost of the recipe at the top, of which each line has a share. */
  total: Exact;
  depth: number;
}

interface LineProps extends Level {
  line: RecipeLine;
  /** Open until it is tapped, to ask for what it lacks. */
  asking: boolean;
}

function CostedLine({ line, asking, book, total, depth }: LineProps): ReactNode {
  const { t } = useTranslation();
  const [tapped, setTapped] = useState<boolean | null>(null);
  const ingredient = book.ingredients.get(line.ingredient_id ?? '');
  const sub = book.recipes.get(line.sub_recipe_id ?? '');
  const item = ingredient ?? sub;
  if (!item) return null;
  const open = tapped ?? asking;
  const costed = book.costLine(line);
  return (
    <>
      <LineSummary
        {...{ line, costed, total, open }}
        name={item.name}
        onPress={() => setTapped(!open)}
      />
      {open && (
        <Column gap="sm" style={styles.opened}>
          {costed.gap === 'price' && ingredient && <AskPrice ingredient={ingredient} />}
          {costed.gap === 'conversion' && <AskConversion item={item} unit={line.unit} />}
          <Touchable
            role="link"
            onPress={() => router.push(`/${sub ? 'recipes' : 'ingredients'}/${item.id}`)}
            style={styles.working}
          >
            <Column gap="none" grow>
              <LineWorking line={line} book={book} />
              <Text kind="small" tone="muted" numberOfLines={1}>
                {t('recipes.page.open', { name: item.name })}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Touchable>
        </Column>
      )}
      {open && sub && costed.amount && (
        <View style={depth < DEEPEST_INDENT && styles.nested}>
          <CostedLines
            recipe={sub}
            batches={costed.amount}
            {...{ book, total }}
            depth={depth + 1}
          />
        </View>
      )}
    </>
  );
}

interface Props extends Level {
  recipe: Recipe;
  /** How much of the recipe is taken. Its lines show that much, so they add up to the line above. */
  batches?: Exact;
}

export function CostedLines({ recipe, batches = ONE, ...level }: Props): ReactNode {
  const firstGap = recipe.lines.findIndex((line) => level.book.costLine(line).gap);
  return useFirstRows(recipe.lines).map((line, index) => (
    <Fragment key={`${index} ${line.ingredient_id ?? line.sub_recipe_id}`}>
      {(index > 0 || level.depth > 0) && <Divider bold />}
      <CostedLine
        line={partOf(line, batches)}
        asking={index === firstGap && !recipe.archived}
        {...level}
      />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  opened: { padding: space.sm, paddingTop: 0 },
  working: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.wash,
  },
  nested: { borderLeftWidth: space.sm, borderColor: colors.rule },
});
