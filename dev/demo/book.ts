import type { PackPrice } from '@brunoise/core/costing/line';
import { exact, toRounded } from '@brunoise/core/numbers/exact';
import { createIngredients } from '@brunoise/server/ingredients/save';
import { listAlerts } from '@brunoise/server/margins/alerts/read';
import { markSeen } from '@brunoise/server/margins/alerts/seen';
import { recordPrices, type NewPrice } from '@brunoise/server/prices/ledger';
import { saveRecipes, type RecipeSave } from '@brunoise/server/recipes/save';
import { createProduct } from '@brunoise/server/suppliers/products';
import { createSupplier } from '@brunoise/server/suppliers/service';
import type { Work } from '@brunoise/server/work';
import bistro from './bistro.json' with { type: 'json' };
import type { DemoKitchen } from './kitchen';
import { resolveBook, type ResolvedBook } from './namedBook';
import { CUT_PORTION, DELIVERIES, PRICE_PATHS, STEADY_PATH, SUPPLIERS } from './suppliers';

/** A product at today's price. */
type Product = NewPrice & { name: string };

async function openAccounts(work: Work, book: ResolvedBook): Promise<Product[]> {
  const packs = new Map(book.ingredients.map(({ name, new_price }) => [name, new_price]));
  const products: Product[] = [];
  for (const { range, supplies, offers = [], ...details } of SUPPLIERS) {
    const supplier = await createSupplier(work, details);
    const goods: (PackPrice & { name: string; offer: boolean })[] = [
      ...supplies.map((name) => ({ ...packs.get(name)!, name, offer: false })),
      ...offers.map(([name, price, qty, unit]) => ({ name, price, qty, unit, offer: true })),
    ];
    for (const [index, good] of goods.entries()) {
      const { id, ingredient_id } = await createProduct(work, {
        supplier_id: supplier.id,
        ingredient_id: book.idOf(good.name),
        supplier_code: `${range}${100 + 10 * index}`,
        description: good.name,
        pack_qty: good.qty,
        pack_unit: good.unit,
      });
      products.push({ ...good, ingredient_id, supplier_product_id: id });
    }
  }
  return products;
}

function pricesAt(delivery: number, products: readonly Product[]): NewPrice[] {
  return products.flatMap((product) => {
    if (product.offer) return delivery === DELIVERIES.length - 2 ? product : [];
    const pct = (PRICE_PATHS[product.name] ?? STEADY_PATH)[delivery];
    return pct ? { ...product, price: toRounded(exact(product.price).mul(pct).div(100), 2) } : [];
  });
}

function firstRecipes({ recipes, idOf }: ResolvedBook): RecipeSave[] {
  return recipes.map((recipe) => {
    if (recipe.name !== CUT_PORTION.recipe) return recipe;
    const lines = recipe.lines.map((line) =>
      line.ingredient_id === idOf(CUT_PORTION.ingredient)
        ? { ...line, qty: CUT_PORTION.was }
        : line,
    );
    return { ...recipe, lines };
  });
}

async function readAlerts(kitchen: DemoKitchen, work: Work): Promise<void> {
  for (const member of [kitchen.members.chef, kitchen.members.manager]) {
    const reader = { ...work, member };
    const [latest] = (await listAlerts(reader, { limit: 1, unseen: true })).items;
    if (latest) await markSeen(reader, latest.id, { seen: true, andEarlier: true });
  }
}

/** The bistro as it was priced half a year ago, and then each delivery up to today's prices. */
export async function seedBook(kitchen: DemoKitchen): Promise<ResolvedBook> {
  const book = resolveBook(bistro);
  const supplied = new Set(SUPPLIERS.flatMap(({ supplies }) => supplies));
  const products = await kitchen.as('chef', kitchen.daysAgo(DELIVERIES[0]!), async (work) => {
    await createIngredients(
      work,
      book.ingredients.map((item) =>
        supplied.has(item.name) ? { ...item, new_price: null } : item,
      ),
    );
    return openAccounts(work, book);
  });

  for (const [delivery, daysAgo] of DELIVERIES.entries()) {
    await kitchen.as('chef', kitchen.daysAgo(daysAgo), async (work) => {
      if (delivery === DELIVERIES.length - 1) await readAlerts(kitchen, work);
      await recordPrices(work, pricesAt(delivery, products));
      if (delivery === 0) await saveRecipes(work, firstRecipes(book));
      if (delivery === CUT_PORTION.delivery) {
        const recipe = book.recipes.find(({ name }) => name === CUT_PORTION.recipe)!;
        await saveRecipes(work, [{ ...recipe, revision: 1 }]);
      }
    });
  }
  return book;
}
