import { randomUUID } from 'node:crypto';
import { invalid, notFound } from '@brunoise/core/contract/errors';
import type { Location } from '@brunoise/core/contract/identity';
import type { LocationInput } from '@brunoise/core/contract/locations';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import { listPage } from '../db/paging';
import { followLocation } from '../haccp/tasks';
import { enqueue } from '../jobs/job';
import { lockAccounts } from '../members/find';
import { turnPrices } from '../prices/turning';
import type { Work } from '../work';
import { Locations } from './entities';
import { timeZoneNamed } from './timeZones';

function checkedZone(name: string): string {
  const zone = timeZoneNamed(name);
  if (!zone) throw invalid('Choose a time zone, such as Europe/Amsterdam.', 'timezone');
  return zone;
}

export function listLocations({ db, orgId }: Work, query: PageQuery): Promise<Page<Location>> {
  return listPage<Location & { seq: string }>(db, query, {
    sql: 'SELECT * FROM locations WHERE org_id = $1',
    params: [orgId],
    orderBy: ['seq'],
  });
}

/** A member who adds a location works there from then on. */
export async function createLocation(
  work: Work,
  { name, timezone, day_end_hour = 0 }: LocationInput,
): Promise<Location> {
  const location = { id: randomUUID(), name, timezone: checkedZone(timezone), day_end_hour };
  await work.db.insert(Locations, { ...location, org_id: work.orgId });
  if (work.member) {
    await lockAccounts(work);
    await work.db.query(
      'UPDATE members SET location_ids = location_ids || $1::uuid WHERE id = $2',
      [location.id, work.member.id],
    );
  }
  return location;
}

export async function updateLocation(
  work: Work,
  id: string,
  input: Partial<LocationInput>,
): Promise<Location> {
  const before = await work.db.findOneBy(Locations, { id });
  if (!before) throw notFound('location');
  const changes = { ...input, timezone: checkedZone(input.timezone ?? before.timezone) };
  await work.db.update(Locations, { id }, changes);
  await followLocation(work, { id });
  // The date may now be another, and the next midnight has moved.
  if (changes.timezone !== before.timezone) await enqueue(work, turnPrices, null);
  return { ...before, ...changes };
}
