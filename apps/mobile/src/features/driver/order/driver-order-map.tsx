import { CITY_CENTER, type Coordinates, type Order, type Route } from '@mobility/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { selectStablePosition } from '../../../common/location/location-slice.ts';
import { createFitCamera } from '../../../common/map/create-fit-camera.ts';
import { RouteLine } from '../../../common/map/route-line.tsx';
import { ScreenMap } from '../../../common/map/screen-map.tsx';
import { StopMarkers } from '../../../common/map/stop-markers.tsx';
import { useLegProgress } from '../../../common/orders/use-leg-progress.ts';
import { OwnVehicleMarker } from '../own-vehicle-marker.tsx';
import { getCurrentStop } from './order-steps.ts';

/** Keeps the markers below the next stop's card. */
const TOP_MARGIN = 128;

function createCamera(
  position: Coordinates | null,
  stop: Coordinates | null,
  route: Route | undefined,
): MapCamera {
  return createFitCamera([position, stop ?? CITY_CENTER], route);
}

interface DriverOrderMapProps {
  order: Order;
  sheetHeight: number;
  /** While false, the camera stays where the driver moved it. */
  isFollowing: boolean;
  onMoveStart: () => void;
}

export function DriverOrderMap({
  order,
  isFollowing,
  ...mapProps
}: DriverOrderMapProps): ReactElement {
  const position = useSelector(selectStablePosition);
  const route = useLegProgress(order, position ?? order.pickup)?.remainingRoute;
  const { kind, address } = getCurrentStop(order);
  const legCamera = useMemo(
    () => (isFollowing ? createCamera(position, address, route) : null),
    [address, isFollowing, position, route],
  );
  const [camera, setCamera] = useState(() => createCamera(position, address, route));
  if (legCamera && legCamera !== camera) {
    setCamera(legCamera);
  }
  return (
    <ScreenMap {...mapProps} camera={camera} topMargin={TOP_MARGIN}>
      <RouteLine route={route} end={address} hasCongestionColors />
      {kind === 'pickup' ? <StopMarkers pickup={address} /> : <StopMarkers dropoff={address} />}
      <OwnVehicleMarker />
    </ScreenMap>
  );
}
