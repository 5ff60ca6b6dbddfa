import { byId } from '../collections';
import type { Recipe } from '../contract/recipes';
import type { Book, BookRecipe } from '../costing/book';
import { batchAmount, itemOf } from '../costing/line';
import type { SheetRecipe } from './checks';
import { quote, type Findings } from './findings';
import type { IngredientTarget } from './targets';

/** Warns, once for each, of the units in a sheet that do not convert yet. */
export function warnOfUnknownUnits(
  sheet: readonly SheetRecipe[],
  book: Book<IngredientTarget, BookRecipe & { name: string }>,
  findings: Findings,
): void {
  const warned = new Set<string>();
  for (const { lines } of sheet.filter(({ id }) => !book.costOf(id).complete)) {
    for (const line of lines) {
      const id = itemOf(line);
      const item = book.ingredients.get(id) ?? book.recipes.get(id);
      if (!item || warned.has(id + line.unit) || book.costLine(line).gap !== 'conversion') continue;
      warned.add(id + line.unit);
      findings.warn(
        line,
        `It is not known yet how much one ${line.unit} of ${quote(item.name)} is. The recipe will ask, and is incomplete until then.`,
      );
    }
  }
}

/** Warns where a new yield leaves a recipe outside the sheet with a line that no longer converts. */
export function warnOfLostUnits(
  sheet: readonly SheetRecipe[],
  others: readonly Recipe[],
  findings: Findings,
): void {
  const inSheet = byId(sheet);
  for (const { name, lines } of others) {
    for (const line of lines) {
      const used = inSheet.get(line.sub_recipe_id ?? '');
      if (!used?.before || batchAmount(line, used) || !batchAmount(line, used.before)) continue;
      findings.warn(
        used.block.first,
        `${quote(name)} uses ${quote(used.name)} in ${line.unit}, which does not convert to this yield. It will be incomplete.`,
      );
    }
  }
}
