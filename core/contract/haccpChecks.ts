import { z } from 'zod';
import { EVERYONE as roles } from '../roles';
import { daysBetween } from '../schedule/dates';
import type { Calls } from './call';
import { day, figure, id, instant, revision, text } from './fields';
import { celsius, taskTerms } from './haccpTasks';
import { pageOf, pageQuery } from './paging';
import { csvQuery } from './recipeSheets';

const LONGEST_PERIOD_DAYS = 366;
/** How far ahead a phone is given its checks, and so how long it can sign them off offline. */
export const DAYS_AHEAD = 7;

const note = text(2000)
  .nullish()
  .transform((value) => value || null);

/** What the member found, and what they did about it. */
export const finding = z.object({
  value_c: celsius.nullable().default(null),
  value_bool: z.boolean().nullable().default(null),
  corrective_note: note,
  note,
});
export type Finding = z.output<typeof finding>;

const utcInstant = instant.transform((value) => new Date(value).toISOString());

export const signOffInput = finding.extend({
  id,
  task_id: id,
  due_at: utcInstant,
  /** By the device's clock. */
  signed_at: utcInstant,
  photo_key: id.nullable().default(null),
  corrects_id: id.nullable().default(null),
  /** The task as the member saw it. By default, as it stood at `signed_at`. */
  task_revision: revision.optional(),
});
export type SignOffInput = z.output<typeof signOffInput>;

const checkFields = { ...taskTerms.shape, task_id: id, task_revision: z.number(), due_at: instant };

/** A sign-off, with the name and limits that it was signed under. */
const haccpRecord = z.object({
  id,
  ...checkFields,
  value_c: figure.nullable(),
  value_bool: z.boolean().nullable(),
  in_range: z.boolean(),
  corrective_note: z.string().nullable(),
  note: z.string().nullable(),
  photo_key: id.nullable(),
  corrects_id: id.nullable(),
  signed_by: id,
  signed_by_name: z.string(),
  signed_at: instant,
  received_at: instant,
});
export type HaccpRecord = z.output<typeof haccpRecord>;

const status = z.enum(['due', 'overdue', 'missed', 'done']);
export type CheckStatus = z.output<typeof status>;

/** One time that a task is due. */
export const check = z.object({
  ...checkFields,
  /** The location's day. */
  date: day,
  missed_at: instant,
  status,
  /** A sign-off that has not been corrected is out of range, or a no. */
  flagged: z.boolean(),
  records: z.array(haccpRecord),
});
export type Check = z.output<typeof check>;

export interface Period {
  from: string;
  to: string;
}

function checkPeriod({ from, to }: Partial<Period>, context: z.RefinementCtx): void {
  const fault = (message: string): void =>
    context.addIssue({ code: 'custom', path: ['to'], message });
  if ((from === undefined) !== (to === undefined)) fault('Send both from and to');
  const days = from && to ? daysBetween(from, to) : 0;
  if (days < 0) fault('End on or after the first day');
  if (days >= LONGEST_PERIOD_DAYS) fault('Choose a year at most');
}

export const period = z.object({ from: day, to: day }).superRefine(checkPeriod);

const listing = { method: 'GET', roles, reply: pageOf(check) } as const;
const atLocation = pageQuery.extend({ location_id: id });

export const haccpCheckCalls = {
  listChecks: {
    ...listing,
    summary: "List the checks of a day, today's by default, or of a period, with their sign-offs",
    path: '/haccp-records',
    query: atLocation
      .extend({ date: day.optional(), from: day.optional(), to: day.optional() })
      .superRefine(checkPeriod),
  },
  listCurrentChecks: {
    ...listing,
    summary: 'List the checks from yesterday to a week ahead, for a phone to keep',
    path: '/haccp-records/current',
    query: atLocation,
  },
  exportChecks: {
    summary: "Download a period's checks as CSV, with missed ones and corrections",
    method: 'GET',
    path: '/haccp-records/export',
    roles,
    query: period.safeExtend({ location_id: id, ...csvQuery.shape }),
    reply: 'download',
  },
  signOffCheck: {
    summary: 'Sign off a check, or correct a sign-off. Sending it again changes nothing',
    method: 'POST',
    path: '/haccp-records',
    roles,
    body: signOffInput,
    reply: haccpRecord.extend({ status }),
    status: 201,
  },
} as const satisfies Calls;
