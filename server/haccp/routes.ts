import type { haccpCalls } from '@brunoise/core/contract/haccp';
import { calendarOf } from '../days/calendar';
import type { Handlers } from '../http/handlers';
import { workplace } from '../organizations/identity';

export const haccpRoutes: Handlers<typeof haccpCalls> = {
  getCalendar: async (work, { params }) => calendarOf(work, await workplace(work, params.id)),
};
