import { z } from 'zod';
import { distinct } from '../collections';
import { exact } from '../numbers/exact';
import { CHEFS_AND_MANAGERS, EVERYONE } from '../roles';
import { WEEKDAYS } from '../schedule/dates';
import type { Calls } from './call';
import {
  decimalBetween,
  figure,
  id,
  idParams,
  listOf,
  name,
  revision,
  wholeNumber,
} from './fields';
import { pageOf, pageQuery } from './paging';

export const TASK_KINDS = ['temperature', 'check'] as const;
export const FREQUENCIES = ['daily', 'per_shift', 'weekly'] as const;
export const MOST_DUE_TIMES = 24;

export const celsius = decimalBetween(-40, 300);
const timeOfDay = z.iso.time({ precision: -1, error: 'Enter a time, such as 08:00' });

const taskFields = z.object({
  name,
  kind: z.enum(TASK_KINDS, 'Choose a kind'),
  frequency: z.enum(FREQUENCIES, 'Choose how often'),
  due_times: listOf(timeOfDay, MOST_DUE_TIMES).transform((times) => distinct(times).sort()),
  weekdays: listOf(wholeNumber(1, 7), WEEKDAYS.length)
    .nullish()
    .transform((days) => distinct<number>(days ?? WEEKDAYS).sort()),
  min_c: celsius.nullable().default(null),
  max_c: celsius.nullable().default(null),
  photo_required: z.boolean().default(false),
  /** A retired task has no more checks. */
  active: z.boolean().default(true),
});

function checkTask(task: z.output<typeof taskFields>, context: z.RefinementCtx): void {
  const fault = (field: keyof typeof task, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  if (task.due_times.length === 0) fault('due_times', 'Enter a time');
  if (task.due_times.length > 1 && task.frequency !== 'per_shift')
    fault('due_times', 'Only a task for each shift has several times');
  if (task.frequency === 'weekly' && task.weekdays.length !== 1)
    fault('weekdays', 'Choose one day');
  else if (task.weekdays.length === 0) fault('weekdays', 'Choose at least one day');
  if (task.min_c && task.max_c && exact(task.min_c).gt(task.max_c))
    fault('max_c', 'Enter no less than the lowest');
}

export const taskInput = taskFields.superRefine(checkTask, {
  when: ({ issues }) => issues.length === 0,
});
export type TaskInput = z.output<typeof taskInput>;

/** What a sign-off is held to. */
export const taskTerms = z.object({
  name: z.string(),
  kind: z.enum(TASK_KINDS),
  min_c: figure.nullable(),
  max_c: figure.nullable(),
  photo_required: z.boolean(),
});
export type TaskTerms = z.output<typeof taskTerms>;

const haccpTask = taskTerms.extend({
  id,
  location_id: id,
  revision: z.number(),
  frequency: z.enum(FREQUENCIES),
  due_times: z.array(z.string()),
  weekdays: z.array(z.number()),
  active: z.boolean(),
});
export type HaccpTask = z.output<typeof haccpTask>;

const saving = { roles: CHEFS_AND_MANAGERS, reply: haccpTask } as const;

export const haccpTaskCalls = {
  listHaccpTasks: {
    summary: "List HACCP tasks, retired ones too, at one or all of the member's locations",
    method: 'GET',
    path: '/haccp-tasks',
    roles: EVERYONE,
    query: pageQuery.extend({ location_id: id.optional() }),
    reply: pageOf(haccpTask),
  },
  createHaccpTask: {
    ...saving,
    summary: 'Add a task. Its checks begin today, with times already past',
    method: 'POST',
    path: '/haccp-tasks',
    body: taskInput.safeExtend({ location_id: id }),
    status: 201,
  },
  updateHaccpTask: {
    ...saving,
    summary: 'Change or retire a task from now on. Past checks stay as they were',
    method: 'PUT',
    path: '/haccp-tasks/:id',
    params: idParams,
    body: taskInput.safeExtend({ revision }),
  },
} as const satisfies Calls;
