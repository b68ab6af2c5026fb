import type { Order } from '@mobility/domain';
import type { AppThunk } from '../../../api/app-thunk.ts';
import type { ApiRequest, RequestResult } from '../../../api/http-client.ts';
import { isRetryableError, type RequestError } from '../../../api/request-error.ts';
import { sendRequest } from '../../../api/send-request.ts';
import { receiveOrder, refreshOrder } from '../../../api/sync.ts';
import { selectIsOnline } from '../../../state/connection-slice.ts';
import { selectActiveDriverOrder } from '../../../state/orders-slice.ts';
import {
  type QueuedStep,
  selectQueuedSteps,
  stepDelivered,
  stepRejected,
} from './driver-outbox-slice.ts';
import { findOwnTrace } from './find-own-trace.ts';
import { postLocations } from './post-locations.ts';
import type { FixBatch, TripTrace } from './trip-trace.ts';

/** An `unauthenticated` item is sent again after its user's next sign-in. */
const TRANSIENT_REJECTION_CODES: RequestError['code'][] = ['rate_limited', 'unauthenticated'];

function isTransientFailure({ error }: RequestResult): boolean {
  return (
    error !== undefined &&
    (isRetryableError(error) || TRANSIENT_REJECTION_CODES.includes(error.code))
  );
}

function deliverBatch(
  trace: TripTrace,
  batch: FixBatch,
  canUseSocket: boolean,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { realtimeClient }) => {
    const isAcknowledged = canUseSocket && (await realtimeClient.storeLocations(batch.fixes));
    if (!isAcknowledged && isTransientFailure(await dispatch(postLocations(batch.fixes)))) {
      return false;
    }
    // A batch that the server refuses is skipped too, so that it cannot block the steps after it.
    void trace.markBatchDelivered(batch);
    return true;
  };
}

function deliverStep(step: QueuedStep): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { orderId, action, occurredAt, idempotencyKey } = step;
    const request: ApiRequest = {
      method: 'POST',
      path: `/orders/${orderId}/transition`,
      json: { action, occurredAt },
      idempotencyKey,
    };
    const result = await dispatch(sendRequest(request, 'background'));
    if (isTransientFailure(result)) {
      return false;
    }
    if (result.error) {
      // Later steps stay queued: this one may have been applied under a key that has since expired.
      await dispatch(refreshOrder(orderId));
      dispatch(stepRejected({ step, error: result.error }));
    } else {
      dispatch(receiveOrder(result.data as Order));
      dispatch(stepDelivered(step));
    }
    return true;
  };
}

/**
 * Sends the oldest item of the outbox: a batch of fixes, or a step whose preceding fixes are
 * acknowledged. Resolves to whether an item left the outbox.
 */
export function deliverNextItem(canUseSocket: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const trace = dispatch(findOwnTrace());
    if (!trace) {
      return false;
    }
    const [step] = selectQueuedSteps(getState());
    if (!step && !selectActiveDriverOrder(getState())) {
      void trace.clearFixes();
    }
    if (!selectIsOnline(getState())) {
      return false;
    }
    const batch = trace.findUndeliveredBatch(step?.precedingFixCount);
    if (batch) {
      return dispatch(deliverBatch(trace, batch, canUseSocket));
    }
    return step ? dispatch(deliverStep(step)) : false;
  };
}
