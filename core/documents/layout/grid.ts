import type { Row } from '../documentText';
import { isTableLine, type Title } from './header';
import {
  centre,
  median,
  overlap,
  splitWhere,
  toPhrase,
  type Line,
  type Span,
  type Word,
} from './page';
import { findJoins } from './wrapping';

const STEPS = 120;

/** Gives a blank title to each column of the rows that stands clear of every heading. */
export function withUntitled(titles: Title[], lines: Line[]): Title[] {
  const rows = lines.filter((line) => isTableLine(line) && line.phrases.length >= titles.length);
  const phrases = rows.flatMap((row) => row.phrases).sort((a, b) => a.left - b.left);
  const columns = splitWhere(phrases, (_, next, run) => run.every((one) => overlap(one, next) < 0))
    .filter((run) => run.filter(({ text }) => /\d/.test(text)).length * 2 > rows.length)
    .map((run) => ({ ...toPhrase(run.flatMap(({ words }) => words)), text: '' }));
  const meets = (span: Span, others: Span[]): boolean =>
    others.some((one) => overlap(one, span) > 0);
  const all = [...titles, ...columns.filter((column) => !meets(column, titles))].sort(
    (a, b) => a.left - b.left,
  );
  // Beside a heading with nothing under it, such a column is that heading's, set the other way.
  const isBare = (title: Title | undefined): boolean =>
    title !== undefined && !meets(title, phrases);
  return all.filter(({ text }, at) => text || !(isBare(all[at - 1]) || isBare(all[at + 1])));
}

/** The middle of the widest stretch between two headings that the least text runs through. */
function findBorder(left: Span, right: Span, rows: Line[]): number {
  const slack = median(rows.map(({ height }) => height)) / 2;
  const [from, to] = [left.right - slack, right.left + slack];
  const near = rows
    .flatMap(({ phrases }) => phrases)
    .filter((one) => one.right > from && one.left < to);
  const boxes = near.flatMap(({ words }) =>
    splitWhere(words, (_, next) => !next.runsOn).map(toPhrase),
  );
  const spans = [...near, ...boxes, ...near.flatMap(({ words }) => words)];
  const points = Array.from({ length: STEPS + 1 }, (_, step) => {
    const x = from + ((to - from) * step) / STEPS;
    return { x, crossings: spans.filter((span) => span.left < x && x < span.right).length };
  });
  const least = Math.min(...points.map(({ crossings }) => crossings));
  const stretches = splitWhere(points, (a, b) => a.crossings !== b.crossings);
  const [widest = []] = stretches
    .filter(([first]) => first?.crossings === least)
    .sort((a, b) => b.length - a.length);
  return median(widest.map(({ x }) => x));
}

/** That of the least legible number. A slip in a word costs no money. */
function confidenceOf(words: Word[]): number {
  return Math.min(
    1,
    ...words.map(({ text, confidence = 1 }) => (/\d/.test(text) ? confidence : 1)),
  );
}

/** Deals the words of each line into the columns under these titles. */
export function toRows(titles: Title[], lines: Line[]): Row[] {
  const filled = lines.filter(isTableLine);
  const full = filled.filter(({ phrases }) => phrases.length * 2 > titles.length);
  const borders = titles
    .slice(1)
    .map((title, at) => findBorder(titles[at] ?? title, title, full.length > 0 ? full : filled));
  const columnOf = (word: Word): number => borders.filter((border) => border < centre(word)).length;
  const joins = findJoins(lines, borders);

  return lines.map((line, at) => {
    const cells = titles.map((): Word[] => []);
    // A wrapped name may reach further than those that set the borders.
    const isWhole = !isTableLine(line);
    for (const { words } of line.phrases) {
      for (const word of words) cells[columnOf((isWhole && words[0]) || word)]?.push(word);
    }
    const isRecognised = line.words[0]?.confidence !== undefined;
    return {
      cells: cells.map((words) => toPhrase(words).text),
      joins: joins[at],
      confidence: isRecognised ? cells.map(confidenceOf) : undefined,
    };
  });
}
