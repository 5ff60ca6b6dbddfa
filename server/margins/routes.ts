import type { marginCalls } from '@brunoise/core/contract/margins';
import type { Handlers } from '../http/handlers';
import { getAlert, listAlerts } from './alerts/read';
import { markSeen } from './alerts/seen';

export const marginRoutes: Handlers<typeof marginCalls> = {
  listPriceAlerts: (work, { query }) => listAlerts(work, query),
  getPriceAlert: (work, { params }) => getAlert(work, params.id),
  async markAlertSeen(work, { params, body }) {
    await markSeen(work, params.id, body);
    return {};
  },
  async markAlertsSeen(work, { body }) {
    await markSeen(work, body.latest_id, { seen: true, andEarlier: true });
    return {};
  },
};
