import type { Services } from '../services';
import type { Transact, Work } from '../work';

export interface JobRun {
  services: Services;
  orgId: string;
  /** 1 on the first try. */
  attempt: number;
  /** Aborts when the server is shutting down. */
  signal: AbortSignal;
  /** A transaction scoped to the job's organization. Slow work belongs outside it. */
  transaction: Transact;
}

/** A job that throws is tried again, ever later. It may run twice, so a second run must be harmless. */
export interface Job<Payload> {
  name: string;
  /** Takes long and needs much memory, so a server runs one such job at a time, beside the rest. */
  heavy?: boolean;
  run(run: JobRun, payload: Payload): Promise<void>;
}

export interface Timing {
  /** A wait and not a time, since the queue goes by the database's clock. */
  afterMs?: number;
  /** Replaces the organization's waiting job of the same name and key. */
  key?: string;
}

/** Queues a job. It commits, or is rolled back, with the transaction. */
export async function enqueue<Payload>(
  work: Work,
  job: Job<Payload>,
  payload: Payload,
  { afterMs = 0, key }: Timing = {},
): Promise<void> {
  await work.db.query(
    `SELECT gate.add_job($1, $2, clock_timestamp() + $3 * interval '1 millisecond', $4)`,
    [job.name, JSON.stringify(payload), afterMs, key ?? null],
  );
}
