import { randomUUID } from 'node:crypto';
import type { Location, Member } from '@brunoise/core/contract/identity';
import type { Role } from '@brunoise/core/roles';
import { DAY_MS } from '@brunoise/core/schedule/dates';
import { addMember } from '@brunoise/server/members/add';
import { foundOrganization } from '@brunoise/server/organizations/found';
import type { Services } from '@brunoise/server/services';
import { runWork, type Work } from '@brunoise/server/work';

export interface DemoKitchen {
  services: Services;
  location: Location;
  members: Record<Role, Member>;
  daysAgo(days: number): Date;
  /** Runs the real services as one of the members would have at that time. */
  as<T>(role: Role, when: Date, task: (work: Work) => Promise<T>): Promise<T>;
}

export function foundDemoKitchen(services: Services): Promise<DemoKitchen> {
  const orgId = randomUUID();
  return runWork(services, { orgId, member: null, effect: 'write' }, async (work) => {
    const { member: manager, locations } = await foundOrganization(work, {
      name: 'Demo bistro',
      currency: 'EUR',
      location: 'Main kitchen',
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      managerName: 'Demo manager',
      managerEmail: 'manager@example.com',
    });
    const hire = (role: Role): Promise<Member> =>
      addMember(work, {
        role,
        display_name: `Demo ${role}`,
        email: `${role}@example.com`,
        location_ids: manager.location_ids,
      });
    const members = { manager, chef: await hire('chef'), cook: await hire('cook') };
    return {
      services,
      members,
      location: locations[0]!,
      daysAgo: (days) => new Date(work.now.getTime() - days * DAY_MS),
      as: (role, when, task) =>
        runWork(
          { ...services, now: () => when },
          { orgId, member: members[role], effect: 'costing' },
          task,
        ),
    };
  });
}
