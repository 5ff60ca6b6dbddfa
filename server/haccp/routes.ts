import type { haccpCalls } from '@brunoise/core/contract/haccp';
import { DAYS_AHEAD } from '@brunoise/core/contract/haccpChecks';
import { addDays } from '@brunoise/core/schedule/dates';
import { calendarOf } from '../days/calendar';
import { dayOf } from '../days/locationDay';
import type { Handlers } from '../http/handlers';
import { workplace } from '../organizations/identity';
import { listChecks } from './checks';
import { DeviceTokens } from './entities';
import { exportChecks } from './export';
import { signOff } from './records';
import { createTask, listTasks, updateTask } from './tasks';

export const haccpRoutes: Handlers<typeof haccpCalls> = {
  getCalendar: async (work, { params }) => calendarOf(work, await workplace(work, params.id)),

  listHaccpTasks: (work, { query }) => listTasks(work, query),
  createHaccpTask: (work, { body }) => createTask(work, body),
  updateHaccpTask: (work, { params, body }) => updateTask(work, params.id, body),

  async listChecks(work, { query }) {
    const location = await workplace(work, query.location_id);
    const { date = dayOf(location, work.now), from = date, to = date } = query;
    return listChecks(work, location.id, { from, to }, query);
  },
  async listCurrentChecks(work, { query }) {
    const location = await workplace(work, query.location_id);
    const today = dayOf(location, work.now);
    const period = { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) };
    return listChecks(work, location.id, period, query);
  },
  exportChecks: async (work, { query }) =>
    exportChecks(work, await workplace(work, query.location_id), query, query.decimal_mark),
  signOffCheck: (work, { body }) => signOff(work, body),

  async saveDeviceToken({ db, orgId, member, sessionId }, { body }) {
    const device = { ...body, session_id: sessionId, org_id: orgId, member_id: member.id };
    await db.upsert(DeviceTokens, device, ['session_id']);
    return body;
  },
};
