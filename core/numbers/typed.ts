import { exact, ZERO, type Exact } from './exact';

export type DecimalMark = '.' | ',';

/** What a text means under each decimal mark; null where it is no number under that mark. */
type Readings = Record<DecimalMark, Exact | null>;

const LONGEST_NUMBER = 40;
const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const DECIMALS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d*))?$/,
};

function tidy(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function readUnsigned(text: string, mark: DecimalMark): Exact | null {
  const [, whole, top, bottom] = FRACTION.exec(text) ?? [];
  if (top && bottom) {
    return Number(bottom) === 0 ? null : exact(`${top}/${bottom}`).add(whole ?? ZERO);
  }
  const [, integer = '', places = ''] = DECIMALS[mark].exec(text) ?? [];
  return integer || places ? exact(`0${integer.replace(/\D/g, '')}.${places}0`) : null;
}

/** Reads a number as people type it: `1,5`, `1.234,50`, `1 250`, `1/2`, `1½`, `−18`. */
function readNumber(text: string): Readings {
  const tidied = tidy(text);
  const unsigned = tidied.length > LONGEST_NUMBER ? '' : tidied.replace(/^[-+] ?/, '');
  const read = (mark: DecimalMark): Exact | null => {
    const value = readUnsigned(unsigned, mark);
    return value && tidied.startsWith('-') ? value.neg() : value;
  };
  return { '.': read('.'), ',': read(',') };
}

function disagree({ '.': point, ',': comma }: Readings): boolean {
  return point !== null && comma !== null && !point.equals(comma);
}

/** Whether the value depends on the decimal mark, as that of `1,250` does. */
export function isAmbiguous(text: string): boolean {
  return disagree(readNumber(text));
}

/**
 * The number in a text. `mark` settles an ambiguous one: the reader's in a field, the document's
 * in a file. Null for what is no number, and for an ambiguous one when there is no mark.
 */
export function parseNumber(text: string, mark: DecimalMark | null): Exact | null {
  const readings = readNumber(text);
  if (disagree(readings)) return mark && readings[mark];
  return readings['.'] ?? readings[','];
}

/** The mark that a document's numbers show, or null where they show none or both. */
export function detectDecimalMark(texts: Iterable<string>): DecimalMark | null {
  const shown = new Set<DecimalMark>();
  for (const text of texts) {
    const { '.': point, ',': comma } = readNumber(text);
    if (point && !comma) shown.add('.');
    if (comma && !point) shown.add(',');
  }
  return shown.size === 1 ? ([...shown][0] ?? null) : null;
}
