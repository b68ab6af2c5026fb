import { calculateRouteHeading, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/adapters.ts';
import { RouteLine } from '../../../common/map/route-line.tsx';
import { StopCallout } from '../../../common/map/stop-callout.tsx';
import { getNextStop } from '../../../common/orders/order-leg.ts';
import { useLegProgress } from '../../../common/orders/use-leg-progress.ts';
import { formatAddress } from '../../../i18n/format-address.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useDriverPosition } from '../use-driver-position.ts';

/** Everything on the map that follows the driver's position. */
export function DriverLayer({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { map } = useAdapters();
  const { formatDuration } = useFormatters();
  const position = useDriverPosition(order.id);
  const progress = useLegProgress(order, position);
  const nextStop = getNextStop(order);
  const routeHeading = progress ? calculateRouteHeading(progress.remainingRoute) : 0;
  return (
    <>
      {progress && <RouteLine route={progress.remainingRoute} end={nextStop} />}
      {nextStop && (
        <StopCallout
          position={nextStop}
          otherPosition={position}
          route={progress?.remainingRoute}
          value={progress ? formatDuration(progress.durationMin) : undefined}
          label={order.state === 'accepted' ? t('orders.meetHere') : formatAddress(t, nextStop)}
        />
      )}
      {position && (
        <map.VehicleMarker position={position} heading={position.heading ?? routeHeading} />
      )}
    </>
  );
}
