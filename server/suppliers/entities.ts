import type { Supplier, SupplierProduct } from '@brunoise/core/contract/suppliers';
import { column, table } from '../db/columns';

export const Suppliers = table<Supplier & { org_id: string }>('suppliers', {
  id: column.key,
  org_id: column.uuid,
  name: column.text,
  customer_no: column.text,
  archived: column.boolean,
});

export interface ProductRecord extends Omit<SupplierProduct, 'base_per_pack'> {
  org_id: string;
  /** Kept for the prices that refer to it. Its code is free again. */
  archived: boolean;
}

export const SupplierProducts = table<ProductRecord>('supplier_products', {
  id: column.key,
  org_id: column.uuid,
  supplier_id: column.uuid,
  ingredient_id: column.uuid,
  supplier_code: column.text,
  description: column.text,
  pack_qty: column.decimal,
  pack_unit: column.text,
  archived: column.boolean,
});
