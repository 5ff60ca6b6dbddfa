import { LIMITS } from '../limits';

export interface NestingFault {
  kind: 'circular' | 'too_deep';
  /** Recipe ids, each containing the next. A circle ends where it began. */
  path: string[];
}

/** The first cycle, or chain of more than 50 recipes, that is reached from `starts`. */
export function findNestingFault(
  starts: Iterable<string>,
  subsOf: (recipeId: string) => readonly string[],
): NestingFault | null {
  const heights = new Map<string, number>();
  const path: string[] = [];

  const visit = (id: string): NestingFault | null => {
    if (path.includes(id)) return { kind: 'circular', path: [...path.slice(path.indexOf(id)), id] };
    if (path.length + (heights.get(id) ?? 1) > LIMITS.nesting) {
      return { kind: 'too_deep', path: [...path, id] };
    }
    if (heights.has(id)) return null;
    path.push(id);
    let below = 0;
    for (const sub of subsOf(id)) {
      const fault = visit(sub);
      if (fault) return fault;
      below = Math.max(below, heights.get(sub) ?? 0);
    }
    path.pop();
    heights.set(id, below + 1);
    return null;
  };

  for (const id of starts) {
    const fault = visit(id);
    if (fault) return fault;
  }
  return null;
}

export function describeNestingFault(fault: NestingFault, nameOf: (id: string) => string): string {
  const names = fault.path.map(nameOf);
  return fault.kind === 'circular'
    ? `This would be a circular recipe: ${names.join(' > ')}.`
    : `Recipes can be nested ${LIMITS.nesting} deep at most, and ${names[0]} would go deeper.`;
}
