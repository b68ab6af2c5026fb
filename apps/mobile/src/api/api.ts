import type { Page } from '@mobility/domain';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AppDispatch } from './app-thunk.ts';
import type { ApiRequest } from './http-client.ts';
import type { RequestError } from './request-error.ts';
import { sendRequest } from './send-request.ts';

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (request, { dispatch, type }) =>
  (dispatch as AppDispatch)(sendRequest(request, type));

/** Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Driver',
    'Earnings',
    'History',
    'Jobs',
    'Messages',
    'OrderRoutes',
    'Profile',
    'SavedPlaces',
    'Wallet',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list. The empty cursor selects the first page. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
  refetchCachedPages: false,
};

export function getCursorParams(cursor: string): { cursor?: string } {
  return cursor === '' ? {} : { cursor };
}
