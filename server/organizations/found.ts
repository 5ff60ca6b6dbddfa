import type { Identity } from '@brunoise/core/contract/identity';
import { FIRST_SETTINGS } from '@brunoise/core/contract/settings';
import { addMember } from '../members/add';
import type { Work } from '../work';
import { Organizations, OrganizationSettings } from './entities';
import { identityOf } from './identity';
import { createLocation } from './locations';

export interface Founding {
  name: string;
  currency: string;
  location: string;
  timezone: string;
  managerName: string;
  managerEmail: string;
}

/** Makes the organization that `work` is scoped to, with its first location and manager. */
export async function foundOrganization(work: Work, founding: Founding): Promise<Identity> {
  const { db, orgId } = work;
  await db.insert(Organizations, {
    id: orgId,
    name: founding.name,
    currency: founding.currency,
    created_at: work.now.toISOString(),
  });
  await db.insert(OrganizationSettings, { ...FIRST_SETTINGS, org_id: orgId });
  const location = await createLocation(work, {
    name: founding.location,
    timezone: founding.timezone,
  });
  const manager = await addMember(work, {
    email: founding.managerEmail,
    display_name: founding.managerName,
    role: 'manager',
    location_ids: [location.id],
  });
  return identityOf(work, manager);
}
