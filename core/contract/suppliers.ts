import { z } from 'zod';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import type { Calls } from './call';
import { figure, id, idParams, name, positiveDecimal, removal, text, unit } from './fields';
import { archivableQuery, pageOf, pageQuery } from './paging';

/** A number or code that is text: leading zeros stay, and blank is none. */
const reference = text(100)
  .nullish()
  .transform((value) => value || null);

export const supplierInput = z.object({ name, customer_no: reference });
export type SupplierInput = z.output<typeof supplierInput>;

export const supplier = z.object({
  id,
  name: z.string(),
  customer_no: z.string().nullable(),
  archived: z.boolean(),
});
export type Supplier = z.output<typeof supplier>;

export const supplierProductInput = z.object({
  supplier_id: id,
  ingredient_id: id,
  supplier_code: reference,
  description: text(500).min(1, 'Enter a description'),
  pack_qty: positiveDecimal,
  pack_unit: unit,
});
export type SupplierProductInput = z.output<typeof supplierProductInput>;

const supplierProduct = z.object({
  id,
  supplier_id: id,
  ingredient_id: id,
  supplier_code: z.string().nullable(),
  description: z.string(),
  pack_qty: figure,
  pack_unit: z.string(),
  /** Null while the pack's unit does not convert to the ingredient's base unit. */
  base_per_pack: figure.nullable(),
});
export type SupplierProduct = z.output<typeof supplierProduct>;

const one = { path: '/suppliers/:id', params: idParams, roles, effect: 'costing' } as const;
const oneProduct = { ...one, path: '/supplier-products/:id' } as const;

export const supplierCalls = {
  listSuppliers: {
    summary: 'List suppliers',
    method: 'GET',
    path: '/suppliers',
    roles,
    query: archivableQuery,
    reply: pageOf(supplier),
  },
  createSupplier: {
    summary: 'Add a supplier',
    method: 'POST',
    path: '/suppliers',
    roles,
    body: supplierInput,
    reply: supplier,
    status: 201,
  },
  updateSupplier: {
    ...one,
    summary: 'Save a supplier',
    method: 'PUT',
    body: supplierInput,
    reply: supplier,
  },
  deleteSupplier: {
    ...one,
    summary: 'Delete a supplier that nothing is bought from, or archive it if history refers to it',
    method: 'DELETE',
    reply: removal,
  },
  restoreSupplier: {
    ...one,
    summary: 'Bring a supplier back from the archive',
    method: 'POST',
    path: '/suppliers/:id/restore',
    reply: supplier,
  },
  listSupplierProducts: {
    summary: 'List products, of one supplier or one ingredient',
    method: 'GET',
    path: '/supplier-products',
    roles,
    query: pageQuery.extend({ supplier_id: id.optional(), ingredient_id: id.optional() }),
    reply: pageOf(supplierProduct),
  },
  createSupplierProduct: {
    summary: 'Add a product to a supplier',
    method: 'POST',
    path: '/supplier-products',
    roles,
    effect: 'costing',
    body: supplierProductInput,
    reply: supplierProduct,
    status: 201,
  },
  updateSupplierProduct: {
    ...oneProduct,
    summary: "Save a product's code, description and pack",
    method: 'PUT',
    body: supplierProductInput.omit({ supplier_id: true, ingredient_id: true }),
    reply: supplierProduct,
  },
  deleteSupplierProduct: {
    ...oneProduct,
    summary: 'Delete a product that is not in use, or archive it if prices refer to it',
    method: 'DELETE',
    reply: removal,
  },
} as const satisfies Calls;
