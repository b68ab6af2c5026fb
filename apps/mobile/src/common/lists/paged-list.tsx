import { LegendList } from '@legendapp/list/react-native';
import type { Page } from '@mobility/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/column.tsx';
import { ListSkeleton } from '../../ui/list-skeleton.tsx';
import { ScrollFade } from '../../ui/scroll-fade.tsx';
import { useListContentStyle } from '../../ui/use-list-content-style.ts';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh.ts';
import { useScrollOverflow } from '../../ui/use-scroll-overflow.ts';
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
  /** Replaces the skeleton rows while the first page loads. */
  skeleton?: ReactElement;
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
  skeleton,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const contentStyle = useListContentStyle();
  const { topFadeHeight, scrollProps } = useScrollOverflow();
  const pullToRefresh = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  // Without items, the footer fills the list to center the empty or error state.
  const growStyle = items.length === 0 ? styles.grow : undefined;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  function renderFooter(): ReactElement | null {
    if (query.isError) {
      return (
        <Column paddingY="lg" justify="center" style={styles.grow}>
          <QueryErrorState query={query} isCompact={header !== undefined || items.length > 0} />
        </Column>
      );
    }
    if (!pages) {
      return skeleton ?? <ListSkeleton leading={skeletonLeading} />;
    }
    if (query.hasNextPage) {
      return <ListSkeleton rowCount={1} leading={skeletonLeading} />;
    }
    return items.length === 0 ? (
      <Column paddingY="lg" justify="center" style={styles.grow}>
        {emptyState}
      </Column>
    ) : null;
  }

  return (
    <Column flex={1} testID="paged-list">
      <LegendList
        data={items}
        extraData={renderItem}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, items[index - 1])}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={growStyle}
        style={styles.list}
        contentContainerStyle={[contentStyle, growStyle]}
        refreshing={pullToRefresh.isRefreshing}
        onRefresh={pullToRefresh.onRefresh}
        onEndReached={loadNextPage}
        onScroll={scrollProps.onScroll}
      />
      <ScrollFade edge="top" height={topFadeHeight} />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // LegendList's containers are not flex columns by default on every platform.
  grow: { display: 'flex', flexDirection: 'column', flexGrow: 1 },
});
