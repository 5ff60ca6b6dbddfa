import { fold } from '../text';
import { NUMBER_PATTERN, unitFromWord } from '../units/quantity';

const LONGEST_NAME = 160;

/** Tins and jars are left in, since tinned tomatoes are not tomatoes. */
const PACK_WORDS = new Set(
  `x per ct doz dz dozen bag sack box case cs pack pk tray tub bottle btl bucket carton crate block
   bunch loose zak doos pak bak fles emmer krat kist bos los sac sachet colis caisse seau bouteille
   barquette bidon botte vrac beutel karton kiste packung flasche eimer bund lose saco bolsa caja
   botella cubo garrafa bandeja manojo granel`.split(/\s+/),
);
const JOINING_WORDS = new Set('of the de du des d la le les l del van von'.split(' '));

const AMOUNT = new RegExp(
  String.raw`(^|[\s(,])(?:[x×] ?)?${NUMBER_PATTERN}(?: ?[x×*/-] ?${NUMBER_PATTERN}){0,3} ?(\p{L}+)\.?(?![\p{L}\d])`,
  'giu',
);

function isPackWord(word: string): boolean {
  return PACK_WORDS.has(word.toLowerCase()) || unitFromWord(word) !== null;
}

function withoutAmounts(description: string): string {
  return description
    .slice(0, LONGEST_NAME)
    .replace(AMOUNT, (amount, before: string, word: string) =>
      isPackWord(word) ? before : amount,
    );
}

/** The folded letters and digits of a text, word by word. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words that say what a product is, and not how it is packed. */
export function productWords(description: string): string[] {
  const words = wordsOf(withoutAmounts(description).replace(/['’]s\b/gi, 's'));
  return words.filter((word) => !isPackWord(word) && !JOINING_WORDS.has(word));
}

/** A name for a new ingredient: `BUTTER UNSALTED, box 40 x 250g` gives `Butter unsalted`. */
export function ingredientName(description: string): string {
  const words = withoutAmounts(description)
    .replace(/\(\s*\)|[\ud800-\udfff]/gu, '')
    .trim()
    .split(/\s+/);
  while (words.length > 0 && productWords(words.at(-1) ?? '').length === 0) words.pop();
  const name = words.join(' ').replace(/[,;:]$/, '') || description.slice(0, LONGEST_NAME);
  const rest = name === name.toUpperCase() ? name.slice(1).toLowerCase() : name.slice(1);
  return name.charAt(0).toUpperCase() + rest;
}
