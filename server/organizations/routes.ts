import type { identityCalls } from '@brunoise/core/contract/identity';
import type { settingsCalls } from '@brunoise/core/contract/settings';
import type { Handlers } from '../http/handlers';
import { identityOf } from './identity';
import { getSettings, updateSettings } from './settings';

export const organizationRoutes: Handlers<typeof identityCalls & typeof settingsCalls> = {
  getMe: (work) => identityOf(work, work.member),
  getSettings: (work) => getSettings(work),
  updateSettings: (work, { body }) => updateSettings(work, body),
};
