import { invalid } from '../../contract/errors';
import type { DocumentText, Section } from '../documentText';
import { toRows, withUntitled } from './grid';
import { findBareTable, findHeaders, isTableLine, type Header, type Title } from './header';
import { mendBox, mendSection } from './mend';
import { overlap, toLines, type Line, type TextBox } from './page';

function toSection(titles: Title[], lines: Line[]): Section {
  return mendSection({ headers: titles.map(({ text }) => text), rows: toRows(titles, lines) });
}

function toCaptions(lines: Line[]): string[] {
  return lines.flatMap((line, at) =>
    line.phrases.flatMap((label) => {
      const value = lines
        .slice(at + 1, at + 3)
        .filter(({ middle }) => middle - line.middle < line.height * 3)
        .flatMap(({ phrases }) => phrases)
        .find((phrase) => overlap(phrase, label) > 0);
      return value && !/\d/.test(label.text) ? [`${label.text} ${value.text}`] : [];
    }),
  );
}

/** The last table's titles for a page that does not repeat them. Each photo is framed anew. */
function carryOver(titles: Title[], lines: Line[], page: number): Title[] {
  if (lines[0]?.words[0]?.confidence === undefined) return titles;
  const columns = findBareTable(lines)?.titles ?? [];
  if (columns.length === titles.length) {
    return columns.map((column, at) => ({ ...column, text: titles[at]?.text ?? '' }));
  }
  if (
    lines.filter((line) => isTableLine(line) && line.phrases.length >= titles.length - 1).length > 2
  ) {
    throw invalid(
      `The columns on page ${page} could not be made out. Photograph it again, flat and in good light.`,
    );
  }
  return titles;
}

/** Finds the tables on a document's pages, and gives their rows of cells. */
export function layOutPages(boxes: readonly TextBox[][]): DocumentText {
  const pages = boxes
    .map((page) => toLines(page.map(mendBox)))
    .map((lines) => ({ lines, headers: findHeaders(lines) }));
  const isHeaded = pages.some(({ headers }) => headers.length > 0);
  const preamble: Line[] = [];
  const sections: Section[] = [];
  let titles: Title[] | null = null;

  for (const [index, page] of pages.entries()) {
    const { lines } = page;
    const bare: Header | null = isHeaded || titles ? null : findBareTable(lines);
    const headers: Header[] = bare ? [bare] : page.headers;
    const top = lines.slice(0, headers[0]?.start);
    if (!titles) preamble.push(...top);
    else if (headers.length === 0) sections.push(toSection(carryOver(titles, top, index + 1), top));
    // Above a page's header stands its letterhead, or the end of the table before.
    else if (top.some(isTableLine)) sections.push(toSection(titles, top));

    for (const [at, header] of headers.entries()) {
      const body = lines.slice(header.end, headers[at + 1]?.start);
      titles = bare ? header.titles : withUntitled(header.titles, body);
      sections.push(toSection(titles, body));
    }
  }
  return {
    format: 'pages',
    preamble: preamble.map(({ phrases }) => phrases.map(({ text }) => text)),
    captions: toCaptions(preamble),
    sections,
  };
}
