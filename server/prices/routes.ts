import { invalid } from '@brunoise/core/contract/errors';
import type { priceCalls, PriceEntry, PriceInput } from '@brunoise/core/contract/prices';
import type { Handlers } from '../http/handlers';
import type { Work } from '../work';
import { recordPrices, voidPrices } from './ledger';
import { getPrice, listPrices } from './read';

async function addPrice(work: Work, ingredientId: string, input: PriceInput): Promise<PriceEntry> {
  const [entry] = await recordPrices(work, [{ ...input, ingredient_id: ingredientId }]);
  return getPrice(work, ingredientId, entry!.id);
}

export const priceRoutes: Handlers<typeof priceCalls> = {
  listPrices: (work, { params, query }) => listPrices(work, params.id, query),
  addPrice: (work, { params, body }) => addPrice(work, params.id, body),
  async voidPrice(work, { params }) {
    const entry = await getPrice(work, params.id, params.price_id);
    await voidPrices(work, [entry.id]);
    return getPrice(work, params.id, entry.id);
  },
  async adoptPrice(work, { params }) {
    const { price, qty, unit, supplier_product_id, voided_at } = await getPrice(
      work,
      params.id,
      params.price_id,
    );
    if (voided_at) throw invalid('That price was voided.');
    return addPrice(work, params.id, { price, qty, unit, supplier_product_id });
  },
};
