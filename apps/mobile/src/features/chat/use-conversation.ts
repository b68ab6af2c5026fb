import type { ChatMessage, Order, OrderParty, OrderRole } from '@mobility/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useFallbackPollingInterval } from '../../api/use-server-sync.ts';
import type { PagedQuery } from '../../common/lists/paged-list.tsx';
import { selectUserId } from '../../state/session-slice.ts';
import { useListMessagesInfiniteQuery } from './chat-endpoints.ts';

export interface Conversation {
  /** The user's role in the order. */
  role: OrderRole;
  otherParty: OrderParty | null;
  /** The messages that the server has stored, newest first. */
  messages: ChatMessage[];
  unreadCount: number;
  query: PagedQuery<ChatMessage>;
}

export function useConversation(order: Order): Conversation {
  const userId = useSelector(selectUserId);
  const query = useListMessagesInfiniteQuery(
    { orderId: order.id, driverId: order.driverId },
    { pollingInterval: useFallbackPollingInterval() },
  );
  const pages = query.currentData?.pages;
  const messages = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const isCustomer = order.customerId === userId;
  return {
    role: isCustomer ? 'customer' : 'driver',
    otherParty: isCustomer ? order.driver : order.customer,
    messages,
    unreadCount: messages.filter(({ senderId, isRead }) => senderId !== userId && !isRead).length,
    query,
  };
}
