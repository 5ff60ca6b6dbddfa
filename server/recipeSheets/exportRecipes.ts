import type { Recipe, RecipeLine } from '@brunoise/core/contract/recipes';
import { Book } from '@brunoise/core/costing/book';
import { toDecimal } from '@brunoise/core/numbers/exact';
import type { DecimalMark } from '@brunoise/core/numbers/typed';
import { sheetKey } from '@brunoise/core/recipeSheets/blocks';
import type { Column } from '@brunoise/core/recipeSheets/columns';
import { writeSteps } from '@brunoise/core/recipeSheets/steps';
import { sortByName } from '@brunoise/core/text';
import type { Download } from '../http/handlers';
import { findRecipes } from '../recipes/read';
import { inSlices, mapInSlices } from '../slices';
import { csvFile, csvText, spellDecimal, type Cell } from '../tables/writeCsv';
import type { Work } from '../work';
import { liveIngredients, liveRecipeNames } from './book';
import { TEMPLATE_COLUMNS } from './template';

const COLUMNS: Column[] = [
  ...TEMPLATE_COLUMNS,
  'line_cost',
  'total_cost',
  'cost_per_portion',
  'margin_pct',
  'complete',
  'line_type',
  'as_bought',
  'note',
  'vat_pct',
  'price_includes_vat',
  'target_margin_pct',
  'grams_per_piece',
  'grams_per_ml',
  'named_units',
  'steps',
];

type Cells = Partial<Record<Column, Cell>>;

/** A name for each recipe. A sheet would run two of one name together, so the second is numbered. */
function distinctNames(recipes: readonly Recipe[]): Map<string, string> {
  const taken = new Set(recipes.map(({ name }) => sheetKey(name)));
  const counts = new Map<string, number>();
  return new Map(
    recipes.map(({ id, name }) => {
      let count = (counts.get(sheetKey(name)) ?? 0) + 1;
      while (count > 1 && taken.has(sheetKey(`${name} (${count})`))) count += 1;
      counts.set(sheetKey(name), count);
      return [id, count > 1 ? `${name} (${count})` : name];
    }),
  );
}

function ownCells(recipe: Recipe, mark: DecimalMark): Cells {
  const measure = (qty: string, unit: string): string => `${spellDecimal(qty, mark)} ${unit}`;
  // Without its sign, the import would take 0.5 for a cell that shows 50%.
  const percent = (decimal: string): Cell =>
    decimal.startsWith('0.') ? `${spellDecimal(decimal, mark)}%` : { decimal };
  return {
    type: recipe.type,
    yield: recipe.yield_unit === 'portion' ? null : measure(recipe.yield_qty, recipe.yield_unit),
    portions: recipe.portions,
    ...(recipe.selling_price && {
      price: { decimal: recipe.selling_price },
      vat_pct: percent(recipe.vat_pct),
      price_includes_vat: recipe.price_includes_vat,
    }),
    target_margin_pct: recipe.type === 'dish' ? percent(recipe.target_margin_pct) : null,
    grams_per_piece: { decimal: recipe.grams_per_piece },
    grams_per_ml: { decimal: recipe.grams_per_ml },
    named_units: recipe.custom_units
      .map(({ name, qty, unit }) => `${name} = ${measure(qty, unit)}`)
      .join('; '),
    steps: writeSteps(recipe.steps),
    total_cost: { decimal: recipe.total_cost },
    cost_per_portion: { decimal: recipe.cost_per_portion },
    margin_pct: { decimal: recipe.margin_pct },
    complete: recipe.complete,
  };
}

/** Every recipe that is not archived, a row per line. */
export async function exportRecipes(work: Work, mark: DecimalMark): Promise<Download> {
  const ids = (await liveRecipeNames(work)).map(({ id }) => id);
  const recipes = sortByName(await findRecipes(work, ids));
  const book = new Book({ ingredients: await liveIngredients(work), recipes });
  await inSlices(book.costAll());
  const names = distinctNames(recipes);

  const lineCells = (line: RecipeLine): Cells => {
    const ingredient = book.ingredients.get(line.ingredient_id ?? '');
    const { cost, gap } = book.costLine(line);
    return {
      ingredient: ingredient?.name ?? names.get(line.sub_recipe_id ?? ''),
      line_type: ingredient ? 'ingredient' : 'recipe',
      quantity: { decimal: line.qty },
      unit: line.unit,
      as_bought: ingredient && line.as_bought,
      note: line.note,
      line_cost: gap ? null : { decimal: toDecimal(cost) },
    };
  };
  const blocks = await mapInSlices(recipes, (recipe) => {
    const [first, ...others] = recipe.lines.map(lineCells);
    const rows = [{ ...first, ...ownCells(recipe, mark) }, ...others].map((cells) =>
      COLUMNS.map((column) => (column === 'recipe' ? names.get(recipe.id) : cells[column]) ?? null),
    );
    return csvText(rows, mark);
  });
  return csvFile('recipes.csv', [csvText([COLUMNS], mark), ...blocks]);
}
