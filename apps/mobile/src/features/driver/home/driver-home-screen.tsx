import { CITY_CENTER } from '@mobility/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import { selectStablePosition } from '../../../common/location/location-slice.ts';
import { selectIsTrafficVisible } from '../../../common/map/map-slice.ts';
import { RecenterButton } from '../../../common/map/recenter-button.tsx';
import { ScreenMap } from '../../../common/map/screen-map.tsx';
import { TrafficToggle } from '../../../common/map/traffic-toggle.tsx';
import { useFollowingCamera } from '../../../common/map/use-following-camera.ts';
import { Column } from '../../../ui/column.tsx';
import { ListSkeleton } from '../../../ui/list-skeleton.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import { Skeleton } from '../../../ui/skeleton.tsx';
import { MenuButton } from '../../menu/menu-button.tsx';
import { useGetDriverQuery } from '../driver-endpoints.ts';
import { LocationBanner } from '../location-banner.tsx';
import { selectCurrentOrder } from '../outbox/driver-orders.ts';
import { OwnVehicleMarker } from '../own-vehicle-marker.tsx';
import { AvailabilityCard } from './availability-card.tsx';
import { CurrentOrderCard } from './current-order-card.tsx';
import { RegistrationStatus } from './registration-status.tsx';
import { TodaySummarySkeleton } from './today-summary.tsx';
import { VehicleHalo } from './vehicle-halo.tsx';
import { WorkSummary } from './work-summary.tsx';

function HomeLayout({
  header,
  children,
}: {
  header: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const center = useSelector(selectStablePosition) ?? CITY_CENTER;
  const isTrafficVisible = useSelector(selectIsTrafficVisible);
  const { camera, startFollowing, stopFollowing } = useFollowingCamera(center);
  const [sheetHeight, setSheetHeight] = useState(0);
  return (
    <Column flex={1}>
      <ScreenMap
        camera={camera}
        sheetHeight={sheetHeight}
        isTrafficVisible={isTrafficVisible}
        onMoveStart={stopFollowing}
      >
        <VehicleHalo />
        <OwnVehicleMarker />
      </ScreenMap>
      <MapTopBar leading={<MenuButton />} trailing={<TrafficToggle />} />
      <MapSheet
        header={header}
        controls={<RecenterButton onPress={startFollowing} />}
        onHeightChange={setSheetHeight}
      >
        {children}
      </MapSheet>
    </Column>
  );
}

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
