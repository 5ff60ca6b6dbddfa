import type { HurtDish } from '@brunoise/core/contract/alerts';
import type { Version } from '@brunoise/core/margins/history';
import { column, table } from '../db/columns';

const ids = { ...column.uuid, array: true };

export interface AlertRecord {
  id: string;
  org_id: string;
  ingredient_id: string;
  old_entry_id: string;
  new_entry_id: string;
  change_pct: string | null;
  gradual: boolean;
  affected: HurtDish[];
  affected_count: number;
  seen_by: string[];
  created_at: string;
}

export const PriceAlerts = table<AlertRecord>('price_alerts', {
  id: column.key,
  org_id: column.uuid,
  ingredient_id: column.uuid,
  old_entry_id: column.uuid,
  new_entry_id: column.uuid,
  change_pct: column.decimal,
  gradual: column.boolean,
  affected: { type: 'json' },
  affected_count: column.integer,
  seen_by: ids,
  created_at: column.instant,
});

export interface VersionRecord extends Version {
  item_id: string;
  seq: string;
  org_id: string;
  /** What a recipe's lines name. */
  uses: string[];
}

export const BookVersions = table<VersionRecord>('book_versions', {
  item_id: column.key,
  seq: { type: 'bigint', primary: true },
  org_id: column.uuid,
  day: column.date,
  uses: ids,
  contents: column.json,
});

export interface PricingRecord {
  recipe_id: string;
  version_seq: string;
  org_id: string;
  selling_price: string | null;
  price_includes_vat: boolean;
  priced_at: string;
}

export const Pricings = table<PricingRecord>('pricings', {
  recipe_id: column.key,
  version_seq: { type: 'bigint', primary: true },
  org_id: column.uuid,
  selling_price: column.decimal,
  price_includes_vat: column.boolean,
  priced_at: column.instant,
});
