import type { Coordinates, Offer } from '@mobility/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { selectStablePosition } from '../../../common/location/location-slice.ts';
import { ConnectorLine } from '../../../common/map/connector-line.tsx';
import { createFitCamera } from '../../../common/map/create-fit-camera.ts';
import { RouteLine } from '../../../common/map/route-line.tsx';
import { ScreenMap } from '../../../common/map/screen-map.tsx';
import { StopCallout } from '../../../common/map/stop-callout.tsx';
import { StopMarkers } from '../../../common/map/stop-markers.tsx';
import { useGetOrderRoutesQuery } from '../../../common/orders/order-endpoints.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { OwnVehicleMarker } from '../own-vehicle-marker.tsx';

const MIN_ROUTE_MAP_HEIGHT = 190;
const PICKUP_ZOOM = 14;

/** An offer has no top bar, so the margin holds only the callout. */
const TOP_MARGIN = 44;

/** The callout extends away from `dropoff` vertically, so it covers an approach from that side. */
function isApproachUnderCallout({ pickup, dropoff }: Offer, position: Coordinates | null): boolean {
  if (!position || !dropoff) {
    return false;
  }
  const isCalloutAbove = pickup.lat > dropoff.lat;
  return isCalloutAbove ? position.lat > pickup.lat : position.lat < pickup.lat;
}

export function OfferMap({
  offer,
  sheetHeight,
}: {
  offer: Offer;
  sheetHeight: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { orderId, pickup, dropoff } = offer;
  const position = useSelector(selectStablePosition);
  const route = useGetOrderRoutesQuery(orderId).currentData?.tripRoute;
  const canFitRoute = useWindowDimensions().height - sheetHeight >= MIN_ROUTE_MAP_HEIGHT;
  const camera = useMemo<MapCamera>(() => {
    if (!canFitRoute) {
      return { type: 'center', center: pickup, zoom: PICKUP_ZOOM };
    }
    return createFitCamera([position, pickup, dropoff], route);
  }, [canFitRoute, dropoff, pickup, position, route]);
  return (
    <ScreenMap camera={camera} sheetHeight={sheetHeight} topMargin={TOP_MARGIN}>
      <ConnectorLine start={position} end={pickup} />
      {canFitRoute && <RouteLine route={route} start={pickup} end={dropoff} />}
      <OwnVehicleMarker />
      <StopMarkers pickup={pickup} dropoff={dropoff} />
      {offer.pickupDistanceKm > 0 && !isApproachUnderCallout(offer, position) && (
        <StopCallout
          position={pickup}
          otherPosition={dropoff ?? position}
          route={route}
          value={formatDuration(offer.pickupDurationMin)}
          label={t('common.pickup')}
        />
      )}
    </ScreenMap>
  );
}
