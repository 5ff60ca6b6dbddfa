import type { DemoKitchen } from './kitchen';
import type { ResolvedBook } from './namedBook';

export async function seedFloor(_kitchen: DemoKitchen, _book: ResolvedBook): Promise<void> {}
