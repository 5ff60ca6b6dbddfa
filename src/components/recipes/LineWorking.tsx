import type { Book } from '@brunoise/core/costing/book';
import type { Line } from '@brunoise/core/costing/line';
import { workingOf } from '@brunoise/core/recipes/working';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { costWords } from './wording';

/** A line's sum, `200 g ÷ 90% × €19.50 / kg = €4.33`, once it has one. */
export function LineWorking({ line, book }: { line: Line; book: Book }): ReactNode {
  const format = useFormat();
  const working = workingOf(line, book);
  if (!working) return null;
  const { converted, yieldPct, rate, per } = working;
  const { cost, gap } = book.costLine(line);
  const terms = [
    format.quantity(line.qty, line.unit),
    converted && `(${format.quantity(converted.qty, converted.unit)})`,
    yieldPct && `÷ ${format.number(yieldPct)}%`,
    `× ${format.money(rate)} / ${format.unit(per)}`,
    `= ${costWords(format.money(cost), !gap)}`,
  ];
  return <Text kind="tag">{terms.filter(Boolean).join(' ')}</Text>;
}
