import { Organizations } from '@brunoise/server/organizations/entities';
import type { Services } from '@brunoise/server/services';
import { seedBook } from './book';
import { seedChecks } from './checks';
import { seedFloor } from './floor';
import { foundDemoKitchen, type DemoKitchen } from './kitchen';
import { enrolTestLogins } from './logins';
import type { ResolvedBook } from './namedBook';

/** Fills a kitchen through the real services. */
export async function furnish(kitchen: DemoKitchen): Promise<ResolvedBook> {
  const book = await seedBook(kitchen);
  await seedChecks(kitchen);
  await seedFloor(kitchen, book);
  return book;
}

/** Makes the demo kitchen and its test logins, but only on a database with no organization. */
export async function seedDemo(services: Services): Promise<void> {
  if (await services.database.owner.manager.exists(Organizations)) return;
  console.log('Seeding the demo kitchen…');
  const kitchen = await foundDemoKitchen(services);
  await enrolTestLogins(kitchen);
  await furnish(kitchen);
}
