import { LegendList } from '@legendapp/list/react-native';
import type { Page } from '@mobility/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { ListSkeleton } from '../../ui/list-skeleton.tsx';
import { useListContentStyle } from '../../ui/use-list-content-style.ts';
import { QueryErrorState } from './query-error-state.tsx';

const ESTIMATED_ROW_HEIGHT = 64;

/** The part of an RTK Query infinite query result that the list reads. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a section. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement | null;
  skeletonLeading?: 'icon' | 'thumbnail';
  /** Refreshes the header's data on pull to refresh. */
  onRefresh?: () => unknown;
}

/** A virtualized list with its loading, error and empty states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  emptyState,
  skeletonLeading = 'icon',
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const contentStyle = useListContentStyle();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  function renderFooter(): ReactElement | null {
    if (query.isError) {
      return <QueryErrorState query={query} isCompact={header !== undefined || items.length > 0} />;
    }
    if (!pages || query.hasNextPage) {
      return <ListSkeleton rowCount={pages ? 1 : 4} leading={skeletonLeading} />;
    }
    return items.length === 0 ? emptyState : null;
  }

  return (
    <LegendList
      testID="paged-list"
      data={items}
      extraData={renderItem}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={contentStyle}
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      onEndReached={loadNextPage}
    />
  );
}
