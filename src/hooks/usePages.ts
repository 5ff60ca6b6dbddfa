import type { Page } from '@brunoise/core/contract/paging';
import { useInfiniteQuery, type keepPreviousData, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { derived, type Loading } from './loading';

/** Its data is the items of all the pages read so far. */
export interface Paged<P extends Page<unknown>> extends Loading<P['items']> {
  firstPage: P | undefined;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

/** A list that is too long to read whole. */
export function usePages<P extends Page<unknown>>(
  queryKey: QueryKey,
  readPage: (cursor?: string) => Promise<P>,
  options: { gcTime?: number; placeholderData?: typeof keepPreviousData } = {},
): Paged<P> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    subscribed: useIsFocused(),
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  return {
    ...derived(query, items),
    firstPage: pages?.[0],
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
