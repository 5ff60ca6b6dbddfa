import type { marginCalls } from '@brunoise/core/contract/margins';
import type { Handlers } from '../http/handlers';
import { getAlert, listAlerts } from './alerts/read';
import { markSeen } from './alerts/seen';
import { getFixes, getSuggestedPrice, undoMenuPrice } from './fixes';
import { getIngredientUses, getPriceLimit, tryPrices } from './impact';
import { findGaps, findOldPrices, summarizeMenu } from './menu';
import { getCostChange, getCostHistory } from './story';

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

  getCostChange: (work, { params }) => getCostChange(work, params.id),
  getCostHistory: async (work, { params }) => ({ points: await getCostHistory(work, params.id) }),
  getSuggestedPrice: async (work, { params, query }) => ({
    selling_price: await getSuggestedPrice(work, params.id, query.step),
  }),
  getFixes: (work, { params }) => getFixes(work, params.id),
  undoMenuPrice: (work, { params, body }) => undoMenuPrice(work, params.id, body.revision),

  getPriceLimit: (work, { params }) => getPriceLimit(work, params.id),
  getIngredientUses: async (work, { params }) => ({
    recipes: await getIngredientUses(work, params.id),
  }),
  tryPrices: async (work, { body }) => ({ dishes: await tryPrices(work, body.prices) }),

  getMenuSummary: summarizeMenu,
  getMenuGaps: async (work) => ({
    gaps: await findGaps(work),
    old_prices: await findOldPrices(work),
  }),
};
