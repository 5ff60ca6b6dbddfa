import { groupBy } from '../collections';
import { nameKey } from '../paste/names';
import type { TableRow } from '../table';
import { OWN_COLUMNS, type Layout, type SheetRow } from './columns';
import { quote, type Findings } from './findings';
import { withoutGuard } from './formulas';

/** The rows of one recipe. */
export interface Block {
  name: string;
  first: SheetRow;
  /** Those that hold a line. */
  lines: SheetRow[];
}

/** Equal for names that a sheet cannot tell apart. Accents count: pâte is not pâté. */
export function sheetKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}

const LEFT_BLANK = /^(?:[-–—]|n\/a)$/i;

function toSheetRow({ number, cells }: TableRow, { positions }: Layout): SheetRow {
  const row: SheetRow = { row: number };
  for (const [column, at] of positions) {
    const cell = cells[at];
    if (!cell || (LEFT_BLANK.test(cell) && OWN_COLUMNS.includes(column))) continue;
    const isName = column === 'recipe' || column === 'ingredient';
    row[column] = withoutGuard(isName ? cell.replace(/[\t\r\n]+/g, ' ') : cell);
  }
  return row;
}

/** A recipe's own cells may be filled down. Anything else hints at two recipes of one name. */
function checkLaterRow(row: SheetRow, above: SheetRow, block: Block, findings: Findings): void {
  const { name, first } = block;
  const stray = OWN_COLUMNS.find(
    (column) =>
      row[column] && (!above[column] || sheetKey(row[column]) !== sheetKey(first[column] ?? '')),
  );
  if (!stray) return;
  findings.problem(
    row,
    `The ${stray} of ${quote(name)} belongs on its first row, row ${first.row}. If this is another recipe, give it its own name.`,
  );
}

/** A name that is spelled two ways would split its recipe, and each half would look complete. */
function checkSpellings(blocks: readonly Block[], findings: Findings): void {
  for (const [block, ...others] of groupBy(blocks, ({ name }) => nameKey(name)).values()) {
    for (const { name, first } of others) {
      if (!block || hasOwnCells(first)) continue;
      findings.problem(
        first,
        `${quote(name)} looks like ${quote(block.name)} on row ${block.first.row}. Spell them alike, or give this one its own type.`,
      );
    }
  }
}

function hasOwnCells(row: SheetRow): boolean {
  return OWN_COLUMNS.some((column) => row[column]);
}

/** Gathers rows by recipe. A row that names none belongs to the recipe above it. */
export function readBlocks(
  table: { header: TableRow; rows: readonly TableRow[] },
  layout: Layout,
  findings: Findings,
): Block[] {
  const titles = toSheetRow(table.header, layout);
  const blocks = new Map<string, Block>();
  const lastRows = new Map<Block, SheetRow>();
  let block: Block | undefined;

  for (const tableRow of table.rows) {
    const row = toSheetRow(tableRow, layout);
    if (row.ingredient === titles.ingredient && row.quantity === titles.quantity) continue;
    if (row.recipe && row.recipe !== block?.name) {
      const key = sheetKey(row.recipe);
      block = blocks.get(key) ?? { name: row.recipe, first: row, lines: [] };
      blocks.set(key, block);
    }
    if (!block) {
      findings.problem(row, 'This row names no recipe, and none stands above it.');
      continue;
    }
    const above = lastRows.get(block);
    if (above) checkLaterRow(row, above, block, findings);
    lastRows.set(block, row);
    if (row.ingredient || row.quantity) block.lines.push(row);
  }

  const recipes = [...blocks.values()].filter(({ name, first, lines }) => {
    const isRecipe = lines.length > 0 || hasOwnCells(first);
    if (!isRecipe)
      findings.warn(first, `${quote(name)} has no lines, so it is taken as a heading.`);
    return isRecipe;
  });
  checkSpellings(recipes, findings);
  return recipes;
}
