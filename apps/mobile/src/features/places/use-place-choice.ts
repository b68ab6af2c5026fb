import { type Address, arePointsTooClose, type Coordinates } from '@mobility/domain';
import { useDispatch, useSelector } from 'react-redux';
import { match } from 'ts-pattern';
import { BOOKING_ROUTES, type PlacePurpose, useAppNavigation } from '../../navigation/routes.ts';
import { draftChanged, selectBookingDraft } from '../../state/booking-draft-slice.ts';
import { selectOrders } from '../../state/orders-slice.ts';
import { usePickup } from './use-pickup.ts';

interface PlaceChoice {
  /** Whether `point` is too close to the other stop of the trip. */
  isTooClose: (point: Coordinates) => boolean;
  /** Applies `address` to the purpose and navigates to the next screen. */
  choosePlace: (address: Address) => void;
}

function useOtherStop(purpose: PlacePurpose): Address | null {
  const pickup = usePickup();
  const { dropoff } = useSelector(selectBookingDraft);
  const orders = useSelector(selectOrders);
  return match(purpose)
    .with({ type: 'trip' }, ({ field }) => (field === 'pickup' ? dropoff : pickup))
    .with(
      { type: 'destination' },
      ({ orderId }) => orders.find(({ id }) => id === orderId)?.pickup ?? null,
    )
    .otherwise(() => null);
}

export function usePlaceChoice(purpose: PlacePurpose): PlaceChoice {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const otherStop = useOtherStop(purpose);

  /** Closes the current screen, and the search that opened it if it is the map pin. */
  function closePicker(): void {
    const { routes } = navigation.getState();
    const isPinOverSearch =
      routes.at(-1)?.name === 'MapPin' && routes.at(-2)?.name === 'PlaceSearch';
    navigation.pop(isPinOverSearch ? 2 : 1);
  }

  function chooseTripStop(trip: Extract<PlacePurpose, { type: 'trip' }>, address: Address): void {
    dispatch(draftChanged({ [trip.field]: address }));
    // The freight form asks for its own destination, which can be a city.
    if (otherStop || trip.service === 'freight') {
      closePicker();
      navigation.navigate(BOOKING_ROUTES[trip.service], undefined, { merge: true });
      return;
    }
    const field = trip.field === 'pickup' ? 'dropoff' : 'pickup';
    navigation.popTo('PlaceSearch', { purpose: { ...trip, field } });
  }

  function choosePlace(address: Address): void {
    if (purpose.type === 'trip') {
      chooseTripStop(purpose, address);
      return;
    }
    closePicker();
    match(purpose)
      .with({ type: 'pickup' }, () => dispatch(draftChanged({ pickup: address })))
      .with({ type: 'homePickup' }, () => navigation.navigate('Home', { pickup: address }))
      .with({ type: 'savedPlace' }, ({ kind, savedPlaceId }) =>
        navigation.navigate('EditSavedPlace', { kind, savedPlaceId, address }),
      )
      .with({ type: 'destination' }, ({ orderId }) =>
        navigation.navigate('ChangeDestination', { orderId, dropoff: address }),
      )
      .exhaustive();
  }

  return {
    isTooClose: (point) => otherStop !== null && arePointsTooClose(otherStop, point),
    choosePlace,
  };
}
