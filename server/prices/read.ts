import { notFound } from '@brunoise/core/contract/errors';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import type { PriceEntry } from '@brunoise/core/contract/prices';
import { pricePerBase } from '@brunoise/core/costing/line';
import { toDecimalOrNull } from '@brunoise/core/numbers/exact';
import { listPage, mapPage } from '../db/paging';
import { rows } from '../db/sql';
import { getIngredient } from '../ingredients/read';
import type { Work } from '../work';
import { priceDay } from './day';
import type { PriceRecord } from './entities';

type Stored = PriceRecord & Pick<PriceEntry, 'supplier_id'> & { seq: string };

const ENTRIES = `
  SELECT e.*, (SELECT supplier_id FROM supplier_products WHERE id = e.supplier_product_id)
  FROM price_entries e WHERE e.ingredient_id = $1`;

function describe(entry: Stored, ingredient: Ingredient, today: string): PriceEntry {
  return {
    ...entry,
    price_per_base: toDecimalOrNull(pricePerBase(entry, ingredient)),
    current: entry.id === ingredient.current_price?.id,
    upcoming: entry.effective_on > today,
  };
}

export async function listPrices(
  work: Work,
  ingredientId: string,
  query: PageQuery,
): Promise<Page<PriceEntry>> {
  const ingredient = await getIngredient(work, ingredientId);
  const page = await listPage<Stored>(work.db, query, {
    sql: ENTRIES,
    params: [ingredientId],
    orderBy: ['effective_on', 'seq'],
    descending: true,
  });
  const { today } = await priceDay(work);
  return mapPage(page, (entry) => describe(entry, ingredient, today));
}

export async function getPrice(work: Work, ingredientId: string, id: string): Promise<PriceEntry> {
  const [entry] = await rows<Stored>(work.db, `${ENTRIES} AND e.id = $2`, [ingredientId, id]);
  if (!entry) throw notFound('price');
  return describe(entry, await getIngredient(work, ingredientId), (await priceDay(work)).today);
}
