import { invalid } from '../contract/errors';
import { LIMITS } from '../limits';
import type { PastedRecipe } from '../paste/recipe';
import type { RecipeDraft } from './draft';
import { matchedLine } from './draftLine';
import type { Pantry } from './pantry';

/** Adds a pasted recipe to a draft. It overwrites nothing: what finds no place becomes a remark. */
export function withPaste(draft: RecipeDraft, pasted: PastedRecipe, pantry: Pantry): RecipeDraft {
  if (draft.lines.length + pasted.lines.length > LIMITS.recipeLines) {
    throw invalid(`A recipe has at most ${LIMITS.recipeLines} lines.`);
  }
  if (draft.steps.length + pasted.steps.length > LIMITS.recipeSteps) {
    throw invalid(`A recipe has at most ${LIMITS.recipeSteps} steps.`);
  }
  const next = {
    ...draft,
    lines: [...draft.lines, ...pasted.lines.map((line) => matchedLine(line, pantry))],
    steps: [...draft.steps, ...pasted.steps.map((text) => ({ text, minutes: null }))],
    remarks: [...draft.remarks],
  };
  const { title, portions, yield: output } = pasted;
  const fresh = draft.lines.length === 0;

  if (title && !draft.name.trim()) next.name = title;
  else if (title && title !== draft.name) next.remarks.push(title);

  if (portions && portions <= LIMITS.portions && fresh && draft.portions === 1) {
    next.portions = portions;
  } else if (portions && portions !== draft.portions) next.remarks.push(`Serves ${portions}`);

  if (output && fresh && !draft.yield_qty) {
    next.yield_qty = output.qty;
    next.yield_unit = output.unit;
  } else if (output) next.remarks.push(`Makes ${output.qty} ${output.unit}`);

  return { ...next, remarks: [...next.remarks, ...pasted.remarks] };
}
