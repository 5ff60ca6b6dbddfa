import { randomUUID } from 'node:crypto';
import { distinct } from '@brunoise/core/collections';
import { invalid, Refusal } from '@brunoise/core/contract/errors';
import type { RecipeImport, RecipeImportInput } from '@brunoise/core/contract/recipeSheets';
import { hasRequiredColumns, headerScore } from '@brunoise/core/recipeSheets/columns';
import { planImport, type Kitchen } from '@brunoise/core/recipeSheets/plan';
import { namedIn, readSheet, type Sheet } from '@brunoise/core/recipeSheets/sheet';
import { createIngredients } from '../ingredients/save';
import { readFile } from '../media/service';
import { getSettings } from '../organizations/settings';
import { recipesAbove, recipesBelow } from '../recipes/graph';
import { findRecipes } from '../recipes/read';
import { saveRecipes } from '../recipes/save';
import { mapInSlices } from '../slices';
import { checkTables, readTables } from '../tables/readTable';
import { compareTables } from '../tables/table';
import type { Work } from '../work';
import { liveIngredients, liveRecipeNames } from './book';

/** A row per line: twenty thousand recipes of ten lines. */
const MOST_ROWS = 200_000;
const MOST_NAMED = 10;

async function openSheet(work: Work, key: string): Promise<Sheet> {
  const { bytes, contentType } = await readFile(work, key);
  if (contentType.startsWith('image/') || contentType === 'application/pdf') {
    throw invalid('This is a photo or a PDF. Recipes are imported from a CSV or an .xlsx file.');
  }
  const tables = await readTables(bytes, headerScore, MOST_ROWS);
  const filled = tables.filter(
    ({ header, rows }) => rows.length > 0 && hasRequiredColumns(header?.cells ?? []),
  );
  if (filled.length > 1) {
    throw invalid(
      `This workbook has recipes on ${filled.length} sheets. Copy them onto one sheet, one below the other.`,
    );
  }
  const table =
    filled[0] ?? tables.reduce((a, b) => (compareTables(a, b, headerScore) > 0 ? b : a));
  checkTables([table], MOST_ROWS);
  return readSheet(table);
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
