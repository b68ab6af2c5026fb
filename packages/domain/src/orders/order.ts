import type { Tariff } from '../catalog/catalog.ts';
import type { RideClass, Service } from '../catalog/services.ts';
import type { Vehicle } from '../drivers/driver.ts';
import type { Route } from '../geo/route.ts';
import type { Address } from '../places/place.ts';
import type { FareLine } from '../pricing/fare-lines.ts';
import type { FareRange } from '../pricing/fare.ts';
import type { PaymentMethod } from '../pricing/payment.ts';
import type { BookingDetails } from './order-requests.ts';
import { isActiveState, type OrderState } from './order-state.ts';
import type { ServiceSelection } from './service-details.ts';

export interface OrderParty {
  name: string;
  /** Null unless the order is in an active state. */
  phone: string | null;
}

export interface OrderDriver extends OrderParty {
  portraitPhotoId: string;
  rating: number | null;
  vehicle: Omit<Vehicle, 'photoId'>;
}

/** The deadlines of the `arrived` state. */
export interface WaitingPeriod {
  freeUntil: string;
  noShowAllowedAt: string;
  /** What a cancellation after `freeUntil` or a no-show costs; 0 if the driver arrived elsewhere. */
  fee: number;
}

export type CancelCause = 'customer' | 'noShow' | 'operator';

interface OrderFields extends FareRange {
  id: string;
  /** Increases with every change. A client discards an order older than the one that it holds. */
  version: number;
  state: OrderState;
  estimateId: string;
  customerId: string;
  driverId: string | null;
  /** Null after the account was deleted. */
  customer: OrderParty | null;
  /** Null without an assigned driver, and after the account was deleted. */
  driver: OrderDriver | null;
  rideClass: RideClass | null;
  /** Null after the customer's account was deleted. */
  pickup: Address | null;
  dropoff: Address | null;
  details: BookingDetails;
  note: string;
  /** Estimated until completion, then measured. */
  distanceKm: number;
  durationMin: number;

  tariff: Tariff;
  payment: PaymentMethod;
  /** Paid in cash at loading. */
  deposit: number;
  /** Earlier cancel fees, collected in cash with this order. */
  outstandingFeeAmount: number;
  /** The most that bonus can cover now, for a provisional fare. 0 unless the order is active. */
  availableBonus: number;
  finalFare: number | null;
  /** Empty until completion. The amounts sum to `finalFare`. */
  fareLines: FareLine[];
  /** The part of `finalFare` or of `cancelFee` that the bonus balance paid. */
  bonusUsed: number;
  cashToCollect: number | null;
  rewardAmount: number;
  cancelFee: number;

  createdAt: string;
  scheduledAt: string | null;
  /** Set in the `searching` state. */
  search: { startedAt: string; expiresAt: string } | null;
  /** Set in the `arrived` state. */
  waiting: WaitingPeriod | null;
  acceptedAt: string | null;
  arrivedAt: string | null;
  startedAt: string | null;
  endedAt: string | null;
  cancelCause: CancelCause | null;
  /** How many drivers cancelled after accepting. */
  driverCancelCount: number;
  /** The operator reversed this order's bonus and ledger entries. */
  isVoided: boolean;
  /** Visible to the customer only. */
  rating: { stars: number; comment: string } | null;
}

export type Order = OrderFields & ServiceSelection;

/** `GET /orders/:id/route` */
export interface OrderRoutes {
  /** From pickup to drop-off: as planned, and as driven after completion. */
  tripRoute: Route | null;
  /** From the driver to the pickup in `accepted`, and to the drop-off in `in_progress`. */
  legRoute: Route | null;
}

/** `POST /orders/:id/share` */
export interface ShareLink {
  url: string;
}

/** A self-drive rental has no driver position after the handover. */
export function isPositionVisible(state: OrderState, selection: ServiceSelection): boolean {
  const isSelfDrive = selection.service === 'rental' && !selection.details.withDriver;
  return isActiveState(state) && !(isSelfDrive && state === 'in_progress');
}

export function canChangeDestination(order: { service: Service; state: OrderState }): boolean {
  return isActiveState(order.state) && (order.service === 'taxi' || order.service === 'delivery');
}
