/**
 * FlashList reuses a row where it stands in the page, and the Tab key and screen readers follow the
 * page. This sorts the rows around the focused one, which would lose its focus if it moved.
 */
export function sortRowsInPage(list: HTMLElement | null | undefined): void {
  const rows = Array.from(list?.querySelectorAll<HTMLElement>('[data-row]') ?? []).sort(
    (one, other) => Number(one.dataset.row) - Number(other.dataset.row),
  );
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(rows.length / 2) : focused;
  for (let at = fixed - 1; at >= 0; at--) {
    if (rows[at]!.nextSibling !== rows[at + 1]) rows[at + 1]!.before(rows[at]!);
  }
  for (let at = fixed + 1; at < rows.length; at++) {
    if (rows[at]!.previousSibling !== rows[at - 1]) rows[at - 1]!.after(rows[at]!);
  }
}
