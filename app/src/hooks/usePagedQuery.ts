import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';

import type { Page } from '../services/api/fetchAllPages';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (offset: number, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  meta?: QueryMeta;
}

function joinPages<Item>({ pages }: InfiniteData<Page<Item>, number>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A paginated list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next_offset,
    select: joinPages<Item>,
  });
}
