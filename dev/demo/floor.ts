import { randomUUID } from 'node:crypto';
import type { WasteDetails } from '@brunoise/core/contract/waste';
import type { Role } from '@brunoise/core/roles';
import { addDays } from '@brunoise/core/schedule/dates';
import { dayBounds, dayOf } from '@brunoise/server/days/locationDay';
import { createMiseItem } from '@brunoise/server/floor/mise/plan';
import { tickMiseItem } from '@brunoise/server/floor/mise/ticks';
import { freezeCost } from '@brunoise/server/floor/waste/cost';
import { logWaste } from '@brunoise/server/floor/waste/log';
import { transactionsFor } from '@brunoise/server/work';
import type { DemoKitchen } from './kitchen';
import type { ResolvedBook } from './namedBook';

interface Shift {
  /** A label that is a recipe's name is linked to it. */
  prep: [label: string, qty: string, unit: string, assignee?: Role][];
  /** How many items, from the top, are done. */
  ticked: number;
  waste: [name: string, qty: string, unit: WasteDetails['unit'], reason: WasteDetails['reason']][];
}

const YESTERDAY: Shift = {
  prep: [
    ['Veal stock', '16', 'l', 'cook'],
    ['Frites', '9', 'kg', 'cook'],
    ['Vinaigrette', '1', 'l'],
    ['Chocolate mousse', '24', 'portion'],
    ['Dice shallots', '1', 'kg', 'cook'],
    ['Wash salad leaves', '2', 'kg'],
  ],
  ticked: 6,
  waste: [
    ['Sourdough', '450', 'g', 'overproduction'],
    ['Double cream', '500', 'ml', 'spoiled'],
    ['Steak frites', '1', 'portion', 'returned'],
  ],
};

const TODAY: Shift = {
  prep: [
    ['Frites', '9', 'kg', 'cook'],
    ['Dice shallots', '1', 'kg', 'cook'],
    ['Mayonnaise', '2.2', 'kg'],
    ['Red wine sauce', '2.4', 'l', 'cook'],
    ['Crème brûlée', '20', 'portion', 'cook'],
    ['Coq au vin', '24', 'portion', 'chef'],
    ['Fillet sea bass', '12', 'piece', 'chef'],
    ['Pick flat parsley', '4', 'bunch'],
  ],
  ticked: 3,
  waste: [
    ['Salad leaves', '300', 'g', 'spoiled'],
    ['Eggs', '4', 'piece', 'prep_error'],
    ['Potato purée', '800', 'g', 'overproduction'],
  ],
};

async function seedShift(
  kitchen: DemoKitchen,
  book: ResolvedBook,
  date: string,
  shift: Shift,
): Promise<void> {
  const { location, members, services } = kitchen;
  const now = kitchen.daysAgo(0);
  const recipeId = (name: string): string | null =>
    book.recipes.find((recipe) => recipe.name === name)?.id ?? null;

  // Work is spread over the later half of what has passed of the day, so none lies in the future.
  const { start, end } = dayBounds(location, date);
  const passed = Math.min(now.getTime(), end.getTime()) - start.getTime();
  const timeOf = (index: number, count: number): string =>
    new Date(start.getTime() + (passed / 2) * (1 + index / count)).toISOString();

  const itemIds: string[] = [];
  await kitchen.as('chef', now, async (work) => {
    for (const [label, qty, unit, role] of shift.prep) {
      const links = { recipe_id: recipeId(label), assignee_id: role ? members[role].id : null };
      const item = { location_id: location.id, date, label, qty, unit, ...links };
      itemIds.push((await createMiseItem(work, item)).id);
    }
  });

  const entries = shift.waste.map(([name, qty, unit, reason], index) => ({
    id: randomUUID(),
    location_id: location.id,
    recipe_id: recipeId(name),
    ingredient_id: recipeId(name) ? null : book.idOf(name),
    qty,
    unit,
    reason,
    photo_key: null,
    logged_at: timeOf(index + 0.5, shift.waste.length),
  }));
  await kitchen.as('cook', now, async (work) => {
    for (const [index, id] of itemIds.slice(0, shift.ticked).entries()) {
      await tickMiseItem(work, id, { id: randomUUID(), done_at: timeOf(index, shift.ticked) });
    }
    for (const entry of entries) await logWaste(work, entry);
  });

  // No worker may be running yet.
  const transaction = transactionsFor(services, members.cook.org_id);
  for (const { id } of entries) await freezeCost({ transaction }, { id });
}

export async function seedFloor(kitchen: DemoKitchen, book: ResolvedBook): Promise<void> {
  const today = dayOf(kitchen.location, kitchen.daysAgo(0));
  await seedShift(kitchen, book, addDays(today, -1), YESTERDAY);
  await seedShift(kitchen, book, today, TODAY);
}
