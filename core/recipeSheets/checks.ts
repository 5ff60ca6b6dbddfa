import { byId } from '../collections';
import { recipeInput, type Recipe, type RecipeInput } from '../contract/recipes';
import { describeNestingFault, findNestingFault } from '../costing/nesting';
import { LIMITS } from '../limits';
import type { Draft } from './drafts';
import { quote, type Findings } from './findings';
import type { SheetLine } from './lines';

export type SheetRecipe = Draft & { lines: SheetLine[] };

/** The columns whose names differ from those of the fields that they fill. */
const COLUMN_OF: Record<string, string> = {
  name: 'recipe',
  yield_qty: 'yield',
  yield_unit: 'yield',
  selling_price: 'price',
  custom_units: 'named_units',
  qty: 'quantity',
};

/** Holds a recipe to the rules of any other save. Null, with its problems, where it breaks one. */
export function checkRecipe(recipe: SheetRecipe, findings: Findings): RecipeInput | null {
  const { first, lines } = recipe.block;
  const tooMany = lines[LIMITS.recipeLines];
  if (tooMany) {
    return findings.problem(
      tooMany,
      `${quote(recipe.name)} has ${lines.length} lines, and a recipe can have ${LIMITS.recipeLines} at most.`,
    );
  }
  const { data, error } = recipeInput.safeParse(recipe);
  for (const { path, message } of error?.issues ?? []) {
    if (path[0] === 'yield_qty' && recipe.yield_unit === 'portion') continue;
    const line = path[0] === 'lines' ? recipe.lines[Number(path[1])] : undefined;
    const field = String(path[line ? 2 : 0]);
    findings.problem(line ?? first, `Check the ${COLUMN_OF[field] ?? field}. ${message}.`);
  }
  return data ?? null;
}

/** Each one takes another walk through the book. */
const MOST_CIRCLES = 20;

const OWN_NAME_HINT =
  ' If an ingredient of that name is meant, write ingredient in a line_type column.';

/** Reports circles, and nesting past the limit, in the book as the sheet would leave it. */
export function checkSheetNesting(
  sheet: readonly SheetRecipe[],
  saved: readonly Recipe[],
  findings: Findings,
): void {
  const inSheet = byId(sheet);
  const book = byId([...sheet, ...saved.filter(({ id }) => !inSheet.has(id))]);
  const reported = new Set<object>();
  const subsOf = (id: string): string[] =>
    (book.get(id)?.lines ?? []).flatMap(
      (line) => (reported.has(line) ? null : line.sub_recipe_id) ?? [],
    );

  // A chain that is too deep is only given as far as it was walked.
  const firstBelow = (start: string): SheetRecipe | undefined => {
    const reached = new Set([start]);
    for (const id of reached) {
      if (inSheet.has(id)) return inSheet.get(id);
      subsOf(id).forEach((sub) => reached.add(sub));
    }
    return undefined;
  };

  while (reported.size < MOST_CIRCLES) {
    const fault = findNestingFault(book.keys(), subsOf);
    if (!fault) return;
    const { kind, path } = fault;
    const line = path
      .flatMap(
        (id, at) =>
          inSheet
            .get(id)
            ?.lines.find((line) => line.sub_recipe_id === path[at + 1] && !reported.has(line)) ??
          [],
      )
      .at(-1);
    const place = line ?? firstBelow(path.at(-1) ?? '')?.block.first;
    const message = describeNestingFault(fault, (id) => book.get(id)?.name ?? id);
    const hint = kind === 'circular' && path.length === 2 ? OWN_NAME_HINT : '';
    if (place) findings.problem(place, message + hint);
    if (!line || kind === 'too_deep') return;
    reported.add(line);
  }
}
