import type { Recipe, RecipeInput, RecipeType } from '../contract/recipes';
import { LIMITS } from '../limits';
import { ownUnit, type Measurable } from '../paste/units';
import { fold } from '../text';
import type { NamedUnit } from '../units/convert';
import { unitFromWord } from '../units/quantity';
import type { CellReader } from './cells';
import type { Cells, SheetRow } from './columns';
import { quote } from './findings';
import { readSteps } from './steps';

export type OwnFields = Omit<RecipeInput, 'name' | 'lines'>;
type Output = Pick<RecipeInput, 'yield_qty' | 'yield_unit' | 'portions'>;

const TYPES: [RegExp, RecipeType][] = [
  [/^(?:dish|dishes|gerecht|gericht|plat|plato)$/, 'dish'],
  [/^(?:sub|sub[ _-]?recipe|prep|preparation|base|halffabricaat|subrecept)$/, 'sub'],
];

function readType(row: SheetRow, { findings }: CellReader): RecipeType | null {
  if (!row.type) return null;
  const word = fold(row.type);
  return (
    TYPES.find(([spelling]) => spelling.test(word))?.[1] ??
    findings.problem(row, `Write dish or sub for the type, not ${quote(row.type)}.`)
  );
}

/** A unit that the recipe itself brings in keeps its spelling, since other recipes refer to it. */
function definingUnit(text: string, known: Measurable): string {
  return ownUnit(text, known) ?? unitFromWord(text) ?? text.toLowerCase();
}

/** `ladle = 60 ml; slice = 1 portion`. */
function readNamedUnits(row: SheetRow, read: CellReader): NamedUnit[] | undefined {
  return row.named_units
    ?.split(/[;\n]/, LIMITS.namedUnits + 1)
    .filter((part) => part.trim())
    .flatMap((part) => {
      const [name = '', size] = part.split('=').map((side) => side.trim());
      const measure = read.measure(row, 'named_units', size);
      if (measure?.unit) {
        return { name: name.toLowerCase(), qty: measure.qty, unit: definingUnit(measure.unit, {}) };
      }
      if (measure !== null) {
        read.findings.problem(
          row,
          `Write a named unit as "ladle = 60 ml", not ${quote(part.trim())}.`,
        );
      }
      return [];
    });
}

function inPortions(portions: number): Output {
  return { yield_qty: String(portions), yield_unit: 'portion', portions };
}

function readOutput(
  row: SheetRow,
  read: CellReader,
  context: Context,
  custom_units: NamedUnit[],
): Output {
  const { before, hasYieldColumn } = context;
  const stated = read.number(row, 'portions');
  const portions = Number(stated ?? before?.portions ?? 1);
  const made = read.measure(row, 'yield');
  if (!made) {
    const kept = !hasYieldColumn && before && before.yield_unit !== 'portion';
    return kept
      ? { yield_qty: before.yield_qty, yield_unit: before.yield_unit, portions }
      : inPortions(portions);
  }
  const word = made.unit || row.yield_unit || (made.qty === stated ? 'portion' : '');
  if (!word)
    read.findings.problem(row, `The yield ${made.qty} needs its unit, as in "2 l" or "800 g".`);
  const unit = definingUnit(word || 'portion', { custom_units, yield_unit: before?.yield_unit });
  if (unit !== 'portion') return { yield_qty: made.qty, yield_unit: unit, portions };
  if (word && stated && stated !== made.qty) {
    read.findings.problem(
      row,
      `The yield is ${made.qty} portions, but the portions are ${stated}.`,
    );
  }
  return inPortions(word ? Number(made.qty) : portions);
}

export interface Context {
  /** The saved recipe that this one updates. */
  before: Recipe | undefined;
  implied: Cells;
  hasYieldColumn: boolean;
  /** Another row of the sheet has this recipe's name as its ingredient. */
  isUsed: boolean;
}

/** A recipe's own fields, from its first row. What the row leaves blank stays as it was. */
export function readOwnFields(row: SheetRow, read: CellReader, context: Context): OwnFields {
  const { before, implied, isUsed } = context;
  const price = read.money(row, 'price');
  const type = readType(row, read) ?? before?.type ?? (isUsed && !Number(price) ? 'sub' : 'dish');
  if (type === 'sub' && Number(price) > 0) {
    read.findings.warn(row, 'A sub-recipe has no menu price, so this price is not imported.');
  }
  const custom_units = readNamedUnits(row, read) ?? before?.custom_units ?? [];
  const basis = row.price_includes_vat ?? (price ? implied.price_includes_vat : undefined);
  return {
    type,
    ...readOutput(row, read, context, custom_units),
    selling_price: price ?? before?.selling_price ?? null,
    price_includes_vat: read.flag(row, 'price_includes_vat', basis),
    vat_pct: read.percent(row, 'vat_pct'),
    target_margin_pct: read.percent(row, 'target_margin_pct'),
    grams_per_piece: read.number(row, 'grams_per_piece') ?? before?.grams_per_piece ?? null,
    grams_per_ml: read.number(row, 'grams_per_ml') ?? before?.grams_per_ml ?? null,
    custom_units,
    photo_key: before?.photo_key ?? null,
    steps: row.steps ? readSteps(row.steps) : (before?.steps ?? []),
  };
}
