import { DAY_MS } from '@brunoise/core/schedule/dates';
import { enqueue, type Job } from '../jobs/job';
import type { Work } from '../work';
import { Files } from './entities';

/** Long enough for a draft or a phone's queue to come back for its photo. */
const KEPT_MS = 90 * DAY_MS;

export const clearUnusedFile: Job<{ key: string }> = {
  name: 'clear-unused-file',
  async run({ transaction }, { key }) {
    await transaction('write', ({ db }) => db.delete(Files, { key, audience: 'uploader' }));
  },
};

export function clearIfUnused(work: Work, key: string): Promise<void> {
  return enqueue(work, clearUnusedFile, { key }, { afterMs: KEPT_MS });
}
