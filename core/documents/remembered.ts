const MOST_REMEMBERED = 5000;

/** Keeps a pure function's latest answers. A long list repeats its headers, packs and prices. */
export function remembered<Given extends (string | null)[], Answer>(
  work: (...given: Given) => Answer,
): (...given: Given) => Answer {
  const answers = new Map<string, { answer: Answer }>();
  return (...given) => {
    const key = given.join('\n');
    let known = answers.get(key);
    if (!known) {
      if (answers.size === MOST_REMEMBERED) answers.clear();
      known = { answer: work(...given) };
      answers.set(key, known);
    }
    return known.answer;
  };
}
