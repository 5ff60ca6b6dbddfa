import { setInterval } from 'node:timers/promises';
import type { Services } from '../services';

const BEAT_MS = 2000;
const SILENCE = '15 seconds';

/**
 * Tells the other servers which worker pools are running a job, and frees the jobs that are held by
 * a pool that has gone silent: its server was killed, or lost the database as the job began or
 * ended. The queue alone would leave those locked for four hours.
 */
export function startHeartbeat(
  { database, log }: Services,
  busyPools: () => string[],
): () => Promise<void> {
  const beat = async (): Promise<void> => {
    await database.owner.query(
      `WITH busy AS (
         INSERT INTO gate.workers SELECT unnest($1::text[]), now()
         ON CONFLICT (id) DO UPDATE SET seen_at = now()
       ), forgotten AS (
         DELETE FROM gate.workers WHERE id <> ALL ($1) AND seen_at < now() - interval '1 day'
       )
       SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
       WHERE locked_at < now() - $2::interval AND locked_by <> ALL ($1)
         AND locked_by NOT IN (SELECT id FROM gate.workers WHERE seen_at >= now() - $2::interval)
       HAVING count(*) > 0`,
      [busyPools(), SILENCE],
    );
  };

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
