import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useState } from 'react';
import { QueryErrorState } from '../../../common/lists/query-error-state.tsx';
import { MapBackButton } from '../../../common/map/map-back-button.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/column.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { MapTopBar } from '../../../ui/map-top-bar.tsx';
import { useGetForecastQuery } from '../booking-endpoints.ts';
import { createTaxiRequest } from '../taxi/create-taxi-request.ts';
import { TaxiMap } from '../taxi/taxi-map.tsx';
import { useLiveEstimate } from '../use-live-estimate.ts';
import { useTrip } from '../use-trip.ts';
import { ForecastSheet } from './forecast-sheet.tsx';
import { ForecastSkeleton } from './forecast-skeleton.tsx';

export function TrafficAheadScreen({
  navigation,
  route,
}: ScreenProps<'TrafficAhead'>): ReactElement {
  const [sheetHeight, setSheetHeight] = useState(0);
  const [chosenDepartureAt, setChosenDepartureAt] = useState<string>();
  const trip = useTrip();
  // The booking screen has the same request, so this reads its estimate from the cache.
  const liveEstimate = useLiveEstimate(createTaxiRequest(trip));
  const { estimate } = liveEstimate;
  const forecastQuery = useGetForecastQuery(estimate?.id ?? skipToken);

  const forecast = forecastQuery.currentData;
  const failedQuery = [liveEstimate, forecastQuery].find((query) => query.error);
  const departureAt = chosenDepartureAt ?? forecast?.recommendedDepartureAt;
  const selectedSlot =
    forecast?.slots.find((slot) => slot.departureAt === departureAt) ?? forecast?.slots[0];

  function confirmDeparture(scheduledAt: string | null): void {
    trip.setScheduledAt(scheduledAt);
    navigation.goBack();
  }

  return (
    <Column flex={1}>
      <TaxiMap
        trip={trip}
        estimate={estimate}
        timing={selectedSlot ?? {}}
        sheetHeight={sheetHeight}
      />
      <MapTopBar leading={<MapBackButton />} />
      {forecast && selectedSlot ? (
        <ForecastSheet
          forecast={forecast}
          rideClass={route.params.rideClass}
          selectedSlot={selectedSlot}
          onSelect={(slot) => setChosenDepartureAt(slot.departureAt)}
          onConfirm={confirmDeparture}
          onHeightChange={setSheetHeight}
        />
      ) : (
        <MapSheet isCollapsible={false} onHeightChange={setSheetHeight}>
          {failedQuery ? <QueryErrorState query={failedQuery} isCompact /> : <ForecastSkeleton />}
        </MapSheet>
      )}
    </Column>
  );
}
