import { getNextState, type Order, type OrderState } from '@mobility/domain';
import { type ReactElement, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAdapters } from '../../../adapters/adapters.ts';
import { useAppDispatch } from '../../../api/app-thunk.ts';
import { syncWithServer } from '../../../api/sync.ts';
import { Divider } from '../../../ui/divider.tsx';
import { MapSheet } from '../../../ui/map-sheet.tsx';
import { Row } from '../../../ui/row.tsx';
import { ContactButtons } from '../../chat/contact-buttons.tsx';
import { CancelOrderButton } from '../cancel-order-button.tsx';
import { DriverRow } from '../driver-row.tsx';
import type { OrderSheetProps } from '../order-sheet-props.ts';
import { OrderSummary } from '../order-summary.tsx';
import { ActiveHeading } from './active-heading.tsx';
import { ShareTripButton } from './share-trip-button.tsx';
import { VehicleCard } from './vehicle-card.tsx';
import { WaitingCard } from './waiting-card.tsx';

/** These heights display the stops and leave the map room for the route. The rest scrolls. */
const APPROACH_HEIGHT = 464;
const DEFAULT_HEIGHT = 526;
const MAX_HEIGHT_FRACTION = 0.68;

function useArrivalHaptic(state: OrderState): void {
  const { feedback } = useAdapters();
  const previousState = useRef(state);
  useEffect(() => {
    if (previousState.current === 'accepted' && state === 'arrived') {
      feedback.playHaptic('success');
    }
    previousState.current = state;
  }, [feedback, state]);
}

/** Loads a new driver's last position, so that the vehicle appears before its next report. */
function useInitialPosition(driverId: Order['driverId']): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(syncWithServer());
  }, [dispatch, driverId]);
}

export function ActiveSheet({ order, onHeightChange }: OrderSheetProps): ReactElement {
  useArrivalHaptic(order.state);
  useInitialPosition(order.driverId);
  const { height: windowHeight } = useWindowDimensions();
  const { driver, waiting } = order;
  const canCancel = getNextState(order.state, 'customer', 'cancel') !== undefined;
  const isInCustomerCar = order.rideClass === 'driverHire' && order.state === 'in_progress';
  const maxHeight = order.state === 'accepted' ? APPROACH_HEIGHT : DEFAULT_HEIGHT;

  return (
    <MapSheet
      gap="sm"
      maxHeightFraction={Math.min(MAX_HEIGHT_FRACTION, maxHeight / windowHeight)}
      onHeightChange={onHeightChange}
      header={<ActiveHeading order={order} />}
      footer={
        <Row>
          <ShareTripButton orderId={order.id} />
          {canCancel && <CancelOrderButton key={order.driverId} order={order} flex={1} />}
        </Row>
      }
    >
      {waiting && <WaitingCard waiting={waiting} />}
      {driver && !isInCustomerCar && <VehicleCard order={order} vehicle={driver.vehicle} />}
      {driver && <DriverRow driver={driver} trailing={<ContactButtons order={order} />} />}
      <Divider />
      <OrderSummary order={order} />
    </MapSheet>
  );
}
