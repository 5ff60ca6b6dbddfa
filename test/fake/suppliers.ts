import { toDecimalOrNull } from '@brunoise/core/numbers/exact';
import { conversion } from '@brunoise/core/units/convert';
import { onePage } from './tables';

export function fakeSuppliers({ ingredients, products, suppliers }) {
  const describe = (product) => {
    const ingredient = ingredients.need(product.ingredient_id);
    const size = conversion(product.pack_unit, ingredient.base_unit, ingredient)?.mul(
      product.pack_qty,
    );
    return { ...product, base_per_pack: toDecimalOrNull(size) };
  };
  const saveSupplier = ({ params, body }) => suppliers.put({ ...body, ...params, archived: false });
  const saveProduct = ({ params, body }) => describe(products.put({ ...body, ...params }));
  const matches = (query) => (product) =>
    ['supplier_id', 'ingredient_id'].every((key) => !query[key] || query[key] === product[key]);

  return {
    listSuppliers: ({ query }) =>
      onePage(suppliers.all().filter(({ archived }) => archived === query.archived)),
    createSupplier: saveSupplier,
    updateSupplier: saveSupplier,
    restoreSupplier: saveSupplier,
    deleteSupplier: ({ params }) => suppliers.put({ ...params, archived: true }),
    listSupplierProducts: ({ query }) =>
      onePage(
        products
          .all()
          .filter(({ archived }) => !archived)
          .filter(matches(query))
          .map(describe),
      ),
    createSupplierProduct: saveProduct,
    updateSupplierProduct: saveProduct,
    deleteSupplierProduct: ({ params }) => products.put({ ...params, archived: true }),
  };
}
