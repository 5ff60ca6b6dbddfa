import { randomUUID } from 'node:crypto';
import { distinct } from '@brunoise/core/collections';
import { invalid, Refusal } from '@brunoise/core/contract/errors';
import type { RecipeImport, RecipeImportInput } from '@brunoise/core/contract/recipeSheets';
import { planImport, type Kitchen } from '@brunoise/core/recipeSheets/plan';
import { namedIn, readSheet, type Sheet } from '@brunoise/core/recipeSheets/sheet';
import { readRecipeTableApart } from '../documents/readDocument';
import { createIngredients } from '../ingredients/save';
import { attachFile, readFile } from '../media/service';
import { getSettings } from '../organizations/settings';
import { recipesAbove, recipesBelow } from '../recipes/graph';
import { findRecipes } from '../recipes/read';
import { saveRecipes } from '../recipes/save';
import { mapInSlices } from '../slices';
import type { Work } from '../work';
import { liveIngredients, liveRecipeNames } from './book';
import { readRecipeTable } from './table';

/** A CSV of this size is read sooner than a process starts. */
const QUICK_BYTES = 200_000;
const MOST_NAMED = 10;

async function openSheet(work: Work, key: string): Promise<Sheet> {
  const { bytes, contentType } = await readFile(work, key);
  if (contentType.startsWith('image/') || contentType === 'application/pdf') {
    throw invalid('This is a photo or a PDF. Recipes are imported from a CSV or an .xlsx file.');
  }
  await attachFile(work, key, 'leads');
  // A small workbook can unpack to a hundred megabytes, and would hold up every other request.
  const quick = contentType === 'text/plain' && bytes.length <= QUICK_BYTES;
  return readSheet(await (quick ? readRecipeTable(bytes) : readRecipeTableApart(bytes)));
}

async function kitchenFor(work: Work, sheet: Sheet): Promise<Kitchen> {
  const recipeIds = namedIn(sheet, await liveRecipeNames(work)).map(({ id }) => id);
  const related = [
    ...(await recipesAbove(work, { recipeIds })),
    ...(await recipesBelow(work, recipeIds)),
  ];
  return {
    ingredients: await liveIngredients(work),
    recipes: await findRecipes(work, distinct(related)),
    settings: await getSettings(work),
  };
}

function refusalOf({ problems, problem_count }: RecipeImport): Refusal {
  const named = problems.slice(0, MOST_NAMED).map(({ row, message }) => `Row ${row}: ${message}`);
  const more = problem_count > MOST_NAMED ? [`And ${problem_count - MOST_NAMED} more.`] : [];
  return new Refusal(422, 'sheet_problems', ['Nothing was imported.', ...named, ...more].join(' '));
}

export async function importRecipes(
  work: Work,
  { file_key, dry_run, ...answers }: RecipeImportInput,
): Promise<RecipeImport> {
  const sheet = await openSheet(work, file_key);
  const tools = { newId: randomUUID, mapAll: mapInSlices };
  const { ingredients, saves, recipeIds, preview } = await planImport(
    sheet,
    await kitchenFor(work, sheet),
    answers,
    tools,
  );
  if (dry_run) return preview;
  if (preview.problem_count > 0) throw refusalOf(preview);

  await createIngredients(work, ingredients);
  await saveRecipes(work, saves);
  const recipes = preview.recipes.map((recipe, at) => ({ ...recipe, id: recipeIds[at] ?? null }));
  return { ...preview, recipes, applied: true };
}
