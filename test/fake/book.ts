import { inUse, invalid, staleRevision } from '@brunoise/core/contract/errors';
import { menuTermsOf } from '@brunoise/core/costing/menuTerms';
import { describeNestingFault, findNestingFault } from '@brunoise/core/costing/nesting';
import { costedBook, ledgerOf } from './costing';
import { now, onePage, today } from './tables';

export function fakeBook(tables) {
  const { ingredients, prices, recipes } = tables;
  const list =
    (kind) =>
    ({ query }) =>
      onePage(costedBook(tables)[kind].filter((row) => row.archived === query.archived));
  const read = (kind, { id }) =>
    tables[kind].need(id) && costedBook(tables)[kind].find((row) => row.id === id);
  const readPrice = ({ id, ingredient_id }) =>
    ledgerOf(tables, ingredient_id).find((entry) => entry.id === id);
  const setArchived =
    (kind, archived) =>
    ({ params }) =>
      read(kind, tables[kind].put({ ...params, archived }));

  const save = (table, { revision = 0, ...row }) => {
    if (row.id && table.need(row.id).revision !== revision) throw staleRevision(row.name);
    return table.put({ ...row, revision: revision + 1, archived: false, updated_at: now() });
  };
  const addPrice = (ingredient_id, { effective_on, ...price }) =>
    readPrice(
      prices.put({
        source: 'manual',
        document_id: null,
        supplier_product_id: null,
        offer: false,
        ...price,
        ingredient_id,
        effective_on: effective_on ?? today(),
        voided_at: null,
        created_at: now(),
      }),
    );

  const saveIngredient = ({ params, body: { new_price, ...body } }) => {
    const saved = save(ingredients, { ...body, ...params });
    if (new_price) addPrice(saved.id, new_price);
    return read('ingredients', saved);
  };
  const saveRecipe = ({ params, body }) => {
    const recipeOf = (id) => (id === params?.id ? body : recipes.need(id));
    const fault = findNestingFault([params?.id], (id) =>
      recipeOf(id).lines.flatMap((line) => line.sub_recipe_id ?? []),
    );
    if (fault) throw invalid(describeNestingFault(fault, (id) => recipeOf(id).name));
    const terms = menuTermsOf(body, recipes.get(params?.id), tables.settings);
    const steps = body.steps.map((step, index) => ({ ...step, order: index + 1 }));
    const photo_key = recipes.get(params?.id)?.photo_key ?? null;
    return read('recipes', save(recipes, { photo_key, ...body, ...terms, steps, ...params }));
  };
  const remove =
    (table) =>
    ({ params: { id } }) => {
      const users = recipes
        .all()
        .filter(({ lines }) =>
          lines.some((line) => [line.ingredient_id, line.sub_recipe_id].includes(id)),
        );
      if (users.length > 0)
        throw inUse(
          table.need(id).name,
          users.map(({ name }) => name),
        );
      table.delete(id);
      return { id, archived: false };
    };

  return {
    getMe: () => tables.identity,
    getSettings: () => tables.settings,
    updateSettings: ({ body }) =>
      Object.assign(tables.settings, body, body.default_vat_pct && { vat_chosen: true }),
    uploadMedia: ({ body }) => ({ file_key: tables.files.put(body).id }),

    listIngredients: list('ingredients'),
    getIngredient: ({ params }) => read('ingredients', params),
    createIngredient: saveIngredient,
    updateIngredient: saveIngredient,
    deleteIngredient: remove(ingredients),
    restoreIngredient: setArchived('ingredients', false),

    listPrices: ({ params }) => onePage(ledgerOf(tables, params.id)),
    addPrice: ({ params, body }) => addPrice(params.id, body),
    voidPrice: ({ params }) => readPrice(prices.put({ id: params.price_id, voided_at: now() })),
    adoptPrice({ params }) {
      const { price, qty, unit, supplier_product_id } = prices.need(params.price_id);
      return addPrice(params.id, { price, qty, unit, supplier_product_id });
    },

    listRecipes: list('recipes'),
    getRecipe: ({ params }) => read('recipes', params),
    getRecipeTree: ({ params }) => recipes.need(params.id) && costedBook(tables),
    createRecipe: saveRecipe,
    updateRecipe: saveRecipe,
    deleteRecipe: remove(recipes),
    archiveRecipe: setArchived('recipes', true),
    restoreRecipe: setArchived('recipes', false),
  };
}
