import type { CostingSettings, SettingsInput } from '@brunoise/core/contract/settings';
import type { Work } from '../work';
import { OrganizationSettings } from './entities';

export function getSettings({ db, orgId }: Work): Promise<CostingSettings> {
  return db.findOneByOrFail(OrganizationSettings, { org_id: orgId });
}

export async function updateSettings(
  work: Work,
  changes: Partial<SettingsInput>,
): Promise<CostingSettings> {
  const before = await getSettings(work);
  const vat_chosen = before.vat_chosen || changes.default_vat_pct !== undefined;
  const settings = { ...before, ...changes, vat_chosen };
  await work.db.update(OrganizationSettings, { org_id: work.orgId }, settings);
  return settings;
}
