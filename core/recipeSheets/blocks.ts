import { OWN_COLUMNS, type Layout, type SheetRow, type TableRow } from './columns';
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
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

function toSheetRow({ number, cells }: TableRow, { positions }: Layout): SheetRow {
  const row: SheetRow = { row: number };
  for (const [column, at] of positions) {
    const cell = cells[at];
    if (cell) row[column] = withoutGuard(cell);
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

  return [...blocks.values()].filter(({ name, first, lines }) => {
    const isRecipe = lines.length > 0 || OWN_COLUMNS.some((column) => first[column]);
    if (!isRecipe)
      findings.warn(first, `${quote(name)} has no lines, so it is taken as a heading.`);
    return isRecipe;
  });
}
