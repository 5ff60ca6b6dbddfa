import { notFound } from '@brunoise/core/contract/errors';
import type { Identity, Location, Member, Organization } from '@brunoise/core/contract/identity';
import { In } from 'typeorm';
import type { Work } from '../work';
import { Locations, Organizations } from './entities';

export function organizationOf({ db, orgId }: Work): Promise<Organization> {
  return db.findOneByOrFail(Organizations, { id: orgId });
}

export async function identityOf(work: Work, member: Member): Promise<Identity> {
  return {
    member,
    organization: await organizationOf(work),
    locations: await work.db.find(Locations, {
      where: { id: In(member.location_ids) },
      order: { name: 'ASC' },
    }),
  };
}

/** A location that the member is assigned to. Any other is not found, for a manager too. */
export async function workplace({ db, member }: Work, id: string): Promise<Location> {
  const assigned = member?.location_ids.includes(id) ?? true;
  const location = assigned && (await db.findOneBy(Locations, { id }));
  if (!location) throw notFound('location');
  return location;
}
