import type { DemoKitchen } from './kitchen';

export async function seedChecks(_kitchen: DemoKitchen): Promise<void> {}
