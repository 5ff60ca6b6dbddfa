const BULLET = /^(?:[•·▪▫◦‣⁃●○■□▢☐☑✓✔*>+\uf0b7–—-] ?|\[[ x]?\] ?)+/i;
/** A comma parts cells only where it is neither a decimal mark nor followed by a space. */
const CELL_BORDER = /[\t|;]|(?<=\p{L}),(?=\d)|(?<=\d),(?=\p{L})/u;

/** A row without its bullet, emphasis, spare spaces and the marks that only group thousands. */
export function tidy(row: string): string {
  return row
    .replace(/(\d)[\u00a0\u2009\u202f'’](?=\d{3}(?!\d))/g, '$1')
    .replace(/[\u200b\ufeff\u00ad]|\*\*/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^#+ /, '')
    .replace(BULLET, '');
}

export function trimPunctuation(text: string): string {
  return text.replace(/^[ ,.:;=–—-]+|[ ,.:;=*–—-]+$/g, '');
}

/** `garlic (peeled), crushed` is garlic, with two notes. */
export function splitLabel(label: string): { name: string; notes: string[] } {
  const notes: string[] = [];
  const outside = label.replace(/ ?\(+([^()]*)\)+/g, (_, inside: string) => {
    notes.push(inside);
    return '';
  });
  const plain = trimPunctuation(outside).replace(/^(?:(?:of|de) |d['’])/, '');
  const cut = plain.search(
    /,(?!\d)|[;:]| [-–—] | (?:or|and|\+) [\d¼-¾⅐-⅞]| (?:per \p{L}+|to (?:taste|serve|garnish|finish)|as (?:needed|required)|for \p{L}+ing|for garnish|plus|optional)\b/iu,
  );
  return cut < 0
    ? { name: plain, notes }
    : { name: plain.slice(0, cut).trim(), notes: [...notes, plain.slice(cut)] };
}

/** A row's filled cells. Text that is no table has one. */
export function cellsOf(row: string): string[] {
  return row.split(CELL_BORDER).map(tidy).filter(Boolean);
}

export function isBulleted(row: string): boolean {
  return BULLET.test(row.trim()) && !row.trim().startsWith('**');
}
