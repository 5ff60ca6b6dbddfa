import { ingredientInput, type IngredientInput } from '../contract/ingredients';
import type { Recipe, RecipeInput } from '../contract/recipes';
import type { ImportedRecipe, RecipeImport, SheetAnswers } from '../contract/recipeSheets';
import type { CostingSettings } from '../contract/settings';
import { Book } from '../costing/book';
import { CellReader, markOf } from './cells';
import { changesNothing } from './changes';
import { checkRecipe, checkSheetNesting } from './checks';
import { warnOfLostUnits, warnOfUnknownUnits } from './conversions';
import { createDrafter } from './drafts';
import { firstByRow } from './findings';
import { createLineReader } from './lines';
import { costingOf, describeNewIngredients, takesDefaultVat } from './preview';
import type { Sheet } from './sheet';
import { Targets, type IngredientTarget } from './targets';

export interface Kitchen {
  /** All that are not archived. */
  ingredients: readonly IngredientTarget[];
  /** At least those named in the sheet, with all that are above and below them. */
  recipes: readonly Recipe[];
  settings: CostingSettings;
}

export interface Tools {
  newId(): string;
  /** Maps a long list. A server lets other requests run meanwhile. */
  mapAll<T, R>(items: readonly T[], map: (item: T) => R): Promise<R[]>;
}

/** What to save. It is whole, and may be applied, only where the preview has no problems. */
export interface Plan {
  ingredients: (IngredientInput & { id: string })[];
  saves: (RecipeInput & { id: string; revision: number | null })[];
  /** The ids that the preview's recipes will have. */
  recipeIds: string[];
  preview: RecipeImport;
}

export async function planImport(
  sheet: Sheet,
  kitchen: Kitchen,
  answers: SheetAnswers,
  { newId, mapAll }: Tools,
): Promise<Plan> {
  const { blocks, layout, findings } = sheet;
  const read = new CellReader(findings, markOf(blocks, sheet.isWorkbook), answers);
  const saved = kitchen.recipes.filter(({ archived }) => !archived);
  const drafts = await mapAll(blocks, createDrafter({ blocks, layout, saved, read, newId }));

  const updated = new Set(drafts.map(({ before }) => before));
  const untouched = saved.filter((recipe) => !updated.has(recipe));
  const known = { ingredients: kitchen.ingredients, recipes: [...drafts, ...untouched] };
  const targets = new Targets(known, findings, newId);
  const linesOf = createLineReader({ read, targets, answers, implied: layout.implied });
  const recipes = await mapAll(drafts, (draft) => {
    const recipe = { ...draft, lines: linesOf(draft) };
    const input = checkRecipe(recipe, findings);
    const revision = draft.before?.revision ?? null;
    return { ...recipe, save: input && { ...input, id: draft.id, revision } };
  });
  checkSheetNesting(recipes, kitchen.recipes, findings);

  const made = [...targets.made.values()];
  const checked = recipes.flatMap(({ save }) => save ?? []);
  const book =
    findings.problems.length > 0
      ? null
      : new Book({
          ingredients: [...kitchen.ingredients, ...made],
          recipes: [...untouched, ...checked],
        });
  if (book) await mapAll(book.innermostFirst(), (id) => book.costOf(id));
  const listed = await mapAll(
    recipes,
    ({ name, type, block, before, lines, save }): ImportedRecipe => ({
      id: before?.id ?? null,
      row: block.first.row,
      name,
      type,
      action: before ? 'update' : 'create',
      line_count: block.lines.length || lines.length,
      costing: book && save && costingOf(save, before, book, kitchen.settings),
    }),
  );
  if (book) {
    warnOfUnknownUnits(recipes, book, findings);
    warnOfLostUnits(recipes, untouched, findings);
  }

  const lookAlikes = [...known.ingredients, ...known.recipes.filter(({ type }) => type === 'sub')];
  return {
    ingredients: made.map((item) => ({ ...ingredientInput.parse(item), id: item.id })),
    saves: recipes.flatMap(({ save, before }) =>
      !save || (before && changesNothing(save, before)) ? [] : save,
    ),
    recipeIds: recipes.map(({ id }) => id),
    preview: {
      applied: false,
      recipes: listed,
      new_ingredients: describeNewIngredients(made, lookAlikes),
      problems: firstByRow(findings.problems),
      problem_count: findings.problems.length,
      warnings: firstByRow(findings.warnings),
      warning_count: findings.warnings.length,
      ambiguous_number: findings.ambiguousNumber,
      piece_line_count: findings.pieceLines,
      default_vat_count: recipes.filter(takesDefaultVat).length,
    },
  };
}
