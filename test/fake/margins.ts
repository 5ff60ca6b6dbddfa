import { Book } from '@brunoise/core/costing/book';
import { earningsOf, savedCost } from '@brunoise/core/costing/earnings';
import { explainChange } from '@brunoise/core/margins/causes';
import { findFixes } from '@brunoise/core/margins/fixes';
import { portionCost } from '@brunoise/core/margins/history';
import { describeUse, headroomOf, priceLimit, sortUses } from '@brunoise/core/margins/impact';
import { gapsIn, sortGaps } from '@brunoise/core/margins/menu';
import { isOnMenu, Reach } from '@brunoise/core/margins/reach';
import { standingOf, STANDINGS } from '@brunoise/core/margins/standing';
import { compareDish, sortTried, withTrial } from '@brunoise/core/margins/whatIf';
import { latestQuotes } from '@brunoise/core/prices/ledger';
import { atOnce } from '../support/steps';
import { costedBook, ledgerOf } from './costing';
import { now, onePage, Table, today } from './tables';

/** The fake keeps no past: costs have always been as they are, and a test puts in its own alerts. */
export function fakeMargins(tables) {
  const alerts = (tables.alerts = new Table());
  const book = () => new Book(costedBook(tables));
  const reach = () => Reach.of(costedBook(tables));
  const quotes = () =>
    [...tables.ingredients.keys()]
      .flatMap((id) => latestQuotes(ledgerOf(tables, id)))
      .filter((quote) => quote.supplier_id)
      .map((quote) => ({ ...quote, supplier_name: tables.suppliers.need(quote.supplier_id).name }));

  return {
    listPriceAlerts({ query }) {
      const unseen = alerts.all().filter(({ seen }) => !seen);
      return {
        ...onePage((query.unseen ? unseen : alerts.all()).reverse()),
        unseen_count: unseen.length,
      };
    },
    getPriceAlert: ({ params }) => alerts.need(params.id),
    markAlertSeen: ({ params, body }) => alerts.put({ ...params, ...body }),
    markAlertsSeen() {
      for (const id of alerts.keys()) alerts.put({ id, seen: true });
      return {};
    },

    getCostChange: ({ params }) => ({
      since: now(),
      ...atOnce(explainChange(params.id, book(), book())),
    }),
    getCostHistory: ({ params }) => ({
      points: [{ day: today(), ...portionCost(book(), params.id) }],
    }),
    getFixes: ({ params }) => atOnce(findFixes(book().recipes.get(params.id), book(), quotes())),

    getPriceLimit({ params: { id } }) {
      const reached = reach();
      const headrooms = [...reached.usage(id)].map((use) => headroomOf(reached, use));
      return priceLimit(book().ingredients.get(id), headrooms);
    },
    getIngredientUses({ params: { id } }) {
      const ingredient = book().ingredients.get(id);
      return {
        recipes: sortUses([...reach().usage(id)].flatMap((use) => describeUse(ingredient, use))),
      };
    },
    tryPrices({ body: { prices } }) {
      const { ingredients, recipes } = costedBook(tables);
      const tried = prices.map((trial) =>
        withTrial(book().ingredients.get(trial.ingredient_id), trial),
      );
      const changed = new Book({ recipes, ingredients: [...ingredients, ...tried] });
      const before = reach();
      const after = before.at(before.recipes.map((recipe) => [recipe, changed.costOf(recipe.id)]));
      const dishes = new Set(tried.flatMap(({ id }) => before.dishesUsing(id)));
      return { dishes: sortTried([...dishes].map((dish) => compareDish(dish, before, after))) };
    },

    getMenuSummary() {
      const { recipes } = costedBook(tables);
      const dishes = Object.fromEntries(STANDINGS.map((standing) => [standing, 0]));
      for (const dish of recipes.filter(isOnMenu))
        dishes[standingOf(earningsOf(dish, savedCost(dish)))] += 1;
      return { has_recipes: recipes.length > 0, dishes };
    },
    getMenuGaps: () => ({ gaps: sortGaps([...gapsIn(book())]), old_prices: [] }),
  };
}
