import type { Recipe } from '../contract/recipes';
import { fold } from '../text';
import { sheetKey, type Block } from './blocks';
import type { CellReader } from './cells';
import type { Layout } from './columns';
import { quote } from './findings';
import { indexNames } from './names';
import { readOwnFields, type OwnFields } from './ownFields';
import { describeTwins } from './targets';

/** A recipe of the sheet before its lines are read, which may name any other draft. */
export interface Draft extends OwnFields {
  id: string;
  name: string;
  block: Block;
  /** The saved recipe of the same name, which it updates. */
  before?: Recipe;
}

interface Context {
  blocks: readonly Block[];
  layout: Layout;
  saved: readonly Recipe[];
  read: CellReader;
  newId(): string;
}

export function createDrafter({
  blocks,
  layout,
  saved,
  read,
  newId,
}: Context): (block: Block) => Draft {
  const inSheet = new Set(blocks.map(({ name }) => sheetKey(name)));
  const sameSpelling = indexNames(saved, [sheetKey]);
  const otherAccents = indexNames(
    saved.filter(({ name }) => !inSheet.has(sheetKey(name))),
    [fold],
  );
  const used = foldedLineNames(blocks);
  const hasYieldColumn = layout.positions.some(([column]) => column === 'yield');
  const claims = new Map<Recipe, Block>();

  function savedAs(block: Block): Recipe | undefined {
    const { name, first } = block;
    const found =
      [...sameSpelling(name), ...otherAccents(name)].find((tier) => tier.length > 0) ?? [];
    const [before, twin] = found;
    const rival = before && claims.get(before);
    if (twin) read.findings.problem(first, describeTwins(name, found));
    else if (rival)
      read.findings.problem(
        first,
        `${quote(name)} is also on row ${rival.first.row}, spelled another way.`,
      );
    if (before) claims.set(before, block);
    return before;
  }

  return (block) => {
    const before = savedAs(block);
    const context = {
      before,
      implied: layout.implied,
      hasYieldColumn,
      isUsed: used.has(fold(block.name)),
    };
    return {
      ...readOwnFields(block.first, read, context),
      id: before?.id ?? newId(),
      name: before?.name ?? block.name,
      block,
      before,
    };
  };
}

/** Every name that stands in the ingredient column, folded. */
export function foldedLineNames(blocks: readonly Block[]): Set<string> {
  const written = new Set(blocks.flatMap(({ lines }) => lines.map((row) => row.ingredient ?? '')));
  return new Set([...written].map(fold));
}
