import { byId, distinct } from '@brunoise/core/collections';
import type {
  AffectedDish,
  AlertPage,
  AlertQuery,
  PriceAlert,
} from '@brunoise/core/contract/alerts';
import { notFound } from '@brunoise/core/contract/errors';
import { toDecimal } from '@brunoise/core/numbers/exact';
import { listPage, type Listing } from '../../db/paging';
import { oneRow, rows } from '../../db/sql';
import { findIngredients } from '../../ingredients/read';
import { mapInSlices } from '../../slices';
import type { WorkByMember } from '../../work';
import type { AlertRecord } from '../entities';
import { ALERT_ENTRIES, priceOf, type Entry } from './rises';

type Stored = AlertRecord & { seq: string; old_entry: Entry; new_entry: Entry };

const DISHES_PER_PAGE = 30_000;

const LISTED = `price_alerts WHERE org_id = $1
  AND ingredient_id NOT IN (SELECT id FROM ingredients WHERE org_id = $1 AND archived)`;

async function describe(work: WorkByMember, alerts: readonly Stored[]): Promise<PriceAlert[]> {
  const ingredients = byId(
    await findIngredients(
      work,
      alerts.map((alert) => alert.ingredient_id),
    ),
  );
  const onMenu = byId(
    await rows<Pick<AffectedDish, 'name' | 'standing'> & { id: string }>(
      work.db,
      `SELECT id, name, (SELECT standing FROM recipe_costs WHERE recipe_id = r.id)
       FROM unnest($1::uuid[]) AS listed, LATERAL (SELECT * FROM recipes WHERE id = listed LIMIT 1) r
       WHERE type = 'dish' AND NOT archived`,
      [distinct(alerts.flatMap(({ affected }) => affected.map((dish) => dish.recipe_id)))],
    ),
  );
  return mapInSlices(alerts, (alert) => {
    const ingredient = ingredients.get(alert.ingredient_id)!;
    const affected = alert.affected.flatMap((hurt) => {
      const dish = onMenu.get(hurt.recipe_id);
      return dish ? Object.assign(hurt, dish) : [];
    });
    return {
      ...alert,
      ingredient_name: ingredient.name,
      base_unit: ingredient.base_unit,
      old_price: toDecimal(priceOf(alert.old_entry, ingredient).perBase),
      new_price: toDecimal(priceOf(alert.new_entry, ingredient).perBase),
      old_price_on: alert.old_entry.effective_on,
      new_price_on: alert.new_entry.effective_on,
      affected,
      affected_count: affected.length,
      seen: alert.seen_by.includes(work.member.id),
    };
  });
}

function howManyFit(alerts: readonly Pick<Stored, 'affected_count'>[]): number {
  let dishes = 0;
  const fitting = alerts.filter((alert) => (dishes += alert.affected_count) <= DISHES_PER_PAGE);
  return Math.max(1, fitting.length);
}

export async function listAlerts(work: WorkByMember, query: AlertQuery): Promise<AlertPage> {
  const listing = (columns: string): Listing<Stored> => ({
    sql: `SELECT ${columns} FROM ${LISTED} AND NOT ($3 AND $2 = ANY (seen_by))`,
    params: [work.orgId, work.member.id, query.unseen],
    orderBy: ['seq'],
    descending: true,
  });
  const limit = howManyFit((await listPage(work.db, query, listing('seq, affected_count'))).items);
  const page = await listPage(work.db, { ...query, limit }, listing(`*, ${ALERT_ENTRIES}`));
  const { unseen_count } = await oneRow<{ unseen_count: number }>(
    work.db,
    `SELECT count(*)::int AS unseen_count FROM ${LISTED} AND $2 <> ALL (seen_by)`,
    [work.orgId, work.member.id],
  );
  const items = (await describe(work, page.items)).map((alert) => ({
    ...alert,
    affected: alert.affected.slice(0, query.most_affected),
  }));
  return { ...page, items, unseen_count };
}

export async function getAlert(work: WorkByMember, id: string): Promise<PriceAlert> {
  const sql = `SELECT *, ${ALERT_ENTRIES} FROM price_alerts WHERE id = $1`;
  const [alert] = await describe(work, await rows<Stored>(work.db, sql, [id]));
  if (!alert) throw notFound('alert');
  return alert;
}
