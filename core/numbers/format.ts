import { exact, isZero, toRounded, uncut, type Exact } from './exact';
import type { DecimalMark } from './typed';

/** An exact value, or a decimal or ratio as the API sends it. */
export type Figure = Exact | string;

export interface NumberFormats {
  decimalMark: DecimalMark;
  currencySymbol: string;
  /** `€6.20`. A small amount gets more places, so that it never shows as 0. */
  money(value: Figure): string;
  /** Money rounded down, so that paying what is shown keeps within the limit. */
  moneyLimit(value: Exact): string;
  /** `+€0.41`, `−€0.20`. */
  signedMoney(value: Figure): string;
  /** `72.4%`. */
  percent(value: Figure, places?: number): string;
  /** `+25%`, `+4.04%`. */
  signedPercent(value: Figure): string;
  /** `1,250` or `0.125`: no spare zeros, and never 0 for a small amount. */
  number(value: Figure, mostPlaces?: number): string;
  /** A decimal as it is put into a field, such that reading it back gives the same value. */
  editable(decimal: string): string;
}

function toExact(value: Figure): Exact {
  return typeof value === 'string' ? exact(value) : value;
}

/** The fewest places, from `least` up, at which a value does not round to 0. */
function visiblePlaces(value: Exact, least: number): number {
  let places = least;
  while (!isZero(value) && places < 20 && Number(toRounded(value, places)) === 0) places += 1;
  return places;
}

function signed(value: Figure, write: (size: Exact) => string): string {
  const amount = toExact(value);
  if (isZero(amount)) return write(amount);
  return (amount.s < 0n ? '−' : '+') + write(amount.abs());
}

/** Rounds exactly, half up, and leaves only the digits' spelling to `Intl`. */
export function createNumberFormats(locale: string, currency: string): NumberFormats {
  const formats = new Map<string, Intl.NumberFormat>();
  const write = (
    figure: Figure,
    style: 'currency' | 'decimal',
    least: number,
    most: number,
  ): string => {
    const value = toExact(figure);
    const places = visiblePlaces(value, most);
    const key = `${style} ${least} ${places}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(locale, {
        style,
        currency,
        numberingSystem: 'latn',
        minimumFractionDigits: least,
        maximumFractionDigits: places,
      });
    formats.set(key, format);
    return format.format(Number(toRounded(value, places))).replace('-', '−');
  };

  const cents =
    new Intl.NumberFormat(locale, { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits ?? 2;
  const money = (value: Figure): string => write(value, 'currency', cents, cents);
  const number = (value: Figure, mostPlaces = 3): string => write(value, 'decimal', 0, mostPlaces);
  const decimalMark = number('0.5').includes(',') ? ',' : '.';

  return {
    decimalMark,
    currencySymbol: write('0', 'currency', 0, 0).replace('0', '').trim(),
    money,
    number,
    moneyLimit(value) {
      // Half a value rounds to 0 exactly when the value rounds down to 0.
      const places = visiblePlaces(value.div(2), cents);
      return write(value.floor(places), 'currency', cents, places);
    },
    signedMoney: (value) => signed(value, money),
    percent: (value, places = 1) => `${write(value, 'decimal', places, places)}%`,
    signedPercent: (value) => signed(value, (size) => `${number(size, 2)}%`),
    editable(decimal) {
      const value = uncut(decimal);
      return value.equals(decimal) ? decimal.replace('.', decimalMark) : value.toFraction(true);
    },
  };
}
