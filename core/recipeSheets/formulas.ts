/**
 * A cell that a spreadsheet would calculate, which is written with an apostrophe in front. A
 * negative number is none. One that has apostrophes already gets another, so that reading it back
 * always takes exactly one away.
 */
export const LIKE_A_FORMULA = /^(?!-\d+(?:[.,]\d+)?$)'*[=+\-@\t\r＝＋－＠]/;

/** A cell's text, without the apostrophe that kept it from being calculated. */
export function withoutGuard(cell: string): string {
  return cell.startsWith("'") && LIKE_A_FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;
}
