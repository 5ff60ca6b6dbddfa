const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', '’': "'" };

/** Text as it is compared: without case, accents or spare spaces. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøł’]/g, (letter) => LIGATURES[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Folds each item once. The search keeps those that hold every word typed, in their order. */
export function createSearch<T>(
  items: readonly T[],
  textOf: (item: T) => string,
): (query: string) => T[] {
  const texts = items.map((item) => fold(textOf(item)));
  return (query) => {
    const words = fold(query).split(' ');
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

/** In alphabetical order, whatever the case or accents. */
export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, key: fold(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
