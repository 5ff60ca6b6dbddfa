import { distinct } from '@brunoise/core/collections';
import { invalid } from '@brunoise/core/contract/errors';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { asksAboutTrim } from '@brunoise/core/costing/line';
import { Any } from 'typeorm';
import { keepRecipeVersions } from '../margins/versions';
import { RecipeLines, Recipes } from '../recipes/entities';
import { findRecipes } from '../recipes/read';
import type { Work } from '../work';

/**
 * Lines that were written while an ingredient had no trim were never asked "whole or trimmed?".
 * Without an answer, a yield of 50% would charge each whole fish as two.
 */
export async function settleCountedLines(
  work: Work,
  before: Ingredient,
  saved: Ingredient,
  whole: boolean | null,
): Promise<void> {
  const unmarked = { ingredient_id: saved.id, as_bought: false };
  const lines = (await work.db.findBy(RecipeLines, unmarked)).filter(
    ({ unit }) => asksAboutTrim(unit, saved) && !asksAboutTrim(unit, before),
  );
  if (lines.length === 0 || whole === false) return;

  const ids = distinct(lines.map((line) => line.recipe_id));
  if (whole === null) {
    const { name } = await work.db.findOneByOrFail(Recipes, { id: Any(ids) });
    const users = ids.length > 1 ? `${name} and ${ids.length - 1} more count` : `${name} counts`;
    throw invalid(
      `${users} ${saved.name} without weighing it. Choose whole or trimmed.`,
      'counted_whole',
    );
  }
  const unit = Any(distinct(lines.map((line) => line.unit)));
  await work.db.update(RecipeLines, { ...unmarked, unit }, { as_bought: true });
  await work.db.increment(Recipes, { id: Any(ids) }, 'revision', 1);
  await keepRecipeVersions(work, await findRecipes(work, ids));
}
