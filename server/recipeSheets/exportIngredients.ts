import { byId } from '@brunoise/core/collections';
import { toDecimalOrNull } from '@brunoise/core/numbers/exact';
import type { DecimalMark } from '@brunoise/core/numbers/typed';
import { sortByName } from '@brunoise/core/text';
import { TRADE_UNITS } from '@brunoise/core/units/standard';
import type { Download } from '../http/handlers';
import { SupplierProducts, Suppliers } from '../suppliers/entities';
import { mapInSlices } from '../slices';
import { csvFile, csvText, type Cell } from '../tables/writeCsv';
import type { Work } from '../work';
import { liveIngredients } from './book';

const HEADER = [
  'ingredient',
  'price',
  'quantity',
  'unit',
  'unit_price',
  'per',
  'yield_pct',
  'since',
  'supplier',
  'supplier_code',
];

/** Each ingredient's price in use: as it was bought, and per kg, litre or piece. */
export async function exportIngredients(work: Work, mark: DecimalMark): Promise<Download> {
  const suppliers = byId(await work.db.findBy(Suppliers, { org_id: work.orgId }));
  const products = byId(await work.db.findBy(SupplierProducts, { org_id: work.orgId }));
  const rows = await mapInSlices(sortByName(await liveIngredients(work)), (item): Cell[] => {
    const { current_price: pack, exact_price_per_base: perBase } = item;
    const trade = TRADE_UNITS[item.base_unit];
    return [
      item.name,
      { decimal: pack?.price ?? null },
      { decimal: pack?.qty ?? null },
      pack?.unit ?? null,
      { decimal: toDecimalOrNull(perBase ? trade.size.mul(perBase) : null) },
      trade.unit,
      { decimal: item.yield_pct },
      pack?.effective_on ?? null,
      suppliers.get(item.current_supplier_id ?? '')?.name ?? null,
      products.get(pack?.supplier_product_id ?? '')?.supplier_code ?? null,
    ];
  });
  const lines = await mapInSlices([HEADER, ...rows], (row) => csvText([row], mark));
  return csvFile('ingredient-prices.csv', lines);
}
