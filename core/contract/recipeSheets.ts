import { z } from 'zod';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import { BASE_UNITS } from '../units/standard';
import type { Calls } from './call';
import { id } from './fields';
import { RECIPE_TYPES, recipeRow } from './recipes';

const decimalMark = z.enum(['.', ','], 'Choose a point or a comma');

/** With a decimal comma, a CSV has semicolons between its cells. */
export const csvQuery = z.object({ decimal_mark: decimalMark.default('.') });

/** Answers to what a file may leave open. */
const sheetAnswers = z.object({
  /** Settles `1,250` where the file's other numbers do not. */
  decimal_mark: decimalMark.nullable().default(null),
  /** How to take pieces of a trimmed ingredient, where neither the file nor the recipe says. */
  pieces: z.enum(['whole', 'trimmed'], 'Choose whole or trimmed').default('whole'),
});
export type SheetAnswers = z.output<typeof sheetAnswers>;

const importInput = sheetAnswers.extend({ file_key: id, dry_run: z.boolean().default(false) });
export type RecipeImportInput = z.output<typeof importInput>;

const finding = z.object({ row: z.number(), message: z.string() });
export type Finding = z.output<typeof finding>;

const importedRecipe = z.object({
  /** Null for a recipe that a dry run would make. */
  id: id.nullable(),
  row: z.number(),
  name: z.string(),
  type: z.enum(RECIPE_TYPES),
  action: z.enum(['create', 'update']),
  line_count: z.number(),
  /** What it will cost and sell for. Null while the file has problems. */
  costing: recipeRow
    .pick({
      portions: true,
      selling_price: true,
      price_includes_vat: true,
      vat_pct: true,
      target_margin_pct: true,
      exact_total_cost: true,
      complete: true,
    })
    .nullable(),
});
export type ImportedRecipe = z.output<typeof importedRecipe>;

const recipeImport = z.object({
  applied: z.boolean(),
  recipes: z.array(importedRecipe),
  new_ingredients: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      base_unit: z.enum(BASE_UNITS),
      /** A known name of which this may be a misspelling. */
      similar_to: z.string().nullable(),
    }),
  ),
  /** What stops the import: the first 200, by row. */
  problems: z.array(finding),
  problem_count: z.number(),
  /** What does not stop it, but should be looked at: the first 200, by row. */
  warnings: z.array(finding),
  warning_count: z.number(),
  /** A number that only `decimal_mark` settles. */
  ambiguous_number: z.string().nullable(),
  /** How many lines follow `pieces`. */
  piece_line_count: z.number(),
  /** How many menu prices take their VAT rate or basis from the organization's settings. */
  default_vat_count: z.number(),
});
export type RecipeImport = z.output<typeof recipeImport>;

const csv = { method: 'GET', roles, query: csvQuery, reply: 'download' } as const;

export const recipeSheetCalls = {
  importRecipes: {
    summary: 'Import a spreadsheet of recipes, whole or not at all, or preview it with dry_run',
    method: 'POST',
    path: '/recipes/import',
    roles,
    effect: 'costing',
    body: importInput,
    reply: recipeImport,
  },
  exportRecipes: {
    ...csv,
    summary: 'Download all recipes with their costs, as a CSV that imports back',
    path: '/recipes/export',
  },
  getRecipeTemplate: {
    ...csv,
    summary: 'Download a recipe spreadsheet to fill in',
    path: '/recipes/template',
  },
  exportIngredients: {
    ...csv,
    summary: 'Download all ingredients with their current prices, as a CSV',
    path: '/ingredients/export',
  },
} as const satisfies Calls;
