import type { RecipeInput } from '../contract/recipes';
import type { CostingSettings } from '../contract/settings';
import type { PricedRecipe } from './earnings';

export type MenuTerms = Omit<PricedRecipe, 'portions'>;

/**
 * The price, VAT and target that a save stores. What it leaves out stays as it was, or comes
 * from the organization's defaults. VAT is only settled once a dish has a price.
 */
export function menuTermsOf(
  input: RecipeInput,
  before: MenuTerms | undefined,
  defaults: CostingSettings,
): MenuTerms {
  const priced = before?.selling_price ? before : undefined;
  const exVat = input.selling_price === undefined ? input.selling_price_ex_vat : null;
  return {
    selling_price: input.type === 'dish' ? (input.selling_price ?? exVat ?? null) : null,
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
