import { isOpenState, type Order, type Service } from '@mobility/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';
import { orderReceived } from '../../state/orders-slice.ts';

/** Booking requests that share one idempotency key, so that the server applies at most one. */
export interface BookingAttempt {
  service: Service;
  idempotencyKey: string;
  /** The estimates of the requests. The attempt's order references one of them. */
  estimateIds: string[];
}

type BookingAttempts = Partial<Record<Service, BookingAttempt>>;

declare module '../../api/app-thunk.ts' {
  interface StoreState {
    bookingAttempts: BookingAttempts;
  }
}

function removeAttempt(attempts: BookingAttempts, { service, estimateId }: Order): BookingAttempts {
  return attempts[service]?.estimateIds.includes(estimateId) ? omit(attempts, [service]) : attempts;
}

/**
 * An attempt lasts until a booking screen opens its order, or that order ends or cannot be found. A
 * rejected request does not end it, because an earlier request can still be in transit.
 */
export const bookingAttemptsSlice = createSlice({
  name: 'bookingAttempts',
  initialState: (): BookingAttempts => ({}),
  reducers: {
    attemptSubmitted(state, { payload: attempt }: PayloadAction<BookingAttempt>) {
      state[attempt.service] = attempt;
    },
    attemptDiscarded: (state, { payload: attempt }: PayloadAction<BookingAttempt>) =>
      omit(state, [attempt.service]),
    bookedOrderOpened: (state, { payload: order }: PayloadAction<Order>) =>
      removeAttempt(state, order),
  },
  extraReducers: (builder) =>
    builder.addCase(orderReceived, (state, { payload: order }) =>
      isOpenState(order.state) ? state : removeAttempt(state, order),
    ),
  selectors: { selectBookingAttempts: (state) => state },
});

export const { attemptDiscarded, attemptSubmitted, bookedOrderOpened } =
  bookingAttemptsSlice.actions;
export const { selectBookingAttempts } = bookingAttemptsSlice.selectors;
