import { isZero, type Exact } from '../numbers/exact';
import { sum } from '../numbers/terms';
import { detectDecimalMark, type DecimalMark } from '../numbers/typed';
import { readAmount, splitFigure } from './figures/amounts';
import { findPricedMeasure } from './packs/basis';
import type { DocumentText } from './documentText';
import type { Item } from './rows/items';
import type { Size } from './packs/pack';
import { findVatRate, saysPricesIncludeVat, sumIncludesVat } from './figures/vat';

/** What a document as a whole shows about how to read each of its lines. */
export interface Conventions {
  format: DocumentText['format'];
  /** The decimal mark of the figures, and that of the numbers within packs and names. */
  mark: DecimalMark | null;
  packMark: DecimalMark | null;
  /** The lines' totals add up to a sum that is printed under them. */
  addsUp: boolean;
  /** No line is known to disagree with its total. */
  eachAddsUp: boolean;
  includesVat: boolean;
  vatRate: Exact | null;
  /** "All prices per kg". */
  measure: Size | null;
  /** Whose pints and gallons these are, where the currency tells. */
  liquids: 'imperial' | 'american' | null;
  /** Packs are written without their slash, so that `45LB` may be `4/5 LB`. */
  runsPacksTogether: boolean;
}

const RUN_TOGETHER = /^(?:(?!100)\d{3,} ?(?:lb|#)|\d{4,} ?oz|[2-9]1 ?gal)/i;
const ALL_PRICES = /prices|prijzen|preise|prix|precios/i;

function numbersIn(text: string): string[] {
  return text.match(/\d+[.,][\d.,]*\d(?= ?[a-z])/gi) ?? [];
}

/** The notes that state what the lines add up to. */
function notesOfSum(items: readonly Item[], notes: string[], mark: DecimalMark | null): string[] {
  const all = sum(items.flatMap(({ cells }) => readAmount(cells.total, mark)?.value ?? []));
  const isSum = (figure: string): boolean => readAmount(figure, mark)?.value.equals(all) ?? false;
  return isZero(all) ? [] : notes.filter((note) => note.match(/\d[\d.,]*\d/g)?.some(isSum));
}

export function findConventions(
  format: DocumentText['format'],
  items: readonly Item[],
  text: { preamble: string[]; notes: string[] },
  currencies: readonly string[],
): Conventions {
  const around = [...text.preamble, ...text.notes];
  const figures = new Set(
    items.flatMap(({ cells }) => [
      cells.price,
      cells.item_price,
      cells.total,
      cells.quantity,
      cells.pack_size,
    ]),
  );
  const digits = [...figures].flatMap((cell) => splitFigure(cell)?.digits ?? []);
  const inPacks = items.flatMap(({ cells }) => numbersIn(`${cells.pack} ; ${cells.description}`));
  const shown = detectDecimalMark(digits) ?? detectDecimalMark(new Set([...digits, ...inPacks]));
  // A workbook's own numbers come with a point, whatever its author types.
  const mark = format === 'xlsx' && shown === '.' ? null : shown;
  const sums = notesOfSum(items, text.notes, mark);
  const liquids = currencies.includes('GBP') ? 'imperial' : null;
  return {
    format,
    mark,
    packMark: detectDecimalMark(new Set(inPacks)) ?? mark,
    addsUp: sums.length > 0,
    eachAddsUp: true,
    includesVat: around.some(saysPricesIncludeVat) || sumIncludesVat(sums, text.notes),
    vatRate: findVatRate(around),
    measure:
      text.preamble
        .filter((line) => ALL_PRICES.test(line))
        .map(findPricedMeasure)
        .find(Boolean) ?? null,
    liquids: currencies.includes('USD') ? 'american' : liquids,
    runsPacksTogether: items.some(({ cells }) => RUN_TOGETHER.test(cells.pack)),
  };
}
