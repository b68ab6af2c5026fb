import {
  type Address,
  calculateDistanceMeters,
  type Coordinates,
  MAX_ARRIVAL_DISTANCE_METERS,
  type Order,
} from '@mobility/domain';
import type { StopKind } from '../../../ui/stop-symbol.tsx';
import type { StepAction } from '../outbox/driver-outbox-slice.ts';

export type StepConfirmation =
  | { reason: 'farFromPickup' | 'farFromDropoff' | 'rentalReturn' }
  | { reason: 'deposit'; amount: number };

/** `order` must be in an active state. */
export function getNextAction({ state }: Order): StepAction {
  if (state === 'accepted') {
    return 'arrive';
  }
  return state === 'arrived' ? 'start' : 'complete';
}

/** Returns where the next step happens. An order without a drop-off ends at its pickup. */
export function getCurrentStop({ state, pickup, dropoff }: Order): {
  kind: StopKind;
  address: Address | null;
} {
  return state === 'in_progress' && dropoff
    ? { kind: 'dropoff', address: dropoff }
    : { kind: 'pickup', address: pickup };
}

/** Returns why the driver must confirm the next step, or null if one press suffices. */
export function findStepConfirmation(
  order: Order,
  position: Coordinates | null,
): StepConfirmation | null {
  const action = getNextAction(order);
  if (action === 'start' && order.deposit > 0) {
    return { reason: 'deposit', amount: order.deposit };
  }
  if (action === 'complete' && !order.dropoff) {
    return order.service === 'rental' ? { reason: 'rentalReturn' } : null;
  }
  const { kind, address } = getCurrentStop(order);
  const distanceMeters = position && address ? calculateDistanceMeters(position, address) : 0;
  if (distanceMeters <= MAX_ARRIVAL_DISTANCE_METERS) {
    return null;
  }
  return { reason: kind === 'pickup' ? 'farFromPickup' : 'farFromDropoff' };
}
