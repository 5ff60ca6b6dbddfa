import { isMoney } from '../figures/amounts';
import { withoutCurrency } from '../figures/currency';
import { headingOf, isFullHeader, mendHeading, scoreHeader } from '../columns/headings';
import {
  overlap,
  splitWhere,
  toPhrase,
  type Line,
  type Phrase,
  type Span,
  type Word,
} from './page';

export interface Title extends Span {
  text: string;
}

/** The lines from `start` up to `end` are a table's header. */
export interface Header {
  start: number;
  end: number;
  titles: Title[];
}

/** How many lines above and below its main one a header may reach. */
const REACH = 3;
const ROWS_LOOKED_AT = 40;

function hasMoney({ words }: Line): boolean {
  return words.some(({ text }) => isMoney(text));
}

/** A line that shows where the columns are: figures beside other text. */
export function isTableLine(line: Line): boolean {
  return line.phrases.length > 1 && hasMoney(line);
}

function spell({ text, words }: Phrase): string {
  return words[0]?.confidence === undefined ? text : mendHeading(text);
}

/** Parts headings that are a mere space apart, "QTY PACK", where the rows beneath part there too. */
function splitPhrase(phrase: Phrase, rows: Line[]): Phrase[] {
  return splitWhere(phrase.words, (before, word, run) => {
    const [left, right] = [toPhrase(run), toPhrase(phrase.words.slice(phrase.words.indexOf(word)))];
    const isHeading = (words: Word[]): boolean => headingOf(spell(toPhrase(words))) !== null;
    if (!isHeading(run) || !(isHeading(right.words) || isHeading([word]))) return false;
    // "Item code", "Unit price" and "Preis netto" are one heading each.
    const qualifies =
      /^(?:article|unit)$/.test(headingOf(left.text) ?? '') || /^net/i.test(word.text);
    if (qualifies && isHeading([...run, word]) && word.runsOn) return false;
    const gap = { left: before.right - word.height / 2, right: word.left + word.height / 2 };
    const parted = rows.filter(({ words }) =>
      words
        .filter(({ text }) => /[^ %]/.test(withoutCurrency(text)))
        .some((first, at, all) => {
          const next = all[at + 1];
          if (!next) return false;
          const between = { left: first.right, right: next.left };
          return overlap(first, left) > 0 && overlap(next, right) > 0 && overlap(between, gap) > 0;
        }),
    );
    return parted.length * 2 > rows.length;
  }).map(toPhrase);
}

/** Phrases that stand over one another are one heading, read from the top. */
function stack(phrases: Phrase[]): Title[] {
  const sorted = [...phrases].sort((a, b) => a.left - b.left);
  return splitWhere(sorted, (_, next, run) => run.every((one) => overlap(one, next) <= 0))
    .map((run) =>
      toPhrase(phrases.filter((one) => run.includes(one)).flatMap(({ words }) => words)),
    )
    .map((phrase) => ({ ...phrase, text: spell(phrase) }));
}

/** Whether a line is more of the header beside it, and not a caption across its columns. */
function extendsHeader(line: Line | undefined, beside: Line | undefined, main: Line): boolean {
  if (!line || !beside || Math.abs(line.middle - beside.middle) > main.height * 1.45) return false;
  const isWordy = line.words.every(({ text }) => !/\d/.test(text) || /%|^100/.test(text));
  const under = (phrase: Phrase): Phrase[] =>
    main.phrases.filter((one) => overlap(one, phrase) > 0);
  const [only, second] = line.phrases;
  // A category's name may follow the header just as closely.
  const isCategory =
    only &&
    !second &&
    line.middle - beside.middle > main.height * 0.9 &&
    !headingOf(only.text) &&
    !only.text.startsWith('(') &&
    under(only).every(({ text }) => !/price|total|unit|discount|vat/.test(headingOf(text) ?? ''));
  return isWordy && !isCategory && line.phrases.every((phrase) => under(phrase).length < 2);
}

function headerAt(lines: Line[], at: number, floor: number): Header | null {
  const main = lines[at];
  if (!main || hasMoney(main)) return null;
  const wordings = [main.phrases, main.words.map((word) => toPhrase([word]))];
  if (wordings.every((phrases) => scoreHeader(phrases.map(spell)) === 0)) return null;

  let [start, end] = [at, at + 1];
  while (start > Math.max(floor, at - REACH) && extendsHeader(lines[start - 1], lines[start], main))
    start -= 1;
  while (end <= at + REACH && extendsHeader(lines[end], lines[end - 1], main)) end += 1;
  const rows = lines
    .slice(end, end + ROWS_LOOKED_AT)
    .filter((line) => isTableLine(line) && line.phrases.length >= main.phrases.length - 1);
  const phrases = lines.slice(start, end).flatMap((line) => line.phrases);
  const titles = stack(phrases.flatMap((phrase) => splitPhrase(phrase, rows)));
  const texts = titles.map(({ text }) => text);
  return isFullHeader(texts) ? { start, end, titles } : null;
}

/** The headers of the tables of products on a page, from the top. */
export function findHeaders(lines: Line[]): Header[] {
  const headers: Header[] = [];
  for (let at = 0; at < lines.length; at += 1) {
    const header = headerAt(lines, at, headers.at(-1)?.end ?? 0);
    if (!header) continue;
    headers.push(header);
    at = header.end - 1;
  }
  return headers;
}

/** Finds a table with no known heading by its columns of figures, and titles them if a line can. */
export function findBareTable(lines: Line[]): Header | null {
  const candidates = lines.filter(isTableLine);
  const most = Math.max(...candidates.map(({ phrases }) => phrases.length));
  const rows = candidates.filter(({ phrases }) => phrases.length >= most * 0.7);
  if (!rows[0]) return null;
  const end = lines.indexOf(rows[0]);
  const columns = stack(rows.flatMap(({ phrases }) => phrases));
  const above = lines[end - 1];
  const labels =
    above && !hasMoney(above) && above.phrases.length >= columns.length * 0.7 ? above.phrases : [];
  const titles = columns.map((column) => ({
    ...column,
    text: labels.find((label) => overlap(label, column) > 0)?.text ?? '',
  }));
  return { start: labels.length > 0 ? end - 1 : end, end, titles };
}
