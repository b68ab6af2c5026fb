import { isPositionVisible } from '@mobility/domain';
import { type ReactElement, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { OfferOverlay } from '../offer/offer-overlay.tsx';
import { selectActiveLocalOrder } from '../outbox/local-orders.ts';
import { useOpenCurrentOrder } from './use-open-current-order.ts';
import { useOutboxDelivery } from './use-outbox-delivery.ts';
import { usePositionTracking } from './use-position-tracking.ts';

function useKeepAwakeDuringOrder(): void {
  const { feedback } = useAdapters();
  const order = useSelector(selectActiveLocalOrder);
  const isDriving = order !== undefined && isPositionVisible(order.state, order);
  useEffect(() => (isDriving ? feedback.keepScreenAwake() : undefined), [feedback, isDriving]);
}

/** Runs on every screen and in both modes while a registered driver is signed in. */
export function DriverSession(): ReactElement {
  const outboxSender = useOutboxDelivery();
  usePositionTracking(outboxSender);
  useOpenCurrentOrder();
  useKeepAwakeDuringOrder();
  return <OfferOverlay />;
}
