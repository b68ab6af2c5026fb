import { CITY_CENTER, type Estimate } from '@mobility/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFitCamera } from '../../../common/map/create-fit-camera.ts';
import { RouteLine } from '../../../common/map/route-line.tsx';
import { ScreenMap } from '../../../common/map/screen-map.tsx';
import { StopCallout } from '../../../common/map/stop-callout.tsx';
import { StopMarkers } from '../../../common/map/stop-markers.tsx';
import { formatAddress } from '../../../i18n/format-address.ts';
import type { BookingDraft } from '../../../state/booking-draft-slice.ts';
import { type TripTiming, useStopTimes } from './use-stop-times.ts';

export interface TaxiMapProps {
  trip: BookingDraft;
  estimate: Estimate | undefined;
  timing: TripTiming;
  sheetHeight: number;
}

export function TaxiMap({
  trip: { pickup, dropoff },
  estimate,
  timing,
  sheetHeight,
}: TaxiMapProps): ReactElement {
  const { t } = useTranslation();
  const { pickupTime, dropoffTime } = useStopTimes(timing);
  const route = estimate?.route;
  const camera = useMemo(
    () => createFitCamera([pickup ?? CITY_CENTER, dropoff], route),
    [pickup, dropoff, route],
  );

  return (
    <ScreenMap camera={camera} sheetHeight={sheetHeight}>
      <RouteLine
        route={route}
        start={pickup}
        end={dropoff}
        hasCongestionColors={!estimate?.isApproximate}
      />
      <StopMarkers pickup={pickup} dropoff={dropoff} />
      {pickup && (
        <StopCallout
          position={pickup}
          otherPosition={dropoff}
          route={route}
          value={pickupTime}
          label={formatAddress(t, pickup)}
        />
      )}
      {dropoff && (
        <StopCallout
          position={dropoff}
          otherPosition={pickup}
          route={route}
          value={dropoffTime}
          label={formatAddress(t, dropoff)}
        />
      )}
    </ScreenMap>
  );
}
