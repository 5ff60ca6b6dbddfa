import { randomUUID } from 'node:crypto';
import { distinct } from '@brunoise/core/collections';
import { Book } from '@brunoise/core/costing/book';
import { settleTicks } from '@brunoise/core/floor/ticks';
import { RECENT_ITEMS, toFloorItem, wasteCost } from '@brunoise/core/floor/waste';
import { toDecimalOrNull, toRatio } from '@brunoise/core/numbers/exact';
import { costedBook } from './costing';
import { onePage, Table, today } from './tables';

function fakeMise({ identity: { member } }) {
  const items = new Table();
  const read = (item) => ({
    ...item,
    ...settleTicks(item.ticks, item.cancelled),
    assignee_name: item.assignee_id && member.display_name,
  });
  const on = (date = today()) =>
    items
      .all()
      .filter((item) => item.date === date)
      .sort((a, b) => a.position - b.position)
      .map(read);
  const add = (item) =>
    read(
      items.put({ origin: randomUUID(), ...item, position: items.size, ticks: [], cancelled: [] }),
    );
  const extend = ({ id }, list, more) =>
    read(items.put({ id, [list]: [...items.need(id)[list], ...more] }));

  return {
    listMiseItems: ({ query }) => onePage(on(query.date)),
    createMiseItem: ({ body }) => add(body),
    updateMiseItem: ({ params, body }) => read(items.put({ ...items.need(params.id), ...body })),
    deleteMiseItem: ({ params }) =>
      items.delete(items.need(params.id).id) && { ...params, archived: false },
    orderMiseItems({ body }) {
      body.ids.forEach((id, position) => items.put({ id, position }));
      return onePage(on(body.date));
    },
    copyMiseItems({ body: { from, to } }) {
      const missing = on(from).filter(
        ({ origin }) => !on(to).some((item) => item.origin === origin),
      );
      missing.forEach(({ id: _, ...item }) => add({ ...item, date: to }));
      return { ...onePage(on(to)), copied: missing.length };
    },
    tickMiseItem: ({ params, body }) =>
      extend(params, 'ticks', [{ ...body, done_by: member.id, done_by_name: member.display_name }]),
    untickMiseItem: ({ params, body }) => extend(params, 'cancelled', body.tick_ids),
    listColleagues: () => onePage([{ id: member.id, name: member.display_name }]),
  };
}

function fakeWaste(tables, itemOf) {
  const { member } = tables.identity;
  const entries = new Table();
  const latestFirst = () => entries.all().reverse();
  const wasted = (entry) => itemOf(entry.ingredient_id ?? entry.recipe_id);
  const read = ({ frozen, ...entry }) =>
    member.role === 'manager'
      ? { ...entry, cost: toDecimalOrNull(frozen), exact_cost: frozen && toRatio(frozen) }
      : entry;
  const log = (body) =>
    entries.put({
      ...body,
      name: wasted(body).name,
      logged_by: member.id,
      logged_by_name: member.display_name,
      frozen: wasteCost(new Book(costedBook(tables)), body),
    });

  return {
    listWaste: ({ query: { date = today() } }) =>
      onePage(
        latestFirst()
          .filter((entry) => entry.logged_at.startsWith(date))
          .map(read),
      ),
    logWaste: ({ body }) => read(entries.get(body.id) ?? log(body)),
    deleteWaste: ({ params }) =>
      entries.delete(entries.need(params.id).id) && { ...params, archived: false },
    getRecentWaste: () => ({
      recent: distinct(latestFirst().map(wasted)).slice(0, RECENT_ITEMS).map(toFloorItem),
    }),
  };
}

function fakeCooking({ ingredients, recipes }, itemOf) {
  const live = (table) => table.all().filter((row) => !row.archived);
  const named = (recipe) => ({
    ...recipe,
    lines: recipe.lines.map((line) => ({
      ...line,
      name: itemOf(line.ingredient_id ?? line.sub_recipe_id).name,
    })),
  });
  const under = (recipe) =>
    recipe.lines
      .flatMap((line) => recipes.get(line.sub_recipe_id) ?? [])
      .flatMap((sub) => [sub, ...under(sub)]);

  return {
    listFloorRecipes: () => onePage(live(recipes).map(toFloorItem)),
    listFloorIngredients: () => onePage(live(ingredients).map(toFloorItem)),
    getCooking({ params }) {
      const recipe = recipes.need(params.id);
      return { ...named(recipe), sub_recipes: distinct(under(recipe)).map(named) };
    },
    getCookingBook: () => ({ recipes: live(recipes).map(named) }),
  };
}

export function fakeFloor(tables) {
  const itemOf = (id) => tables.ingredients.get(id) ?? tables.recipes.need(id);
  return { ...fakeMise(tables), ...fakeWaste(tables, itemOf), ...fakeCooking(tables, itemOf) };
}
