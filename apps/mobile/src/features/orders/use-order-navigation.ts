import { isOpenState, type Order } from '@mobility/domain';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import type { StoreState } from '../../api/app-thunk.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useNavigationContainer } from '../../navigation/use-navigation-container.ts';
import { orderReceived, selectCustomerOrders } from '../../state/orders-slice.ts';
import { selectUserId } from '../../state/session-slice.ts';
import { useActionListener } from '../../state/use-action-listener.ts';

/** A rental can last for weeks after its handover, and must not replace Home at every start. */
function shouldReopen({ state, service }: Order): boolean {
  const isOngoingRental = service === 'rental' && state === 'in_progress';
  return isOpenState(state) && state !== 'scheduled' && !isOngoingRental;
}

/** While Home is in front, opens the current order after a restart and an order that has ended. */
export function useOrderNavigation(): void {
  const store = useStore<StoreState>();
  const navigation = useAppNavigation();
  const navigationContainer = useNavigationContainer();

  function openFromHome(order: Order): void {
    if (navigationContainer.getCurrentRoute()?.name === 'Home') {
      navigation.navigate('Order', { orderId: order.id });
    }
  }

  const reopenCurrentOrder = useEffectEvent(() => {
    const order = selectCustomerOrders(store.getState()).findLast(shouldReopen);
    if (order) {
      openFromHome(order);
    }
  });
  useEffect(() => reopenCurrentOrder(), []);

  useActionListener(orderReceived, (order) => {
    if (!isOpenState(order.state) && order.customerId === selectUserId(store.getState())) {
      openFromHome(order);
    }
  });
}
