import { type Order, type Page, RIDE_CLASSES, SERVICES } from '@mobility/domain';
import {
  type BookingOptions,
  createCustomer,
  createDriver,
  createFreightBooking,
  createRentalBooking,
  DELIVERY_BOOKING,
  DRIVER_HIRE_BOOKING,
  getPointAt,
  INTERCITY_FREIGHT_BOOKING,
  JUMP_START_BOOKING,
  TAXI_REQUEST,
  type TestServer,
  type UserClient,
} from '../index.ts';

export interface Simulation {
  server: TestServer;
  customers: UserClient[];
  drivers: UserClient[];
}

/** Wraps `index` around. Returns undefined if `items` is empty. */
export function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length];
}

/** Rental needs a car and freight a van, so the category alternates with `index`. */
export function createUniversalDriver(server: TestServer, index: number, phone?: string) {
  return createDriver(server, {
    phone,
    position: getPointAt(index * 100),
    services: [...SERVICES],
    classes: [...RIDE_CLASSES],
    serviceTypeIds: ['jump-start'],
    canDriveManual: true,
    vehicle: { category: index % 2 === 0 ? 'car' : 'van' },
  });
}

export async function createSimulation(server: TestServer): Promise<Simulation> {
  return {
    server,
    customers: [await createCustomer(server), await createCustomer(server)],
    drivers: [await createUniversalDriver(server, 0), await createUniversalDriver(server, 1)],
  };
}

export function listBookings(server: TestServer, scheduledAt?: string): BookingOptions[] {
  return [
    { request: TAXI_REQUEST },
    DRIVER_HIRE_BOOKING,
    DELIVERY_BOOKING,
    createRentalBooking(server, { scheduledAt }),
    createFreightBooking({ withLoaders: true }),
    INTERCITY_FREIGHT_BOOKING,
    JUMP_START_BOOKING,
  ].map((booking) => ({ ...booking, request: { ...booking.request, scheduledAt } }));
}

/** Returns the orders of all users, newest first. */
export async function listOrders({ server }: Simulation) {
  return (await server.operator.get<Page<Order>>('/operator/orders', { limit: 100 })).items;
}
