import type { Location, Member } from '@brunoise/core/contract/identity';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { chooseLocation } from '@/stores/session';
import { useCall, useList, useSave, type Save } from './calls';
import { useServices } from './useServices';

export function useLocations(): UseQueryResult<Location[]> {
  return useList('listLocations', { query: {} });
}

export function useCreateLocation(): Save<'createLocation'> {
  return useSave('createLocation');
}

export function useUpdateLocation(): Save<'updateLocation'> {
  return useSave('updateLocation');
}

/** From the server, which is what reckons in them. Hermes cannot list time zones. */
export function useTimeZones(): UseQueryResult<{ names: string[] }> {
  return useCall('getTimeZones', {}, { staleTime: 'static' });
}

/** Goes to work at a location. A manager who is not assigned to it yet assigns themselves. */
export function useChooseLocation({
  id,
  location_ids,
}: Member): UseMutationResult<void, Error, Location> {
  const { backend, session } = useServices();
  return useMutation({
    async mutationFn(location: Location) {
      if (!location_ids.includes(location.id)) {
        const body = { location_ids: [...location_ids, location.id] };
        await backend.updateMember({ params: { id }, body });
        session.update(await backend.getMe({}));
      }
      chooseLocation(location.id);
    },
  });
}
