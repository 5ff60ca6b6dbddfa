import type { DeviceToken } from '@brunoise/core/contract/haccp';
import type { Check, HaccpRecord } from '@brunoise/core/contract/haccpChecks';
import type { HaccpTask, TaskTerms } from '@brunoise/core/contract/haccpTasks';
import type { DayRule } from '../days/locationDay';
import { column, table } from '../db/columns';

/** One revision of a task, with the location's clock as it was then. */
export interface TaskVersion extends HaccpTask, DayRule {
  org_id: string;
  valid_from: string;
}

export const TaskVersions = table<TaskVersion>('haccp_tasks', {
  id: column.key,
  revision: { ...column.integer, primary: true },
  org_id: column.uuid,
  location_id: column.uuid,
  valid_from: column.instant,
  timezone: column.text,
  day_end_hour: column.integer,
  name: column.text,
  kind: column.text,
  frequency: column.text,
  due_times: { ...column.text, array: true },
  weekdays: { ...column.integer, array: true },
  min_c: column.decimal,
  max_c: column.decimal,
  photo_required: column.boolean,
  active: column.boolean,
});

export interface StoredRecord
  extends Omit<HaccpRecord, keyof TaskTerms>, Pick<Check, 'date' | 'missed_at'> {
  org_id: string;
  location_id: string;
}

export const HaccpRecords = table<StoredRecord>('haccp_records', {
  id: column.key,
  org_id: column.uuid,
  location_id: column.uuid,
  task_id: column.uuid,
  task_revision: column.integer,
  date: column.date,
  due_at: column.instant,
  missed_at: column.instant,
  value_c: column.decimal,
  value_bool: column.boolean,
  in_range: column.boolean,
  corrective_note: column.text,
  note: column.text,
  photo_key: column.uuid,
  corrects_id: column.uuid,
  signed_by: column.uuid,
  signed_by_name: column.text,
  signed_at: column.instant,
  received_at: column.instant,
});

export const DeviceTokens = table<
  DeviceToken & { session_id: string; org_id: string; member_id: string }
>('device_tokens', {
  session_id: column.key,
  org_id: column.uuid,
  member_id: column.uuid,
  token: column.text,
  platform: column.text,
});
