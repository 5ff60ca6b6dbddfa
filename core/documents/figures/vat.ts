import { distinct } from '../../collections';
import { exact, type Exact } from '../../numbers/exact';
import { fold } from '../../text';
import type { Amount } from './amounts';
import { anyOf, squash } from '../words';

export const TAX = anyOf(
  'vat btw mwst ust steuer mehrwertsteuer umsatzsteuer tva iva tax taxes gst',
);
const RATE = String.raw`(?:\d{1,4}%)?`;
const INCLUDED = new RegExp(
  anyOf(`(?<!not|no|non|niet|nicht)(?:in[ck]l?(?:ude|udes|uding|usive|usief|usiveof|uyen|uyenel)?|enthalten|with|met|con)(?:der|die)?(?:ges|gesetzl|gesetzlichen?)?${RATE}${TAX}
    ${TAX}${RATE}(?:in[ck]l|inbegrepen|comprise|enthalten) ttc`),
);
const EXCLUDED = new RegExp(
  `${anyOf('ex[ck]?l?(?:ude|uding|usive|usief|usiveof)? zzgl ohne zonder sin hors plus before')}(?:der)?(?:ges|gesetzl|gesetzlichen?)?${RATE}${TAX}|ht(?:€|eur)?$|net`,
);
const PRICES = /prices|prijzen|preise|prix|precios|tarifs?\b|amounts|bedragen|betrage/;
const STATED_RATE = new RegExp(
  String.raw`\b${TAX}\b[^\d%]{0,16}(\d{1,2}(?:[.,]\d{1,2})?) ?%|(?<![\d.,])(\d{1,2}(?:[.,]\d{1,2})?) ?% ?(?:de )?${TAX}\b`,
  'g',
);
const HIGHEST_RATE = 30;

export function headingIncludesVat(header: string): boolean {
  return INCLUDED.test(squash(header));
}

export function headingExcludesVat(header: string): boolean {
  return !headingIncludesVat(header) && EXCLUDED.test(squash(header));
}

/** "Brutto" is before the discount to some suppliers, and with VAT to others. */
export function isGross(header: string): boolean {
  return /brutto|gross/.test(squash(header));
}

/** Whether a sentence says so: "All prices include VAT". */
export function saysPricesIncludeVat(text: string): boolean {
  return PRICES.test(fold(text)) && headingIncludesVat(text);
}

/** The rate that these texts state, if they state just one. */
export function findVatRate(texts: readonly string[]): Exact | null {
  const stated = texts.flatMap((text) => [...fold(text).matchAll(STATED_RATE)]);
  const [rate, another] = distinct(
    stated.map(([, after, before]) => Number((after ?? before)?.replace(',', '.'))),
  );
  return rate === undefined || another !== undefined ? null : exact(String(rate));
}

/** The rate in a VAT cell. Null for what may be a code (1, 2) or an amount of money. */
export function vatRateOf(cell: Amount, header: string): Exact | null {
  const { value, suffix, places } = cell;
  if (value.lt(0) || value.gt(HIGHEST_RATE)) return null;
  if (suffix === '%') return value;
  if (/amount|amt|bedrag|betrag|montant|importe|code/.test(fold(header))) return null;
  const isRate = /%|rate|satz|tarief|taux|tipo|perc|pct/.test(fold(header));
  // A spreadsheet keeps 9% as 0.09.
  if (value.gt(0) && value.lt(1)) return isRate && value.lte('0.3') ? value.mul(100) : null;
  return isRate || value.equals(0) || (value.gte(4) && places < 2) ? value : null;
}

const OF_WHICH = new RegExp(`(?:ofwhich|waarvan|davon|darin|dont|enthaltene?)${RATE}${TAX}`);

/** Whether the notes that state the sum of the lines say that it includes VAT, as on a receipt. */
export function sumIncludesVat(stating: readonly string[], notes: readonly string[]): boolean {
  const isNet = (note: string): boolean =>
    /sub|zwischen|sous/.test(squash(note)) || headingExcludesVat(note.replace(/[\d.,]/g, ''));
  if (stating.length === 0 || stating.some(isNet)) return false;
  return stating.some(headingIncludesVat) || notes.some((note) => OF_WHICH.test(squash(note)));
}
