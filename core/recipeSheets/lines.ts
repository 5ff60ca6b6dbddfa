import type { RecipeLine } from '../contract/recipes';
import type { SheetAnswers } from '../contract/recipeSheets';
import { asksAboutTrim } from '../costing/line';
import { ownUnit } from '../paste/units';
import type { CellReader } from './cells';
import type { Cells, SheetRow } from './columns';
import type { Draft } from './drafts';
import { quote } from './findings';
import { isIngredient, type IngredientTarget, type Target, type Targets } from './targets';
import { readUnit } from './units';

export type SheetLine = RecipeLine & { row: number };

interface Context {
  read: CellReader;
  targets: Targets;
  answers: SheetAnswers;
  implied: Cells;
}

/** Reads a recipe's lines. A row with a problem gives none. */
export function createLineReader({
  read,
  targets,
  answers,
  implied,
}: Context): (draft: Draft) => SheetLine[] {
  const { findings } = read;

  /** Where the row does not say: as the saved line had it, or else as the answer for pieces. */
  function isAsBought(
    row: SheetRow,
    unit: string,
    item: IngredientTarget,
    saved?: RecipeLine,
  ): boolean {
    const asks = asksAboutTrim(unit, item);
    if (saved && (asks ? saved.unit === unit : !asksAboutTrim(saved.unit, item)))
      return saved.as_bought;
    if (!asks) return false;
    findings.pieceLines += 1;
    const taken =
      answers.pieces === 'whole' ? 'whole, as bought' : 'trimmed, so its waste is added';
    findings.warn(
      row,
      `${quote(item.name)} has a yield of ${item.yield_pct}%. Each ${unit} is taken as ${taken}.`,
    );
    return answers.pieces === 'whole';
  }

  function unitOf(row: SheetRow, word: string, target: Target): string | null {
    if (!word) {
      const counted = isIngredient(target) && target.base_unit === 'piece';
      return counted
        ? 'piece'
        : findings.problem(row, `${quote(target.name)} needs a unit, such as g, ml or piece.`);
    }
    const unit = readUnit(word, target);
    // An unquoted 1,5 between commas leaves its 5 in this column.
    if (/^\d+$/.test(unit) && !ownUnit(unit, target)) {
      return findings.problem(
        row,
        `The unit is the number ${unit}. Check that this row's cells are in their columns.`,
      );
    }
    if (!row.unit || row.unit === word || readUnit(row.unit, target) === unit) return unit;
    return findings.problem(
      row,
      `The quantity is in ${quote(word)}, but the unit is ${quote(row.unit)}.`,
    );
  }

  function readLine(row: SheetRow, draft: Draft, unclaimed: RecipeLine[]): SheetLine | null {
    if (!row.ingredient) return findings.problem(row, 'This row has a quantity but no ingredient.');
    const measure = read.measure(row, 'quantity');
    if (measure === undefined) findings.problem(row, `${quote(row.ingredient)} needs a quantity.`);
    if (!measure) return null;

    const word = measure.unit || row.unit || implied.unit || '';
    const target = targets.find(row, row.ingredient, readUnit(word, {}), draft);
    const unit = target && unitOf(row, word, target);
    if (!target || !unit) return null;

    const at = unclaimed.findIndex(
      (line) => (line.ingredient_id ?? line.sub_recipe_id) === target.id,
    );
    const [saved] = at < 0 ? [] : unclaimed.splice(at, 1);
    return {
      row: row.row,
      ingredient_id: isIngredient(target) ? target.id : null,
      sub_recipe_id: isIngredient(target) ? null : target.id,
      qty: measure.qty,
      unit,
      as_bought:
        isIngredient(target) &&
        (read.flag(row, 'as_bought') ?? isAsBought(row, unit, target, saved)),
      note: row.note ?? saved?.note ?? null,
    };
  }

  return (draft) => {
    const { first, lines } = draft.block;
    const saved = [...(draft.before?.lines ?? [])];
    if (lines.length === 0) return saved.map((line) => ({ ...line, row: first.row }));
    return lines.flatMap((row) => readLine(row, draft, saved) ?? []);
  };
}
