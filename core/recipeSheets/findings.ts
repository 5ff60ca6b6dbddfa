import type { Finding } from '../contract/recipeSheets';

const LONGEST_QUOTE = 60;
const MOST_LISTED = 200;

/** A cell's text as a message shows it. */
export function quote(cell: string): string {
  const shown = [...cell.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('');
  return `"${shown}${shown === cell ? '' : '…'}"`;
}

export function firstByRow(findings: readonly Finding[]): Finding[] {
  return [...findings].sort((a, b) => a.row - b.row).slice(0, MOST_LISTED);
}

/** What reading a sheet has to tell. A problem stops the import; a warning does not. */
export class Findings {
  readonly problems: Finding[] = [];
  readonly warnings: Finding[] = [];
  ambiguousNumber: string | null = null;
  pieceLines = 0;

  /** Gives null, which stands for the value that could not be read. */
  problem({ row }: { row: number }, message: string): null {
    this.problems.push({ row, message });
    return null;
  }

  warn({ row }: { row: number }, message: string): void {
    this.warnings.push({ row, message });
  }
}
