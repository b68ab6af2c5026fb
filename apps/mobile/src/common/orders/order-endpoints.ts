import {
  isOpenState,
  type Order,
  type OrderRoutes,
  type TransitionRequest,
} from '@mobility/domain';
import { noop } from 'es-toolkit';
import { api } from '../../api/api.ts';
import type { AppDispatch } from '../../api/app-thunk.ts';
import { receiveOrder, refreshOrder } from '../../api/sync.ts';
import { orderRemoved } from '../../state/orders-slice.ts';

/** The `onQueryStarted` of an endpoint that returns an order. The endpoint's caller handles errors. */
export function storeOrderResponse(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Order }> },
): void {
  queryFulfilled.then(({ data }) => dispatch(receiveOrder(data)), noop);
}

export const { useGetOrderQuery, useGetOrderRoutesQuery, useTransitionOrderMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getOrder: build.query<Order, string>({
        query: (orderId) => ({ path: `/orders/${orderId}` }),
        providesTags: ['History'],
        onQueryStarted(_orderId, { dispatch, queryFulfilled }) {
          // Receiving an ended order invalidates History, which would repeat this query without end.
          queryFulfilled.then(({ data: order }) => {
            if (isOpenState(order.state)) {
              dispatch(receiveOrder(order));
            }
          }, noop);
        },
      }),
      getOrderRoutes: build.query<OrderRoutes, string>({
        query: (orderId) => ({ path: `/orders/${orderId}/route` }),
        providesTags: (_routes, _error, orderId) => [{ type: 'OrderRoutes', id: orderId }],
      }),
      /** Resolves to null when the caller no longer has access to the order. */
      transitionOrder: build.mutation<Order | null, TransitionRequest & { orderId: string }>({
        query: ({ orderId, ...request }) => ({
          method: 'POST',
          path: `/orders/${orderId}/transition`,
          json: request,
        }),
        async onQueryStarted({ orderId }, { dispatch, queryFulfilled }) {
          try {
            const { data: order } = await queryFulfilled;
            dispatch(order ? receiveOrder(order) : orderRemoved(orderId));
          } catch {
            // A rejected transition usually means that the stored order is outdated.
            await dispatch(refreshOrder(orderId));
          }
        },
      }),
    }),
  });
