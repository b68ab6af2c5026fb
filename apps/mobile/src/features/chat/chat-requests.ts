import { api } from '../../api/api.ts';
import type { AppThunk } from '../../api/app-thunk.ts';
import { sendRequest } from '../../api/send-request.ts';
import { syncWithServer } from '../../api/sync.ts';
import type { ConversationKey } from './chat-endpoints.ts';
import {
  messageQueued,
  messageStatusChanged,
  type OutboxMessage,
  selectOutboxMessages,
} from './chat-outbox-slice.ts';

// These writes are background requests: a failure appears at its message instead of in a toast.

export function refreshMessages(orderId: string): AppThunk {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([{ type: 'Messages', id: orderId }]));
  };
}

/** Safe to repeat, because the server stores each message `id` once. */
export function deliverMessage({ id, orderId, text }: OutboxMessage): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(messageStatusChanged({ id, status: 'sending' }));
    const path = `/orders/${orderId}/messages`;
    const { error } = await dispatch(
      sendRequest({ method: 'POST', path, json: { id, text } }, 'background'),
    );
    dispatch(messageStatusChanged({ id, status: error ? 'failed' : 'sent' }));
    if (!error) {
      dispatch(refreshMessages(orderId));
    }
  };
}

export function sendMessage(
  conversationKey: ConversationKey,
  text: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { adapters }) => {
    const id = adapters.createUuid();
    const message: OutboxMessage = { ...conversationKey, id, text, status: 'sending' };
    dispatch(messageQueued(message));
    return dispatch(deliverMessage(message));
  };
}

/** Delivers, in order, the messages that failed or that a restart interrupted. */
export function flushChatOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const listUnsentMessages = (): OutboxMessage[] =>
      selectOutboxMessages(getState()).filter(({ status }) => status !== 'sent');
    if (listUnsentMessages().length === 0) {
      return;
    }
    // The sync discards the messages to a driver who has cancelled in the meantime.
    await dispatch(syncWithServer());
    for (const message of listUnsentMessages()) {
      await dispatch(deliverMessage(message));
    }
  };
}

export function markMessagesRead(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const path = `/orders/${orderId}/messages/read`;
    const { error } = await dispatch(sendRequest({ method: 'POST', path }, 'background'));
    if (!error) {
      dispatch(refreshMessages(orderId));
    }
  };
}
