import type { Address, Service } from '@mobility/domain';
import { useDispatch, useSelector } from 'react-redux';
import { selectStablePosition } from '../../common/location/location-slice.ts';
import { BOOKING_ROUTES, useAppNavigation } from '../../navigation/routes.ts';
import { type BookingDraft, draftChanged } from '../../state/booking-draft-slice.ts';

type StartBooking = (service: Service, choices?: Partial<BookingDraft>) => void;

/**
 * Returns a function that opens the first screen that a new booking needs. It replaces the whole
 * draft, so that nothing remains of an abandoned booking.
 */
export function useStartBooking(chosenPickup: Address | null): StartBooking {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const position = useSelector(selectStablePosition);

  return (service, { dropoff = null, scheduledAt = null } = {}) => {
    dispatch(draftChanged({ pickup: chosenPickup, dropoff, scheduledAt } satisfies BookingDraft));
    const hasBothStops = dropoff !== null && (chosenPickup ?? position) !== null;
    if ((service === 'taxi' || service === 'delivery') && !hasBothStops) {
      const field = dropoff ? 'pickup' : 'dropoff';
      navigation.navigate('PlaceSearch', { purpose: { type: 'trip', service, field } });
    } else {
      navigation.navigate(BOOKING_ROUTES[service]);
    }
  };
}
