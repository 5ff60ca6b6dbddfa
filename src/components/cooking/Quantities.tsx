import { scaleLines, type ScaledLine } from '@brunoise/core/floor/scaling';
import { ONE, toRatio, type Exact } from '@brunoise/core/numbers/exact';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import type { RecipeToCook } from '@/hooks/useCooking';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme/tokens';
import { amountText } from './amounts';
import { cookPath } from './cookPath';
import { NotScaled } from './NotScaled';

/** Deeper than this, a phone is too narrow, and a sub-recipe opens on a screen of its own. */
const DEEPEST_IN_PLACE = 3;

interface LineProps extends Pick<RecipeToCook, 'book'> {
  line: ScaledLine;
  depth: number;
}

function Line({
  line: { name, qty, unit, note, as_bought, sub },
  book,
  depth,
}: LineProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const detail = [note, as_bought && t('floor.cooking.asBought')].filter(Boolean).join(', ');
  const row = { title: name, detail, value: amountText(format, qty, unit) };
  if (!sub) return <Row {...row} />;

  const amount = { qty: toRatio(qty), unit };
  const cook = (): void => router.push(cookPath(sub.recipe.id, amount));
  if (depth === DEEPEST_IN_PLACE) return <Row {...row} chevron onPress={cook} />;
  return (
    <View style={open && styles.open}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row
          {...row}
          leading={<Icon name={open ? 'chevron-up-circle' : 'chevron-down-circle-outline'} />}
        />
      </Touchable>
      {open && (
        <Column gap="sm" style={styles.inside}>
          {!sub.batches && <NotScaled recipe={sub.recipe} amount={amount} />}
          <Quantities
            recipe={sub.recipe}
            batches={sub.batches ?? ONE}
            book={book}
            depth={depth + 1}
          />
          <Button kind="quiet" label={t('floor.cooking.cookNamed', { name })} onPress={cook} />
        </Column>
      )}
    </View>
  );
}

interface Props extends RecipeToCook {
  batches: Exact;
  depth?: number;
}

/** A recipe's lines for so many batches. A sub-recipe unfolds, scaled to what its line takes. */
export function Quantities({ recipe, batches, book, depth = 0 }: Props): ReactNode {
  const { t } = useTranslation();
  if (recipe.lines.length === 0) return <Notice message={t('floor.cooking.noLines')} />;
  return (
    <RowGroup>
      {scaleLines(recipe, batches, book).map((line, index) => (
        <Line key={index} line={line} book={book} depth={depth} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  open: { backgroundColor: colors.wash },
  inside: { paddingHorizontal: space.sm },
});
