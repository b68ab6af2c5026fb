import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../api/api.ts';
import { useAppDispatch } from '../../api/app-thunk.ts';
import {
  selectIsOnline,
  serverEventReceived,
  socketStateChanged,
} from '../../state/connection-slice.ts';
import { useActionListener } from '../../state/use-action-listener.ts';
import { flushChatOutbox, refreshMessages } from './chat-requests.ts';

/** Keeps conversations current, and sends the outbox after a restart or a reconnection. */
export function useChatSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useSelector(selectIsOnline);

  useActionListener(serverEventReceived, (event) => {
    if (event.type === 'message') {
      dispatch(refreshMessages(event.message.orderId));
    }
  });

  // A message can arrive between the last poll and the opening of the socket.
  useActionListener(socketStateChanged, (isOpen) => {
    if (isOpen) {
      dispatch(api.util.invalidateTags(['Messages']));
    }
  });

  useEffect(() => {
    if (isOnline) {
      void dispatch(flushChatOutbox());
    }
  }, [dispatch, isOnline]);
}
