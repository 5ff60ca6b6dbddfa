import type { DeviceSession, Passkey } from '@brunoise/core/contract/profile';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { refreshAfter, useList, useSave, type Save } from './calls';
import { useServices } from './useServices';

export function useMyPasskeys(): UseQueryResult<Passkey[]> {
  return useList('listMyPasskeys', { query: {} });
}

export function useAddPasskey(): UseMutationResult<Passkey, Error, void> {
  const { backend, passkeys, queryClient } = useServices();
  return useMutation({
    async mutationFn() {
      const { challenge_id, options } = await backend.beginPasskey({});
      const credential = await passkeys.create(options);
      return backend.addPasskey({ body: { challenge_id, credential } });
    },
    onSettled: () => void refreshAfter(queryClient, 'addPasskey'),
  });
}

export function useRemoveMyPasskey(): Save<'removeMyPasskey'> {
  return useSave('removeMyPasskey');
}

export function useMySessions(): UseQueryResult<DeviceSession[]> {
  return useList('listMySessions', { query: {} });
}

export function useEndMySession(): Save<'endMySession'> {
  return useSave('endMySession');
}
