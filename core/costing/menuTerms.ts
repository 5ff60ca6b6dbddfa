import type { RecipeInput } from '../contract/recipes';
import type { CostingSettings } from '../contract/settings';
import { exact, toDecimal, ZERO } from '../numbers/exact';
import { priceExVat, type PricedRecipe } from './earnings';

export type MenuTerms = Omit<PricedRecipe, 'portions'>;

/** A script may send back all that it read. Of the two prices, it means the one that it changed. */
function meansPriceExVat(input: RecipeInput, before: MenuTerms | undefined): boolean {
  if (input.selling_price === undefined) return true;
  const read = toDecimal((before && priceExVat(before)) ?? ZERO);
  const isChanged = (sent: string | null | undefined, held: string): boolean =>
    !exact(sent ?? held).equals(held);
  return (
    isChanged(input.selling_price_ex_vat, read) &&
    !isChanged(input.selling_price, before?.selling_price ?? '0')
  );
}

/**
 * The price, VAT and target that a save stores. VAT or a target that it leaves out stays as it was,
 * or comes from the organization's defaults. VAT is only settled once a dish has a price.
 */
export function menuTermsOf(
  input: RecipeInput,
  before: MenuTerms | undefined,
  defaults: CostingSettings,
): MenuTerms {
  const priced = before?.selling_price ? before : undefined;
  const exVat = meansPriceExVat(input, before) ? input.selling_price_ex_vat : null;
  return {
    selling_price: input.type === 'dish' ? (exVat ?? input.selling_price ?? null) : null,
    price_includes_vat:
      !exVat &&
      (input.price_includes_vat ??
        priced?.price_includes_vat ??
        defaults.default_price_includes_vat),
    vat_pct: input.vat_pct ?? priced?.vat_pct ?? defaults.default_vat_pct,
    target_margin_pct:
      input.target_margin_pct ?? before?.target_margin_pct ?? defaults.default_target_margin_pct,
  };
}
