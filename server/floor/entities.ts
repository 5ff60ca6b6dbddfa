import type { MiseList, MisePlan, TickInput } from '@brunoise/core/contract/mise';
import type { WasteInput } from '@brunoise/core/contract/waste';
import { column, table } from '../db/columns';

export interface MiseRecord extends MiseList, MisePlan {
  id: string;
  org_id: string;
  origin_id: string;
  position: number;
}

export const MiseItems = table<MiseRecord>('mise_items', {
  id: column.key,
  org_id: column.uuid,
  location_id: column.uuid,
  date: column.date,
  origin_id: column.uuid,
  position: column.integer,
  label: column.text,
  qty: column.decimal,
  unit: column.text,
  recipe_id: column.uuid,
  assignee_id: column.uuid,
});

interface OfItem {
  item_id: string;
  org_id: string;
}

export const MiseTicks = table<OfItem & TickInput & { done_by: string }>('mise_ticks', {
  item_id: column.key,
  id: column.key,
  org_id: column.uuid,
  done_by: column.uuid,
  done_at: column.instant,
});

export const MiseUnticks = table<OfItem & { tick_id: string }>('mise_unticks', {
  item_id: column.key,
  tick_id: column.key,
  org_id: column.uuid,
});

export interface WasteRecord extends WasteInput {
  org_id: string;
  logged_by: string;
  received_at: string;
  voided_at: string | null;
}

export const WasteEntries = table<WasteRecord>('waste_entries', {
  id: column.key,
  org_id: column.key,
  location_id: column.uuid,
  ingredient_id: column.uuid,
  recipe_id: column.uuid,
  qty: column.decimal,
  unit: column.text,
  reason: column.text,
  photo_key: column.uuid,
  logged_by: column.uuid,
  logged_at: column.instant,
  received_at: column.instant,
  voided_at: column.instant,
});

interface WasteCostRecord {
  entry_id: string;
  org_id: string;
  exact_cost: string | null;
}

export const WasteCosts = table<WasteCostRecord>('waste_costs', {
  entry_id: column.key,
  org_id: column.key,
  exact_cost: column.text,
});
