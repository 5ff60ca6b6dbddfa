import type { DemoKitchen } from './kitchen';

export async function enrolTestLogins(_kitchen: DemoKitchen): Promise<void> {}
