import type { Effect } from '@brunoise/core/contract/call';
import type { Member } from '@brunoise/core/contract/identity';
import type { EntityManager } from 'typeorm';
import type { Services } from './services';

/** One transaction for one organization, under the database's access rules. */
export interface Work {
  db: EntityManager;
  orgId: string;
  /** Null in a job or an operator's command. */
  member: Member | null;
  effect: Effect;
  now: Date;
  services: Services;
}

export type WorkByMember = Work & { member: Member };

/** Runs as a member, or without one as a job, which sees the whole organization. */
export function runWork<T>(
  services: Services,
  scope: Pick<Work, 'orgId' | 'member' | 'effect'>,
  task: (work: Work) => Promise<T>,
): Promise<T> {
  return services.database.transaction(scope, (db) =>
    task({ ...scope, db, now: services.now(), services }),
  );
}

export type Transact = <T>(effect: Effect, task: (work: Work) => Promise<T>) => Promise<T>;

/** Opens transactions for an organization as a whole, with no member. */
export function transactionsFor(services: Services, orgId: string): Transact {
  return (effect, task) => runWork(services, { orgId, member: null, effect }, task);
}
