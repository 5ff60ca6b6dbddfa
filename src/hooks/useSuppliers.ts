import type { Supplier, SupplierProduct } from '@brunoise/core/contract/suppliers';
import { sortByName } from '@brunoise/core/text';
import type { UseQueryResult } from '@tanstack/react-query';
import { useList, useSave, type Save } from './calls';

export function useSuppliers(archived = false): UseQueryResult<Supplier[]> {
  return useList('listSuppliers', { query: { archived } }, { select: sortByName });
}

export function useSupplierProducts(
  query: { supplier_id: string } | { ingredient_id: string },
): UseQueryResult<SupplierProduct[]> {
  return useList('listSupplierProducts', { query });
}

export function useCreateSupplier(): Save<'createSupplier'> {
  return useSave('createSupplier');
}

export function useUpdateSupplier(): Save<'updateSupplier'> {
  return useSave('updateSupplier');
}

export function useDeleteSupplier(): Save<'deleteSupplier'> {
  return useSave('deleteSupplier');
}

export function useRestoreSupplier(): Save<'restoreSupplier'> {
  return useSave('restoreSupplier');
}

export function useCreateSupplierProduct(): Save<'createSupplierProduct'> {
  return useSave('createSupplierProduct');
}

export function useUpdateSupplierProduct(): Save<'updateSupplierProduct'> {
  return useSave('updateSupplierProduct');
}

export function useDeleteSupplierProduct(): Save<'deleteSupplierProduct'> {
  return useSave('deleteSupplierProduct');
}
