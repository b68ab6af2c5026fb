import { createAction } from '@reduxjs/toolkit';
import { serverTimeReceived } from '../state/clock-slice.ts';
import { signedOut } from '../state/session-slice.ts';
import { selectToken } from '../state/token-slice.ts';
import type { AppThunk } from './app-thunk.ts';
import type { ApiRequest, RequestContext, RequestResult } from './http-client.ts';
import type { RequestError } from './request-error.ts';

/** No user waits for a `background` request, so its failures show no toast. */
type RequestKind = 'query' | 'mutation' | 'background';

export interface RequestRetry {
  kind: RequestKind;
  error: RequestError;
}

export const requestRetried = createAction<RequestRetry>('api/requestRetried');
/** The request has succeeded or finally failed. The payload is its last retry. */
export const retriesEnded = createAction<RequestRetry>('api/retriesEnded');

/** Sends a request with the session token, and ends the session if the server rejects the token. */
export function sendRequest(
  request: ApiRequest,
  kind: RequestKind,
): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    let lastRetry: RequestRetry | undefined;
    const context: RequestContext = {
      token,
      onServerTime: (serverTime) => dispatch(serverTimeReceived(serverTime)),
      onRetry: (error) => {
        lastRetry = { kind, error };
        dispatch(requestRetried(lastRetry));
      },
    };
    const result = await (kind === 'mutation'
      ? httpClient.sendWrite(request, context)
      : httpClient.sendRequest(request, context));

    if (lastRetry) {
      dispatch(retriesEnded(lastRetry));
    }
    if (token !== selectToken(getState())) {
      // The response belongs to a session that has ended, and must not enter the store.
      return { error: { code: 'unauthenticated' } };
    }
    if (token && result.error?.code === 'unauthenticated') {
      dispatch(signedOut('expired'));
    }
    return result;
  };
}
