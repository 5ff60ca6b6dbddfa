import { notFound } from '@brunoise/core/contract/errors';
import { rows } from '../../db/sql';
import type { WorkByMember } from '../../work';

interface Mark {
  seen: boolean;
  /** Also every earlier alert. Later ones may not have reached the member's screen yet. */
  andEarlier?: boolean;
}

export async function markSeen(
  { db, member }: WorkByMember,
  id: string,
  { seen, andEarlier }: Mark,
): Promise<void> {
  const [alert] = await rows<{ seq: string }>(db, 'SELECT seq FROM price_alerts WHERE id = $1', [
    id,
  ]);
  if (!alert) throw notFound('alert');
  await db.query(
    `UPDATE price_alerts
     SET seen_by = CASE WHEN $2 THEN seen_by || $1::uuid ELSE array_remove(seen_by, $1) END
     WHERE id = ANY (ARRAY(
       SELECT id FROM price_alerts WHERE seq BETWEEN $3 AND $4 AND ($1 = ANY (seen_by)) <> $2
       ORDER BY seq FOR UPDATE
     ))`,
    [member.id, seen, andEarlier ? 0 : alert.seq, alert.seq],
  );
}
