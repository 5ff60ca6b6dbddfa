import { z } from 'zod';
import { CHEFS_AND_MANAGERS as roles } from '../roles';
import type { Calls } from './call';
import { decimalBetween } from './fields';
import { targetMarginPct, vatPct } from './recipes';

export const settingsInput = z.object({
  alert_threshold_pct: decimalBetween(1, 50),
  default_vat_pct: vatPct,
  default_price_includes_vat: z.boolean(),
  default_target_margin_pct: targetMarginPct,
});
export type SettingsInput = z.output<typeof settingsInput>;

/** Until `vat_chosen`, the first menu price asks for the rate and basis. */
const costingSettings = settingsInput.extend({ vat_chosen: z.boolean() });
export type CostingSettings = z.output<typeof costingSettings>;

export const FIRST_SETTINGS: CostingSettings = {
  alert_threshold_pct: '3',
  default_vat_pct: '0',
  default_price_includes_vat: false,
  default_target_margin_pct: '70',
  vat_chosen: false,
};

const settings = { path: '/settings', roles, reply: costingSettings } as const;

export const settingsCalls = {
  getSettings: { ...settings, summary: "Read the organization's costing settings", method: 'GET' },
  updateSettings: {
    ...settings,
    summary: 'Change costing settings. Dishes keep the VAT and target that they have',
    method: 'PATCH',
    effect: 'costing',
    body: settingsInput.partial(),
  },
} as const satisfies Calls;
