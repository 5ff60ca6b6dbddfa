import type { CostingSettings } from '@brunoise/core/contract/settings';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCall, useSave, type Save } from './calls';

export function useSettings(): UseQueryResult<CostingSettings> {
  return useCall('getSettings', {});
}

export function useUpdateSettings(): Save<'updateSettings'> {
  return useSave('updateSettings');
}

export function useSettingsToEdit(): UseQueryResult<CostingSettings> {
  return useCall('getSettings', {}, { once: true });
}
