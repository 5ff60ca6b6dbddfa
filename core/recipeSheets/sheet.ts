import { invalid } from '../contract/errors';
import type { Table } from '../table';
import { fold } from '../text';
import { readBlocks, type Block } from './blocks';
import { readHeader, type Layout } from './columns';
import { foldedLineNames } from './drafts';
import { Findings } from './findings';

export interface Sheet {
  isWorkbook: boolean;
  layout: Layout;
  blocks: Block[];
  findings: Findings;
}

/** Sorts a table's rows by recipe. */
export function readSheet({ format, header, rows }: Table): Sheet {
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
