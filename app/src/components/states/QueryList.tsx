import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';
import { List, type ListProps } from '../layout/List';
import type { EmptyStateProps } from './EmptyState';
import { QueryView, type QueryState } from './QueryView';

/** A query or infinite query whose `select` returns one flat array. */
interface ListQueryState<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> extends Omit<
  ListProps<Item>,
  'items' | 'emptyContent' | 'onRefresh' | 'onEndReached'
> {
  query: ListQueryState<Item>;
  empty: EmptyStateProps;
  skeleton?: ReactNode;
}

/** A List with the six states, pull to refresh and loading of further pages. */
export function QueryList<Item>({
  query,
  empty,
  skeleton,
  footer,
  ...listProps
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const pageSpinner = <ActivityIndicator aria-label={t('common.states.loading')} color={accent} />;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    <QueryView query={query} empty={empty} skeleton={skeleton}>
      {(items) => (
        <List
          {...listProps}
          items={items}
          footer={query.isFetchingNextPage ? pageSpinner : footer}
          onRefresh={query.refetch}
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  );
}
