import { type ReactElement, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { match, P } from 'ts-pattern';
import type { StoreState } from '../../../api/app-thunk.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { selectLocalOrder } from '../outbox/local-orders.ts';
import { CancelledView } from '../outcome/cancelled-view.tsx';
import { FareView } from '../outcome/fare-view.tsx';
import { ActiveOrderView } from './active-order-view.tsx';

export function DriverOrderScreen({
  navigation,
  route,
}: ScreenProps<'DriverOrder'>): ReactElement | null {
  const order = useSelector((state: StoreState) => selectLocalOrder(state, route.params.orderId));
  const isMissing = order === undefined;

  // The driver cancelled the order, or opened the notification of a dismissed one.
  useEffect(() => {
    if (isMissing) {
      navigation.popTo('DriverHome');
    }
  }, [isMissing, navigation]);

  if (!order) {
    return null;
  }
  return match(order.state)
    .with(P.union('accepted', 'arrived', 'in_progress'), () => (
      <ActiveOrderView key={order.id} order={order} />
    ))
    .with('completed', () => <FareView order={order} />)
    .with('cancelled', () => <CancelledView order={order} />)
    .with(P.union('scheduled', 'searching', 'expired'), () => null)
    .exhaustive();
}
