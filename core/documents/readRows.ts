import { groupBy } from '../collections';
import { invalid } from '../contract/errors';
import { takeColumns } from './columns/roles';
import { findConventions, type Conventions } from './conventions';
import { findCurrencies } from './figures/currency';
import { findDates } from './dates';
import { rowText, tidy, type DocumentText, type Section } from './documentText';
import { gatherItems } from './rows/gatherItems';
import { byRole } from './rows/items';
import { readLine } from './line';
import type { ColumnChoice, DocumentKind, Reading, ReadLine } from './reading';
import { splitHalves } from './columns/sections';
import { findNumber, isCreditTitle } from './title';
import { squash } from './words';

export interface ReadOptions {
  kind: DocumentKind;
  /** Column choices, remembered or just made. The first whose headers match applies. */
  columns?: ColumnChoice[];
}

/** How many lines of text are looked at, from each end, for what they say about the document. */
const NOTES_READ = 80;
const CURRENCY_HEADING = /^(?:currency|curr|ccy|valuta|wahrung|devise|moneda)$/;

/** Sections under the same header are one table, whose columns are taken once. */
function toTables(sections: readonly Section[]): Section[] {
  const filled = sections.flatMap(splitHalves).filter(({ rows }) => rows.length > 0);
  return [...groupBy(filled, ({ headers }) => headers.map(squash).join()).values()].map(
    (group) => ({
      headers: group[0]?.headers.map(tidy) ?? [],
      rows: group
        .flatMap(({ rows }) => rows)
        .map((row) => ({ ...row, cells: row.cells.map(tidy) })),
    }),
  );
}

function ends(texts: string[]): string[] {
  return texts.filter((_, at) => at < NOTES_READ || at >= texts.length - NOTES_READ);
}

/** An export repeats the invoice's number, date or supplier in a column: "Invoice no 1042". */
function constantColumns({ headers, rows }: Section, { roles }: ColumnChoice): string[] {
  return headers.flatMap((header, at) => {
    const value = rows[0]?.cells[at];
    const isConstant = !roles[at] && rows.every(({ cells }) => !cells[at] || cells[at] === value);
    return value && isConstant ? [`${header} ${value}`] : [];
  });
}

function currencyCells({ headers, rows }: Section): string[] {
  const at = headers.findIndex((header) => CURRENCY_HEADING.test(squash(header)));
  return at < 0 ? [] : rows.map(({ cells }) => cells[at] ?? '');
}

/** The one step from rows of cells, whichever reader gave them, to a document's lines. */
export function readRows(document: DocumentText, { kind, columns = [] }: ReadOptions): Reading {
  const tables = toTables(document.sections)
    .map((section) => {
      const taken = takeColumns(section, kind, columns);
      const gathered = gatherItems(section.rows, taken.roles, document.format === 'pages');
      return {
        section,
        taken,
        headers: byRole(
          taken.headers.map((header) => header || '?'),
          taken.roles,
        ),
        ...gathered,
      };
    })
    .filter(({ taken, items }) => items.length > 0 || (!taken.sure && taken.samples.length > 0));
  const shown = tables.find(({ taken }) => !taken.sure) ?? tables[0];
  if (!shown) {
    throw invalid(
      'No products with prices were found. Check that this is an invoice or a price list.',
    );
  }

  const items = tables.flatMap((table) => table.items);
  const preamble = ends(document.preamble.map((phrases) => tidy(rowText(phrases))));
  const notes = ends(tables.flatMap((table) => table.notes)).map(tidy);
  const constants = constantColumns(shown.section, shown.taken);
  const labelled = [...preamble, ...ends(document.captions).map(tidy), ...constants];

  // The photo reader knows neither € nor £, and may take either for another sign.
  const isPhoto = items.some(({ confidence }) => confidence);
  const legible = (text: string): string => (isPhoto ? text.replace(/[$¥]/g, '') : text);
  const prices = items.map(({ cells }) => cells.price || cells.item_price);
  const showsDollars = prices.filter((price) => price.includes('$')).length > prices.length * 0.8;
  const currencies = findCurrencies(
    [
      ...(showsDollars ? prices : prices.map(legible)),
      ...tables.flatMap(({ headers, section }) => [
        legible(headers.price),
        ...currencyCells(section),
      ]),
    ],
    [...preamble, ...notes, shown.headers.total, ...items.map(({ cells }) => cells.total)].map(
      legible,
    ),
  );
  if (!currencies)
    throw invalid('These prices are in more than one currency. Keep only the rows in yours.');

  const conventions = findConventions(document.format, items, { preamble, notes }, currencies);
  const readUnder = (rules: Conventions): ReadLine[] =>
    tables.flatMap((table) => table.items.map((item) => readLine(item, table.headers, rules)));
  const trusting = readUnder(conventions);
  // One misread line shows that a photo's others may be misread too.
  const isShaky = isPhoto && trusting.some(({ doubts }) => doubts.includes('total_disagrees'));
  const lines = isShaky ? readUnder({ ...conventions, eachAddsUp: false }) : trusting;
  const isCredit = [...ends(document.preamble.flat()).map(tidy), ...preamble, ...constants].some(
    isCreditTitle,
  );
  return {
    letterhead: [...preamble, ...constants, ...notes],
    number: findNumber(labelled),
    dates: findDates([...labelled, rowText(shown.taken.headers)], currencies.includes('GBP')),
    currencies,
    credit_note: isCredit,
    columns: shown.taken,
    lines: isCredit
      ? lines.map((line) => ({ ...line, exclusion: 'credit_note', doubts: [] }))
      : lines,
  };
}
