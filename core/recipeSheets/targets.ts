import type { BookIngredient } from '../costing/book';
import type { Line } from '../costing/line';
import { name as nameField } from '../contract/fields';
import { nameKey } from '../paste/names';
import { fold } from '../text';
import type { RecipeMeasures } from '../units/convert';
import { isRecipeUnit, STANDARD_UNITS } from '../units/standard';
import type { SheetRow } from './columns';
import { quote, type Findings } from './findings';
import { indexNames, SAME_NAME } from './names';

export type IngredientTarget = BookIngredient & { name: string };
export type RecipeTarget = RecipeMeasures & { id: string; name: string };
/** What a line can name. */
export type Target = IngredientTarget | RecipeTarget;

export function isIngredient(target: Target): target is IngredientTarget {
  return 'base_unit' in target;
}

/** The recipe that a line stands in, with the lines that it had. */
interface Owner {
  id: string;
  before?: { lines: readonly Line[] };
}

/** Those that pass a test, unless none does. */
function prefer(targets: Target[], test: (target: Target) => boolean): Target[] {
  return targets.length > 1 && targets.some(test) ? targets.filter(test) : targets;
}

/** Finds what each line names, and makes an unpriced ingredient of a name that is not known. */
export class Targets {
  readonly made = new Map<string, IngredientTarget & { row: number }>();
  private readonly measured = new Set<Target>();
  private readonly seen = new Map<string, Target[][]>();
  private readonly search: (name: string) => Target[][];
  private readonly findings: Findings;
  private readonly newId: () => string;

  constructor(
    known: { ingredients: readonly IngredientTarget[]; recipes: readonly RecipeTarget[] },
    findings: Findings,
    newId: () => string,
  ) {
    const everything = indexNames<Target>([...known.ingredients, ...known.recipes], SAME_NAME);
    // "Carrot" is the ingredient Carrots, but never a dish of that name.
    const plurals = indexNames(known.ingredients, [nameKey]);
    this.search = (name) => [...everything(name), ...plurals(name)];
    this.findings = findings;
    this.newId = newId;
  }

  /** Null, with a problem, where the row does not settle which of several it means. */
  find(row: SheetRow, name: string, unit: string, owner: Owner): Target | null {
    const kind = row.line_type && fold(row.line_type);
    if (kind && kind !== 'ingredient' && kind !== 'recipe') {
      return this.findings.problem(
        row,
        `Write ingredient or recipe for line_type, not ${quote(kind)}.`,
      );
    }
    const tiers = this.seen.get(name) ?? this.search(name).filter((tier) => tier.length > 0);
    this.seen.set(name, tiers);
    const fits = (target: Target): boolean =>
      !kind || isIngredient(target) === (kind === 'ingredient');
    const isOther = (target: Target): boolean => fits(target) && target.id !== owner.id;

    const closest = tiers.find((tier) => tier.some(isOther)) ?? tiers[0] ?? [];
    let found = prefer(closest.filter(fits), isOther);
    found = prefer(found, (target) => isRecipeUnit(unit) && !isIngredient(target));
    if (found.every(isIngredient)) {
      found = prefer(found, (target) => target.name === name);
      found = prefer(
        found,
        ({ id }) => !!owner.before?.lines.some((line) => line.ingredient_id === id),
      );
    }
    if (found.length > 1) return this.findings.problem(row, describeTwins(name, found));
    if (found[0]) return found[0];
    return kind === 'recipe'
      ? this.findings.problem(row, `There is no recipe called ${quote(name)}.`)
      : this.make(row, name, unit);
  }

  /** A new ingredient is measured as its first line in a standard unit is. */
  private make(row: SheetRow, name: string, unit: string): Target | null {
    const key = nameKey(name) || name;
    let ingredient = this.made.get(key);
    if (!ingredient) {
      const [issue] = nameField.safeParse(name).error?.issues ?? [];
      if (issue) return this.findings.problem(row, `Check the ingredient. ${issue.message}.`);
      const unpriced = { base_unit: 'g', yield_pct: '100', exact_price_per_base: null } as const;
      ingredient = { ...unpriced, id: this.newId(), name, row: row.row };
      this.made.set(key, ingredient);
    }
    const base = STANDARD_UNITS.get(unit)?.base;
    if (base && !this.measured.has(ingredient)) {
      ingredient.base_unit = base;
      this.measured.add(ingredient);
    }
    return ingredient;
  }
}

export function describeTwins(name: string, twins: readonly Target[]): string {
  const ingredients = twins.filter(isIngredient).length;
  if (ingredients > 0 && ingredients < twins.length) {
    return `${quote(name)} is ambiguous: an ingredient and a recipe have that name. Rename one, or write ingredient or recipe in a line_type column.`;
  }
  const kind = ingredients > 0 ? 'ingredients' : 'recipes';
  return `${quote(name)} is ambiguous: ${twins.length} of your ${kind} have that name. Give each its own name first.`;
}
