import { once } from 'es-toolkit';
import type { Unsubscribe } from '../../adapters/adapter-types.ts';
import type { AppThunk } from '../../api/app-thunk.ts';
import { sendRequest } from '../../api/send-request.ts';

const RETRY_DELAY_MS = 30_000;

/** Resolves to whether the server stored the token. Rejects if the push service issues none. */
function registerToken(userId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { adapters }) => {
    const token = await adapters.notifications.getPushToken();
    const path = `/users/${userId}/pushToken`;
    const result = await dispatch(
      sendRequest({ method: 'PUT', path, json: { token } }, 'background'),
    );
    return !result.error;
  };
}

/** Registers the push token, and retries until that succeeds or the returned function is called. */
export function startTokenRegistration(
  userId: string,
  onRegistered: () => void,
): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { adapters }) => {
    const reportFirstError = once(adapters.monitoring.reportError);
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function attemptRegistration(): Promise<void> {
      const isRegistered = await dispatch(registerToken(userId)).catch(reportFirstError);
      if (isRegistered) {
        onRegistered();
      } else if (!isStopped) {
        timer = setTimeout(() => void attemptRegistration(), RETRY_DELAY_MS);
      }
    }

    void attemptRegistration();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  };
}
