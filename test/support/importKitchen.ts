import { dish, enterBook, ingredient } from './book';
import { importFile, linesOf, stock } from './imports';
import { createKitchen } from './kitchen';

/** Butter is bought from Valley Dairy as 0071, at 12.00 a kg. */
export async function createImportKitchen(server, others) {
  const kitchen = await createKitchen(server);
  const { chef } = kitchen;
  const toast = dish('Toast', [{ ingredient: 'Butter', qty: '100', unit: 'g' }]);
  const book = await enterBook(chef, {
    ingredients: ['Butter', ...others].map((name) => ingredient(name)),
    recipes: [{ ...toast, selling_price: '5' }],
  });
  const dairy = await chef.createSupplier({ body: { name: 'Valley Dairy' } });
  await stock(chef, dairy, book.Butter, '0071', '12.00');
  return {
    ...kitchen,
    book,
    dairy,
    async read(text, more = { supplier_id: dairy.id }) {
      const document = await importFile(chef, text, more);
      return { ...document, lines: await linesOf(chef, document) };
    },
    patch: ({ id, document_id }, body) =>
      chef.updateImportLine({ params: { id: document_id, line_id: id }, body }),
    apply: (params) => chef.applyImport({ params, body: {} }),
    priceOf: async (name) =>
      (await chef.listIngredients({})).items.find((item) => item.name === name)
        .current_price_per_base,
    ledger: async (name) => (await chef.listPrices({ params: book[name] })).items,
  };
}
