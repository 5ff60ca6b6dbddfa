import { exact, type Exact } from '../numbers/exact';

export const BASE_UNITS = ['g', 'ml', 'piece'] as const;
export type BaseUnit = (typeof BASE_UNITS)[number];

/** Units that only a recipe has. */
export const RECIPE_UNITS = ['portion', 'batch'] as const;

const POUND = exact('453.59237');
const US_GALLON = exact('3785.411784');

const DEFINITIONS: [name: string, size: Exact, base: BaseUnit][] = [
  ['g', exact(1), 'g'],
  ['kg', exact(1000), 'g'],
  ['ml', exact(1), 'ml'],
  ['l', exact(1000), 'ml'],
  ['piece', exact(1), 'piece'],
  ['cl', exact(10), 'ml'],
  ['dl', exact(100), 'ml'],
  ['tsp', exact(5), 'ml'],
  ['tbsp', exact(15), 'ml'],
  ['mg', exact('0.001'), 'g'],
  ['oz', POUND.div(16), 'g'],
  ['lb', POUND, 'g'],
  ['fl_oz', US_GALLON.div(128), 'ml'],
  ['cup', US_GALLON.div(16), 'ml'],
  ['pt', US_GALLON.div(8), 'ml'],
  ['qt', US_GALLON.div(4), 'ml'],
  ['gal', US_GALLON, 'ml'],
];

/** The units that mean the same in every kitchen, the most used first. */
export const STANDARD_UNITS: ReadonlyMap<string, { size: Exact; base: BaseUnit }> = new Map(
  DEFINITIONS.map(([name, size, base]) => [name, { size, base }]),
);

export function isRecipeUnit(unit: string): boolean {
  return unit === 'portion' || unit === 'batch';
}

/** Whether a unit is the kitchen's own, such as a bunch or a ladle. */
export function isNamedUnit(unit: string): boolean {
  return !STANDARD_UNITS.has(unit) && !isRecipeUnit(unit);
}

/** The unit in which a chef thinks of a price, and how many base units it holds. */
export const TRADE_UNITS: Record<BaseUnit, { unit: 'kg' | 'l' | 'piece'; size: Exact }> = {
  g: { unit: 'kg', size: exact(1000) },
  ml: { unit: 'l', size: exact(1000) },
  piece: { unit: 'piece', size: exact(1) },
};
