import { setInterval } from 'node:timers/promises';
import type { Services } from '../services';

const BEAT_MS = 2000;
const DEAD_AFTER = '15 seconds';

/**
 * Tells the other servers that these worker pools are alive, and frees the jobs of pools that have
 * gone silent. The queue alone would leave a killed server's jobs locked for four hours.
 */
export async function startHeartbeat(
  { database, log }: Services,
  poolIds: string[],
): Promise<() => Promise<void>> {
  const beat = async (): Promise<void> => {
    await database.owner.query(
      `WITH alive AS (
         INSERT INTO gate.workers SELECT unnest($1::text[]), now()
         ON CONFLICT (id) DO UPDATE SET seen_at = now()
       ), dead AS (
         DELETE FROM gate.workers WHERE id <> ALL ($1) AND seen_at < now() - $2::interval RETURNING id
       )
       SELECT graphile_worker.force_unlock_workers(array_agg(id)) FROM dead HAVING count(*) > 0`,
      [poolIds, DEAD_AFTER],
    );
  };
  await beat();

  const stopping = new AbortController();
  const beating = (async (): Promise<void> => {
    for await (const _ of setInterval(BEAT_MS, null, { signal: stopping.signal })) {
      await beat().catch((error: Error) => log.warn(`Missed a heartbeat: ${error.message}`));
    }
  })();
  return async () => {
    stopping.abort();
    await Promise.allSettled([beating]);
  };
}
