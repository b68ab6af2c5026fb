import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../api/app-thunk.ts';
import { markMessagesRead } from './chat-requests.ts';
import type { Conversation } from './use-conversation.ts';

/** Marks the other party's messages as read after each load that the user can see. */
export function useReadReceipts(orderId: string, { unreadCount, query }: Conversation): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const shouldMarkRead = isFocused && unreadCount > 0 && !query.isFetching && !query.isError;

  useEffect(() => {
    if (shouldMarkRead && AppState.currentState !== 'background') {
      void dispatch(markMessagesRead(orderId));
    }
  }, [dispatch, orderId, shouldMarkRead, unreadCount]);
}
