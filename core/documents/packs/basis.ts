import { exact, ONE } from '../../numbers/exact';
import { fold } from '../../text';
import { unitFromWord } from '../../units/quantity';
import type { Size } from './pack';
import { containerOf, type Container } from './containers';
import { remembered } from '../remembered';
import { anyOf } from '../words';

/** What a price is said to be for: a measure, a container, or "each", which may be either. */
export type Basis = { kind: 'measure'; size: Size } | Container | { kind: 'each' | 'unknown' };

const PER = String.raw`(?:\b${anyOf('per pro je par por au le la el p/')} ?|/ ?)`;
const LEADING_PER = new RegExp(`^${PER}`);
const PER_MEASURE = new RegExp(`${PER}(1 ?|100 ?|1000 ?)?([a-z]+)`, 'g');
const MEASURE_PRICE =
  /\b(kilo|kg|liter|litre|lb)[ -]?(?:prijs|preis|price)|^(?:prix|precio|preis|prijs|price) (kg|kilo|litre|litro|liter|lb)\b/;
const EACH = /^(?:units?|unites?|u|un|und|unid|stck|items?|single|ct)$/;
const DOZEN = /^(?:dozen|doz|dz|dozijn|dutzend|douzaine|docena)$/;
const MEASURES = ['g', 'kg', 'oz', 'lb', 'ml', 'cl', 'l', 'gal', 'qt', 'pt'];

function measureOf(word: string): string | null {
  const unit = unitFromWord(word);
  return unit && MEASURES.includes(unit) ? unit : null;
}

function basisOfWord(word: string): Basis | null {
  const unit = measureOf(word);
  if (unit) return { kind: 'measure', size: { qty: ONE, unit } };
  if (DOZEN.test(word)) return { kind: 'measure', size: { qty: exact(12), unit: 'piece' } };
  return unitFromWord(word) === 'piece' || EACH.test(word) ? { kind: 'each' } : containerOf(word);
}

/** Reads a unit that stands alone: `kg`, `per stuk`, `Liter(s)`, `Colis`. Null for a blank. */
export const readBasis = remembered((text: string): Basis | null => {
  const word = fold(text).replace(/\(\w{1,2}\)|\./g, '');
  if (!/[a-z]/.test(word)) return null;
  return basisOfWord(word) ?? basisOfWord(word.replace(LEADING_PER, '')) ?? { kind: 'unknown' };
});

/** The measure that a longer text prices by: `Price per kg`, `€/100 g`, `Kiloprijs`. */
export const findPricedMeasure = remembered((text: string): Size | null => {
  const folded = fold(text);
  for (const { 1: count, 2: word = '', index } of folded.matchAll(PER_MEASURE)) {
    const unit = measureOf(word);
    // `16/20 per lb` and `40 st/kg` count what a measure holds, and `M/L` is a size of egg.
    const isGrade = /\d ?(?:st|stk|pcs?|ct)? ?$|\bm$/.test(folded.slice(0, index).slice(-8));
    if (unit && !isGrade) return { qty: exact(count?.trim() ?? 1), unit };
  }
  const [, before, after] = MEASURE_PRICE.exec(folded) ?? [];
  const unit = measureOf(before ?? after ?? '');
  return unit ? { qty: ONE, unit } : null;
});
