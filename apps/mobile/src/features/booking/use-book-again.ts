import type { Order, RideClass } from '@mobility/domain';
import { useDispatch } from 'react-redux';
import { BOOKING_ROUTES, useAppNavigation } from '../../navigation/routes.ts';
import { draftChanged } from '../../state/booking-draft-slice.ts';

/** Returns a function that opens the booking screen of `order` above Home, filled from it. */
export function useBookAgain(): (order: Order, rideClass?: RideClass) => void {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();

  return (order, rideClass) => {
    // The freight form restores an intercity destination from `details.cityId`.
    const isIntercity = order.service === 'freight' && order.details.scope === 'intercity';
    const dropoff = isIntercity ? null : order.dropoff;
    dispatch(draftChanged({ pickup: order.pickup, dropoff, scheduledAt: null }));
    navigation.reset({
      routes: [
        { name: 'Home' },
        { name: BOOKING_ROUTES[order.service], params: { previousOrder: order, rideClass } },
      ],
    });
  };
}
