import { isOpenState } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RoutePreview } from '../../../common/map/route-preview.tsx';
import {
  useGetOrderQuery,
  useGetOrderRoutesQuery,
} from '../../../common/orders/order-endpoints.ts';
import { OrderErrorState } from '../../../common/orders/order-error-state.tsx';
import { formatOrderTitle } from '../../../common/orders/order-labels.ts';
import { ServiceDetails } from '../../../common/orders/service-details.tsx';
import { useLanguage } from '../../../i18n/use-language.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { selectUserId } from '../../../state/session-slice.ts';
import { Column } from '../../../ui/column.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { CancelFeeBreakdown } from './cancel-fee-breakdown.tsx';
import { FareBreakdown } from './fare-breakdown.tsx';
import { OrderActions } from './order-actions.tsx';
import { OrderDetailSkeleton } from './order-detail-skeleton.tsx';
import { OrderHeading } from './order-heading.tsx';
import { OrderRating } from './order-rating.tsx';
import { OrderStops } from './order-stops.tsx';
import { OutcomeBanner } from './outcome-banner.tsx';
import { ShareReceiptButton } from './share-receipt-button.tsx';

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { orderId } = route.params;
  const userId = useSelector(selectUserId);
  const orderQuery = useGetOrderQuery(orderId);
  const { currentData: routes } = useGetOrderRoutesQuery(orderId);
  const order = orderQuery.currentData;
  if (!order) {
    return (
      <Screen onBack={() => navigation.goBack()}>
        {orderQuery.isError ? <OrderErrorState query={orderQuery} /> : <OrderDetailSkeleton />}
      </Screen>
    );
  }

  const role = order.customerId === userId ? 'customer' : 'driver';
  const isCompleted = order.state === 'completed';
  const hasValidReceipt = isCompleted && !order.isVoided;

  return (
    <Screen
      onBack={() => navigation.goBack()}
      headerTitle={formatOrderTitle(t, language, order)}
      headerAction={hasValidReceipt && <ShareReceiptButton order={order} />}
      footer={!isOpenState(order.state) && <OrderActions order={order} role={role} />}
    >
      {order.pickup && (
        <RoutePreview pickup={order.pickup} dropoff={order.dropoff} route={routes?.tripRoute} />
      )}
      <OrderHeading order={order} role={role} />
      <OutcomeBanner order={order} role={role} />
      <Column>
        <OrderStops order={order} />
        {/* The fare breakdown lists a deposit that was paid. */}
        <ServiceDetails order={{ ...order, deposit: 0 }} viewerRole={role} />
        {isCompleted && <FareBreakdown order={order} role={role} />}
        {order.cancelFee > 0 && !order.isVoided && <CancelFeeBreakdown order={order} role={role} />}
      </Column>
      {hasValidReceipt && role === 'customer' && order.driver && <OrderRating order={order} />}
    </Screen>
  );
}
