import { name as usableName, positiveDecimal } from '../contract/fields';
import type { RecipeLine } from '../contract/recipes';
import { asksAboutTrim, type Line } from '../costing/line';
import { ZERO, type Exact } from '../numbers/exact';
import type { Doubt } from '../paste/amount';
import type { PastedLine } from '../paste/line';
import { unitFor } from '../paste/units';
import { isRecipeUnit, STANDARD_UNITS, type BaseUnit } from '../units/standard';
import { isIngredient, type Item, type Pantry } from './pantry';

/** A line being edited. With neither an id nor candidates, it names an ingredient to be made. */
export interface DraftLine extends Omit<RecipeLine, 'qty' | 'as_bought'> {
  qty: string | null;
  /** Null until "whole or trimmed?" is answered. */
  as_bought: boolean | null;
  name: string;
  /** The ids of what the name may mean, until the chef has chosen. */
  candidates: string[];
  /** Why the quantity of a written line was left to the chef. */
  doubt: (Doubt & { raw: string }) | null;
}

/** A line as it was written, tied to nothing yet. */
export function writtenLine({ name, qty, unit, note, doubt, raw }: PastedLine): DraftLine {
  return {
    ingredient_id: null,
    sub_recipe_id: null,
    qty,
    unit: unit ?? 'g',
    as_bought: null,
    note,
    name: name.charAt(0).toUpperCase() + name.slice(1),
    candidates: [],
    doubt: doubt && { ...doubt, raw },
  };
}

function usualUnit(item: Item): string {
  if (isIngredient(item)) return item.base_unit;
  if (item.type === 'dish' || isRecipeUnit(item.yield_unit)) return 'portion';
  return STANDARD_UNITS.get(item.yield_unit)?.base ?? item.yield_unit;
}

/** The line once it names this item. A line with no amount yet takes the item's usual unit. */
export function tiedTo(line: DraftLine, item: Item): DraftLine {
  const hasAmount = line.qty !== null || Boolean(line.doubt?.options.length);
  return {
    ...line,
    ingredient_id: isIngredient(item) ? item.id : null,
    sub_recipe_id: isIngredient(item) ? null : item.id,
    unit: hasAmount ? unitFor(line.unit, item) : usualUnit(item),
    as_bought: null,
    name: item.name,
    candidates: [],
  };
}

/** A written line, tied to an item only where the match is sure. */
export function matchedLine(pasted: PastedLine, pantry: Pantry): DraftLine {
  const match = pantry.match(pasted);
  if (match.kind === 'sure') {
    return tiedTo(writtenLine({ ...pasted, unit: match.unit, note: match.note }), match.item);
  }
  const candidates = match.kind === 'unsure' ? match.candidates.map(({ id }) => id) : [];
  return { ...writtenLine(pasted), candidates };
}

/** How an ingredient that is first met in this unit is measured. */
export function baseUnitFor(unit: string): BaseUnit {
  return STANDARD_UNITS.get(unit)?.base ?? 'g';
}

/** What a line asks next. */
export type Question = 'item' | 'amount' | 'trim' | 'price' | 'conversion' | 'sub_recipe';

export interface LineState {
  /** Undefined while it is unsure, gone, or yet to be made. */
  item?: Item;
  question: Question | null;
  /** The line as the engine takes it, once it says what and how much. */
  settled: Line | null;
  cost: Exact;
  complete: boolean;
}

/** A line can be saved without a price or a size, but not without saying what and how much. */
export function holdsUpSave({ question }: LineState): boolean {
  return question === 'item' || question === 'amount' || question === 'trim';
}

const UNKNOWN = { settled: null, cost: ZERO, complete: false };

export function lineState(line: DraftLine, pantry: Pantry): LineState {
  const id = line.ingredient_id ?? line.sub_recipe_id;
  if (line.candidates.length > 0) return { ...UNKNOWN, question: 'item' };
  // Once a new ingredient is made, by whichever line or save, every line of that name finds it.
  const item = id ? pantry.find(id) : pantry.ingredientNamed(line.name);
  if (!item && (id || !usableName.safeParse(line.name).success)) {
    return { ...UNKNOWN, question: 'item' };
  }

  const qty = positiveDecimal.safeParse(line.qty).data;
  if (!qty && line.doubt) return { ...UNKNOWN, item, question: 'amount' };
  if (!item) return { ...UNKNOWN, question: 'price' };
  if (isIngredient(item) && line.as_bought === null && asksAboutTrim(line.unit, item)) {
    return { ...UNKNOWN, item, question: 'trim' };
  }

  const settled = {
    [isIngredient(item) ? 'ingredient_id' : 'sub_recipe_id']: item.id,
    qty: qty ?? '0',
    unit: line.unit,
    as_bought: line.as_bought ?? false,
  };
  const { cost, gap } = pantry.book.costLine(settled);
  const question = gap === 'missing' ? 'item' : gap;
  return qty ? { item, question, settled, cost, complete: !gap } : { ...UNKNOWN, item, question };
}
