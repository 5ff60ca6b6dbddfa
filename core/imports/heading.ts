import { groupBy } from '../collections';
import { Refusal } from '../contract/errors';
import type { Supplier } from '../contract/suppliers';
import type { DocumentKind, Reading, ReadLine } from '../documents/reading';
import { productWords, wordsOf } from './wording';

/** The `error_code` of an import that waits for a person to say what its columns hold. */
export const UNCLEAR_COLUMNS = 'unclear_columns';

/** Why a reading cannot go to review, if it cannot. */
export function faultOf(reading: Reading, currency: string): Refusal | null {
  const { currencies, columns, lines } = reading;
  if (currencies.length > 0 && !currencies.includes(currency)) {
    const theirs = currencies.length === 1 ? currencies[0] : 'another currency';
    const message = `This document is in ${theirs}, and your prices are in ${currency}.`;
    return new Refusal(422, 'other_currency', message);
  }
  if (!columns.sure) {
    return new Refusal(422, UNCLEAR_COLUMNS, 'Which columns hold the product and its price?');
  }
  if (lines.length > 0) return null;
  return new Refusal(422, 'no_lines', 'No product lines were found in this document.');
}

/** The document's date: today if it shows none, and null while it can mean two days. */
export function settleDate(dates: string[], kind: DocumentKind, today: string): string | null {
  if (dates.length <= 1) return dates[0] ?? today;
  // A list may look ahead, but no invoice has come from the future.
  return onlyOne(kind === 'invoice' ? dates.filter((date) => date <= today) : dates);
}

export function onlyOne<T>(items: readonly T[]): T | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}

const LEGAL_FORMS =
  /( (b v|bv|n v|nv|vof|ltd|limited|plc|inc|llc|co|gmbh|kg|ag|sa|s a|sas|sarl|sl|s l))+$/;
/** A shorter number or run of letters may stand in any letterhead by chance. */
const TELLING = { number: 5, letters: 10, misread: 15 };

/** Whether a text holds these letters but for one, which a photo may have lost or changed. */
function nearlyHolds(text: string, letters: string): boolean {
  for (let slip = 1; slip < letters.length - 1; slip += 1) {
    if (new RegExp(`${letters.slice(0, slip)}.?${letters.slice(slip + 1)}`).test(text)) return true;
  }
  return false;
}

/** The one supplier whose name or customer number stands in a letterhead. */
export function supplierInLetterhead(
  letterhead: readonly string[],
  suppliers: readonly Supplier[],
): string | null {
  const phrase = (text: string): string => wordsOf(text).join(' ');
  const page = ` ${letterhead.map(phrase).join(' | ')} `;
  // Spaces are the first thing that a photo loses.
  const unspaced = page.replaceAll(' ', '');

  const sightings = suppliers.map((supplier) => {
    const name = phrase(supplier.name).replace(LEGAL_FORMS, '');
    const letters = name.replaceAll(' ', '');
    const number = phrase(supplier.customer_no ?? '');
    const named =
      letters.length >= TELLING.letters
        ? unspaced.includes(letters)
        : name !== '' && page.includes(` ${name} `);
    const numbered = number.length >= TELLING.number && page.includes(` ${number} `);
    const nearly = named || (letters.length >= TELLING.misread && nearlyHolds(unspaced, letters));
    return { id: supplier.id, name, signs: Number(nearly) + Number(named) + 2 * Number(numbered) };
  });
  const most = Math.max(1, ...sightings.map(({ signs }) => signs));
  const best = sightings.filter(({ signs }) => signs === most);
  const fullest = best.filter(({ name }) => best.every((other) => name.includes(other.name)));
  return onlyOne(fullest)?.id ?? null;
}

export interface CodedProduct {
  supplier_id: string;
  supplier_code: string;
  /** Its description and its ingredient's name. */
  wording: string;
}

/**
 * The one supplier whose known codes a document uses for the same goods. Many suppliers have an
 * article 1001, so codes alone do only where the document names no goods.
 */
export function supplierByCodes(
  lines: readonly ReadLine[],
  products: readonly CodedProduct[],
): string | null {
  const described = new Map(lines.map((line) => [line.supplier_code, line.description]));
  const fits = ({ supplier_code, wording }: CodedProduct): boolean => {
    const description = described.get(supplier_code) ?? '';
    const words = productWords(wording);
    return (
      description === supplier_code ||
      productWords(description).some((word) => words.includes(word))
    );
  };
  const likely = [...groupBy(products, (product) => product.supplier_id)].filter(
    ([, own]) => own.filter(fits).length * 2 > own.length,
  );
  return onlyOne(likely)?.[0] ?? null;
}

const LIKE_A_NAME = /^\p{L}[^\d:@]{2,79}$/u;

/** The name at the top of an invoice. Above a price list stands anything at all. */
export function senderIn(letterhead: readonly string[], kind: DocumentKind): string | null {
  if (kind !== 'invoice') return null;
  return letterhead.slice(0, 2).find((line) => LIKE_A_NAME.test(line)) ?? null;
}
