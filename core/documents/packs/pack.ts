import { exact, ONE, type Exact } from '../../numbers/exact';
import { isAmbiguous, parseNumber, type DecimalMark } from '../../numbers/typed';
import { fold } from '../../text';
import { readQuantity, unitFromWord } from '../../units/quantity';
import { STANDARD_UNITS } from '../../units/standard';
import { normalizePack, UNCLEAR, type PackPlace } from './notation';
import { CONTAINER, containerOf } from './containers';
import { remembered } from '../remembered';
import { anyOf } from '../words';

export interface Size {
  qty: Exact;
  unit: string;
}

/** `6 x 4 x 125 g` has the counts 6 and 4, and an item of 125 g. */
export interface Pack {
  counts: Exact[];
  item: Size;
  /** The containers that the text names for one item and for all of them: `sac` and `colis`. */
  itemName: string | null;
  wholeName: string | null;
  /** The item and the whole are each described as a thing to order, so either may be priced. */
  offersBoth: boolean;
  /** About so much, as goods that are weighed out are described. */
  approximate: boolean;
}

/** One run of numbers in a text, with the words around it. */
interface Mention {
  factors: Exact[];
  unit: string | null;
  /** `colis` in `colis de 6 sacs`. */
  holder: string | null;
  /** `sac` in `colis de 6 sacs`. */
  counted: string | null;
  /** Whether a lone `x` marks it as a count: `x12`. */
  times: boolean;
}

const LONGEST_TEXT = 300;
const NUMBER_START = /(?<![\d.,]|[a-wyz]|[a-z]x)(?:[.,]?\d|[¼-¾])/;
const HOLDER = /([a-z]+)[.:]? ?(?:(?:de|of|van|a|mit|zu|con|x) ?)?$/;
const NAMED_ITEM = new RegExp(`\\d ?(${CONTAINER})\\b`);
const APPROXIMATE = new RegExp(
  `[±~]|\\+/?-|\\b${anyOf('ca circa approx aprox about ongev ongeveer env environ')}\\.? ?\\d|(?:\\b|lb)(?:avg?|average|up)$`,
);
/** Past these, two numbers have run together: `410LB` was `4/10 LB`. */
const LARGEST: Record<string, number> = { lb: 100, oz: 200, gal: 10, qt: 40, kg: 999, l: 999 };
/** A chef calls 40 x 250 g ten kilos. */
const LARGER_UNITS: Record<string, { unit: string; holds: number }> = {
  g: { unit: 'kg', holds: 1000 },
  ml: { unit: 'l', holds: 1000 },
  cl: { unit: 'l', holds: 100 },
};
const ABBREVIATION = /^(?!(?:de|of|van|zu|je)$)[a-z]{2,4}$/;
const KITCHEN_UNITS = ['tsp', 'tbsp', 'cup', 'batch'];

export function product(factors: readonly Exact[]): Exact {
  return factors.reduce((all, factor) => all.mul(factor), ONE);
}

export function wholeOf({ counts, item }: Pick<Pack, 'counts' | 'item'>): Size {
  const whole = { qty: product(counts).mul(item.qty), unit: item.unit };
  const larger = counts.length > 0 ? LARGER_UNITS[item.unit] : undefined;
  return larger && whole.qty.gte(larger.holds)
    ? { qty: whole.qty.div(larger.holds), unit: larger.unit }
    : whole;
}

/** In g, ml or pieces. */
export function inBaseUnit({ qty, unit }: Size): Size {
  const standard = STANDARD_UNITS.get(unit);
  return standard ? { qty: qty.mul(standard.size), unit: standard.base } : { qty, unit };
}

export function sameSize(a: Size, b: Size): boolean {
  const [first, second] = [inBaseUnit(a), inBaseUnit(b)];
  return first.unit === second.unit && first.qty.equals(second.qty);
}

function readFactor(text: string, unit: string | null, mark: DecimalMark | null): Exact | null {
  // `075 ltr` has lost its comma, and nobody sells `1.000 g` meaning one gram.
  const value = /^0\d/.test(text) ? null : parseNumber(text, mark);
  const isSmallUnit = unit === 'g' || unit === 'ml' || unit === 'piece';
  return value?.gt(0) && !(isSmallUnit && value.lt(100) && isAmbiguous(text)) ? value : null;
}

function nameOf(word = ''): string | null {
  return containerOf(word)?.name ?? (unitFromWord(word) === 'piece' ? 'piece' : null);
}

/** Null where a number that belongs to the pack cannot be read. */
function findMentions(text: string, mark: DecimalMark | null): Mention[] | null {
  const mentions: Mention[] = [];
  let rest = text;
  for (let at = rest.search(NUMBER_START); at >= 0; at = rest.search(NUMBER_START)) {
    const before = rest.slice(0, at);
    const found = readQuantity(rest.slice(at), mark);
    rest = found?.rest ?? rest.slice(at + 1).replace(/^[\d.,]+/, '');
    if (!found) continue;

    const next = found.unit ? '' : (/^-?([a-z]+)/.exec(rest)?.[1] ?? '');
    const isDozen = next === 'dozen';
    const unit = isDozen || found.unit === 'portion' ? 'piece' : found.unit;
    const holder = nameOf(HOLDER.exec(before.slice(-20))?.[1]);
    const counted = nameOf(next);
    const times = next === 'x' || /(?:^|[^a-z])x ?$/.test(before);
    if (!(unit ?? holder ?? counted) && !times && found.factors.length === 1) continue;

    // `caja 30 dna` counts something that is not known here.
    if (holder && !unit && !counted && ABBREVIATION.test(next)) return null;

    const factors = found.factors.flatMap((factor) => readFactor(factor, unit, mark) ?? []);
    if (factors.length < found.factors.length || KITCHEN_UNITS.includes(unit ?? '')) return null;
    if (isDozen) factors.push(exact(12).mul(factors.pop() ?? ONE));
    mentions.push({ factors, unit, holder, counted, times });
  }
  return mentions;
}

function sizeOf({ factors, unit }: Mention): Size {
  return { qty: product(factors), unit: unit ?? 'piece' };
}

/** Whether a count is of packs of this size, and not of what such a pack holds. */
function multiplies(count: Mention, size: Mention): boolean {
  if (count.factors.length > 1 || containerOf(size.holder ?? '')?.kind === 'case') return false;
  if (count.unit) return count.unit === 'piece' && size.holder === 'piece' && count.holder !== null;
  return count.holder !== null && size.factors.length === 1;
}

function combine(mentions: Mention[]): Omit<Pack, 'approximate'> | null {
  const rank = ({ unit, factors }: Mention): number =>
    (unit ? 10 : 0) + (unit && unit !== 'piece' ? 10 : 0) + factors.length;
  const main = mentions.reduce((best, next) => (rank(next) > rank(best) ? next : best));
  if (!main.unit && (mentions.length > 1 || main.factors.length > 1 || !main.holder)) return null;

  const item = { qty: main.factors.at(-1) ?? ONE, unit: main.unit ?? 'piece' };
  const repeats = (other: Mention): boolean =>
    other.unit !== null && [item, sizeOf(main)].some((size) => sameSize(size, sizeOf(other)));
  const outer = mentions.filter((other) => other !== main && !repeats(other));
  if (!outer.every((count) => multiplies(count, main))) return null;
  return {
    counts: [...outer.flatMap(({ factors }) => factors).reverse(), ...main.factors.slice(0, -1)],
    item,
    itemName: main.factors.length === 1 ? main.holder : null,
    wholeName: (outer.at(-1) ?? main).holder,
    offersBoth: outer.length > 0 && main.holder !== null,
  };
}

/** The pack that a text states: null where it states none, and never a guess. */
export const readPack = remembered(
  (text: string, place: PackPlace, mark: DecimalMark | null): Pack | 'unclear' | null => {
    if (!/[\d¼-¾]/.test(text)) return null;
    if (text.length > LONGEST_TEXT) return 'unclear';
    const normal = normalizePack(text, place);
    const mentions = normal.includes(UNCLEAR) ? null : findMentions(normal, mark);
    if (mentions?.length === 0) return place === 'column' ? 'unclear' : null;
    const pack = mentions && combine(mentions);
    if (!pack) return 'unclear';
    const { qty } = wholeOf(pack);
    if (pack.item.qty.gt(LARGEST[pack.item.unit] ?? 1e6) || qty.gt(1e7) || qty.lt('0.001')) {
      return 'unclear';
    }
    const folded = fold(text);
    return {
      ...pack,
      itemName: pack.itemName ?? nameOf(NAMED_ITEM.exec(folded)?.[1]),
      approximate: APPROXIMATE.test(folded),
    };
  },
);
