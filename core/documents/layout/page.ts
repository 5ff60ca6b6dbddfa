import { rowText } from '../documentText';

export interface Span {
  left: number;
  right: number;
}

/** A run of text on an upright page. `middle` grows downwards, and `height` is the type's size. */
export interface TextBox extends Span {
  text: string;
  middle: number;
  height: number;
  /** From 0 to 1, where the text was recognised in a picture. */
  confidence?: number;
}

export interface Word extends TextBox {
  /** Whether it follows another word within one box, so that its place is only estimated. */
  runsOn: boolean;
}

export interface Phrase extends Span {
  text: string;
  words: Word[];
}

export interface Line {
  middle: number;
  height: number;
  words: Word[];
  phrases: Phrase[];
}

/** A typewriter's space is 0.6 of its type's size. In a picture, the letters' margins add to it. */
function widestSpace({ height, confidence }: TextBox): number {
  return height * (confidence === undefined ? 0.68 : 0.95);
}

export function centre({ left, right }: Span): number {
  return (left + right) / 2;
}

/** Negative for the gap between spans that do not meet. */
export function overlap(a: Span, b: Span): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function toWords(box: TextBox): Word[] {
  const letter = (box.right - box.left) / box.text.length;
  return [...box.text.matchAll(/[^\s|]+/g)]
    .filter(([text]) => !/^[-_=.·…*]{3,}$/.test(text))
    .map(({ 0: text, index }, at) => ({
      ...box,
      text,
      left: box.left + index * letter,
      right: box.left + (index + text.length) * letter,
      runsOn: at > 0,
    }));
}

export function toPhrase(words: Word[]): Phrase {
  return {
    words,
    text: rowText(words.map(({ text }) => text)),
    left: Math.min(...words.map(({ left }) => left)),
    right: Math.max(...words.map(({ right }) => right)),
  };
}

/** Cuts a sequence wherever `parts` holds for two neighbours. */
export function splitWhere<T>(
  items: readonly T[],
  parts: (before: T, after: T, run: T[]) => boolean,
): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    const before = run?.at(-1);
    if (run && before !== undefined && !parts(before, item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

function toLine(boxes: TextBox[]): Line {
  const placed = boxes
    .sort((a, b) => a.left - b.left)
    // Bold is sometimes faked by printing twice.
    .filter((box, at) => {
      const before = boxes[at - 1];
      return box.text !== before?.text || box.left - before.left > box.height / 5;
    });
  // A PDF may break a word at a ligature or a change of font.
  const words = splitWhere(
    placed,
    (a, b) => a.confidence !== undefined || Math.abs(b.left - a.right) > a.height / 10,
  )
    .map((run) => run.reduce((a, b) => ({ ...a, text: a.text + b.text, right: b.right })))
    .flatMap(toWords);
  return {
    middle: median(boxes.map(({ middle }) => middle)),
    height: median(boxes.map(({ height }) => height)),
    words,
    phrases: splitWhere(words, (a, b) => b.left - a.right > widestSpace(a)).map(toPhrase),
  };
}

/** A page's lines from the top, each with its words from the left. */
export function toLines(boxes: readonly TextBox[]): Line[] {
  const sorted = [...boxes].sort((a, b) => a.middle - b.middle);
  return splitWhere(sorted, (before, box, run) => {
    const level = run[Math.floor(run.length / 2)] ?? before;
    return box.middle - level.middle > Math.min(box.height, level.height) * 0.5;
  })
    .map(toLine)
    .filter(({ words }) => words.length > 0);
}
