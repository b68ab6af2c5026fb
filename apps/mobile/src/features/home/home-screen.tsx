import { CITY_CENTER } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsMapAvailable, selectIsTrafficVisible } from '../../common/map/map-slice.ts';
import { RecenterButton } from '../../common/map/recenter-button.tsx';
import { ScreenMap } from '../../common/map/screen-map.tsx';
import { SkylineBackdrop } from '../../common/map/skyline-backdrop.tsx';
import { StopMarkers } from '../../common/map/stop-markers.tsx';
import { TrafficToggle } from '../../common/map/traffic-toggle.tsx';
import { useFollowingCamera } from '../../common/map/use-following-camera.ts';
import { UserLocationMarker } from '../../common/map/user-location-marker.tsx';
import { NearbyVehicles } from '../../common/supply/nearby-vehicles.tsx';
import { useSupply } from '../../common/supply/use-supply.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectIsOnline } from '../../state/connection-slice.ts';
import { Column } from '../../ui/column.tsx';
import { MapSheet } from '../../ui/map-sheet.tsx';
import { MapTopBar } from '../../ui/map-top-bar.tsx';
import { SignupBonusBanner } from '../auth/signup-bonus-banner.tsx';
import { MenuButton } from '../menu/menu-button.tsx';
import { useCurrentAddress } from '../places/use-current-address.ts';
import { DestinationShortcuts } from './destination-shortcuts.tsx';
import { OrderCards } from './order-cards.tsx';
import { OutageBanner } from './outage-banner.tsx';
import { PickupNotice } from './pickup-notice.tsx';
import { ServiceGrid } from './service-grid.tsx';
import { useStartBooking } from './use-start-booking.ts';
import { WalletChip } from './wallet-chip.tsx';
import { WhereToBar } from './where-to-bar.tsx';

const SHEET_HEIGHT_FRACTION = 0.6;

/** Shows a customer outside the service area the way to the city. */
const REGION_ZOOM = 9.5;

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>): ReactElement {
  const isOnline = useSelector(selectIsOnline);
  const isMapAvailable = useSelector(selectIsMapAvailable);
  const isTrafficVisible = useSelector(selectIsTrafficVisible);
  const currentAddress = useCurrentAddress();
  const chosenPickup = route.params?.pickup ?? null;
  const pickup = chosenPickup ?? currentAddress;
  const supply = useSupply(pickup);
  const isOutsideArea = supply?.isInServiceArea === false;
  const startBooking = useStartBooking(chosenPickup);
  const { camera, startFollowing, stopFollowing } = useFollowingCamera(
    pickup ?? CITY_CENTER,
    isOutsideArea ? REGION_ZOOM : undefined,
  );
  const [sheetHeight, setSheetHeight] = useState(0);

  const canBookTrip = isOnline && !isOutsideArea;

  return (
    <Column flex={1}>
      {isMapAvailable ? (
        <ScreenMap
          camera={camera}
          sheetHeight={sheetHeight}
          isTrafficVisible={isTrafficVisible}
          onMoveStart={stopFollowing}
        >
          <UserLocationMarker />
          <NearbyVehicles vehicles={supply?.vehicles} />
          <StopMarkers pickup={chosenPickup} />
        </ScreenMap>
      ) : (
        <SkylineBackdrop sheetHeight={sheetHeight} hasTaxi />
      )}
      <MapTopBar leading={<MenuButton />} trailing={<WalletChip />} />
      <MapSheet
        maxHeightFraction={SHEET_HEIGHT_FRACTION}
        isCollapsible={isMapAvailable}
        onHeightChange={setSheetHeight}
        controls={
          <>
            <TrafficToggle />
            <RecenterButton onPress={startFollowing} />
          </>
        }
        header={
          <WhereToBar
            isDisabled={!canBookTrip}
            onStart={(scheduledAt) => startBooking('taxi', { scheduledAt })}
          />
        }
      >
        <OrderCards />
        <SignupBonusBanner />
        <OutageBanner />
        <PickupNotice
          chosenPickup={chosenPickup}
          isOutsideArea={isOutsideArea}
          onClear={() => navigation.setParams({ pickup: undefined })}
        />
        <ServiceGrid
          supply={supply}
          canBookTrip={canBookTrip}
          isOnline={isOnline}
          onSelect={startBooking}
        />
        <DestinationShortcuts
          pickup={pickup}
          isDisabled={!canBookTrip}
          onSelect={(dropoff) => startBooking('taxi', { dropoff })}
        />
      </MapSheet>
    </Column>
  );
}
