import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { draftCleared } from '../../state/booking-draft-slice.ts';

/** Leaves the booking flow for the order's screen as soon as `orderId` is set. */
export function useOpenBookedOrder(orderId: string | undefined): void {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { feedback } = useAdapters();

  useEffect(() => {
    if (orderId) {
      feedback.playHaptic('success');
      navigation.reset({ routes: [{ name: 'Home' }, { name: 'Order', params: { orderId } }] });
      dispatch(draftCleared());
    }
  }, [dispatch, feedback, navigation, orderId]);
}
