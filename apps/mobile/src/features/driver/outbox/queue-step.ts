import { getNextState } from '@mobility/domain';
import type { AppThunk } from '../../../api/app-thunk.ts';
import { selectClockOffsetMs } from '../../../state/clock-slice.ts';
import { calculateProvisionalFare } from './calculate-provisional-fare.ts';
import { type QueuedStep, type StepAction, stepQueued } from './driver-outbox-slice.ts';
import { findOwnTrace } from './find-own-trace.ts';
import { selectLocalOrder } from './local-orders.ts';

/** Stores a step for delivery, unless the order's state does not allow it, as on a repeated press. */
export function queueStep(orderId: string, action: StepAction): AppThunk {
  return (dispatch, getState, { adapters }) => {
    const order = selectLocalOrder(getState(), orderId);
    if (!order || !getNextState(order.state, 'driver', action)) {
      return;
    }
    const now = new Date(Date.now() + selectClockOffsetMs(getState()));
    const fixes = dispatch(findOwnTrace())?.listFixes(orderId) ?? [];
    const step: QueuedStep = {
      orderId,
      action,
      occurredAt: now.toISOString(),
      idempotencyKey: adapters.createUuid(),
      precedingFixCount: fixes.length,
    };
    const fare = action === 'complete' ? calculateProvisionalFare(order, fixes, now) : null;
    dispatch(stepQueued({ step, fare }));
  };
}
