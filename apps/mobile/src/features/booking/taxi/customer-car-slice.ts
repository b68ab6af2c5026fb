import type { BookingDetails } from '@mobility/domain';
import { createSlice } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { bookedOrderOpened } from '../booking-attempts-slice.ts';

type CustomerCar = Pick<BookingDetails, 'plate' | 'transmission'>;

/** The car of the latest driver hire that the user booked on this device. */
export const customerCarSlice = createSlice({
  name: 'customerCar',
  initialState: (): CustomerCar => ({}),
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(bookedOrderOpened, (state, { payload: order }) =>
      order.rideClass === 'driverHire' ? pick(order.details, ['plate', 'transmission']) : state,
    ),
  selectors: { selectCustomerCar: (state) => state },
});

export const { selectCustomerCar } = customerCarSlice.selectors;
