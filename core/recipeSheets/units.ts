import { knownUnit, ownUnit, type Measurable } from '../paste/units';
import { isNamedUnit } from '../units/standard';

/** The unit that a cell spells for an item: its own, else a known one, else the text as it is. */
export function readUnit(cell: string, item: Measurable): string {
  if (!isNamedUnit(cell)) return cell;
  return ownUnit(cell, item) ?? knownUnit(cell) ?? cell.toLowerCase();
}
