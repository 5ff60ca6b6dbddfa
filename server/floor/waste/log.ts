import { distinct } from '@brunoise/core/collections';
import { forbidden, invalid, notFound } from '@brunoise/core/contract/errors';
import type { Removal } from '@brunoise/core/contract/fields';
import type { WasteEntry, WasteInput } from '@brunoise/core/contract/waste';
import { toFloorItem } from '@brunoise/core/floor/waste';
import { DAY_MS } from '@brunoise/core/schedule/dates';
import { insertNew } from '../../db/sql';
import { enqueue } from '../../jobs/job';
import { attachPhoto } from '../../media/service';
import type { Work } from '../../work';
import { WasteEntries } from '../entities';
import { freezeWasteCost } from './cost';
import { findWastables, getWaste } from './read';
import { workplace } from '../../organizations/identity';

/** Further ahead than a wrong time zone explains. Such an entry would show on no list of today. */
const MOST_AHEAD_MS = DAY_MS;

async function checkWaste(work: Work, input: WasteInput): Promise<void> {
  await workplace(work, input.location_id);
  const [item] = await findWastables(work, distinct([input.ingredient_id, input.recipe_id]));
  if (!item) throw notFound(input.recipe_id ? 'recipe' : 'ingredient');
  const { name, units } = toFloorItem(item);
  if (!units.includes(input.unit)) {
    throw invalid(
      `${name} is not measured by the ${input.unit}. Use ${units.join(' or ')}.`,
      'unit',
    );
  }
  if (Date.parse(input.logged_at) > work.now.getTime() + MOST_AHEAD_MS) {
    throw invalid("That time has not come yet. Check this device's clock.", 'logged_at');
  }
}

/** An item that was archived meanwhile is accepted, since the phone may have been offline. */
export async function logWaste(work: Work, input: WasteInput): Promise<WasteEntry> {
  const { id, photo_key, location_id } = input;
  if (!(await work.db.existsBy(WasteEntries, { id }))) {
    await checkWaste(work, input);
    if (photo_key) await attachPhoto(work, photo_key, { locationId: location_id });
    const stamp = {
      org_id: work.orgId,
      logged_by: work.member?.id,
      received_at: work.now.toISOString(),
    };
    await insertNew(work.db, WasteEntries, [{ ...input, ...stamp }]);
    await enqueue(work, freezeWasteCost, { id });
  }
  return getWaste(work, id);
}

export async function deleteWaste(work: Work, id: string): Promise<Removal> {
  await getWaste(work, id);
  const { affected } = await work.db.update(
    WasteEntries,
    { id },
    { voided_at: work.now.toISOString() },
  );
  if (!affected) throw forbidden();
  return { id, archived: false };
}
