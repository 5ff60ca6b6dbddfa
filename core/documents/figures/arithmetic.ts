import { exact, HUNDRED, isZero, ONE, ZERO, type Exact } from '../../numbers/exact';
import { minusPct } from '../../numbers/percent';
import type { DecimalMark } from '../../numbers/typed';
import { readAmount, type Amount } from './amounts';
import type { Item } from '../rows/items';

/** What a line's total shows its price to be for. */
export type Charged = 'quantity' | 'weight' | 'items' | 'contents';

export interface Sum {
  price: Amount;
  /** What the price may have been multiplied by, the likeliest first. */
  multipliers: [Charged, Exact][];
  /** The total as printed, and then what it may be without its VAT. */
  netTotals: Exact[];
}

export interface Proof {
  charged: Charged;
  multiplier: Exact;
  discountPct: Exact;
  /** The total has VAT on top of the price. */
  addsVat: boolean;
}

/** A discount as printed: `stated` where it is plainly a percentage. */
export interface Discount {
  value: Exact;
  stated: boolean;
}

const CENT = exact('0.0101');

export function afterDiscount(amount: Exact, pct: Exact): Exact {
  return amount.mul(minusPct(pct));
}

/** Whether two amounts differ by no more than rounding to cents explains. */
export function agree(a: Exact, b: Exact, slack: Exact = ZERO): boolean {
  return a.sub(b).abs().lte(CENT.add(slack));
}

/** Null for none. `10+5` is one discount upon another. */
export function readDiscount(
  cell: string,
  header: string,
  mark: DecimalMark | null,
): Discount | 'unclear' | null {
  if (!/[1-9]/.test(cell)) return null;
  const parts = cell.split(/(?<=[\d%]) ?\+/, 4).map((part) => readAmount(part.trim(), mark));
  if (!parts.every((part) => part !== null)) return 'unclear';
  const left = parts.reduce((rest, { value }) => afterDiscount(rest, value.abs()), HUNDRED);
  const value = HUNDRED.sub(left);
  // A spreadsheet keeps 10% as 0.1, whatever its header says.
  const stated =
    cell.includes('%') || parts.length > 1 || (/%|pct|perc/i.test(header) && value.gte(1));
  return stated && value.gt(HUNDRED) ? 'unclear' : { value, stated };
}

/** The percentages that a discount can mean: itself, money off the line or off each, or a ratio. */
function meaningsOf(discount: Discount | null, price: Exact, gross: Exact): Exact[] {
  if (!discount || isZero(gross)) return [ZERO];
  const { value, stated } = discount;
  const others = stated ? [] : [gross, price, ONE].map((base) => value.div(base).mul(HUNDRED));
  // Last, the price may be printed with the discount already taken off.
  return [value, ...others, ZERO].filter((pct) => pct.lte(HUNDRED));
}

/** The reading under which quantity times price, less the discount, gives the total. */
export function explainTotal(
  { price, multipliers, netTotals }: Sum,
  discount: Discount | null,
  isPhoto: boolean,
): Proof | null {
  const each = price.value.abs();
  for (const [charged, multiplier] of multipliers) {
    const gross = each.mul(multiplier.abs());
    // The supplier may hold the price to more places, or round it after the discount. On a photo,
    // that much slack would hide a misread last digit.
    const rounding = exact(`1/${2 * 10 ** Math.min(Math.max(price.places, 2), 6)}`);
    const isExact = isPhoto && !discount && multiplier.d === 1n;
    const slack = isPhoto && !discount ? ZERO : multiplier.abs().mul(rounding);
    for (const [at, total] of netTotals.entries()) {
      const fits = (pct: Exact): boolean =>
        agree(afterDiscount(gross, pct), total.abs(), isExact ? CENT.div(-2) : slack);
      const discountPct = meaningsOf(discount, each, gross).find(fits);
      if (discountPct) return { charged, multiplier, discountPct, addsVat: at > 0 };
    }
  }
  return null;
}

/** The percentage that a row of its own takes off a product. Null unless it is plainly that product's. */
export function rowDiscount(
  row: Item,
  total: Exact | null,
  mark: DecimalMark | null,
): Exact | null {
  const pct = readAmount(
    /\d{1,3}(?:[.,]\d{1,2})? ?%/.exec(row.cells.description + row.cells.discount)?.[0] ?? '',
    mark,
  )?.value;
  const off = readAmount(row.cells.total, mark)?.value.abs();
  if (!pct || !off || !total || pct.gt(HUNDRED)) return null;
  return agree(afterDiscount(total, pct), total.sub(off)) ? pct : null;
}
