import { invalid, notFound, Refusal, validate } from '@brunoise/core/contract/errors';
import {
  DAYS_AHEAD,
  type CheckStatus,
  type HaccpRecord,
  type SignOffInput,
} from '@brunoise/core/contract/haccpChecks';
import type { TaskTerms } from '@brunoise/core/contract/haccpTasks';
import type { Member } from '@brunoise/core/contract/identity';
import { exact } from '@brunoise/core/numbers/exact';
import { addDays, DAY_MS, MINUTE_MS } from '@brunoise/core/schedule/dates';
import { occurrencesOn, type Occurrence } from '@brunoise/core/schedule/occurrences';
import { isInRange, signOffRules } from '@brunoise/core/schedule/signOff';
import { checkKey, statusAt } from '@brunoise/core/schedule/status';
import { dayOf, dayStart } from '../days/locationDay';
import { createTimetable } from '../days/timetable';
import { takeLock } from '../db/sql';
import { attachPhoto } from '../media/service';
import type { Work, WorkByMember } from '../work';
import { HaccpRecords, type StoredRecord, type TaskVersion } from './entities';
import { findVersions } from './tasks';

export type SignedRecord = StoredRecord & HaccpRecord;

/** A phone whose clock is a little fast begins the day before the server does. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

export function termsOf({ name, kind, min_c, max_c, photo_required }: TaskTerms): TaskTerms {
  return { name, kind, min_c, max_c, photo_required };
}

/** A record with the terms that it was signed under. `versions` are its task's, oldest first. */
export function withTerms(record: StoredRecord, versions: TaskVersion[] = []): SignedRecord {
  const version = versions[record.task_revision - 1];
  if (!version) throw new Error(`The task of sign-off ${record.id} is missing.`);
  return Object.assign(termsOf(version), record);
}

async function findRecord(work: Work, id: string): Promise<SignedRecord | null> {
  const record = await work.db.findOneBy(HaccpRecords, { id });
  return record && withTerms(record, await findVersions(work, { id: record.task_id }));
}

function occurrenceAt(versions: TaskVersion[], dueAt: string): Occurrence<TaskVersion> | undefined {
  const latest = versions.at(-1);
  if (!latest) return undefined;
  const date = dayOf(latest, new Date(dueAt));
  const timetable = createTimetable();
  // Under an earlier zone or day's end, the check may have belonged to a neighbouring day.
  for (const shift of [0, -1, 1]) {
    const occurrences = occurrencesOn(versions, addDays(date, shift), timetable);
    const found = occurrences.find(({ due_at }) => due_at === dueAt);
    if (found) return found;
  }
  return undefined;
}

/** The task as the member's phone had it, which may lack the edits of its last days offline. */
function asSeen(versions: TaskVersion[], input: SignOffInput): TaskVersion[] {
  const longestUnseen = Date.parse(input.due_at) - (DAYS_AHEAD + 2) * DAY_MS;
  return versions.filter(
    ({ revision, valid_from }) =>
      Date.parse(valid_from) < longestUnseen ||
      (input.task_revision ? revision <= input.task_revision : valid_from <= input.signed_at),
  );
}

/** The check that is signed off, under the terms that the member saw or that the original had. */
async function findCheck(work: Work, input: SignOffInput): Promise<Occurrence<TaskVersion>> {
  const versions = await findVersions(work, { id: input.task_id });
  if (versions.length === 0) throw notFound('task');

  if (input.corrects_id) {
    const original = await findRecord(work, input.corrects_id);
    if (!original) throw notFound('sign-off');
    const version = versions.find(({ revision }) => revision === original.task_revision);
    if (!version || checkKey(original) !== checkKey(input))
      throw invalid('A correction belongs to the same check as its original.', 'corrects_id');
    return { ...original, version };
  }

  const check =
    occurrenceAt(asSeen(versions, input), input.due_at) ?? occurrenceAt(versions, input.due_at);
  if (!check) throw invalid('That task is not due at that time.', 'due_at');
  if (dayStart(check.version, check.date).getTime() > work.now.getTime() + CLOCK_SLACK_MS)
    throw invalid("That check's day has not begun. Check the date on this device.", 'due_at');
  return check;
}

async function addRecord(work: WorkByMember, input: SignOffInput): Promise<SignedRecord> {
  const { version, date, missed_at } = await findCheck(work, input);
  validate(signOffRules(version), input);
  if (input.photo_key)
    await attachPhoto(work, input.photo_key, { locationId: version.location_id });
  const record: SignedRecord = {
    ...version,
    ...input,
    task_revision: version.revision,
    date,
    missed_at,
    in_range: isInRange(version, input) === true,
    signed_by: work.member.id,
    signed_by_name: work.member.display_name,
    received_at: work.now.toISOString(),
  };
  await work.db.insert(HaccpRecords, record);
  return record;
}

/** Not the photo's key: a phone that lost the reply to its upload sends the photo again. */
const REPEATED = ['signed_at', 'value_bool', 'corrective_note', 'note', 'corrects_id'] as const;

function isReplay(record: SignedRecord, input: SignOffInput, member: Member): boolean {
  return (
    record.signed_by === member.id &&
    checkKey(record) === checkKey(input) &&
    exact(record.value_c ?? 0).equals(input.value_c ?? 0) &&
    REPEATED.every((field) => record[field] === input[field])
  );
}

export async function signOff(
  work: WorkByMember,
  input: SignOffInput,
): Promise<HaccpRecord & { status: CheckStatus }> {
  // A replay can arrive while the first is still being stored.
  await takeLock(work.db, work.orgId + input.id);
  const earlier = await findRecord(work, input.id);
  if (earlier && !isReplay(earlier, input, work.member))
    throw new Refusal(409, 'signed_already', 'A sign-off cannot be changed. Add a correction.');
  const record = earlier ?? (await addRecord(work, input));

  const { location_id, date, task_id, due_at } = record;
  const records = await work.db.findBy(HaccpRecords, { location_id, date, task_id, due_at });
  return { ...record, status: statusAt({ ...record, records }, work.now.getTime()) };
}
