import { isActiveState, isOpenState, type Order } from '@mobility/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { type AppThunk, useAppDispatch } from '../../api/app-thunk.ts';
import { OrderLoader } from '../../common/orders/order-loader.tsx';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes.ts';
import { orderRemoved, selectOrder } from '../../state/orders-slice.ts';
import { Column } from '../../ui/column.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { MapTopBar } from '../../ui/map-top-bar.tsx';
import { ActiveSheet } from './active/active-sheet.tsx';
import { SafetyButton } from './active/safety-button.tsx';
import { CancelledSheet } from './ended/cancelled-sheet.tsx';
import { NoDriverSheet } from './ended/no-driver-sheet.tsx';
import { RatingForm } from './ended/rating-form.tsx';
import { OrderMap } from './map/order-map.tsx';
import { ScheduledSheet } from './scheduled-sheet.tsx';
import { SearchingSheet } from './searching-sheet.tsx';

function removeOrderIfEnded(orderId: string): AppThunk {
  return (dispatch, getState) => {
    const order = selectOrder(getState(), orderId);
    if (order && !isOpenState(order.state)) {
      dispatch(orderRemoved(orderId));
    }
  };
}

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const dispatch = useAppDispatch();
  const { orderId } = route.params;

  // Every way of leaving dismisses an ended order, including Android back and the iOS swipe.
  useEffect(() => () => dispatch(removeOrderIfEnded(orderId)), [dispatch, orderId]);

  return <OrderLoader orderId={orderId}>{(order) => <OrderView order={order} />}</OrderLoader>;
}

function OrderView({ order }: { order: Order }): ReactElement {
  const [sheetHeight, setSheetHeight] = useState(0);
  if (order.state === 'completed') {
    return <RatingForm key={order.id} order={order} />;
  }

  const sheetProps = { order, onHeightChange: setSheetHeight };
  const sheet = match(order.state)
    .with('scheduled', () => <ScheduledSheet {...sheetProps} />)
    .with('searching', () => <SearchingSheet {...sheetProps} />)
    .with('accepted', 'arrived', 'in_progress', () => <ActiveSheet {...sheetProps} />)
    .with('expired', () => <NoDriverSheet {...sheetProps} />)
    .with('cancelled', () => <CancelledSheet {...sheetProps} />)
    .exhaustive();
  return (
    <Column flex={1}>
      <OrderMap order={order} sheetHeight={sheetHeight} />
      <MapTopBar
        leading={<LeaveButton order={order} />}
        trailing={isActiveState(order.state) && <SafetyButton order={order} />}
      />
      <Fragment key={order.id}>{sheet}</Fragment>
    </Column>
  );
}

function LeaveButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return isOpenState(order.state) ? (
    <IconButton
      icon={ChevronDown}
      label={t('common.actions.back')}
      variant="floating"
      onPress={() => navigation.goBack()}
    />
  ) : (
    <IconButton
      icon={X}
      label={t('common.actions.close')}
      variant="floating"
      onPress={() => navigation.popTo('Home')}
    />
  );
}
