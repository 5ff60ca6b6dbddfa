import { randomUUID } from 'node:crypto';
import { byId } from '@brunoise/core/collections';
import { invalid, notFound, staleRevision } from '@brunoise/core/contract/errors';
import type { Recipe, RecipeInput } from '@brunoise/core/contract/recipes';
import { menuTermsOf } from '@brunoise/core/costing/menuTerms';
import { isRepriced } from '@brunoise/core/margins/causes';
import { Any } from 'typeorm';
import { recost } from '../costing/recost';
import { insertRows, oneRow } from '../db/sql';
import { keepPricings } from '../margins/pricings';
import { keepRecipeVersions } from '../margins/versions';
import { attachPhoto } from '../media/service';
import { getSettings, updateSettings } from '../organizations/settings';
import type { Work } from '../work';
import { checkLineTargets, checkNesting } from './checks';
import { RecipeLines, Recipes, RecipeTerms } from './entities';
import { findRecipes, getRecipe } from './read';

export interface RecipeSave extends RecipeInput {
  id: string;
  /** The revision that the edit began from, or null for a new recipe. */
  revision: number | null;
}

function checkRevision(save: RecipeSave, before: Recipe | undefined): void {
  if (save.revision === null) return;
  if (!before) throw notFound('recipe');
  if (before.revision !== save.revision) throw staleRevision(before.name);
  if (before.archived) throw invalid(`${before.name} is archived. Restore it to change it.`);
}

async function writeRecipes(
  work: Work,
  saves: readonly RecipeSave[],
  before: Map<string, Recipe>,
): Promise<void> {
  const org_id = work.orgId;
  const records = saves.map(({ lines: _, ...save }) => ({
    photo_key: before.get(save.id)?.photo_key ?? null,
    ...save,
    org_id,
    yield_qty: save.yield_unit === 'portion' ? String(save.portions) : save.yield_qty,
    steps: save.steps.map((step, index) => ({ order: index + 1, ...step })),
    revision: (save.revision ?? 0) + 1,
    updated_at: work.now.toISOString(),
  }));
  await insertRows(work.db, Recipes, records, ['id']);
  await checkLineTargets(work, saves);
  await work.db.delete(RecipeLines, { recipe_id: Any(saves.map(({ id }) => id)) });
  await insertRows(
    work.db,
    RecipeLines,
    saves.flatMap(({ id, lines }) =>
      lines.map((line, position) => ({ ...line, recipe_id: id, position, org_id })),
    ),
  );
  await keepRecipeVersions(work, saves);
}

async function writeMenuTerms(
  work: Work,
  saves: readonly RecipeSave[],
  before: Map<string, Recipe>,
): Promise<void> {
  const settings = await getSettings(work);
  const terms = saves.map((save) => ({
    ...menuTermsOf(save, before.get(save.id), settings),
    recipe_id: save.id,
    org_id: work.orgId,
  }));
  await insertRows(work.db, RecipeTerms, terms, ['recipe_id']);
  await keepPricings(
    work,
    saves,
    terms.filter((now) => isRepriced(before.get(now.recipe_id), now)),
  );

  const firstWithVat = terms.find(
    ({ selling_price }, index) => Number(selling_price) > 0 && saves[index]?.vat_pct,
  );
  if (firstWithVat && !settings.vat_chosen) {
    await updateSettings(work, {
      default_vat_pct: firstWithVat.vat_pct,
      default_price_includes_vat: firstWithVat.price_includes_vat,
    });
  }
}

/** Saves any number of recipes, which may use each other in any order, and recosts once. */
export async function saveRecipes(work: Work, saves: readonly RecipeSave[]): Promise<void> {
  const recipeIds = saves.map(({ id }) => id);
  const before = byId(await findRecipes(work, recipeIds));
  for (const save of saves) {
    const old = before.get(save.id);
    checkRevision(save, old);
    if (save.photo_key && save.photo_key !== old?.photo_key)
      await attachPhoto(work, save.photo_key, 'everyone');
  }
  await writeRecipes(work, saves, before);
  await checkNesting(work, recipeIds);
  await writeMenuTerms(work, saves, before);
  await recost(work, { recipeIds });
}

export async function saveRecipe(work: Work, save: RecipeSave): Promise<Recipe> {
  await saveRecipes(work, [save]);
  return getRecipe(work, save.id);
}

/** A save whose reply was lost comes again. It replaces its first try, but never a later edit. */
export async function createRecipe(
  work: Work,
  input: RecipeInput,
  clientId?: string,
): Promise<Recipe> {
  const create = (id: string): Promise<Recipe> =>
    saveRecipe(work, { ...input, id, revision: null });
  if (!clientId) return create(randomUUID());
  const { id } = await oneRow<{ id: string }>(work.db, 'SELECT md5($1)::uuid AS id', [
    `${work.orgId}${clientId}${input.name}`,
  ]);
  const [first] = await findRecipes(work, [id]);
  return create(first && (first.revision > 1 || first.archived) ? randomUUID() : id);
}
