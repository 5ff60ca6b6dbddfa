import type { PackPrice } from '@brunoise/core/costing/line';
import { ONE, type Exact } from '@brunoise/core/numbers/exact';
import {
  createNumberFormats,
  type Figure,
  type NumberFormats,
} from '@brunoise/core/numbers/format';
import { isNamedUnit, TRADE_UNITS, type BaseUnit } from '@brunoise/core/units/standard';
import dayjs from 'dayjs';
import { getLocales } from 'expo-localization';
import { plural } from 'pluralize';
import { i18n } from '@/locales/i18n';
import { useSessionStore } from '@/stores/session';

export interface Formats extends NumberFormats {
  /** `kg`, `fl oz`, `portion`; `portions` for a quantity above 1. */
  unit(unit: string, qty?: Figure): string;
  /** `200 g`, `3 portions`. */
  quantity(qty: Figure, unit: string): string;
  /** A price per g, ml or piece, as a chef thinks of it: `€12.00 / kg`. */
  unitPrice(perBase: Figure, base: BaseUnit): string;
  /** The same for a limit, which is rounded down. */
  unitPriceLimit(perBase: Figure, base: BaseUnit): string;
  /** `€19.75 for 25 kg`. */
  pack(price: PackPrice): string;
  /** `8 Jan 2027`, from a date or an instant. */
  day(date: string): string;
  /** `8 Jan 2027, 14:05`, by this device's clock. */
  moment(instant: string): string;
}

const WORDED_UNITS = ['piece', 'portion', 'batch', 'cup', 'fl_oz', 'l'] as const;

function createFormats(currency: string): Formats {
  const numbers = createNumberFormats(getLocales()[0].languageTag.replace(/@.*/, ''), currency);
  const unit = (name: string, qty: Figure = ONE): string => {
    const worded = WORDED_UNITS.find((known) => known === name);
    const count = ONE.lt(qty) ? 2 : 1;
    if (worded) return i18n.t(`common.units.${worded}`, { count });
    return count > 1 && isNamedUnit(name) ? plural(name) : name;
  };
  const quantity = (qty: Figure, name: string): string =>
    `${numbers.number(qty)} ${unit(name, qty)}`;
  const perTradeUnit =
    (money: (price: Exact) => string): Formats['unitPrice'] =>
    (perBase, base) =>
      `${money(TRADE_UNITS[base].size.mul(perBase))} / ${unit(TRADE_UNITS[base].unit)}`;
  return {
    ...numbers,
    unit,
    quantity,
    unitPrice: perTradeUnit(numbers.money),
    unitPriceLimit: perTradeUnit(numbers.moneyLimit),
    pack: (pack) =>
      i18n.t('common.pack', {
        price: numbers.money(pack.price),
        quantity: quantity(pack.qty, pack.unit),
      }),
    day: (date) => dayjs(date).format('D MMM YYYY'),
    moment: (instant) => dayjs(instant).format('D MMM YYYY, HH:mm'),
  };
}

const byCurrency = new Map<string, Formats>();

function formatsFor(currency: string): Formats {
  const formats = byCurrency.get(currency) ?? createFormats(currency);
  byCurrency.set(currency, formats);
  return formats;
}

/** Figures in the organization's currency and the reader's locale. */
export function useFormat(): Formats {
  return formatsFor(useSessionStore(({ identity }) => identity?.organization.currency ?? 'XXX'));
}
