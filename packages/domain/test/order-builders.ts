import { omit } from 'es-toolkit';
import type { Offer, Order, OrderDriver } from '../src/index.ts';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from './addresses.ts';
import { buildTariff } from './pricing-builders.ts';
import { buildDriver, buildUser } from './user-builders.ts';

/**
 * A standard taxi order of `buildUser()` in the `searching` state, created on Monday 2027-01-11 at
 * 12:00 in Ulaanbaatar. For another service, override `service` and `details` together.
 */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const order: Order = {
    id: '00000000-0000-4000-8000-000000000031',
    version: 1,
    state: 'searching',
    service: 'taxi',
    rideClass: 'standard',
    estimateId: '00000000-0000-4000-8000-000000000021',
    customerId: buildUser().id,
    driverId: null,
    customer: { name: 'Saraa', phone: null },
    driver: null,
    pickup: STATE_DEPARTMENT_STORE,
    dropoff: NARANTUUL_MARKET,
    details: {},
    note: '',
    distanceKm: 4.4,
    durationMin: 21,
    tariff: buildTariff(),
    estimateMin: 10_100,
    estimateMax: 12_400,
    payment: 'cash',
    deposit: 0,
    outstandingFeeAmount: 0,
    availableBonus: 0,
    finalFare: null,
    fareLines: [],
    bonusUsed: 0,
    cashToCollect: null,
    rewardAmount: 0,
    cancelFee: 0,
    createdAt: '2027-01-11T04:00:00.000Z',
    scheduledAt: null,
    search: { startedAt: '2027-01-11T04:00:00.000Z', expiresAt: '2027-01-11T04:01:30.000Z' },
    waiting: null,
    acceptedAt: null,
    arrivedAt: null,
    startedAt: null,
    endedAt: null,
    cancelCause: null,
    driverCancelCount: 0,
    isVoided: false,
    rating: null,
  };
  // A spread would lose the type-level link between `service` and `details`.
  return Object.assign(order, overrides);
}

/** `buildDriver()` as the customer of an active order receives it. */
export function buildOrderDriver(overrides: Partial<OrderDriver> = {}): OrderDriver {
  const { portraitPhotoId, rating, vehicle } = buildDriver();
  return {
    name: 'Bat-Erdene',
    phone: '88114455',
    portraitPhotoId,
    rating,
    vehicle: omit(vehicle, ['photoId']),
    ...overrides,
  };
}

export function buildScheduledOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    state: 'scheduled',
    scheduledAt: '2027-01-16T02:00:00.000Z',
    search: null,
    ...overrides,
  });
}

export function buildAcceptedOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    version: 2,
    state: 'accepted',
    driverId: buildDriver().userId,
    customer: { name: 'Saraa', phone: '99112233' },
    driver: buildOrderDriver(),
    search: null,
    acceptedAt: '2027-01-11T04:00:10.000Z',
    ...overrides,
  });
}

export function buildArrivedOrder(overrides: Partial<Order> = {}): Order {
  return buildAcceptedOrder({
    version: 3,
    state: 'arrived',
    arrivedAt: '2027-01-11T04:05:00.000Z',
    waiting: {
      freeUntil: '2027-01-11T04:08:00.000Z',
      noShowAllowedAt: '2027-01-11T04:10:00.000Z',
      fee: 1200,
    },
    ...overrides,
  });
}

export function buildInProgressOrder(overrides: Partial<Order> = {}): Order {
  return buildArrivedOrder({
    version: 4,
    state: 'in_progress',
    waiting: null,
    startedAt: '2027-01-11T04:06:00.000Z',
    ...overrides,
  });
}

/** Paid in cash: 11,300 MNT for 4.4 km and 21 minutes. */
export function buildCompletedOrder(overrides: Partial<Order> = {}): Order {
  return buildInProgressOrder({
    version: 5,
    state: 'completed',
    customer: { name: 'Saraa', phone: null },
    driver: buildOrderDriver({ phone: null }),
    finalFare: 11_300,
    fareLines: [
      { kind: 'base', amount: 1500 },
      { kind: 'distance', quantity: 4.4, rate: 1500, amount: 6600 },
      { kind: 'time', quantity: 21, rate: 150, amount: 3150 },
      { kind: 'rounding', amount: 50 },
    ],
    cashToCollect: 11_300,
    rewardAmount: 226,
    endedAt: '2027-01-11T04:27:00.000Z',
    ...overrides,
  });
}

/** The first offer of `buildOrder()`. */
export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  const offer: Offer = {
    orderId: buildOrder().id,
    service: 'taxi',
    rideClass: 'standard',
    pickup: STATE_DEPARTMENT_STORE,
    dropoff: NARANTUUL_MARKET,
    details: {},
    distanceKm: 4.4,
    durationMin: 21,
    estimateMin: 10_100,
    estimateMax: 12_400,
    payment: 'cash',
    deposit: 0,
    scheduledAt: null,
    expiresAt: '2027-01-11T04:00:15.000Z',
    pickupDistanceKm: 0.8,
    pickupDurationMin: 4,
  };
  return Object.assign(offer, overrides);
}
