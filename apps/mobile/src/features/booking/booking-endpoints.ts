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

export const {
  useCreateOrderMutation,
  useGetCatalogQuery,
  useGetEstimateQuery,
  useGetForecastQuery,
  useLazyFindOrderByEstimateQuery,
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
    createOrder: build.mutation<Order, CreateOrderRequest>({
      query: (request) => ({ method: 'POST', path: '/orders', json: request }),
      onQueryStarted: storeOrderResponse,
    }),
    /** Searches the customer's latest orders, in every state. */
    findOrderByEstimate: build.query<Order | null, string>({
      query: () => ({ path: '/orders', searchParams: { role: 'customer' } }),
      transformResponse: (page: Page<Order>, _meta, estimateId) =>
        page.items.find((order) => order.estimateId === estimateId) ?? null,
    }),
  }),
});
