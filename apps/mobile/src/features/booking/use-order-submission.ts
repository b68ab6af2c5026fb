import { type CreateOrderRequest, isOpenState, type Service } from '@mobility/domain';
import { isEqual, union } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import { type StoreState, useAppDispatch } from '../../api/app-thunk.ts';
import { toRequestError } from '../../api/request-error.ts';
import { refreshOrder } from '../../api/sync.ts';
import { orderReceived, selectCustomerOrders } from '../../state/orders-slice.ts';
import { useToast } from '../../ui/toast.tsx';
import {
  attemptDiscarded,
  attemptSubmitted,
  bookedOrderOpened,
  type BookingAttempt,
  selectBookingAttempts,
} from './booking-attempts-slice.ts';
import { useCreateOrderMutation, useLazyFindAttemptOrderQuery } from './booking-endpoints.ts';

interface OrderSubmission {
  /** Rejects with a `RequestError`. */
  submitOrder: (service: Service, request: CreateOrderRequest) => Promise<void>;
  isSubmitting: boolean;
  /** Set once the order is stored, whether the response, the WebSocket or a sync delivered it. */
  orderId: string | undefined;
}

/** Creates at most one order per `BookingAttempt`, whichever requests `submitOrder` receives. */
export function useOrderSubmission(): OrderSubmission {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { createUuid } = useAdapters();
  const dispatch = useAppDispatch();
  const store = useStore<StoreState>();
  const attempts = useSelector(selectBookingAttempts);
  const orders = useSelector(selectCustomerOrders);
  const [createOrder] = useCreateOrderMutation();
  const [findAttemptOrder] = useLazyFindAttemptOrderQuery();
  const [awaitedEstimateIds, setAwaitedEstimateIds] = useState<string[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const bookedOrder = orders.find((order) => awaitedEstimateIds.includes(order.estimateId));

  useEffect(() => {
    if (bookedOrder) {
      dispatch(bookedOrderOpened(bookedOrder));
    }
  }, [bookedOrder, dispatch]);

  /** Handles `conflict`, which means that another request of `attempt` has created an order. */
  async function loadExistingOrder(attempt: BookingAttempt, conflict: unknown): Promise<void> {
    const order = await findAttemptOrder(attempt).unwrap();
    if (!order) {
      const latestAttempt = selectBookingAttempts(store.getState())[attempt.service];
      if (!isEqual(latestAttempt, attempt)) {
        // A later request created the order, and the screen that sent it opens it.
        return;
      }
      // The server would reject every further request with this key.
      dispatch(attemptDiscarded(attempt));
      throw conflict;
    }
    dispatch(orderReceived(order));
    if (isOpenState(order.state)) {
      setAwaitedEstimateIds([order.estimateId]);
      showToast(t('booking.alreadyBooked'), 'info');
    } else if (!awaitedEstimateIds.includes(order.estimateId)) {
      // The order of an abandoned screen has ended, so the customer's next request has a new key.
      throw conflict;
    }
  }

  async function submitOrder(service: Service, request: CreateOrderRequest): Promise<void> {
    const { idempotencyKey = createUuid(), estimateIds = [] } = attempts[service] ?? {};
    const attempt = {
      service,
      idempotencyKey,
      estimateIds: union(estimateIds, [request.estimateId]),
    };
    dispatch(attemptSubmitted(attempt));
    setAwaitedEstimateIds(union(awaitedEstimateIds, [request.estimateId]));
    setIsSubmitting(true);
    try {
      const order = await createOrder({ request, idempotencyKey }).unwrap();
      if (estimateIds.includes(request.estimateId)) {
        // A repeated request receives the first response, which can be outdated.
        await dispatch(refreshOrder(order.id));
      }
    } catch (error) {
      if (toRequestError(error).code !== 'idempotency_key_reused') {
        throw error;
      }
      await loadExistingOrder(attempt, error);
    } finally {
      setIsSubmitting(false);
    }
  }

  return { submitOrder, isSubmitting, orderId: bookedOrder?.id };
}
