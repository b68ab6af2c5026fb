import { isOpenState, type Order } from '@mobility/domain';
import { type ReactElement, useEffect } from 'react';
import { useSelector } from 'react-redux';
import type { StoreState } from '../../api/app-thunk.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectOrder } from '../../state/orders-slice.ts';
import { Screen } from '../../ui/screen.tsx';
import { useGetOrderQuery } from './order-endpoints.ts';
import { OrderErrorState } from './order-error-state.tsx';
import { OrderSkeleton } from './order-skeleton.tsx';

interface OrderLoaderProps {
  orderId: string;
  children: (order: Order) => ReactElement;
}

/** Renders the stored order. It loads any other, and continues to OrderDetail if that has ended. */
export function OrderLoader({ orderId, children }: OrderLoaderProps): ReactElement {
  const order = useSelector((state: StoreState) => selectOrder(state, orderId));
  return order ? children(order) : <LoadingScreen orderId={orderId} />;
}

function LoadingScreen({ orderId }: { orderId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useGetOrderQuery(orderId);
  const hasEnded = query.currentData !== undefined && !isOpenState(query.currentData.state);

  useEffect(() => {
    if (hasEnded) {
      navigation.replace('OrderDetail', { orderId });
    }
  }, [hasEnded, navigation, orderId]);

  if (!query.isError) {
    return <OrderSkeleton />;
  }
  return (
    <Screen onBack={() => navigation.goBack()}>
      <OrderErrorState query={query} />
    </Screen>
  );
}
