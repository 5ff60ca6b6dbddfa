import type { Location, Organization } from '@brunoise/core/contract/identity';
import type { CostingSettings } from '@brunoise/core/contract/settings';
import { column, table } from '../db/columns';

export const Organizations = table<Organization>('organizations', {
  id: column.key,
  name: column.text,
  currency: column.text,
  created_at: column.instant,
});

export const Locations = table<Location & { org_id: string }>('locations', {
  id: column.key,
  org_id: column.uuid,
  name: column.text,
  timezone: column.text,
  day_end_hour: column.integer,
});

export const OrganizationSettings = table<CostingSettings & { org_id: string }>(
  'costing_settings',
  {
    org_id: column.key,
    alert_threshold_pct: column.decimal,
    default_vat_pct: column.decimal,
    default_price_includes_vat: column.boolean,
    default_target_margin_pct: column.decimal,
    vat_chosen: column.boolean,
  },
);
