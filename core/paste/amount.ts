import { ONE, toDecimal, type Exact } from '../numbers/exact';
import type { DecimalMark } from '../numbers/typed';
import { readQuantity } from '../units/quantity';
import { STANDARD_UNITS } from '../units/standard';
import { isContainer, readKitchenUnit } from './units';

export interface Amount {
  qty: string;
  unit: string;
}

/** Why a quantity is left to the chef, and what it could be. */
export interface Doubt {
  kind: 'no_quantity' | 'range' | 'ambiguous_number' | 'several_quantities';
  options: Amount[];
}

/** The amount that a text starts with. Without a doubt it has exactly one option. */
export interface AmountReading {
  options: Amount[];
  doubt: Doubt['kind'] | null;
  /** No unit was written, so it counts pieces. */
  bare: boolean;
  /** Words that stood within the amount: "heaped", "tin". */
  asides: string[];
  rest: string;
}

/** One number with its unit. It has two values where the number is ambiguous. */
interface Term {
  values: Exact[];
  unit: string | null;
  asides: string[];
  rest: string;
}

type Mark = DecimalMark | null;

const SIZES = 'heaped|heaping|level|rounded|scant|generous|good|small|medium|large|big|thick|thin';
const SIZE = new RegExp(`^(${SIZES}|fat) (.+)`, 'i');
const ROUGHLY = new RegExp(
  String.raw`^(?:(?:about|approx\.?|approximately|around|roughly|ca\.?|${SIZES}) |[~±] ?)`,
  'i',
);
const AND_A_HALF = /^and a half\b ?/i;

function readUnit(text: string): Omit<Term, 'values'> {
  const [, size, after = text] = SIZE.exec(text) ?? [];
  const builtIn = size ? readQuantity(`1 ${after}`, null) : null;
  const found = builtIn?.unit && builtIn.qty?.equals(ONE) ? builtIn : readKitchenUnit(after);
  return found
    ? { unit: found.unit, asides: size ? [size] : [], rest: found.rest }
    : { unit: null, asides: [], rest: text };
}

function readTerm(text: string, mark: Mark): Term | null {
  const quantity = readQuantity(text, mark);
  if (!quantity) return null;
  const readings = quantity.qty ? [quantity] : [readQuantity(text, '.'), readQuantity(text, ',')];
  const values = readings.flatMap((read) => read?.qty ?? []).sort((a, b) => a.compare(b));
  if (values.every((value) => toDecimal(value) === '0')) return null;

  const { unit, rest } = quantity;
  if (AND_A_HALF.test(rest)) {
    const more = values.map((value) => value.add('1/2'));
    const tail = readTerm(`1 ${unit ?? ''} ${rest.replace(AND_A_HALF, '')}`, mark);
    return tail && { ...tail, values: more };
  }
  if (unit) return { values, unit, asides: [], rest };
  const [dozen] = /^dozen\b ?/i.exec(rest) ?? [];
  if (dozen) return { values: values.map((v) => v.mul(12)), ...readUnit(rest.slice(dozen.length)) };
  const counted = rest.replace(/^[x×*](?: |$)/i, '');
  const term = { values, ...readUnit(counted) };
  // "70% chocolate", "5-spice" and "2 cm ginger" count nothing.
  const joined = counted === rest && rest !== '' && !text.endsWith(` ${rest}`);
  const noCount = joined
    ? /^(?:-?\p{L}|(?:-[\d.,]+ ?)?[%°"”'])/u
    : /^(?:[%°]|(?:[cm]m|inch(?:es)?)\b)/i;
  return !term.unit && noCount.test(rest) ? null : term;
}

function optionsOf({ values, unit }: Term): Amount[] {
  return values.map((value) => ({ qty: toDecimal(value), unit: unit ?? 'piece' }));
}

function settle(term: Term): AmountReading {
  const { values, unit, asides, rest } = term;
  const doubt = values.length > 1 ? 'ambiguous_number' : null;
  return { options: optionsOf(term), doubt, bare: !unit, asides, rest };
}

function either(doubt: Doubt['kind'], first: Term, second: Term): AmountReading {
  return { ...settle(second), doubt, options: [first, second].flatMap(optionsOf) };
}

/** The term after what a pattern takes from the start of a text. */
function termAfter(pattern: RegExp, text: string, mark: Mark): Term | null {
  return pattern.test(text) ? readTerm(text.replace(pattern, ''), mark) : null;
}

function weighs(term: Term | null): term is Term {
  return (STANDARD_UNITS.get(term?.unit ?? '')?.base ?? 'piece') !== 'piece';
}

function combine(first: Term, second: Term, join: (a: Exact, b: Exact) => Exact): Exact[] {
  return first.values.flatMap((a) => second.values.map((b) => join(a, b)));
}

/** `2-3 cloves`, `200 g to 250 g`. */
function readRange(first: Term, mark: Mark): AmountReading | null {
  const second = termAfter(/^(?:[-–—~] ?|(?:to|or|à|a|tot|bis|ou) )/i, first.rest, mark);
  if (!second) return null;
  return either(
    'range',
    { ...first, unit: first.unit ?? second.unit },
    { ...second, unit: second.unit ?? first.unit },
  );
}

/** `1 (400 g) tin`, `2 400g tins`, `2 tins (400 g each)`. */
function readPacks(first: Term, mark: Mark): AmountReading | null {
  const size = termAfter(/^(?:\( ?|(?:of|à|x) )?/i, first.rest, mark);
  if (!weighs(size)) return null;
  const closing = first.rest.startsWith('(') ? /^[^)]*\) ?/ : /^(?:each )?/i;
  const [inside = ''] = closing.exec(size.rest) ?? [];
  const after = size.rest.slice(inside.length);
  const pack = first.unit ? { unit: first.unit, rest: after } : readKitchenUnit(after);
  if (!pack || !isContainer(pack.unit) || readRange(size, mark)) return null;

  const one = { ...size, asides: [pack.unit], rest: pack.rest };
  const all = { ...one, values: combine(first, size, (a, b) => a.mul(b)) };
  // The weight in "2 tins (800 g)" may be that of one tin or of both.
  const each = !first.unit || /each/i.test(inside) || first.values.every((v) => v.equals(ONE));
  return each ? settle(all) : either('several_quantities', one, all);
}

/** `1 lb 4 oz` and `1 cup plus 2 tbsp` add up. `450 g 1 lb` does not. */
function readSum(first: Term, mark: Mark): AmountReading | null {
  const plus = /^(?:\+ ?|(?:plus|and) )/i;
  const second = first.unit ? readTerm(first.rest.replace(plus, ''), mark) : null;
  if (!second?.unit) return null;
  const [large, small] = [first, second].map(({ unit }) => STANDARD_UNITS.get(unit ?? ''));
  const adds = plus.test(first.rest) || /^(lb oz|kg g)$/.test(`${first.unit} ${second.unit}`);
  if (!adds || !large || !small || large.base !== small.base) {
    return either('several_quantities', first, second);
  }
  const inBase = combine(first, second, (a, b) => a.mul(large.size).add(b.mul(small.size)));
  return large.size.divisible(small.size)
    ? settle({ ...second, values: inBase.map((value) => value.div(small.size)) })
    : settle({ ...second, values: inBase, unit: small.base });
}

/** `1 250 g` is 1250 g, or one of 250 g. `4 6 oz steaks` is most likely four of 6 oz. */
function readSpaced(first: Term, text: string, mark: Mark): AmountReading | null {
  const size = first.unit ? null : readTerm(first.rest, mark);
  if (!size) return null;
  const times = { ...size, values: combine(first, size, (a, b) => a.mul(b)) };
  const thousands = /^\d{1,3} \d{3}(?!\d)/.test(text)
    ? readTerm(text.replace(' ', ''), mark)
    : null;
  return thousands
    ? either('ambiguous_number', thousands, times)
    : either('several_quantities', first, times);
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Spells the opening of a text as the quantity parser reads it. */
function inDigits(text: string): string {
  return text
    .replace(/^(?:a )?half (?!and |& )(?:of )?(?:an? )?/i, '½ ')
    .replace(/^a quarter (?:of )?(?:an? )?/i, '¼ ')
    .replace(/^an? (?!(?:few|little|bit|couple|lot|touch|third|small amount)\b)/i, '1 ')
    .replace(/^(?=(?:pinch|dash|splash|knob|handful|bunch|sprig|drizzle) )/i, '1 ')
    .replace(/^[a-z]+(?= (?!spice))/i, (word) =>
      String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || word),
    )
    .replace(/^(\d+)(?:-| and | & )(?=[1-7]\/[2-8](?!\d)|[¼-¾⅐-⅞])/, '$1 ')
    .replace(/^(\d{1,3}) (?=0\d\d(?!\d))/, '$1')
    .replace(/(\d)-(?=(?:ounce|oz|pound|lb|gram|g|ml)\b)/i, '$1 ');
}

/** Reads the amount that a tidied text starts with. Null where it starts with none. */
export function readAmount(text: string, mark: Mark): AmountReading | null {
  const [about = ''] = ROUGHLY.exec(text) ?? [];
  const spelled = inDigits(text.slice(about.length));
  const first = readTerm(spelled, mark);
  if (!first) return null;
  const amount =
    readRange(first, mark) ??
    readPacks(first, mark) ??
    readSum(first, mark) ??
    readSpaced(first, spelled, mark) ??
    settle(first);
  return about ? { ...amount, asides: [about.trim(), ...amount.asides] } : amount;
}
