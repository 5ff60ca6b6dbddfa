import { randomUUID } from 'node:crypto';
import { byId, distinct } from '@brunoise/core/collections';
import { invalid, notFound } from '@brunoise/core/contract/errors';
import type { PriceInput } from '@brunoise/core/contract/prices';
import { conversion, undefinedUnit } from '@brunoise/core/units/convert';
import { Any, IsNull } from 'typeorm';
import { insertRows } from '../db/sql';
import { Ingredients } from '../ingredients/entities';
import { raiseHiddenAlerts, reviewAlertsOfVoided } from '../margins/alerts/review';
import type { Work } from '../work';
import { moveCurrentPrices, refreshCurrentPrices } from './current';
import { priceDay } from './day';
import { PriceEntries, type PriceRecord } from './entities';
import { turnPricesOn } from './turning';

export type NewPrice = PriceInput &
  Pick<PriceRecord, 'ingredient_id'> &
  Partial<Pick<PriceRecord, 'source' | 'document_id'>>;

async function checkUnits(
  work: Work,
  prices: readonly NewPrice[],
  ingredientIds: string[],
): Promise<void> {
  const ingredients = byId(await work.db.findBy(Ingredients, { id: Any(ingredientIds) }));
  for (const { ingredient_id, unit } of prices) {
    const ingredient = ingredients.get(ingredient_id);
    if (!ingredient) throw notFound('ingredient');
    const { name, base_unit } = ingredient;
    if (!conversion(unit, base_unit, ingredient)) {
      const unknown = undefinedUnit(unit, base_unit, ingredient);
      throw invalid(
        `${name} is measured in ${base_unit}. First say what one ${unknown} weighs.`,
        'unit',
      );
    }
  }
}

/** Enters prices as one change, recosting once. Returns the entries in the order given. */
export async function recordPrices(
  work: Work,
  prices: readonly NewPrice[],
): Promise<PriceRecord[]> {
  const ingredientIds = distinct(prices.map((price) => price.ingredient_id));
  await checkUnits(work, prices, ingredientIds);
  const { today } = await priceDay(work);
  const entries = prices.map((price): PriceRecord => ({
    ...price,
    id: randomUUID(),
    org_id: work.orgId,
    effective_on: price.effective_on ?? today,
    source: price.source ?? 'manual',
    document_id: price.document_id ?? null,
    supplier_product_id: price.supplier_product_id ?? null,
    offer: price.offer ?? false,
    voided_at: null,
    created_by: work.member?.id ?? null,
    created_at: work.now.toISOString(),
  }));
  await insertRows(work.db, PriceEntries, entries);
  await refreshCurrentPrices(work, ingredientIds);

  const [next] = entries
    .flatMap(({ offer, effective_on }) => (!offer && effective_on > today ? effective_on : []))
    .sort();
  if (next) await turnPricesOn(work, next);
  return entries;
}

/** Voids entries as one change, which withdraws their alerts. They stay visible. */
export async function voidPrices(work: Work, entryIds: readonly string[]): Promise<void> {
  const live = { id: Any(entryIds), voided_at: IsNull() };
  const entries = await work.db.findBy(PriceEntries, live);
  const ingredientIds = distinct(entries.map((entry) => entry.ingredient_id));
  // A price that came due moments ago, before its job has run, must not slip in without its alert.
  await refreshCurrentPrices(work, ingredientIds);
  await work.db.update(PriceEntries, live, { voided_at: work.now.toISOString() });
  const change = await moveCurrentPrices(work, ingredientIds);
  const voidedIds = entries.map(({ id }) => id);
  await reviewAlertsOfVoided(work, voidedIds);
  await raiseHiddenAlerts(work, voidedIds, change?.firstTimeIds ?? []);
}
