import { randomUUID } from 'node:crypto';
import { signOffInput, type Check, type Finding } from '@brunoise/core/contract/haccpChecks';
import { taskInput } from '@brunoise/core/contract/haccpTasks';
import { daysBetween, MINUTE_MS } from '@brunoise/core/schedule/dates';
import { dayOf } from '@brunoise/server/days/locationDay';
import { checksByDay } from '@brunoise/server/haccp/checks';
import { signOff } from '@brunoise/server/haccp/records';
import { createTask } from '@brunoise/server/haccp/tasks';
import type { z } from 'zod';
import type { DemoKitchen } from './kitchen';

interface DemoTask extends z.input<typeof taskInput> {
  /** The readings wander around this. */
  usual?: number;
  /** What went differently, by how many days ago. */
  events?: Record<number, 'missed' | 'mistyped' | Partial<Finding>>;
}

const temperature = { kind: 'temperature', frequency: 'daily' } as const;
const yesOrNo = { kind: 'check', frequency: 'daily' } as const;

const TASKS: DemoTask[] = [
  {
    ...temperature,
    name: 'Walk-in fridge',
    frequency: 'per_shift',
    due_times: ['08:00', '17:00'],
    min_c: '0',
    max_c: '7',
    usual: 3.6,
  },
  {
    ...temperature,
    name: 'Fish drawer',
    due_times: ['08:15'],
    min_c: '0',
    max_c: '2',
    usual: 1.1,
    events: {
      2: {
        value_c: '4.5',
        corrective_note: 'Drawer was ajar. Fish probed at 1.8 °C and iced again.',
      },
    },
  },
  {
    ...temperature,
    name: 'Freezer',
    due_times: ['08:30'],
    max_c: '-18',
    usual: -20.4,
    events: { 3: 'mistyped' },
  },
  {
    ...yesOrNo,
    name: 'Deliveries cold and undamaged',
    due_times: ['10:00'],
    events: {
      5: { value_bool: false, corrective_note: 'One tub of cream was split. Sent it back.' },
    },
  },
  { ...temperature, name: 'Hot holding', due_times: ['19:00'], min_c: '63', usual: 71 },
  { ...yesOrNo, name: 'Closing clean', due_times: ['23:00'], events: { 4: 'missed' } },
  {
    ...yesOrNo,
    name: 'Probe calibrated',
    frequency: 'weekly',
    weekdays: [2],
    due_times: ['15:00'],
  },
];

/** Added today, so that its history needs no photos. */
const WITH_PHOTO: DemoTask = {
  ...yesOrNo,
  name: 'Containers labelled and dated',
  due_times: ['22:00'],
  photo_required: true,
};

const HISTORY_DAYS = 7;
/** Today's latest checks are left for whoever tries the demo. */
const LEFT_OPEN_MS = 150 * MINUTE_MS;

function usualFinding({ usual }: DemoTask, turn: number): Partial<Finding> {
  if (usual === undefined) return { value_bool: true };
  return { value_c: (usual + 0.7 * Math.sin(turn * turn)).toFixed(1) };
}

export async function seedChecks({ as, daysAgo, location, members }: DemoKitchen): Promise<void> {
  const addTasks = (when: Date, tasks: DemoTask[]): Promise<void> =>
    as('chef', when, async (work) => {
      for (const task of tasks)
        await createTask(work, { ...taskInput.parse(task), location_id: location.id });
    });
  const [start, now] = [daysAgo(HISTORY_DAYS), daysAgo(0)];
  await addTasks(start, TASKS);

  await as('cook', now, async (work) => {
    const period = { from: dayOf(location, start), to: dayOf(location, now) };
    const sign = (check: Check, minutes: number, details: object): ReturnType<typeof signOff> => {
      const at = new Date(Date.parse(check.due_at) + minutes * MINUTE_MS);
      const input = { ...check, ...details, id: randomUUID(), signed_at: at.toISOString() };
      return signOff({ ...work, now: at, member: members.cook }, signOffInput.parse(input));
    };

    let turn = 0;
    for await (const checks of checksByDay(work, location.id, period)) {
      for (const check of checks) {
        const task = TASKS.find(({ name }) => name === check.name)!;
        const event = task.events?.[daysBetween(check.date, period.to)];
        const recent = Date.parse(check.due_at) > now.getTime() - LEFT_OPEN_MS;
        if (event === 'missed' || (recent && check.date === period.to)) continue;
        turn += 1;
        const usual = usualFinding(task, turn);
        if (event === 'mistyped') {
          const { id } = await sign(check, 4, { value_c: '-29' });
          await sign(check, 6, { ...usual, corrects_id: id, note: 'Mistyped the reading.' });
        } else {
          await sign(check, (turn * 7) % 23, { ...usual, ...event });
        }
      }
    }
  });
  await addTasks(now, [WITH_PHOTO]);
}
