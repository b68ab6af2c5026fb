import type { CreateOrderRequest } from '@mobility/domain';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { orderReceived, selectCustomerOrders } from '../../state/orders-slice.ts';
import { useCreateOrderMutation, useLazyFindOrderByEstimateQuery } from './booking-endpoints.ts';

interface OrderSubmission {
  /** Rejects with a `RequestError`. */
  submitOrder: (request: CreateOrderRequest) => Promise<void>;
  isSubmitting: boolean;
  /** Set once the order is stored, whether the response, the WebSocket or a sync delivered it. */
  orderId: string | undefined;
}

/** Creates at most one order, however often `submitOrder` is called and with whichever estimate. */
export function useOrderSubmission(): OrderSubmission {
  const dispatch = useDispatch();
  const orders = useSelector(selectCustomerOrders);
  const [createOrder] = useCreateOrderMutation();
  const [findOrderByEstimate] = useLazyFindOrderByEstimateQuery();
  const [submittedEstimateId, setSubmittedEstimateId] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitOrder(request: CreateOrderRequest): Promise<void> {
    setIsSubmitting(true);
    try {
      // The previous attempt can have succeeded although its response was lost.
      const existingOrder =
        submittedEstimateId && (await findOrderByEstimate(submittedEstimateId).unwrap());
      if (existingOrder) {
        dispatch(orderReceived(existingOrder));
        return;
      }
      setSubmittedEstimateId(request.estimateId);
      await createOrder(request).unwrap();
    } finally {
      setIsSubmitting(false);
    }
  }

  const submittedOrder = orders.find((order) => order.estimateId === submittedEstimateId);
  return { submitOrder, isSubmitting, orderId: submittedOrder?.id };
}
