import type { EstimateRequest } from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { addHours } from 'date-fns/addHours';
import type { TestServer } from '../start-server.ts';
import { type BookingOptions, TAXI_REQUEST } from './orders.ts';
import type { DriverOptions } from './users.ts';

// Each booking is the options of `bookOrder` or of an order factory, and each driver is the
// matching options of `createDriver`.

export const DRIVER_HIRE_BOOKING = {
  request: TAXI_REQUEST,
  rideClass: 'driverHire',
  details: { plate: '1234 УБА', transmission: 'manual' },
} satisfies BookingOptions;

export const DRIVER_HIRE_DRIVER: DriverOptions = { classes: ['driverHire'], canDriveManual: true };

export const DELIVERY_BOOKING = {
  request: {
    service: 'delivery',
    pickup: STATE_DEPARTMENT_STORE,
    dropoff: NARANTUUL_MARKET,
    details: { parcelSize: 'M' },
  },
  details: { recipientName: 'Болд', recipientPhone: '99112233' },
} satisfies BookingOptions;

export const DELIVERY_DRIVER: DriverOptions = { services: ['delivery'] };

export const JUMP_START_BOOKING = {
  request: {
    service: 'service',
    pickup: STATE_DEPARTMENT_STORE,
    details: { serviceTypeId: 'jump-start' },
  },
} satisfies BookingOptions;

export const JUMP_START_DRIVER: DriverOptions = {
  services: ['service'],
  serviceTypeIds: ['jump-start'],
};

interface RentalOptions {
  hours?: number;
  withDriver?: boolean;
  scheduledAt?: string;
}

/** By default a self-drive car for 3 hours from now, which is 60,000₮. */
export function createRentalBooking(
  server: TestServer,
  { hours = 3, withDriver = false, scheduledAt }: RentalOptions = {},
) {
  const endAt = addHours(scheduledAt ?? server.clock.getTime(), hours).toISOString();
  return {
    request: {
      service: 'rental',
      pickup: STATE_DEPARTMENT_STORE,
      scheduledAt,
      details: { category: 'car', endAt, withDriver },
    },
  } satisfies BookingOptions;
}

export const RENTAL_DRIVER: DriverOptions = { services: ['rental'] };

type FreightDetails = Extract<EstimateRequest, { service: 'freight' }>['details'];

/** By default 500 kg in a van within the city, without loaders. */
export function createFreightBooking(details: Partial<FreightDetails> = {}) {
  return {
    request: {
      service: 'freight',
      pickup: STATE_DEPARTMENT_STORE,
      dropoff: details.scope === 'intercity' ? undefined : NARANTUUL_MARKET,
      details: {
        scope: 'intraCity',
        vehicleSize: 'van',
        weightKg: 500,
        withLoaders: false,
        ...details,
      },
    },
    details: { cargoDescription: 'Furniture' },
  } satisfies BookingOptions;
}

export const INTERCITY_FREIGHT_BOOKING = createFreightBooking({
  scope: 'intercity',
  cityId: 'darkhan',
});

export const FREIGHT_DRIVER: DriverOptions = {
  services: ['freight'],
  vehicle: { model: 'Hyundai Starex', category: 'van', seats: 2 },
};
