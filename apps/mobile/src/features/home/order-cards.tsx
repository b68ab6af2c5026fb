import { partition, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { OrderCard } from '../../common/orders/order-card.tsx';
import { selectCustomerOrders } from '../../state/orders-slice.ts';

/** The customer's current orders, followed by the upcoming ones in the order of their start. */
export function OrderCards(): ReactElement {
  const orders = useSelector(selectCustomerOrders);
  const [upcomingOrders, currentOrders] = partition(orders, ({ state }) => state === 'scheduled');
  return (
    <>
      {[...currentOrders, ...sortBy(upcomingOrders, ['scheduledAt'])].map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
    </>
  );
}
