import type { cookingCalls } from '@brunoise/core/contract/cooking';
import type { miseCalls } from '@brunoise/core/contract/mise';
import type { wasteCalls } from '@brunoise/core/contract/waste';
import type { Handlers } from '../http/handlers';
import { getCookingBook } from './cooking/book';
import { listFloorIngredients, listFloorRecipes } from './cooking/items';
import { getCooking } from './cooking/read';
import {
  copyMiseItems,
  createMiseItem,
  deleteMiseItem,
  orderMiseItems,
  updateMiseItem,
} from './mise/plan';
import { listColleagues, listMiseItems } from './mise/read';
import { tickMiseItem, untickMiseItem } from './mise/ticks';
import { deleteWaste, logWaste } from './waste/log';
import { listWaste, recentWaste } from './waste/read';

export const floorRoutes: Handlers<typeof miseCalls & typeof wasteCalls & typeof cookingCalls> = {
  listMiseItems: (work, { query }) => listMiseItems(work, query),
  createMiseItem: (work, { body }) => createMiseItem(work, body),
  updateMiseItem: (work, { params, body }) => updateMiseItem(work, params.id, body),
  deleteMiseItem: (work, { params }) => deleteMiseItem(work, params.id),
  orderMiseItems: (work, { body: { ids, ...list } }) => orderMiseItems(work, list, ids),
  copyMiseItems: (work, { body }) => copyMiseItems(work, body),
  tickMiseItem: (work, { params, body }) => tickMiseItem(work, params.id, body),
  untickMiseItem: (work, { params, body }) => untickMiseItem(work, params.id, body.tick_ids),
  listColleagues: (work, { query }) => listColleagues(work, query),

  listWaste: (work, { query }) => listWaste(work, query),
  logWaste: (work, { body }) => logWaste(work, body),
  deleteWaste: (work, { params }) => deleteWaste(work, params.id),
  getRecentWaste: async (work, { query }) => ({
    recent: await recentWaste(work, query.location_id),
  }),

  listFloorRecipes: (work, { query }) => listFloorRecipes(work, query),
  listFloorIngredients: (work, { query }) => listFloorIngredients(work, query),
  getCooking: (work, { params }) => getCooking(work, params.id),
  getCookingBook: async (work, { query }) => ({
    recipes: await getCookingBook(work, query.location_id),
  }),
};
