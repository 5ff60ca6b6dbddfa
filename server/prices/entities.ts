import type { PriceEntry } from '@brunoise/core/contract/prices';
import { column, table } from '../db/columns';

export interface PriceRecord extends Omit<
  PriceEntry,
  'price_per_base' | 'supplier_id' | 'current' | 'upcoming'
> {
  org_id: string;
  created_by: string | null;
}

export const PriceEntries = table<PriceRecord>('price_entries', {
  id: column.key,
  org_id: column.uuid,
  ingredient_id: column.uuid,
  price: column.decimal,
  qty: column.decimal,
  unit: column.text,
  effective_on: column.date,
  source: column.text,
  document_id: column.uuid,
  supplier_product_id: column.uuid,
  offer: column.boolean,
  voided_at: column.instant,
  created_by: column.uuid,
  created_at: column.instant,
});
