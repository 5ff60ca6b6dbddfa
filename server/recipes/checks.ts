import { byId, distinct, groupBy } from '@brunoise/core/collections';
import { invalid, Refusal } from '@brunoise/core/contract/errors';
import type { RecipeInput } from '@brunoise/core/contract/recipes';
import { itemOf } from '@brunoise/core/costing/line';
import { describeNestingFault, findNestingFault } from '@brunoise/core/costing/nesting';
import { Any } from 'typeorm';
import { rows } from '../db/sql';
import type { Work } from '../work';
import { Recipes } from './entities';
import { recipesAbove, recipesBelow } from './graph';

/** Refuses a line that names something deleted, archived or another organization's. */
export async function checkLineTargets(work: Work, recipes: readonly RecipeInput[]): Promise<void> {
  const lines = recipes.flatMap((recipe) => recipe.lines);
  const targets = byId(
    await rows<{ id: string; name: string; archived: boolean }>(
      work.db,
      `SELECT id, name, archived FROM ingredients WHERE id = ANY ($1)
       UNION ALL SELECT id, name, archived FROM recipes WHERE id = ANY ($2)`,
      [
        distinct(lines.map((line) => line.ingredient_id)),
        distinct(lines.map((line) => line.sub_recipe_id)),
      ],
    ),
  );
  for (const recipe of recipes) {
    recipe.lines.forEach((line, index) => {
      const target = targets.get(itemOf(line));
      if (target && !target.archived) return;
      const message = target
        ? `${target.name} is archived. Restore it, or remove its line.`
        : `Line ${index + 1} of ${recipe.name} names something that no longer exists.`;
      throw invalid(message, `lines.${index}.ingredient_id`);
    });
  }
}

/** Refuses a cycle, or nesting past the limit, that runs through recipes just written. */
export async function checkNesting(work: Work, recipeIds: readonly string[]): Promise<void> {
  const above = await recipesAbove(work, { recipeIds });
  const edges = await rows<{ recipe_id: string; sub_recipe_id: string }>(
    work.db,
    'SELECT recipe_id, sub_recipe_id FROM recipe_lines WHERE recipe_id = ANY ($1) AND ingredient_id IS NULL',
    [distinct([...above, ...(await recipesBelow(work, recipeIds))])],
  );
  const subs = groupBy(edges, (edge) => edge.recipe_id);
  const fault = findNestingFault(
    [...recipeIds, ...above],
    (id) => subs.get(id)?.map((edge) => edge.sub_recipe_id) ?? [],
  );
  if (!fault) return;

  const named = byId(await work.db.findBy(Recipes, { id: Any(fault.path) }));
  const message = describeNestingFault(fault, (id) => named.get(id)?.name ?? id);
  throw new Refusal(
    422,
    fault.kind === 'circular' ? 'circular_recipe' : 'nested_too_deep',
    message,
  );
}
