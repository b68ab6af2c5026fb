import { MINUTE_MS, type OrderRole, type Service } from '@mobility/domain';
import type { ReactElement } from 'react';
import { DayHeading } from '../../common/lists/day-heading.tsx';
import { PagedList } from '../../common/lists/paged-list.tsx';
import { useServerTime } from '../../state/use-server-time.ts';
import { Column } from '../../ui/column.tsx';
import { ListSkeleton } from '../../ui/list-skeleton.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { useListPastOrdersInfiniteQuery } from './history-endpoints.ts';
import { PastOrderRow } from './past-order-row.tsx';

interface PastOrderListProps {
  role: OrderRole;
  service?: Service;
  header?: ReactElement;
  emptyState: ReactElement | null;
}

/** The user's ended orders, in sections by the day of booking. */
export function PastOrderList({
  role,
  service,
  header,
  emptyState,
}: PastOrderListProps): ReactElement {
  const now = useServerTime(MINUTE_MS);
  const query = useListPastOrdersInfiniteQuery({ role, service });

  return (
    <PagedList
      query={query}
      getKey={(order) => order.id}
      renderItem={(order, previousOrder) => (
        <>
          <DayHeading time={order.createdAt} previousTime={previousOrder?.createdAt} now={now} />
          <PastOrderRow order={order} now={now} />
        </>
      )}
      header={header}
      emptyState={emptyState}
      skeletonLeading="thumbnail"
      skeleton={
        <Column gap="sm" paddingY="lg">
          <Skeleton width="30%" height={20} />
          <ListSkeleton rowCount={6} leading="thumbnail" />
        </Column>
      }
    />
  );
}
