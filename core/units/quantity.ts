import type { Exact } from '../numbers/exact';
import { parseNumber, type DecimalMark } from '../numbers/typed';
import { fold } from '../text';

/** How people spell each unit in English, Dutch, German, French and Spanish, once folded. */
const SPELLINGS: Record<string, string> = {
  mg: 'mg milligram milligrams',
  g: 'g gr grs gm gms gram grams gramm gramme grammes gramo gramos',
  kg: 'kg kgs kilo kilos kilogram kilograms kilogramm kilogramme kilogrammes kilogramo kilogramos',
  oz: 'oz ounce ounces',
  lb: 'lb lbs pound pounds',
  ml: 'ml cc millilitre millilitres milliliter milliliters',
  cl: 'cl centilitre centilitres centiliter',
  dl: 'dl decilitre decilitres deciliter',
  l: 'l lt ltr ltrs litre litres liter liters litro litros',
  tsp: 'tsp tsps teaspoon teaspoons',
  tbsp: 'tbsp tbsps tbs tbl tbls tblsp tablespoon tablespoons',
  fl_oz: 'fl_oz floz fluidounce fluidounces',
  cup: 'cup cups',
  pt: 'pt pint pints',
  qt: 'qt quart quarts',
  gal: 'gal gallon gallons',
  piece:
    'piece pieces pc pcs pce pces ea each st stk stuk stuks stuck ud uds unidad unidades pieza piezas',
  portion: 'portion portions serving servings',
  batch: 'batch batches',
};

const UNITS_BY_WORD = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, words]) =>
    words.split(' ').map((word) => [word, unit] as const),
  ),
);

/** The built-in unit that a word spells: `Ltr.` is `l`. Null for any other word. */
export function unitFromWord(word: string): string | null {
  return UNITS_BY_WORD.get(fold(word).replace(/[. ]/g, '')) ?? null;
}

/** A pattern for a number within a text: `1,5`, `1.250,50`, `.5`, `1 1/2`, `1½`. */
export const NUMBER_PATTERN = String.raw`(?:(?:\d{1,12} ?)?[¼-¾⅐-⅞]|(?:\d{1,12} )?\d{1,12}[/⁄]\d{1,12}|\d{1,12}(?:[.,]\d{1,12}){0,4}|[.,]\d{1,12})`;

const FACTORS = new RegExp(
  String.raw`^${NUMBER_PATTERN}(?: ?[x×*] ?${NUMBER_PATTERN}){0,3}(?!\d)`,
  'i',
);
const WORD = /^ ?(fl\.? ?oz|fluid ounces?|[\p{L}_]+)\.?(?![\p{L}'’]|-\p{L})/iu;

export interface Quantity {
  /** The factors multiplied. Null where one is ambiguous and no decimal mark settles it. */
  qty: Exact | null;
  /** The numbers as they are written: `2` and `400`. */
  factors: string[];
  /** Null where no built-in unit follows the number. */
  unit: string | null;
  rest: string;
}

/** Reads the quantity that a text starts with: `200g butter`, `2 x 400 g`, `1½ cups`, `3 eggs`. */
export function readQuantity(text: string, mark: DecimalMark | null): Quantity | null {
  const tidied = text.replace(/\s+/g, ' ').trim();
  const numbers = FACTORS.exec(tidied)?.[0];
  if (!numbers) return null;

  const factors = numbers.split(/ ?[x×*] ?/i);
  const qty = factors
    .map((factor) => parseNumber(factor, mark))
    .reduce((product, factor) => product && factor && product.mul(factor));
  const after = tidied.slice(numbers.length);
  const word = WORD.exec(after)?.[0] ?? '';
  const unit = unitFromWord(word);
  return { qty, factors, unit, rest: after.slice(unit ? word.length : 0).trim() };
}
