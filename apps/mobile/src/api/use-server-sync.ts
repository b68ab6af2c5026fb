import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import type { Unsubscribe } from '../adapters/adapter-types.ts';
import { watchForeground } from '../adapters/watch-foreground.ts';
import {
  selectIsOnline,
  selectIsSocketOpen,
  socketStateChanged,
} from '../state/connection-slice.ts';
import { selectToken } from '../state/token-slice.ts';
import { type AppThunk, useAppDispatch } from './app-thunk.ts';
import { receiveServerEvent, syncWithServer } from './sync.ts';

const POLL_INTERVAL_MS = 3000;

/** Events are delivered at most once, so an open socket needs a periodic resync too. */
const RESYNC_INTERVAL_MS = 60_000;

function connectRealtime(token: string): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { realtimeClient }) => {
    function connect(): void {
      realtimeClient.start({
        token,
        onEvent: (event) => dispatch(receiveServerEvent(event)),
        onStateChange: (isOpen) => dispatch(socketStateChanged(isOpen)),
      });
    }
    connect();
    // The operating system can end a suspended app's socket without a close event.
    const stopWatching = watchForeground(connect);
    return () => {
      stopWatching();
      realtimeClient.stop();
    };
  };
}

/** Syncs now, and then `intervalMs` after the end of each sync. */
function startPolling(intervalMs: number): AppThunk<Unsubscribe> {
  return (dispatch) => {
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function pollServer(): Promise<void> {
      await dispatch(syncWithServer());
      if (!isStopped) {
        timer = setTimeout(() => void pollServer(), intervalMs);
      }
    }
    void pollServer();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  };
}

/** Returns the `pollingInterval` for a query that events keep current while the socket is open. */
export function useFallbackPollingInterval(): number {
  const isOnline = useSelector(selectIsOnline);
  const isSocketOpen = useSelector(selectIsSocketOpen);
  return isOnline && !isSocketOpen ? POLL_INTERVAL_MS : 0;
}

/** Keeps the store current by WebSocket, and by polling while the socket is closed. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  const token = useSelector(selectToken);
  const isOnline = useSelector(selectIsOnline);
  const isSocketOpen = useSelector(selectIsSocketOpen);

  useEffect(
    () => (token && isOnline ? dispatch(connectRealtime(token)) : undefined),
    [dispatch, token, isOnline],
  );

  useEffect(() => {
    const intervalMs = isSocketOpen ? RESYNC_INTERVAL_MS : POLL_INTERVAL_MS;
    return isOnline ? dispatch(startPolling(intervalMs)) : undefined;
  }, [dispatch, isOnline, isSocketOpen]);
}
