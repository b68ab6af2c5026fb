import type { ThunkAction, ThunkDispatch, UnknownAction, WithSlice } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import type { Adapters } from '../adapters/adapters.ts';
import type { clockSlice } from '../state/clock-slice.ts';
import type { connectionSlice } from '../state/connection-slice.ts';
import type { offersSlice } from '../state/offers-slice.ts';
import type { ordersSlice } from '../state/orders-slice.ts';
import type { sessionSlice } from '../state/session-slice.ts';
import type { tokenSlice } from '../state/token-slice.ts';
import type { HttpClient } from './http-client.ts';
import type { RealtimeClient } from './realtime-client.ts';

/** The state that thunks can read. A feature adds its own slice by declaration merging. */
export interface StoreState
  extends
    WithSlice<typeof clockSlice>,
    WithSlice<typeof connectionSlice>,
    WithSlice<typeof offersSlice>,
    WithSlice<typeof ordersSlice>,
    WithSlice<typeof sessionSlice>,
    WithSlice<typeof tokenSlice> {}

/** The extra argument of every thunk and endpoint. */
export interface AppServices {
  adapters: Adapters;
  httpClient: HttpClient;
  realtimeClient: RealtimeClient;
}

export type AppThunk<Result = void> = ThunkAction<Result, StoreState, AppServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<StoreState, AppServices, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
