import type { identityCalls } from '@brunoise/core/contract/identity';
import type { locationCalls } from '@brunoise/core/contract/locations';
import type { settingsCalls } from '@brunoise/core/contract/settings';
import type { Handlers } from '../http/handlers';
import { identityOf } from './identity';
import { createLocation, listLocations, updateLocation } from './locations';
import { getSettings, updateSettings } from './settings';
import { timeZoneNames } from './timeZones';

export const organizationRoutes: Handlers<
  typeof identityCalls & typeof settingsCalls & typeof locationCalls
> = {
  getMe: (work) => identityOf(work, work.member),
  getSettings: (work) => getSettings(work),
  updateSettings: (work, { body }) => updateSettings(work, body),

  listLocations: (work, { query }) => listLocations(work, query),
  createLocation: (work, { body }) => createLocation(work, body),
  updateLocation: (work, { params, body }) => updateLocation(work, params.id, body),
  getTimeZones: async (work) => ({ names: await timeZoneNames(work) }),
};
