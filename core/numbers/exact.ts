import Fraction from 'fraction.js';

/** An exact fraction. Every quantity and amount of money is calculated as one. */
export type Exact = Fraction;

const DECIMAL_PLACES = 12;

/** From a decimal (`19.75`), a ratio (`83/200`) or a whole number. */
export function exact(value: string | number): Exact {
  return new Fraction(value);
}

export const ZERO = exact(0);
export const ONE = exact(1);
export const HUNDRED = exact(100);

export function isZero(value: Exact): boolean {
  return value.n === 0n;
}

/** The lossless form in which an exact value is stored and sent. */
export function toRatio(value: Exact): string {
  return value.toFraction();
}

function withPoint(value: Exact, digits: bigint, places: number): string {
  const text = digits.toString().padStart(places + 1, '0');
  const sign = value.s < 0n && digits > 0n ? '-' : '';
  return places === 0 ? sign + text : `${sign}${text.slice(0, -places)}.${text.slice(-places)}`;
}

export function tenToThe(power: number): bigint {
  return BigInt('1'.padEnd(power + 1, '0'));
}

const DECIMAL_SCALE = tenToThe(DECIMAL_PLACES);

/** Cut after 12 places. Rounding the result for display gives what rounding the fraction gives. */
export function toDecimal(value: Exact): string {
  const text = withPoint(value, (value.n * DECIMAL_SCALE) / value.d, DECIMAL_PLACES);
  return text.replace(/\.?0{1,12}$/, '');
}

/**
 * The simple fraction that a decimal was cut from, or else the decimal itself. So a typed 1/3, or
 * a batch scaled by a third, stays exact although it is stored as 0.333333333333.
 */
export function uncut(decimal: string, largestDenominator = 10_000): Exact {
  const value = exact(decimal);
  if (!/\.\d{8}/.test(decimal)) return value;
  const simple = value.simplify(10 ** -DECIMAL_PLACES);
  return simple.d <= largestDenominator && toDecimal(simple) === decimal ? simple : value;
}

export function toDecimalOrNull(value: Exact | null | undefined): string | null {
  return value ? toDecimal(value) : null;
}

/** Rounded half up (away from zero), with exactly this many places. For display only. */
export function toRounded(value: Exact, places: number): string {
  const scale = tenToThe(places);
  return withPoint(value, (2n * value.n * scale + value.d) / (2n * value.d), places);
}
