import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';

const SIGN_IN_CALLS = { points: 60, duration: 60 };
const MEMBER_CALLS = { points: 20_000, duration: 60 };
const CALLS_PER_BOOKING = 50;

/** Each counts one call. Past its limit it rejects with a `RateLimiterRes`. */
export interface RateLimits {
  byAddress(ip: string): Promise<unknown>;
  byMember(id: string): Promise<unknown>;
}

/** The counts are kept in PostgreSQL, so they hold across servers and restarts. */
export function createRateLimits({ owner }: Database): RateLimits {
  const store = {
    storeClient: owner,
    storeType: 'typeorm',
    schemaName: 'gate',
    tableName: 'rate_limits',
    tableCreated: true,
  };
  const addresses = new RateLimiterPostgres({ ...store, ...SIGN_IN_CALLS, keyPrefix: 'ip' });
  const members = new RateLimiterPostgres({ ...store, ...MEMBER_CALLS, keyPrefix: 'member' });
  const membersHere = new RateLimiterMemory(MEMBER_CALLS);

  return {
    byAddress: (ip) => addresses.consume(ip),
    // Counted here and booked in batches, so that most requests cost no query.
    async byMember(id) {
      const { consumedPoints } = await membersHere.consume(id);
      if (consumedPoints % CALLS_PER_BOOKING !== 0) return;
      await members.consume(id, CALLS_PER_BOOKING).catch(async (reason: unknown) => {
        if (reason instanceof RateLimiterRes) await membersHere.block(id, secondsToWait(reason));
        throw reason;
      });
    },
  };
}

export function secondsToWait({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / 1000));
}
