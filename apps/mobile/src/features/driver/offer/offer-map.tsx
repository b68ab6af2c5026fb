import { getRoutePoints, type Offer } from '@mobility/domain';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { selectStablePosition } from '../../location/location-slice.ts';
import { RouteLine } from '../../map/route-line.tsx';
import { ScreenMap } from '../../map/screen-map.tsx';
import { StopMarkers } from '../../map/stop-markers.tsx';
import { useGetOrderRoutesQuery } from '../../orders/order-endpoints.ts';
import { OwnVehicleMarker } from '../own-vehicle-marker.tsx';

export function OfferMap({
  offer,
  sheetHeight,
}: {
  offer: Offer;
  sheetHeight: number;
}): ReactElement {
  const { orderId, pickup, dropoff } = offer;
  const position = useSelector(selectStablePosition);
  const route = useGetOrderRoutesQuery(orderId).currentData?.tripRoute;
  const camera = useMemo<MapCamera>(() => {
    const routePoints = route ? getRoutePoints(route) : [];
    return { type: 'fit', points: compact([position, pickup, dropoff, ...routePoints]) };
  }, [dropoff, pickup, position, route]);
  return (
    <ScreenMap camera={camera} sheetHeight={sheetHeight} topBarHeight={0}>
      {route && <RouteLine route={route} />}
      <OwnVehicleMarker />
      <StopMarkers pickup={pickup} dropoff={dropoff} />
    </ScreenMap>
  );
}
