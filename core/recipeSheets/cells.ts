import type { SheetAnswers } from '../contract/recipeSheets';
import { exact, toDecimal, toRounded } from '../numbers/exact';
import { detectDecimalMark, isAmbiguous, parseNumber, type DecimalMark } from '../numbers/typed';
import { fold } from '../text';
import { readQuantity } from '../units/quantity';
import type { Block } from './blocks';
import type { Column, SheetRow } from './columns';
import { quote, type Findings } from './findings';

const WITH_NUMBERS: readonly Column[] = [
  'quantity',
  'yield',
  'portions',
  'price',
  'vat_pct',
  'target_margin_pct',
  'grams_per_piece',
  'grams_per_ml',
  'line_cost',
];

/** The mark that a sheet's numbers show. A workbook's own numbers have a point in any country. */
export function markOf(blocks: readonly Block[], isWorkbook: boolean): DecimalMark | null {
  // Only a number's shape matters, and a long sheet has few shapes.
  const shapes = new Set<string>();
  const collect = (row: SheetRow): void => {
    for (const column of WITH_NUMBERS) {
      const [number] = /\d[\d.,]*/.exec(row[column] ?? '') ?? [];
      if (number) shapes.add(number.replace(/[1-9]|(?!^)0/g, '1'));
    }
  };
  blocks.forEach(({ first, lines }) => [first, ...lines].forEach(collect));
  return detectDecimalMark([...shapes].filter((shape) => !isWorkbook || shape.includes(',')));
}

const YES = /^(?:yes|y|true|1|x|ja|oui|si|waar|wahr|vrai|whole)$/;
const NO = /^(?:no|n|false|0|nee|nein|non|onwaar|falsch|faux|trimmed)$/;
const CURRENCY = /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}(?![A-Z]))\s?|\s?(?:\p{Sc}|(?<![A-Z])[A-Z]{3})$/gu;

/** Nothing, or a unit of the kitchen's own. Not the end of `1e3` or `2 or 3`. */
const UNIT_NAME = /^(?:$|(?!(?:e[+-]?|(?:to|or|à|a|tot|bis|ou|o) )\d)\p{L})/iu;
const DATE = /^(?:\d{4}-\d\d-\d\d|\d\d?-\p{L}{3})$/u;

/** A quantity, and whatever its cell holds after the number. */
export interface Measure {
  qty: string;
  unit: string;
}

/** Reads cells as values: undefined for a blank one, and null, with a problem, for a bad one. */
export class CellReader {
  readonly findings: Findings;
  private readonly shown: DecimalMark | null;
  private readonly mark: DecimalMark | null;

  constructor(findings: Findings, shown: DecimalMark | null, answers: SheetAnswers) {
    this.findings = findings;
    this.shown = shown;
    this.mark = shown ?? answers.decimal_mark;
  }

  number(row: SheetRow, column: Column, text = row[column]): string | null | undefined {
    const measure = this.measure(row, column, text);
    if (!measure?.unit) return measure && measure.qty;
    return this.findings.problem(row, `The ${column} ${quote(row[column] ?? '')} is not a number.`);
  }

  /** `12.50`, `€ 12,50`, `12,-`. Cents keep their zeros, as they would in the editor. */
  money(row: SheetRow, column: Column): string | null | undefined {
    const text = row[column]?.replace(CURRENCY, '').replace(/[.,][-–]{1,2}$/, '');
    const value = this.number(row, column, text);
    return value && /[.,]\d\d$/.test(text ?? '') ? toRounded(exact(value), 2) : value;
  }

  percent(row: SheetRow, column: Column): string | null | undefined {
    const value = this.number(row, column, row[column]?.replace(/\s?%$/, ''));
    // A cell that shows 9% holds 0.09.
    if (!value?.startsWith('0.') || row[column]?.endsWith('%')) return value;
    return this.findings.problem(
      row,
      `The ${column} ${quote(row[column] ?? '')} looks like a fraction. Write 9 for 9%, in a cell without percent format.`,
    );
  }

  flag(row: SheetRow, column: Column, text = row[column]): boolean | null | undefined {
    if (text === undefined) return undefined;
    const word = fold(text);
    if (YES.test(word) || NO.test(word)) return YES.test(word);
    return this.findings.problem(row, `Write yes or no for ${column}, not ${quote(text)}.`);
  }

  /** `200`, `1 1/2`, `2 l`, `2 x 400 g`. */
  measure(row: SheetRow, column: Column, text = row[column]): Measure | null | undefined {
    if (text === undefined) return undefined;
    if (/^[1-9]\d{0,11}$/.test(text)) return { qty: text, unit: '' };

    if (DATE.test(text)) {
      return this.findings.problem(
        row,
        `The ${column} ${quote(text)} is a date. Spreadsheets make one of a fraction such as 1/2, so write it as a decimal.`,
      );
    }
    const ungrouped = text.replace(/(\d)[\s'’](?=\d{3}(?![\d/]))/g, '$1');
    const read = readQuantity(ungrouped, this.mark);
    const ambiguous = this.shown ? undefined : read?.factors.find(isAmbiguous);
    if (ambiguous) this.findings.ambiguousNumber ??= ambiguous;
    if (ambiguous && !this.mark) {
      const [small, large] = [ambiguous.replace(',', '.'), ambiguous.replace(/[.,]/, '')];
      return this.findings.problem(
        row,
        `The ${column} ${quote(ambiguous)} is ambiguous: it can be ${large} or the decimal ${Number(small)}. Write ${large} or ${ambiguous}0.`,
      );
    }
    const alone = parseNumber(text, this.mark);
    if (alone) return { qty: toDecimal(alone), unit: '' };
    if (read?.qty && (read.unit ? !read.rest : UNIT_NAME.test(read.rest))) {
      return { qty: toDecimal(read.qty), unit: read.unit ?? read.rest };
    }
    return this.findings.problem(row, `The ${column} ${quote(row[column] ?? '')} is not a number.`);
  }
}
