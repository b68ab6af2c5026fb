import { CITY_CENTER, type Coordinates } from '@mobility/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { selectStablePosition } from '../../../common/location/location-slice.ts';
import { CityMap } from '../../../common/map/city-map.tsx';
import { MapBackButton } from '../../../common/map/map-back-button.tsx';
import { selectIsMapAvailable } from '../../../common/map/map-slice.ts';
import { RecenterButton } from '../../../common/map/recenter-button.tsx';
import { UserLocationMarker } from '../../../common/map/user-location-marker.tsx';
import type { PlacePurpose, ScreenProps } from '../../../navigation/routes.ts';
import { selectBookingDraft } from '../../../state/booking-draft-slice.ts';
import { Column } from '../../../ui/column.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import { formatPurposeTitle, getStopKind } from '../place-purpose.ts';
import { usePickup } from '../use-pickup.ts';
import { CenterPin } from './center-pin.tsx';
import { PinConfirmation } from './pin-confirmation.tsx';
import { PinUnavailableScreen } from './pin-unavailable-screen.tsx';

const PIN_ZOOM = 16;

function createCamera(center: Coordinates): MapCamera {
  return { type: 'center', center, zoom: PIN_ZOOM };
}

function useInitialPoint(purpose: PlacePurpose): Coordinates {
  const pickup = usePickup();
  const { dropoff } = useSelector(selectBookingDraft);
  // Home asks for a pickup when the current location is unknown or outside the service area.
  if (purpose.type === 'homePickup') {
    return CITY_CENTER;
  }
  const isDropoff = purpose.type === 'trip' && purpose.field === 'dropoff';
  return (isDropoff ? dropoff : null) ?? pickup ?? CITY_CENTER;
}

export function MapPinScreen({ route }: ScreenProps<'MapPin'>): ReactElement {
  const { purpose } = route.params;
  const isMapAvailable = useSelector(selectIsMapAvailable);
  return isMapAvailable ? (
    <PinSelection purpose={purpose} />
  ) : (
    <PinUnavailableScreen purpose={purpose} />
  );
}

function PinSelection({ purpose }: { purpose: PlacePurpose }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const position = useSelector(selectStablePosition);
  const [point, setPoint] = useState(useInitialPoint(purpose));
  const [camera, setCamera] = useState(() => createCamera(point));
  const [isMoving, setIsMoving] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = useMemo(
    () => ({ top, right: 0, bottom: sheetHeight, left: 0 }),
    [top, sheetHeight],
  );

  function endMove(center: Coordinates): void {
    setPoint(center);
    setIsMoving(false);
  }

  function moveCamera(center: Coordinates): void {
    setCamera(createCamera(center));
    endMove(center);
  }

  return (
    <Column flex={1}>
      <CityMap
        camera={camera}
        padding={padding}
        onMoveStart={() => setIsMoving(true)}
        onMoveEnd={endMove}
      >
        <UserLocationMarker />
      </CityMap>
      <CenterPin
        kind={getStopKind(purpose)}
        label={formatPurposeTitle(t, purpose)}
        isLifted={isMoving}
        mapPadding={padding}
      />
      <MapTopBar leading={<MapBackButton />} />
      <MapSheet
        isCollapsible={false}
        onHeightChange={setSheetHeight}
        controls={position && <RecenterButton onPress={() => moveCamera(position)} />}
      >
        <PinConfirmation purpose={purpose} point={point} isMoving={isMoving} />
      </MapSheet>
    </Column>
  );
}
