import { Refusal } from '@brunoise/core/contract/errors';
import { Mutex } from 'async-mutex';

const MOST_WAITING = 500;

/**
 * Lines up an organization's costing writes in memory. Waiting at the database's lock would hold
 * a pooled connection each, and starve the other organizations.
 */
export function createTurns(): <T>(orgId: string, task: () => Promise<T>) => Promise<T> {
  const lines = new Map<string, { mutex: Mutex; waiting: number }>();
  return async (orgId, task) => {
    const line = lines.get(orgId) ?? { mutex: new Mutex(), waiting: 0 };
    if (line.waiting >= MOST_WAITING) {
      throw new Refusal(429, 'busy', 'Many changes are being saved. Try again in a moment.');
    }
    lines.set(orgId, line);
    line.waiting += 1;
    try {
      return await line.mutex.runExclusive(task);
    } finally {
      line.waiting -= 1;
      if (line.waiting === 0) lines.delete(orgId);
    }
  };
}
