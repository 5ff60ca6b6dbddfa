import type { FloorItem } from '../contract/cooking';
import type { RecipeType } from '../contract/recipes';
import type { Book } from '../costing/book';
import { exact, type Exact } from '../numbers/exact';
import { sum } from '../numbers/terms';
import { conversion, type Measures, type RecipeMeasures } from '../units/convert';
import { STANDARD_UNITS, type BaseUnit } from '../units/standard';

export const WASTE_UNITS = ['g', 'ml', 'piece', 'portion'] as const;
export type WasteUnit = (typeof WASTE_UNITS)[number];

export const WASTE_REASONS = [
  'spoiled',
  'overproduction',
  'prep_error',
  'returned',
  'other',
] as const;

export const MOST_WASTE: Record<WasteUnit, number> = {
  g: 100_000,
  ml: 100_000,
  piece: 1000,
  portion: 1000,
};

/** How many of the things last thrown away are offered for a single tap. */
export const RECENT_ITEMS = 6;

/** An ingredient or a recipe. */
export type Wastable = { id: string; name: string } & (
  (Measures & { base_unit: BaseUnit }) | (RecipeMeasures & { type: RecipeType })
);

/** Moves a unit to the front, if it is among them. */
export function preferring(first: string | undefined, units: readonly WasteUnit[]): WasteUnit[] {
  return [...units.filter((unit) => unit === first), ...units.filter((unit) => unit !== first)];
}

/** The units that convert, the likeliest first. */
function wasteUnits(item: Wastable): WasteUnit[] {
  const convertingTo = (to: string): WasteUnit[] =>
    WASTE_UNITS.filter((unit) => conversion(unit, to, item));
  if ('base_unit' in item) return preferring(item.base_unit, convertingTo(item.base_unit));
  const likeliest = item.type === 'dish' ? 'portion' : STANDARD_UNITS.get(item.yield_unit)?.base;
  return preferring(likeliest, convertingTo('batch'));
}

export function toFloorItem(item: Wastable): FloorItem {
  const kind = 'type' in item ? item.type : 'ingredient';
  return { id: item.id, name: item.name, kind, units: wasteUnits(item) };
}

interface Wasted {
  ingredient_id: string | null;
  recipe_id: string | null;
  qty: string;
  unit: string;
}

/** An ingredient is costed as bought. Null unless the whole cost is known. */
export function wasteCost(book: Book, { recipe_id, ...line }: Wasted): Exact | null {
  const { cost, gap } = book.costLine({ ...line, sub_recipe_id: recipe_id, as_bought: true });
  return gap ? null : cost;
}

export interface WasteTotal {
  /** Of the entries whose cost is known: the least that the waste cost. */
  total: Exact;
  unknown: number;
  /** Entries whose cost is not frozen yet. */
  waiting: number;
}

export function wasteTotal(entries: readonly { exact_cost?: string | null }[]): WasteTotal {
  const costs = entries.map((entry) => entry.exact_cost);
  return {
    total: sum(costs.map((cost) => exact(cost ?? 0))),
    unknown: costs.filter((cost) => cost === null).length,
    waiting: costs.filter((cost) => cost === undefined).length,
  };
}
