import { dateIn } from '../days/zone';
import { oneRow } from '../db/sql';
import type { Work } from '../work';

/** Price dates turn at midnight in the first location's time zone. */
export async function priceDay(work: Work): Promise<{ timezone: string; today: string }> {
  const { timezone } = await oneRow<{ timezone: string }>(
    work.db,
    'SELECT gate.price_timezone() AS timezone',
  );
  return { timezone, today: dateIn(timezone, work.now) };
}
