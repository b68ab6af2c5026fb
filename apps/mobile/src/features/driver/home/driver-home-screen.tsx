import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { useGetDriverQuery } from '../driver-endpoints.ts';
import { LocationBanner } from '../location-banner.tsx';
import { selectCurrentOrder } from '../outbox/local-orders.ts';
import { AvailabilityCard } from './availability-card.tsx';
import { CurrentOrderCard } from './current-order-card.tsx';
import { HomeLayout } from './home-layout.tsx';
import { RegistrationStatus } from './registration-status.tsx';
import { TodaySummarySkeleton } from './today-summary.tsx';
import { WorkSummary } from './work-summary.tsx';

export function DriverHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const driverQuery = useGetDriverQuery();
  const order = useSelector(selectCurrentOrder);
  const driver = driverQuery.data;
  const orderCard = order && <CurrentOrderCard order={order} />;

  if (!driver && driverQuery.isError) {
    return <HomeLayout header={orderCard ?? <QueryErrorState query={driverQuery} isCompact />} />;
  }
  if (!driver) {
    return (
      <HomeLayout header={<Skeleton height={68} radius="control" />}>
        <TodaySummarySkeleton />
        <ListSkeleton rowCount={2} />
      </HomeLayout>
    );
  }
  if (driver.status !== 'approved') {
    return order ? <HomeLayout header={orderCard} /> : <RegistrationStatus driver={driver} />;
  }
  return (
    <HomeLayout
      header={
        <>
          {orderCard}
          <AvailabilityCard driver={driver} />
        </>
      }
    >
      <LocationBanner message={t('driver.location.home')} />
      <WorkSummary />
    </HomeLayout>
  );
}
