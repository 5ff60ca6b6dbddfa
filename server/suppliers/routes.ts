import type { supplierCalls } from '@brunoise/core/contract/suppliers';
import { deleteOrArchive } from '../db/removal';
import type { Handlers } from '../http/handlers';
import { SupplierProducts, Suppliers } from './entities';
import { createProduct, getProduct, listProducts, updateProduct } from './products';
import {
  createSupplier,
  getSupplier,
  listSuppliers,
  refuseIfBoughtFrom,
  updateSupplier,
} from './service';

export const supplierRoutes: Handlers<typeof supplierCalls> = {
  listSuppliers: (work, { query }) => listSuppliers(work, query),
  createSupplier: (work, { body }) => createSupplier(work, body),
  updateSupplier: (work, { params, body }) => updateSupplier(work, params.id, body),
  async deleteSupplier(work, { params: { id } }) {
    await refuseIfBoughtFrom(work, id, (await getSupplier(work, id)).name);
    return deleteOrArchive(work.db, Suppliers, id);
  },
  restoreSupplier: (work, { params }) => updateSupplier(work, params.id, { archived: false }),

  listSupplierProducts: (work, { query }) => listProducts(work, query),
  createSupplierProduct: (work, { body }) => createProduct(work, body),
  updateSupplierProduct: (work, { params, body }) => updateProduct(work, params.id, body),
  async deleteSupplierProduct(work, { params: { id } }) {
    await refuseIfBoughtFrom(work, id, (await getProduct(work, id)).description);
    return deleteOrArchive(work.db, SupplierProducts, id);
  },
};
