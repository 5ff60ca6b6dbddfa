import type { Period } from '@brunoise/core/contract/haccpChecks';
import type { HaccpTask } from '@brunoise/core/contract/haccpTasks';
import { sortByName } from '@brunoise/core/text';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useList, useSave, type ReadOptions, type Save } from './calls';
import { useFormat } from './useFormat';
import { useIdentity } from './useIdentity';
import { useServices } from './useServices';

export function useHaccpTasks(options?: ReadOptions<HaccpTask[]>): UseQueryResult<HaccpTask[]> {
  const query = { location_id: useIdentity().location.id };
  return useList('listHaccpTasks', { query }, { select: sortByName, ...options });
}

export function useCreateHaccpTask(): Save<'createHaccpTask'> {
  return useSave('createHaccpTask');
}

export function useUpdateHaccpTask(): Save<'updateHaccpTask'> {
  return useSave('updateHaccpTask');
}

/** Hands over a period's checks as a CSV file. */
export function useExportChecks(): UseMutationResult<void, Error, Period> {
  const { backend, documents } = useServices();
  const query = { location_id: useIdentity().location.id, decimal_mark: useFormat().decimalMark };
  return useMutation({
    async mutationFn({ from, to }) {
      const bytes = await backend.exportChecks({ query: { ...query, from, to } });
      await documents.handOver({ name: `haccp-${from}-to-${to}.csv`, type: 'text/csv', bytes });
    },
  });
}
