import { ROLES } from '@brunoise/core/roles';
import { storePasskey } from '@brunoise/server/auth/passkeys';
import { demoSeed, softwarePasskey } from '../app/authenticator';
import type { DemoKitchen } from './kitchen';

/** They are stored under the dev domain, localhost, so a server under any other refuses them. */
export async function enrolTestLogins(kitchen: DemoKitchen): Promise<void> {
  for (const role of ROLES) {
    const { id, publicKey } = softwarePasskey(demoSeed(role));
    await kitchen.as(role, kitchen.daysAgo(0), (work) =>
      storePasskey(work, kitchen.members[role], { id, publicKey, counter: 0 }, 'Test login'),
    );
  }
}
