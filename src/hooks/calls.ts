import { effectOf } from '@brunoise/core/contract/call';
import { cookingCalls } from '@brunoise/core/contract/cooking';
import { contract, type CallName } from '@brunoise/core/contract/index';
import { ingredientCalls } from '@brunoise/core/contract/ingredients';
import { allPages, type Page } from '@brunoise/core/contract/paging';
import { recipeCalls } from '@brunoise/core/contract/recipes';
import {
  useMutation,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { BackendCalls, CallInput, CallReply } from '@/services/backend';
import { useServices } from './useServices';

export interface ReadOptions<T> extends Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn'> {
  /** Kept on the device, so that it opens with no connection. */
  offline?: boolean;
  /** Read anew and only once, as a form's starting values must be. */
  once?: boolean;
}

interface ListOptions<T> extends ReadOptions<T[]> {
  /** Is given the first page of a long list, while the rest is on its way. */
  onHead?(items: T[]): void;
}

export type Save<Name extends CallName> = UseMutationResult<
  CallReply<Name>,
  Error,
  CallInput<Name>
>;

type ListName = {
  [Name in CallName]: CallReply<Name> extends Page<unknown> ? Name : never;
}[CallName];
type Item<Name extends ListName> = CallReply<Name> extends Page<infer T> ? T : never;

/** Every query's key is its call and that call's input. */
export function keyOf<Name extends CallName>(name: Name, input: CallInput<Name>): QueryKey {
  return [name, input];
}

function useRead<T>(
  key: QueryKey,
  queryFn: () => Promise<T>,
  { offline, once, ...options }: ReadOptions<T>,
): UseQueryResult<T> {
  return useQuery({
    queryKey: once ? [...key, 'once'] : key,
    queryFn,
    // A screen under another one waits with refreshing until it is shown again.
    subscribed: useIsFocused() || once === true,
    ...(offline && { meta: { offline }, gcTime: Infinity }),
    ...(once && { gcTime: 0, staleTime: 'static' }),
    ...options,
  });
}

export function useCall<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options: ReadOptions<CallReply<Name>> = {},
): UseQueryResult<CallReply<Name>> {
  const calls: BackendCalls = useServices().backend;
  return useRead(keyOf(name, input), () => calls[name](input), options);
}

/** A whole list, however many pages it has. */
export function useList<Name extends ListName>(
  name: Name,
  input: CallInput<Name>,
  { onHead, ...options }: ListOptions<Item<Name>> = {},
): UseQueryResult<Item<Name>[]> {
  const list = useServices().backend[name] as (input: object) => Promise<Page<Item<Name>>>;
  const { query } = input as { query: object };
  const readAll = (): Promise<Item<Name>[]> =>
    allPages((cursor) => list({ ...input, query: { ...query, cursor } }), onHead);
  return useRead(keyOf(name, input), readAll, options);
}

/** Marks stale whatever a call may have changed. Only a costing call changes the recipe book. */
export function refreshAfter(queryClient: QueryClient, name: CallName): Promise<void> {
  const effect = effectOf(contract[name]);
  const isBook = (read: string): boolean =>
    read in recipeCalls || read in ingredientCalls || read in cookingCalls;
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      effect === 'costing' || (effect === 'write' && !isBook(String(queryKey[0]))),
  });
}

export function useSave<Name extends CallName>(
  name: Name,
  onSaved?: (reply: CallReply<Name>) => void,
): Save<Name> {
  const { backend, queryClient } = useServices();
  const calls: BackendCalls = backend;
  return useMutation({
    mutationFn: (input: CallInput<Name>) => calls[name](input),
    onSuccess: onSaved,
    // Also after a failure: a refusal may come from stale data, and a lost reply may hide a save.
    onSettled: () => void refreshAfter(queryClient, name),
  });
}
