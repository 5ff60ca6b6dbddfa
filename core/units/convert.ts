import { distinct } from '../collections';
import { ONE, uncut, type Exact } from '../numbers/exact';
import { isRecipeUnit, RECIPE_UNITS, STANDARD_UNITS } from './standard';

export interface NamedUnit {
  name: string;
  qty: string;
  unit: string;
}

/** What is known about measuring one ingredient or recipe. */
export interface Measures {
  grams_per_piece?: string | null;
  grams_per_ml?: string | null;
  custom_units?: readonly NamedUnit[];
}

/** A recipe's measures: its output ties `batch` and `portion` to the other units. */
export interface RecipeMeasures extends Measures {
  yield_qty: string;
  yield_unit: string;
  portions: number;
}

type Measured = Measures | RecipeMeasures;

interface Definition {
  size: Exact;
  base: string;
}

function inGrams(grams: string | null | undefined): Definition | null {
  return grams ? { size: uncut(grams), base: 'g' } : null;
}

/** Each unit is defined by at most one other, so the definitions form chains. */
function definitionOf(unit: string, item: Measured): Definition | null {
  if (unit === 'g') return null;
  if (unit === 'ml') return inGrams(item.grams_per_ml);
  if (unit === 'piece') return inGrams(item.grams_per_piece);
  if (isRecipeUnit(unit) && 'portions' in item) {
    if (unit === 'portion') return { size: ONE.div(item.portions), base: 'batch' };
    if (isRecipeUnit(item.yield_unit)) return null;
    return { size: uncut(item.yield_qty), base: item.yield_unit };
  }
  const standard = STANDARD_UNITS.get(unit);
  if (standard) return standard;
  const named = item.custom_units?.find(({ name }) => name === unit);
  return named ? { size: uncut(named.qty), base: named.unit } : null;
}

/** One of a unit, expressed in each unit along its chain: 1 bottle, 75 cl, 750 ml. */
function chainOf(unit: string, item: Measured, until?: string): Definition[] {
  let link: Definition = { size: ONE, base: unit };
  const chain = [link];
  while (link.base !== until) {
    const next = definitionOf(link.base, item);
    if (!next || chain.some(({ base }) => base === next.base)) break;
    link = link.size === ONE ? next : { size: link.size.mul(next.size), base: next.base };
    chain.push(link);
  }
  return chain;
}

/** How many `to` there are in one `from`. Null where a fact is missing: it is never taken as 1. */
export function conversion(from: string, to: string, item: Measured): Exact | null {
  if (from === to) return ONE;
  const targets = chainOf(to, item, from);
  for (const { size, base } of chainOf(from, item, to)) {
    const meeting = targets.find((target) => target.base === base);
    if (meeting) return base === to ? size : size.div(meeting.size);
  }
  return null;
}

/** The unit whose size must be given before `from` converts to `to`: "What does one … weigh?" */
export function undefinedUnit(from: string, to: string, item: Measured): string {
  const [fromEnd = from, toEnd = to] = [from, to].map((unit) => chainOf(unit, item).at(-1)?.base);
  if (!STANDARD_UNITS.has(fromEnd)) return fromEnd;
  return fromEnd === 'g' || !STANDARD_UNITS.has(toEnd) ? toEnd : fromEnd;
}

/** Whether a unit's definitions lead round in a circle. */
export function definedInCircle(unit: string, item: Measured): boolean {
  return definitionOf(chainOf(unit, item).at(-1)?.base ?? unit, item) !== null;
}

/** Every unit that converts to `to`, the item's own first. */
export function convertibleUnits(to: string, item: Measured): string[] {
  return distinct([
    ...('portions' in item ? [item.yield_unit, ...RECIPE_UNITS] : []),
    ...(item.custom_units ?? []).map(({ name }) => name),
    ...STANDARD_UNITS.keys(),
  ]).filter((unit) => conversion(unit, to, item));
}
