import { randomUUID } from 'node:crypto';
import { invalid, staleRevision } from '@brunoise/core/contract/errors';
import type { Ingredient, IngredientInput } from '@brunoise/core/contract/ingredients';
import { conversion, undefinedUnit } from '@brunoise/core/units/convert';
import { recost } from '../costing/recost';
import { insertRows, rows } from '../db/sql';
import { reviewAlertsOfIngredient } from '../margins/alerts/review';
import { keepIngredientVersions } from '../margins/versions';
import { recordPrices } from '../prices/ledger';
import type { Work } from '../work';
import { Ingredients } from './entities';
import { getIngredient } from './read';
import { settleCountedLines } from './trim';

export type NewIngredient = IngredientInput & { id: string };

async function recordNewPrices(work: Work, inputs: readonly NewIngredient[]): Promise<void> {
  const prices = inputs.flatMap(({ id, new_price }) =>
    new_price ? { ...new_price, ingredient_id: id } : [],
  );
  if (prices.length > 0) await recordPrices(work, prices);
}

export async function createIngredients(
  work: Work,
  inputs: readonly NewIngredient[],
): Promise<void> {
  const stamp = { org_id: work.orgId, revision: 1, updated_at: work.now.toISOString() };
  await insertRows(
    work.db,
    Ingredients,
    inputs.map((input) => ({ ...input, ...stamp })),
  );
  await keepIngredientVersions(
    work,
    inputs.map((input) => ({ ...input, exact_price_per_base: null })),
  );
  await recordNewPrices(work, inputs);
}

export async function createIngredient(work: Work, input: IngredientInput): Promise<Ingredient> {
  const id = randomUUID();
  await createIngredients(work, [{ ...input, id }]);
  return getIngredient(work, id);
}

/** Prices are kept as typed, so each must still convert under the new measures. */
async function checkPricesConvert(
  work: Work,
  before: Ingredient,
  input: IngredientInput,
): Promise<void> {
  const units = await rows<{ unit: string }>(
    work.db,
    'SELECT DISTINCT unit FROM price_entries WHERE ingredient_id = $1 AND voided_at IS NULL',
    [before.id],
  );
  const lost = units.find(({ unit }) => !conversion(unit, input.base_unit, input))?.unit;
  if (!lost) return;
  throw invalid(
    `${before.name} has prices per ${lost}, which would not convert to ${input.base_unit}. ` +
      `Say what one ${undefinedUnit(lost, input.base_unit, input)} weighs.`,
    input.base_unit === before.base_unit ? undefined : 'base_unit',
  );
}

export async function updateIngredient(
  work: Work,
  id: string,
  { revision, counted_whole, ...input }: IngredientInput & { revision: number },
): Promise<Ingredient> {
  const before = await getIngredient(work, id);
  if (before.revision !== revision) throw staleRevision(before.name);
  await checkPricesConvert(work, before, input);

  const { new_price: _, ...fields } = input;
  await work.db.update(
    Ingredients,
    { id },
    { ...fields, revision: revision + 1, updated_at: work.now.toISOString() },
  );
  const saved = await getIngredient(work, id);
  await keepIngredientVersions(work, [saved]);
  if (counted_whole !== undefined) await settleCountedLines(work, before, saved, counted_whole);
  await recost(work, { ingredientIds: [id] });
  await reviewAlertsOfIngredient(work, saved);
  await recordNewPrices(work, [{ ...input, id }]);
  return getIngredient(work, id);
}
