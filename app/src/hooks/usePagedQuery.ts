import {
  keepPreviousData,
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
  /** Shows the last key's items until those of a new key arrive. */
  keepsPreviousData?: boolean;
}

function joinPages<Item>({ pages }: InfiniteData<Page<Item>, number>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A paginated list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousData,
  ...options
}: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    initialPageParam: 0,
    getNextPageParam: (page) => page.next_offset,
    select: joinPages<Item>,
  });
}
