import { plainIngredient, type IngredientInput } from '../contract/ingredients';
import type { SupplierProduct } from '../contract/suppliers';
import { fold } from '../text';
import { STANDARD_UNITS } from '../units/standard';
import type { Facts, KnownProduct, ReviewLine } from './line';
import { hasPackOf } from './triage';
import { ingredientName } from './wording';

/** A line that lacks nothing, so that it can set a price. */
export type WholeLine = ReviewLine & { pack_qty: string; pack_unit: string };
export type PlacedLine = WholeLine & { matched_ingredient_id: string };

/** The same for the lines of a document that name one product. */
function productKey({ supplier_code, description, pack_qty, pack_unit }: WholeLine): string {
  return JSON.stringify(supplier_code ?? [fold(description), Number(pack_qty), pack_unit]);
}

/** An ingredient for each product that is decided `new`, and the lines with theirs. */
export function withNewIngredients<T extends WholeLine>(
  lines: readonly T[],
  namesInUse: readonly string[],
  newId: () => string,
): { lines: (T & PlacedLine)[]; ingredients: (IngredientInput & { id: string })[] } {
  const taken = new Set(namesInUse.map(fold));
  const made = new Map<string, IngredientInput & { id: string }>();
  const ingredientFor = (line: T): string => {
    const known = made.get(productKey(line));
    const base_unit = STANDARD_UNITS.get(line.pack_unit)!.base;
    if (known?.base_unit === base_unit) return known.id;
    const plain = line.new_name ?? ingredientName(line.description);
    const name = taken.has(fold(plain)) ? `${plain} (${line.pack_qty} ${line.pack_unit})` : plain;
    const id = newId();
    taken.add(fold(name));
    made.set(known ? id : productKey(line), {
      id,
      ...plainIngredient(name, base_unit),
    });
    return id;
  };
  const placed = lines.map((line) =>
    line.decision === 'new'
      ? { ...line, matched_ingredient_id: ingredientFor(line), confidence: 1 }
      : (line as T & PlacedLine),
  );
  return { lines: placed, ingredients: [...made.values()] };
}

export type ProductChange = Omit<SupplierProduct, 'base_per_pack'> & { archived: boolean };

/**
 * Keeps a supplier's products in step with the lines that are applied. `learn` gives a line's
 * product, and whether the line told anything new about it.
 */
export function createProductMemory(
  supplier_id: string,
  facts: Facts,
  newId: () => string,
): { learn(line: PlacedLine): { id: string; news: boolean }; changes(): ProductChange[] } {
  const changed = new Map<string, ProductChange>();
  const met = new Map<string, KnownProduct>();
  return {
    learn(line) {
      const { matched_ingredient_id: ingredient_id, supplier_code, pack_qty, pack_unit } = line;
      const known = met.get(productKey(line)) ?? facts.products.get(line.product_id);
      const same = known?.ingredient_id === ingredient_id;
      if (same && hasPackOf(line, known, facts.ingredients.get(ingredient_id))) {
        return { id: known.id, news: known.in_doubt };
      }
      // Past prices tie a product to its ingredient, so a rematched one is retired and made anew.
      if (known && !same) changed.set(known.id, { ...known, archived: true });
      const product = {
        id: same && supplier_code ? known.id : newId(),
        description: line.description,
        ...{ supplier_id, ingredient_id, supplier_code, pack_qty, pack_unit },
      };
      changed.set(product.id, { ...product, archived: false });
      met.set(productKey(line), { ...product, last_printed_pack: null, in_doubt: false });
      return { id: product.id, news: true };
    },
    // The retired come first, which frees their codes.
    changes: () => [...changed.values()].sort((a, b) => Number(b.archived) - Number(a.archived)),
  };
}
