import type { Order, OrderFilter, Page, SupportRequest } from '@mobility/domain';
import { api, CURSOR_PAGINATION, getCursorParams } from '../../api/api.ts';

export const { useListPastOrdersInfiniteQuery, useRequestSupportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listPastOrders: build.infiniteQuery<Page<Order>, Omit<OrderFilter, 'status'>, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filter, pageParam }) => ({
        path: '/orders',
        searchParams: { ...filter, status: 'past', ...getCursorParams(pageParam) },
      }),
      providesTags: ['History'],
    }),
    requestSupport: build.mutation<{ id: string }, SupportRequest & { orderId?: string }>({
      query: ({ orderId, ...request }) => ({
        method: 'POST',
        path: orderId ? `/orders/${orderId}/support` : '/support',
        json: request,
      }),
    }),
  }),
});
