import { Refusal } from '@brunoise/core/contract/errors';
import type { Colleague, MiseItem } from '@brunoise/core/contract/mise';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import { settleTicks, type TickState } from '@brunoise/core/floor/ticks';
import { listPage, mapPage } from '../../db/paging';
import { rows } from '../../db/sql';
import type { Work } from '../../work';
import { dayOf } from '../../days/locationDay';
import { workplace } from '../../organizations/identity';

type Stored = Omit<MiseItem, keyof TickState> & Pick<MiseItem, 'ticks'>;

const ITEMS = `
  SELECT i.*,
    (SELECT display_name FROM members WHERE id = i.assignee_id) AS assignee_name,
    to_json(ARRAY(
      SELECT json_build_object(
        'id', t.id, 'done_at', t.done_at, 'done_by', t.done_by,
        'done_by_name', (SELECT display_name FROM members WHERE id = t.done_by)
      )
      FROM mise_ticks t
      WHERE t.item_id = i.id AND t.id <> ALL (ARRAY(SELECT tick_id FROM mise_unticks WHERE item_id = i.id))
    )) AS ticks
  FROM mise_items i`;

function settled(item: Stored): MiseItem {
  const ticks = item.ticks.map((tick) => ({
    ...tick,
    done_at: new Date(tick.done_at).toISOString(),
  }));
  return { ...item, ...settleTicks(ticks) };
}

export async function listMiseItems(
  work: Work,
  query: PageQuery & { location_id: string; date?: string },
): Promise<Page<MiseItem>> {
  const location = await workplace(work, query.location_id);
  const page = await listPage<Stored>(work.db, query, {
    sql: `${ITEMS} WHERE i.location_id = $1 AND i.date = $2`,
    params: [location.id, query.date ?? dayOf(location, work.now)],
    orderBy: ['position', 'id'],
  });
  return mapPage(page, settled);
}

export async function getMiseItem(work: Work, id: string): Promise<MiseItem> {
  const [item] = await rows<Stored>(work.db, `${ITEMS} WHERE i.id = $1`, [id]);
  if (!item) throw new Refusal(404, 'not_found', 'That item is not on the list any more.');
  return settled(item);
}

export async function listColleagues(
  work: Work,
  query: PageQuery & { location_id: string },
): Promise<Page<Colleague>> {
  await workplace(work, query.location_id);
  return listPage<Colleague>(work.db, query, {
    sql: `SELECT id, display_name AS name FROM members
          WHERE org_id = $1 AND active AND $2 = ANY (location_ids)`,
    params: [work.orgId, query.location_id],
    orderBy: ['name', 'id'],
  });
}
