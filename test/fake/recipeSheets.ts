import { randomUUID } from 'node:crypto';
import { invalid } from '@brunoise/core/contract/errors';
import { planImport } from '@brunoise/core/recipeSheets/plan';
import { readSheet } from '@brunoise/core/recipeSheets/sheet';
import { menuTermsOf } from '@brunoise/core/costing/menuTerms';
import { costedBook } from './costing';
import { now } from './tables';

/** Whatever file is imported holds the cells that a test puts in `tables.recipeSheet`. */
export function fakeRecipeSheets(tables) {
  const names = (table) => () =>
    Uint8Array.from(
      Buffer.from(
        table
          .all()
          .map(({ name }) => name)
          .join('\n'),
      ),
    );
  return {
    async importRecipes({ body }) {
      const [header, ...rows] = tables.recipeSheet.map((cells, at) => ({ number: at + 1, cells }));
      const { ingredients, saves, preview } = await planImport(
        readSheet({ format: 'csv', header, rows }),
        { ...costedBook(tables), settings: tables.settings },
        body,
        { newId: randomUUID, mapAll: async (items, map) => items.map(map) },
      );
      if (body.dry_run) return preview;
      if (preview.problem_count > 0) throw invalid(preview.problems[0].message);

      const stamp = ({ revision }) => ({
        revision: (revision ?? 0) + 1,
        archived: false,
        updated_at: now(),
      });
      for (const item of ingredients) tables.ingredients.put({ ...item, ...stamp(item) });
      for (const save of saves) {
        const terms = menuTermsOf(save, tables.recipes.get(save.id), tables.settings);
        const steps = save.steps.map((step, at) => ({ ...step, order: at + 1 }));
        tables.recipes.put({ ...save, ...terms, ...stamp(save), steps });
      }
      return { ...preview, applied: true };
    },
    exportRecipes: names(tables.recipes),
    exportIngredients: names(tables.ingredients),
    getRecipeTemplate: () => Uint8Array.from(Buffer.from('recipe,ingredient,quantity,unit')),
  };
}
