import { z } from 'zod';
import { positiveDecimal } from '../contract/fields';
import { checkDensity } from '../contract/measures';
import { recipeInput, type Recipe, type RecipeInput } from '../contract/recipes';
import type { CostingSettings } from '../contract/settings';
import { itemOf } from '../costing/line';
import type { MenuTerms } from '../costing/menuTerms';
import { exact, toDecimal, toRounded } from '../numbers/exact';
import { isRecipeUnit } from '../units/standard';
import { lineState, type DraftLine } from './draftLine';
import type { Pantry } from './pantry';
import type { Output } from './scale';

export interface DraftStep {
  text: string;
  minutes: string | null;
}

/** The rate and basis are null until the organization's first menu price has asked for them. */
export type DraftTerms = { [Term in keyof MenuTerms]: MenuTerms[Term] | null };

type AsSaved = 'name' | 'type' | 'portions' | 'yield_unit' | 'photo_key';
type Conversions = 'grams_per_piece' | 'grams_per_ml' | 'custom_units';

/** A recipe as it stands in the editor, where anything may still be blank or in doubt. */
export interface RecipeDraft extends DraftTerms, Pick<Recipe, AsSaved | Conversions> {
  /** The revision that the edit began from. */
  revision: number;
  /** Tells the server that a second try at saving a new recipe is the same one. */
  client_id?: string;
  /** The menu price that the edit began from. */
  saved_price?: string | null;
  /** Blank where the yield is the portions. */
  yield_qty: string | null;
  lines: DraftLine[];
  steps: DraftStep[];
  /** A line that is typed and not yet added. */
  entry: string;
  /** What a paste held besides lines and steps. */
  remarks: string[];
}

export function blankDraft(settings: CostingSettings): RecipeDraft {
  return {
    revision: 0,
    name: '',
    type: 'dish',
    portions: 1,
    yield_qty: null,
    yield_unit: 'g',
    selling_price: null,
    price_includes_vat: settings.vat_chosen ? settings.default_price_includes_vat : null,
    vat_pct: settings.vat_chosen ? settings.default_vat_pct : null,
    target_margin_pct: settings.default_target_margin_pct,
    grams_per_piece: null,
    grams_per_ml: null,
    custom_units: [],
    photo_key: null,
    lines: [],
    steps: [],
    entry: '',
    remarks: [],
  };
}

export function draftOf(recipe: Recipe, settings: CostingSettings, pantry: Pantry): RecipeDraft {
  const { revision, name, type, portions, yield_qty, yield_unit, photo_key } = recipe;
  const { selling_price, price_includes_vat, vat_pct, target_margin_pct } = recipe;
  const { grams_per_piece, grams_per_ml, custom_units } = recipe;
  const vatSettled = selling_price && (settings.vat_chosen || Number(vat_pct) > 0);
  return {
    ...blankDraft(settings),
    ...{ revision, name, type, portions, photo_key, selling_price, target_margin_pct },
    ...{ grams_per_piece, grams_per_ml, custom_units },
    ...(!isRecipeUnit(yield_unit) && { yield_qty, yield_unit }),
    saved_price: selling_price,
    ...(vatSettled && { price_includes_vat, vat_pct }),
    lines: recipe.lines.map((line) => ({
      ...line,
      name: pantry.find(itemOf(line))?.name ?? '',
      candidates: [],
      doubt: null,
    })),
    steps: recipe.steps.map(({ text, timer_s }) => ({
      text,
      minutes: timer_s ? toDecimal(exact(timer_s).div(60)) : null,
    })),
  };
}

export function outputOf({ yield_qty, yield_unit, portions }: RecipeDraft): Output {
  return yield_qty
    ? { yield_qty, yield_unit, portions }
    : { yield_qty: String(portions), yield_unit: 'portion', portions };
}

function secondsOf(minutes: string): number {
  const typed = positiveDecimal.safeParse(minutes).data;
  return typed ? Number(toRounded(exact(typed).mul(60), 0)) : NaN;
}

/** What a save sends. `idOfNew` gives the id of an ingredient that a line only names. */
export function inputOf(
  draft: RecipeDraft,
  idOfNew: (name: string) => string | null,
): RecipeInput & Pick<RecipeDraft, 'client_id'> {
  const { name, type, photo_key, grams_per_piece, grams_per_ml, custom_units } = draft;
  const { selling_price, price_includes_vat, vat_pct, target_margin_pct } = draft;
  return {
    ...{ name, type, photo_key, grams_per_piece, grams_per_ml, custom_units },
    client_id: draft.client_id,
    ...outputOf(draft),
    ...(type === 'dish' && { selling_price, target_margin_pct: target_margin_pct ?? '' }),
    ...(type === 'dish' && selling_price && { price_includes_vat, vat_pct }),
    lines: draft.lines.map(
      ({ ingredient_id, sub_recipe_id, qty, unit, as_bought, note, name }) => ({
        ingredient_id: sub_recipe_id ? null : (ingredient_id ?? idOfNew(name)),
        sub_recipe_id,
        qty: qty ?? '',
        unit,
        as_bought: as_bought ?? false,
        note: note || null,
      }),
    ),
    steps: draft.steps.map(({ text, minutes }) => ({
      text,
      timer_s: minutes ? secondsOf(minutes) : null,
    })),
  };
}

/** Stands for an ingredient that will be made, while the rest is checked. */
const YET_TO_BE_MADE = '00000000-0000-0000-0000-000000000000';

/** The contract's rules for a recipe, and the answers that only the editor waits for. */
export function draftSchema(pantry: Pantry): z.ZodType<RecipeDraft, RecipeDraft> {
  return z.custom<RecipeDraft>().superRefine((draft, context) => {
    const report = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const input = inputOf(draft, () => YET_TO_BE_MADE);

    for (const { path, message } of recipeInput.safeParse(input).error?.issues ?? []) {
      if (path.at(-1) !== 'timer_s') report(path, message);
      else report([...path.slice(0, -1), 'minutes'], 'Enter the minutes, up to a week');
    }
    checkDensity(input, context);
    draft.lines.forEach((line, index) => {
      const { question } = lineState(line, pantry);
      if (question === 'item') report(['lines', index, 'ingredient_id'], 'Choose what this is');
      if (question === 'trim') report(['lines', index, 'as_bought'], 'Choose whole or trimmed');
    });
    if (input.yield_unit === 'portion' && Number(input.yield_qty) !== input.portions) {
      report(['yield_qty'], 'A yield in portions must equal the portions');
    }
    const hasBasis = typeof input.price_includes_vat === 'boolean';
    if (hasBasis && !input.vat_pct) report(['vat_pct'], 'Enter the rate, or 0');
    // Taken as excluded, a price that includes VAT would show too high a margin.
    const newPrice = Number(input.selling_price) > 0 && input.selling_price !== draft.saved_price;
    if (!hasBasis && (input.vat_pct || newPrice)) {
      report(['price_includes_vat'], 'Choose one');
    }
    if (draft.entry.trim()) report(['entry'], 'Add this line, or clear it');
  });
}
