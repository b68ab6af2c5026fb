import {
  type Address,
  type BookingDetails,
  calculateFareCap,
  isActiveState,
  type Order,
  type OrderDriver,
  type OrderParty,
  type OrderPreview,
  type ServiceSelection,
} from '@mobility/domain';
import { omit, omitBy } from 'es-toolkit';
import type { DriverRow } from '../../database/tables/account-tables.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import { calculateRating } from '../drivers/driver-queries.ts';
import { getOpenOrderPickup } from './order-rows.ts';

/** Exhaustive, so that a new detail does not compile until its visibility is decided. */
const IS_DETAIL_PRIVATE: Record<keyof BookingDetails, boolean> = {
  plate: true,
  recipientName: true,
  recipientPhone: true,
  transmission: false,
  cargoDescription: false,
};

/** The parties are null once their account is deleted. */
export interface OrderWithParties extends OrderRow {
  customer: (OrderParty & { bonusBalance: number }) | null;
  driver:
    | (OrderParty & Pick<DriverRow, 'portraitPhotoId' | 'vehicle' | 'ratingSum' | 'ratingCount'>)
    | null;
}

function formatTime(time: Date | null): string | null {
  return time?.toISOString() ?? null;
}

function addBookingDetails<Selection extends ServiceSelection>(
  selection: Selection,
  bookingDetails: BookingDetails,
): Selection & { details: BookingDetails } {
  return { ...selection, details: { ...selection.details, ...bookingDetails } };
}

export function removeEntranceNote(address: Address | null): Address | null {
  return address && omit(address, ['entranceNote']);
}

export function removePrivateDetails(details: BookingDetails): BookingDetails {
  return omitBy(details, (_value, key) => IS_DETAIL_PRIVATE[key]);
}

/** Removes what only the customer and the driver of an active order may see. */
function removePrivateFields(order: OrderRow): OrderRow {
  return {
    ...order,
    pickup: removeEntranceNote(order.pickup),
    dropoff: removeEntranceNote(order.dropoff),
    bookingDetails: removePrivateDetails(order.bookingDetails),
    note: '',
  };
}

function presentParty({ name, phone }: OrderParty, order: OrderRow): OrderParty {
  return { name, phone: isActiveState(order.state) ? phone : null };
}

function presentOrderDriver({ driver, ...order }: OrderWithParties): OrderDriver | null {
  return (
    driver && {
      ...presentParty(driver, order),
      portraitPhotoId: driver.portraitPhotoId,
      rating: calculateRating(driver.ratingSum, driver.ratingCount),
      vehicle: omit(driver.vehicle, ['photoId']),
    }
  );
}

/** Bounded by the fare cap, so that the driver does not learn a larger balance. */
function calculateAvailableBonus(order: OrderWithParties): number {
  if (order.payment !== 'bonus' || !isActiveState(order.state)) {
    return 0;
  }
  return Math.min(order.customer?.bonusBalance ?? 0, calculateFareCap(order.estimateMax));
}

function presentSearch({ state, searchStartedAt, searchExpiresAt }: OrderRow): Order['search'] {
  if (state !== 'searching' || !searchStartedAt || !searchExpiresAt) {
    return null;
  }
  return { startedAt: searchStartedAt.toISOString(), expiresAt: searchExpiresAt.toISOString() };
}

export function presentOrder(order: OrderWithParties, viewerId: string): Order {
  const isCustomer = viewerId === order.customerId;
  const { pickup, dropoff, bookingDetails, note } =
    isCustomer || isActiveState(order.state) ? order : removePrivateFields(order);
  return {
    id: order.id,
    version: order.version,
    state: order.state,
    estimateId: order.estimateId,
    customerId: order.customerId,
    driverId: order.driverId,
    rideClass: order.rideClass,
    ...addBookingDetails(order.selection, bookingDetails),
    customer: order.customer && presentParty(order.customer, order),
    driver: presentOrderDriver(order),
    pickup,
    dropoff,
    note,
    distanceKm: order.distanceKm,
    durationMin: order.durationMin,
    tariff: order.tariff,
    payment: order.payment,
    estimateMin: order.estimateMin,
    estimateMax: order.estimateMax,
    deposit: order.deposit,
    outstandingFeeAmount: order.outstandingFeeAmount,
    finalFare: order.finalFare,
    fareLines: order.fareLines,
    bonusUsed: order.bonusUsed,
    cashToCollect: order.cashToCollect,
    rewardAmount: order.rewardAmount,
    cancelFee: order.cancelFee,
    cancelCause: order.cancelCause,
    waiting: order.waiting,
    availableBonus: calculateAvailableBonus(order),
    createdAt: order.createdAt.toISOString(),
    scheduledAt: formatTime(order.scheduledAt),
    search: presentSearch(order),
    acceptedAt: formatTime(order.acceptedAt),
    arrivedAt: formatTime(order.arrivedAt),
    startedAt: formatTime(order.startedAt),
    endedAt: formatTime(order.endedAt),
    driverCancelCount: order.driverCancellations.length,
    isVoided: order.voidedAt !== null,
    rating:
      isCustomer && order.ratingStars
        ? { stars: order.ratingStars, comment: order.ratingComment }
        : null,
  };
}

export function presentOrderPreview(openOrder: OrderRow): OrderPreview {
  const order = removePrivateFields(openOrder);
  return {
    orderId: order.id,
    ...addBookingDetails(order.selection, order.bookingDetails),
    pickup: getOpenOrderPickup(order),
    dropoff: order.dropoff,
    rideClass: order.rideClass,
    distanceKm: order.distanceKm,
    durationMin: order.durationMin,
    estimateMin: order.estimateMin,
    estimateMax: order.estimateMax,
    payment: order.payment,
    deposit: order.deposit,
    scheduledAt: formatTime(order.scheduledAt),
  };
}
