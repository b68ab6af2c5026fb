import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSupply } from '../../../common/supply/use-supply.ts';
import { DiscardSheet } from '../../../navigation/discard-sheet.tsx';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/column.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { ScheduleSheet } from '../form/schedule-sheet.tsx';
import { useTripStops } from '../form/use-trip-stops.ts';
import { useBooking } from '../use-booking.ts';
import { useTrip } from '../use-trip.ts';
import { createTaxiRequest } from './create-taxi-request.ts';
import { findTripError } from './find-trip-error.ts';
import { RideClassList } from './ride-class-list.tsx';
import { RouteSummary } from './route-summary.tsx';
import { TaxiFooter } from './taxi-footer.tsx';
import { TripErrorSheet } from './trip-error-sheet.tsx';
import { TripOverview } from './trip-overview.tsx';
import { useCustomerCarForm } from './use-customer-car-form.ts';

/** The height that the sheet leaves below the status bar for the top bar, the route and its callouts. */
const MIN_MAP_HEIGHT = 194;
const MAX_HEIGHT_FRACTION = 0.665;

export function TaxiBookingScreen({ navigation, route }: ScreenProps<'TaxiBooking'>): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { previousOrder, rideClass: proposedClass } = route.params ?? {};
  const initialClass = proposedClass ?? previousOrder?.rideClass ?? null;
  const [chosenClass, setChosenClass] = useState(initialClass ?? 'standard');
  const [sheetHeight, setSheetHeight] = useState(0);
  const scheduleSheet = useSheet();

  const trip = useTrip();
  const stops = useTripStops('taxi', trip);
  // The current supply does not apply to a scheduled ride.
  const supply = useSupply(trip.scheduledAt ? null : trip.pickup);
  const carForm = useCustomerCarForm(previousOrder?.details);
  const booking = useBooking({
    request: createTaxiRequest(trip),
    rideClass: chosenClass,
    previousOrder,
    hasTypedText: carForm.formState.isDirty,
  });

  const { estimate, error } = booking.liveEstimate;
  const rideClass = booking.option?.rideClass ?? chosenClass;
  const tripError = findTripError(t, trip, error);
  const editHandlers = {
    pickup: stops.pickup.onPress,
    dropoff: stops.dropoff.onPress,
    scheduledAt: scheduleSheet.open,
  };
  const availableHeightFraction = 1 - (insets.top + MIN_MAP_HEIGHT) / windowHeight;
  const timing = {
    departureAt: trip.scheduledAt,
    pickupMinutes: supply?.pickupMinutesByClass[rideClass],
    durationMin: estimate?.durationMin,
  };

  return (
    <Column flex={1}>
      <TripOverview
        stops={stops}
        trip={trip}
        estimate={estimate}
        timing={timing}
        sheetHeight={sheetHeight}
      />
      {tripError ? (
        <TripErrorSheet
          tripError={tripError}
          onEditField={editHandlers[tripError.field]}
          onHeightChange={setSheetHeight}
        />
      ) : (
        <MapSheet
          gap="none"
          maxHeightFraction={Math.min(MAX_HEIGHT_FRACTION, availableHeightFraction)}
          onHeightChange={setSheetHeight}
          header={
            !error && (
              <RouteSummary
                estimate={estimate}
                onOpenForecast={() => navigation.navigate('TrafficAhead', { rideClass })}
              />
            )
          }
          footer={
            !error && (
              <TaxiFooter
                booking={booking}
                rideClass={rideClass}
                carForm={carForm}
                scheduledAt={trip.scheduledAt}
                onEditTime={editHandlers.scheduledAt}
              />
            )
          }
        >
          <RideClassList
            booking={booking}
            supply={supply}
            firstClass={initialClass}
            onSelect={setChosenClass}
          />
        </MapSheet>
      )}
      <ScheduleSheet
        isOpen={scheduleSheet.isOpen}
        onClose={scheduleSheet.close}
        title={t('booking.pickupTime')}
        value={trip.scheduledAt}
        onChange={trip.setScheduledAt}
      />
      <DiscardSheet {...booking.discardPrompt} />
    </Column>
  );
}
