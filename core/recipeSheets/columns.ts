import { groupBy } from '../collections';
import type { TableRow } from '../table';
import { fold } from '../text';
import { unitFromWord } from '../units/quantity';
import { quote, type Findings } from './findings';

/** Each column with its other names. The last five are only written, never imported. */
const OTHER_NAMES = {
  recipe: 'recipes, recipe name, dish, dish name, recept, gerecht, rezept, recette, receta',
  type: 'recipe type, soort, typ, tipo',
  yield: 'yield qty, yield quantity, makes, opbrengst, ausbeute, rendement, rendimiento',
  portions: 'servings, serves, porties, portionen, raciones',
  price: 'selling price, menu price, prijs, verkoopprijs, preis, verkaufspreis, prix, precio',
  ingredient: 'ingredients, ingredient name, item, ingredienten, zutat, zutaten, ingrediente',
  quantity: 'qty, amount, hoeveelheid, menge, quantite, cantidad',
  unit: 'units, uom, eenheid, einheit, unite, unidad',
  as_bought: '',
  note: 'notes',
  line_type: '',
  vat_pct: 'vat, vat rate, btw, mwst, tva, iva',
  price_includes_vat: 'includes vat',
  target_margin_pct: 'target margin, target',
  grams_per_piece: '',
  grams_per_ml: '',
  named_units: 'custom units',
  steps: 'method',
  yield_unit: '',
  line_cost: '',
  total_cost: '',
  cost_per_portion: '',
  margin_pct: '',
  complete: '',
};

export type Column = keyof typeof OTHER_NAMES;
export type Cells = Partial<Record<Column, string>>;

/** The filled cells of one row, which is numbered as a spreadsheet shows it. */
export type SheetRow = Cells & { row: number };

/** What a recipe says of itself, on its first row. */
export const OWN_COLUMNS: readonly Column[] = [
  'type',
  'yield',
  'yield_unit',
  'portions',
  'price',
  'vat_pct',
  'price_includes_vat',
  'target_margin_pct',
  'grams_per_piece',
  'grams_per_ml',
  'named_units',
  'steps',
];

const REQUIRED: readonly Column[] = ['recipe', 'ingredient', 'quantity'];

function lettersOf(title: string): string {
  return fold(title).replace(/[^a-z0-9]/g, '');
}

const BY_NAME = new Map(
  Object.entries(OTHER_NAMES).flatMap(([column, others]) =>
    [column, ...others.split(',')]
      .filter(Boolean)
      .map((name) => [lettersOf(name), column as Column]),
  ),
);

const LONGEST_TITLE = 60;

/** A title can speak for all its cells: "Price incl. VAT", "Quantity (g)". */
function readTitle(title: string): { column: Column; implied?: Cells } | null {
  if (title.length > LONGEST_TITLE) return null;
  const letters = lettersOf(title);
  const column = BY_NAME.get(letters);
  if (column) return { column };

  const [, price = '', basis] =
    /^(.+?)(incl?|including|ex|excl|excluding)(?:vat|btw|tax)$/.exec(letters) ?? [];
  if (BY_NAME.get(price) === 'price') {
    return { column: 'price', implied: { price_includes_vat: basis?.[0] === 'i' ? 'yes' : 'no' } };
  }
  const [, name = '', aside = ''] = /^(.+)[([](.+)[)\]]$/.exec(title) ?? [];
  const named = BY_NAME.get(lettersOf(name));
  if (named === 'quantity' && unitFromWord(aside))
    return { column: named, implied: { unit: aside } };
  return named === 'price' && /^(?!TTC)[A-Z]{3}$/.test(aside) ? { column: named } : null;
}

function columnsOf(titles: readonly string[]): Set<Column> {
  return new Set(titles.flatMap((title) => readTitle(title)?.column ?? []));
}

export function hasRequiredColumns(titles: readonly string[]): boolean {
  const columns = columnsOf(titles);
  return REQUIRED.every((column) => columns.has(column));
}

/** How many of a sheet's columns a row names. One alone may be a title, and counts as none. */
export function headerScore(cells: string[]): number {
  const { size } = columnsOf(cells);
  return size > 1 ? size : 0;
}

export interface Layout {
  positions: [column: Column, at: number][];
  /** What the titles say of cells that are left blank. */
  implied: Cells;
}

/** Where each column stands. It is a problem if one that is needed is missing, or stands twice. */
export function readHeader({ number: row, cells }: TableRow, findings: Findings): Layout {
  const titles = cells.map((title, at) => ({ title, at, ...readTitle(title) }));
  const layout: Layout = { positions: [], implied: {} };
  const byColumn = groupBy(titles, ({ column }) => column);
  for (const [column, rivals] of byColumn) {
    const proper = rivals.filter(({ title }) => lettersOf(title) === lettersOf(column ?? ''));
    const [chosen, twin] = column ? (proper.length > 0 ? proper : rivals) : [];
    if (twin) findings.problem({ row }, `Two columns hold the ${column}. Rename or remove one.`);
    if (column && chosen) layout.positions.push([column, chosen.at]);
    Object.assign(layout.implied, chosen?.implied);
    for (const { title } of rivals.filter((rival) => rival !== chosen && rival.title && !twin)) {
      findings.warn({ row }, `The column ${quote(title)} is not imported.`);
    }
  }
  for (const column of REQUIRED.filter((needed) => !byColumn.has(needed))) {
    findings.problem({ row }, `There is no column called ${quote(column)}.`);
  }
  return layout;
}
