import type { ChatMessage, Page } from '@mobility/domain';
import { api, CURSOR_PAGINATION, getCursorParams } from '../../api/api.ts';

/** An order has a separate conversation with each of its drivers. */
export interface ConversationKey {
  orderId: string;
  driverId: string | null;
}

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMessages: build.infiniteQuery<Page<ChatMessage>, ConversationKey, string>({
      // A new message must not remove the older pages that the user is reading.
      infiniteQueryOptions: { ...CURSOR_PAGINATION, refetchCachedPages: true },
      query: ({ queryArg, pageParam }) => ({
        path: `/orders/${queryArg.orderId}/messages`,
        searchParams: getCursorParams(pageParam),
      }),
      providesTags: (_pages, _error, { orderId }) => [{ type: 'Messages', id: orderId }],
    }),
  }),
});

export const { useListMessagesInfiniteQuery } = chatApi;
