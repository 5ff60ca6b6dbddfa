import { invalid } from '../contract/errors';
import { ingredientInput, type IngredientInput } from '../contract/ingredients';
import type { Recipe, RecipeInput } from '../contract/recipes';
import type { RecipeImport, SheetAnswers } from '../contract/recipeSheets';
import type { CostingSettings } from '../contract/settings';
import { Book } from '../costing/book';
import { fold } from '../text';
import { readBlocks, type Block } from './blocks';
import { CellReader, markOf } from './cells';
import { checkOtherUsers, checkRecipe, checkSheetNesting } from './checks';
import { readHeader, type Layout, type TableRow } from './columns';
import { createDrafter, foldedLineNames } from './drafts';
import { Findings, firstByRow } from './findings';
import { createLineReader } from './lines';
import { costingOf, describeNewIngredients, takesDefaultVat } from './preview';
import { Targets, type IngredientTarget } from './targets';

export interface Sheet {
  isWorkbook: boolean;
  layout: Layout;
  blocks: Block[];
  findings: Findings;
}

/** Sorts a table's rows by recipe. */
export function readSheet({
  format,
  header,
  rows,
}: {
  format: 'csv' | 'xlsx';
  header: TableRow | null;
  rows: readonly TableRow[];
}): Sheet {
  if (!header) {
    throw invalid(
      'No row of this file names the columns. It needs recipe, ingredient, quantity and unit, as in the template.',
    );
  }
  const findings = new Findings();
  const layout = readHeader(header, findings);
  const blocks = findings.problems.length > 0 ? [] : readBlocks({ header, rows }, layout, findings);
  if (blocks.length + findings.problems.length === 0) {
    findings.problem(
      { row: header.number },
      'There are no recipes under the names of the columns.',
    );
  }
  return { isWorkbook: format === 'xlsx', layout, blocks, findings };
}

/** Those of the saved recipes that a sheet may update or use. */
export function namedIn<T extends { name: string }>({ blocks }: Sheet, recipes: readonly T[]): T[] {
  const names = foldedLineNames(blocks);
  for (const { name } of blocks) names.add(fold(name));
  return recipes.filter(({ name }) => names.has(fold(name)));
}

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
  checkOtherUsers(drafts, untouched, findings);

  const made = [...targets.made.values()];
  const saves = recipes.flatMap(({ save }) => save ?? []);
  const book =
    findings.problems.length > 0
      ? null
      : new Book({
          ingredients: [...kitchen.ingredients, ...made],
          recipes: [...untouched, ...saves],
        });
  const lookAlikes = [...known.ingredients, ...known.recipes.filter(({ type }) => type === 'sub')];
  return {
    ingredients: made.map((item) => ({ ...ingredientInput.parse(item), id: item.id })),
    saves,
    preview: {
      applied: false,
      recipes: await mapAll(recipes, ({ name, type, block, before, lines, save }) => ({
        id: before?.id ?? null,
        row: block.first.row,
        name,
        type,
        action: before ? 'update' : 'create',
        line_count: block.lines.length || lines.length,
        costing: book && save && costingOf(save, before, book, kitchen.settings),
      })),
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
