import { isActiveState, type Order, type OrderState } from '@mobility/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { selectIsMapAvailable } from '../../../common/map/map-slice.ts';
import { RouteLine } from '../../../common/map/route-line.tsx';
import { ScreenMap } from '../../../common/map/screen-map.tsx';
import { StopMarkers } from '../../../common/map/stop-markers.tsx';
import { useMapPadding } from '../../../common/map/use-map-padding.ts';
import { useGetOrderRoutesQuery } from '../../../common/orders/order-endpoints.ts';
import { NearbyVehicles } from '../../../common/supply/nearby-vehicles.tsx';
import { useSupply } from '../../../common/supply/use-supply.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { SearchPulse } from '../../../ui/search-pulse.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { DriverLayer } from './driver-layer.tsx';
import { useOrderCamera } from './use-order-camera.ts';

interface OrderMapProps {
  order: Order;
  sheetHeight: number;
}

export function OrderMap({ order, sheetHeight }: OrderMapProps): ReactElement {
  const { t } = useTranslation();
  const { state, pickup, dropoff } = order;
  const { currentData: routes } = useGetOrderRoutesQuery(order.id);
  const orderCamera = useOrderCamera(order, routes);
  // After a gesture, the map keeps its camera object until the user recentres or the state changes.
  const [cameraLock, setCameraLock] = useState<{ camera: MapCamera; state: OrderState } | null>(
    null,
  );
  const lockedCamera = cameraLock?.state === state ? cameraLock.camera : null;
  // The map moves only for a new camera object, so recentring passes a copy.
  const camera = useMemo(() => lockedCamera ?? { ...orderCamera }, [lockedCamera, orderCamera]);
  const isDropoffVisible = state === 'scheduled' || state === 'in_progress';

  return (
    <>
      <ScreenMap
        camera={camera}
        sheetHeight={sheetHeight}
        isInteractive={state !== 'searching'}
        onMoveStart={() => setCameraLock({ camera, state })}
      >
        {state === 'scheduled' && (
          <RouteLine route={routes?.tripRoute} start={pickup} end={dropoff} />
        )}
        {state === 'searching' && <SupplyLayer order={order} />}
        <StopMarkers pickup={pickup} dropoff={isDropoffVisible ? dropoff : null} />
        {isActiveState(state) && <DriverLayer order={order} />}
      </ScreenMap>
      {state === 'searching' && <PulseOverlay sheetHeight={sheetHeight} />}
      {lockedCamera && (
        <View style={[styles.recenterButton, { bottom: sheetHeight + SPACING.lg }]}>
          <IconButton
            icon={Navigation}
            label={t('orders.recenter')}
            variant="floating"
            onPress={() => setCameraLock(null)}
          />
        </View>
      )}
    </>
  );
}

function SupplyLayer({ order }: { order: Order }): ReactElement {
  return <NearbyVehicles vehicles={useSupply(order.pickup)?.vehicles} />;
}

/** Centred on the map's visible area, where the camera holds the pickup during the search. */
function PulseOverlay({ sheetHeight }: { sheetHeight: number }): ReactElement | null {
  const padding = useMapPadding(sheetHeight);
  const isMapAvailable = useSelector(selectIsMapAvailable);
  if (!isMapAvailable) {
    return null;
  }
  return (
    <View style={[styles.pulse, { top: padding.top, bottom: padding.bottom }]}>
      <SearchPulse />
    </View>
  );
}

const styles = StyleSheet.create({
  pulse: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  recenterButton: { position: 'absolute', right: SPACING.lg },
});
