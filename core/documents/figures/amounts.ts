import type { Exact } from '../../numbers/exact';
import { isAmbiguous, parseNumber, type DecimalMark } from '../../numbers/typed';
import { withoutCurrency } from './currency';
import { remembered } from '../remembered';

/** A cell that holds a figure, taken apart: `€ 1.250,50 /kg`. */
export interface Figure {
  digits: string;
  negative: boolean;
  /** What follows the number: a unit, `%`, a tax code. */
  suffix: string;
}

export interface Amount {
  value: Exact;
  /** The value under the other decimal mark, where nothing settles which is meant. */
  otherwise: Exact | null;
  /** How many places are printed, which tells how it was rounded. */
  places: number;
  suffix: string;
}

const LONGEST_CELL = 50;
const LARGEST = 1e9;
const FIGURE =
  /^(\()?([-−–+])? ?([.,]?\d(?:[\d.,'’]|\s(?=\d{3}(?!\d)))*)(?: ?(-|cr\b)(?!\s?\d))?\)? ?(.*)$/i;
const SUFFIX =
  /^(?:[%*]|(?:\/|per |pro |je |par |por |le |la |el |p\/)? ?(?:10{2,3} ?)?\p{L}[\p{L}.()²]{0,14}(?: \p{L}\.?)?)?$/iu;

export const splitFigure = remembered((cell: string): Figure | null => {
  if (cell.length > LONGEST_CELL || !/\d/.test(cell)) return null;
  const bare = withoutCurrency(cell.replace(/(\d)€(\d\d)$/, '$1,$2'))
    .replace(/^'|[.,][-–]{1,2}(?!\d)/g, '')
    .replace(/\s+/g, ' ')
    .replace('( ', '(')
    .trim();
  const [, bracket, sign, digits, credit, suffix = ''] = FIGURE.exec(bare) ?? [];
  if (!digits || !SUFFIX.test(suffix)) return null;
  return { digits, negative: Boolean(bracket ?? credit ?? (sign && sign !== '+')), suffix };
});

/** Whether a cell holds a number and no more. */
export function isBareNumber(cell: string): boolean {
  return splitFigure(cell)?.suffix === '';
}

/** Whether a text is a figure with decimals, as prices are printed. */
export function isMoney(text: string): boolean {
  const figure = splitFigure(text);
  return figure !== null && figure.suffix !== '%' && /[.,]\d{2,4}$/.test(figure.digits);
}

/** Where no mark settles `1,250`, its value is the smaller reading. */
export const readAmount = remembered((cell: string, mark: DecimalMark | null): Amount | null => {
  const figure = splitFigure(cell);
  if (!figure) return null;
  const { digits, negative, suffix } = figure;
  const read = (under: DecimalMark): Exact | null => {
    const size = parseNumber(digits, under);
    return size && negative ? size.neg() : size;
  };
  const own = digits.includes(',') ? ',' : '.';
  const value = read(mark ?? own);
  if (!value || value.abs().gte(LARGEST)) return null;
  const open = !mark && isAmbiguous(digits);
  return {
    value,
    otherwise: open ? read(own === ',' ? '.' : ',') : null,
    places: /[.,](\d+)$/.exec(digits)?.[1]?.length ?? 0,
    suffix,
  };
});
