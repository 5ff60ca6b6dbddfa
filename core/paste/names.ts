import { fold } from '../text';

/** The same for a word's singular and plural, though not always a word itself. */
function stem(word: string): string {
  if (word.length < 3) return word;
  return word
    .replace(/(lea|loa|hal|cal)ves$/, '$1f')
    .replace(/([^s])s$/, '$1')
    .replace(/([oix]|ch|sh|ss)e$/, '$1')
    .replace(/y$/, 'i');
}

/** A name's words, without case, accents, punctuation or plurals. */
export function nameWords(name: string): string[] {
  const folded = fold(name);
  // The vegetable is not the plural of the spice.
  if (folded === 'peppers') return [folded];
  return (folded.match(/[^\s,.;:()[\]/'"–—-]+/g) ?? []).map(stem);
}

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return nameWords(name).join(' ');
}
