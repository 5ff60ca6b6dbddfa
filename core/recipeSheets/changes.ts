import type { Recipe, RecipeInput } from '../contract/recipes';

const PLAIN_FIELDS = [
  'type',
  'yield_qty',
  'yield_unit',
  'portions',
  'selling_price',
  'price_includes_vat',
  'vat_pct',
  'target_margin_pct',
  'grams_per_piece',
  'grams_per_ml',
] as const;

function sameItems<T extends object>(items: readonly T[], saved: readonly T[]): boolean {
  return (
    items.length === saved.length &&
    items.every((item, at) =>
      Object.entries(item).every(([key, value]) => saved[at]?.[key as keyof T] === value),
    )
  );
}

/** Such a recipe is not saved, so it keeps its revision and nobody's open edit of it goes stale. */
export function changesNothing(save: RecipeInput, before: Recipe): boolean {
  return (
    PLAIN_FIELDS.every((field) => save[field] === undefined || save[field] === before[field]) &&
    sameItems(save.lines, before.lines) &&
    sameItems(save.steps, before.steps) &&
    sameItems(save.custom_units, before.custom_units)
  );
}
