import { isActiveState, isPositionVisible, type Order } from '@mobility/domain';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { modeChosen, selectMode } from '../../../state/session-slice.ts';
import { selectCurrentOrder } from '../outbox/local-orders.ts';

/** Changes when an order begins and when it ends. Null while a self-drive rental is running. */
function getPhaseKey(order: Order): string | null {
  if (!isActiveState(order.state)) {
    return `${order.id}:${order.state}`;
  }
  return isPositionVisible(order.state, order) ? `${order.id}:active` : null;
}

/** Opens the driver's order once per phase, from any screen or mode and after a restart. */
export function useOpenCurrentOrder(): void {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const mode = useSelector(selectMode);
  const order = useSelector(selectCurrentOrder);
  const orderId = order?.id;
  const phaseKey = order ? getPhaseKey(order) : null;
  const openedPhaseKeyRef = useRef<string>(null);

  useEffect(() => {
    if (!orderId || !phaseKey) {
      openedPhaseKeyRef.current = null;
      return;
    }
    if (phaseKey === openedPhaseKeyRef.current) {
      return;
    }
    if (mode === 'driver') {
      openedPhaseKeyRef.current = phaseKey;
      navigation.navigate('DriverOrder', { orderId }, { pop: true });
    } else {
      dispatch(modeChosen('driver'));
    }
  }, [dispatch, mode, navigation, orderId, phaseKey]);
}
