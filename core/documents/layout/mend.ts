import type { Section } from '../documentText';
import { headingOf, partHeadings, type Heading } from '../columns/headings';
import type { TextBox } from './page';

const LOOKALIKES: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };

function asDigits(text: string): string {
  return text.replace(/[A-Z]/gi, (letter) => LOOKALIKES[letter] ?? letter);
}

export function mendBox(box: TextBox): TextBox {
  return box.confidence === undefined ? box : { ...box, text: partHeadings(box.text) };
}

function mendMoney(cell: string): string {
  return (
    cell
      .replace(/[\dOoIl]+[.,][\dOoIl]{2}\b/, asDigits)
      // The recogniser has neither € nor £, and puts some letter in their place.
      .replace(/^(-?)[A-Za-z#&] ?(?=-?\d)/, '$1')
      .replace(
        /(\d) ?[.,:;]{1,2} ?(?=\d)/g,
        (all, digit: string) => digit + (all.includes(',') ? ',' : '.'),
      )
      .replace(/[.,](?=\d{3}[.,]\d\d(?!\d))/, '')
      .replace(/^(\d+) (\d\d)$/, '$1.$2')
      .replace(/(?<=\d)[.,:']$/, '')
  );
}

function mendPack(cell: string): string {
  return cell
    .replace(/(?<=\d ?)[1I](?=(?:trs?|bs?)\b)/gi, 'l')
    .replace(/(?<=\d ?[mc])[1I]\b/g, 'l')
    .replace(/(?<=\d)(?=tr\b)/g, 'l')
    .replace(/(?<=\d ?)0z\b/gi, 'oz')
    .replace(/\bper ?[1I]b\b/i, 'per lb')
    .replace(/(?<=\d)[Oo]+(?=\d| ?(?:k?g|ml|x)\b)|(?<=^|\d[x/])[Il](?=[\d/]|kg)/g, asDigits);
}

/** Where most codes have a digit at some place, a letter there that looks like a digit is one. */
function mendCode(cell: string, column: string[]): string {
  const code = cell.replace(/^\W+|\W+$/g, '');
  const peers = column.filter(({ length }) => length === code.length);
  return code.replace(/[A-Z]/gi, (letter, at: number) =>
    peers.filter((peer) => /\d/.test(peer.charAt(at))).length > peers.length * 0.6
      ? asDigits(letter)
      : letter,
  );
}

const MENDS: Partial<Record<Heading, (cell: string, column: string[]) => string>> = {
  price: mendMoney,
  total: mendMoney,
  quantity: (cell) => cell.replace(/^[Il]$/, '1').replace(/(?<=\d[.,]) (?=\d)/, ''),
  pack: mendPack,
  pack_size: mendPack,
  description: mendPack,
  article: mendPack,
  code: mendCode,
};

/** Undoes the slips that recognition makes, by what each column is known to hold. */
export function mendSection({ headers, rows }: Section): Section {
  const mends = headers.map((header) => MENDS[headingOf(header) ?? 'other']);
  const columns = headers.map((_, at) => rows.map(({ cells }) => cells[at] ?? ''));
  const mend = (cell: string, at: number): string => mends[at]?.(cell, columns[at] ?? []) ?? cell;
  return {
    headers,
    rows: rows.map((row) => (row.confidence ? { ...row, cells: row.cells.map(mend) } : row)),
  };
}
