import type { Address, Estimate, Order, RatingRequest, ShareLink } from '@mobility/domain';
import { api } from '../../api/api.ts';
import { storeOrderResponse } from '../../common/orders/order-endpoints.ts';

export const {
  useChangeDestinationMutation,
  useGetDestinationEstimateQuery,
  useRateOrderMutation,
  useShareOrderMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getDestinationEstimate: build.query<Estimate, { orderId: string; dropoff: Address }>({
      query: ({ orderId, dropoff }) => ({
        method: 'POST',
        path: `/orders/${orderId}/destination/estimate`,
        json: { dropoff },
      }),
      // An estimate can be applied once.
      keepUnusedDataFor: 0,
    }),
    changeDestination: build.mutation<Order, { orderId: string; estimateId: string }>({
      query: ({ orderId, estimateId }) => ({
        method: 'PUT',
        path: `/orders/${orderId}/destination`,
        json: { estimateId },
      }),
      onQueryStarted: storeOrderResponse,
    }),
    rateOrder: build.mutation<Order, RatingRequest & { orderId: string }>({
      query: ({ orderId, ...rating }) => ({
        method: 'POST',
        path: `/orders/${orderId}/rating`,
        json: rating,
      }),
      onQueryStarted: storeOrderResponse,
    }),
    shareOrder: build.mutation<ShareLink, string>({
      query: (orderId) => ({ method: 'POST', path: `/orders/${orderId}/share` }),
    }),
  }),
});
