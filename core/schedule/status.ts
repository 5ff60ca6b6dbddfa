import type { Check, CheckStatus, HaccpRecord } from '../contract/haccpChecks';
import { MINUTE_MS } from './dates';

/** A check is overdue this long after it was due. */
export const GRACE_MS = 30 * MINUTE_MS;
/** More than sending takes, or than two good clocks differ. */
const NOTABLE_DELAY_MS = 2 * MINUTE_MS;

type Times = Pick<HaccpRecord, 'signed_at' | 'received_at'>;
type Linked = Pick<HaccpRecord, 'id' | 'corrects_id'>;

/** The device's time counts, unless its clock ran ahead: nothing is signed after it arrives. */
function signedBy({ signed_at, received_at }: Times): number {
  return Math.min(Date.parse(signed_at), Date.parse(received_at));
}

/** Signed in time is done, however late it syncs. Signed after it was missed, it stays missed. */
export function statusAt(
  { due_at, missed_at, records }: Pick<Check, 'due_at' | 'missed_at'> & { records: Times[] },
  now: number,
): CheckStatus {
  const deadline = Date.parse(missed_at);
  if (records.some((record) => signedBy(record) < deadline)) return 'done';
  if (now >= deadline) return 'missed';
  return now >= Date.parse(due_at) + GRACE_MS ? 'overdue' : 'due';
}

export function isOpen({ status }: Pick<Check, 'status'>): boolean {
  return status === 'due' || status === 'overdue';
}

/** The sign-offs that no correction has replaced. */
export function standingRecords<R extends Linked>(records: readonly R[]): R[] {
  const corrected = new Set(records.map(({ corrects_id }) => corrects_id));
  return records.filter(({ id }) => !corrected.has(id));
}

/** A check with what follows from its sign-offs and the time. */
export function judge<C extends Omit<Check, 'status' | 'flagged'>>(
  check: C,
  now: number,
): C & Check {
  const flagged = standingRecords(check.records).some(({ in_range }) => !in_range);
  return { ...check, status: statusAt(check, now), flagged };
}

export function timesDiffer({ signed_at, received_at }: Times): boolean {
  return Math.abs(Date.parse(received_at) - Date.parse(signed_at)) >= NOTABLE_DELAY_MS;
}

/** Names a check, and sorts checks by time. */
export function checkKey({ due_at, task_id }: Pick<Check, 'due_at' | 'task_id'>): string {
  return `${due_at} ${task_id}`;
}

export type Tally = Record<CheckStatus | 'flagged' | 'total', number>;

export function tally(checks: readonly Check[]): Tally {
  const counts = { due: 0, overdue: 0, missed: 0, done: 0, flagged: 0, total: checks.length };
  for (const { status, flagged } of checks) {
    counts[status] += 1;
    if (flagged) counts.flagged += 1;
  }
  return counts;
}
