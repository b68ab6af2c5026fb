import type {
  Catalog,
  CreateOrderRequest,
  Estimate,
  EstimateRequest,
  Order,
  Page,
  TrafficForecast,
} from '@mobility/domain';
import { api } from '../../api/api.ts';
import { storeOrderResponse } from '../../common/orders/order-endpoints.ts';
import type { BookingAttempt } from './booking-attempts-slice.ts';

export const {
  useCreateOrderMutation,
  useGetCatalogQuery,
  useGetEstimateQuery,
  useGetForecastQuery,
  useLazyFindAttemptOrderQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getCatalog: build.query<Catalog, void>({
      query: () => ({ path: '/catalog' }),
    }),
    getEstimate: build.query<Estimate, EstimateRequest>({
      query: (request) => ({ method: 'POST', path: '/estimate', json: request }),
      // An estimate expires and serves one order, so a later booking must not reuse it.
      keepUnusedDataFor: 0,
    }),
    getForecast: build.query<TrafficForecast, string>({
      query: (estimateId) => ({ path: `/estimate/${estimateId}/forecast` }),
    }),
    createOrder: build.mutation<Order, { request: CreateOrderRequest; idempotencyKey: string }>({
      query: ({ request, idempotencyKey }) => ({
        method: 'POST',
        path: '/orders',
        json: request,
        idempotencyKey,
      }),
      onQueryStarted: storeOrderResponse,
    }),
    /** Searches the customer's latest orders, in every state. */
    findAttemptOrder: build.query<Order | null, BookingAttempt>({
      query: ({ service }) => ({ path: '/orders', searchParams: { role: 'customer', service } }),
      transformResponse: (page: Page<Order>, _meta, { estimateIds }) =>
        page.items.find((order) => estimateIds.includes(order.estimateId)) ?? null,
    }),
  }),
});
