import { scoreHeader } from '@brunoise/core/documents/columns/headings';
import { readRows } from '@brunoise/core/documents/readRows';
import { splitSheet } from '@brunoise/core/documents/columns/sections';

/** Reads rows whose cells are parted by `|`. */
export function read(lines, kind = 'pricelist', columns = []) {
  const rows = lines.map((line) => line.split('|'));
  const scores = rows.map(scoreHeader);
  const at = Math.max(...scores) > 0 ? scores.indexOf(Math.max(...scores)) : -1;
  const sheet = {
    preamble: rows.slice(0, Math.max(at, 0)),
    header: rows[at] ?? null,
    rows: rows.slice(at + 1),
  };
  return readRows({ format: 'csv', captions: [], ...splitSheet(sheet) }, { kind, columns });
}

export function summary(line) {
  const { unit_price, pack_qty, pack_unit, discount_pct, included_vat_pct } = line;
  const notes = [
    discount_pct && `less ${discount_pct}%`,
    included_vat_pct && `with ${included_vat_pct}% VAT`,
    line.exclusion,
    ...line.doubts,
  ];
  return [`${unit_price} for ${pack_qty ? `${pack_qty} ${pack_unit}` : '?'}`, ...notes]
    .filter(Boolean)
    .join(', ');
}

export const first = (...given) => summary(read(...given).lines[0]);
