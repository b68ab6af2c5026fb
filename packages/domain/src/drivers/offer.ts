import type { RideClass } from '../catalog/services.ts';
import type { BookingDetails } from '../orders/order-requests.ts';
import type { ServiceSelection } from '../orders/service-details.ts';
import type { Address } from '../places/place.ts';
import type { FareRange, TripMeasurement } from '../pricing/fare.ts';
import type { PaymentMethod } from '../pricing/payment.ts';

export const OFFER_TIMEOUT_MS = 15_000;
export const SEQUENTIAL_OFFER_COUNT = 3;
export const SEARCH_TIMEOUT_MS = 90_000;

interface OrderPreviewFields extends FareRange, TripMeasurement {
  orderId: string;
  rideClass: RideClass | null;
  pickup: Address;
  dropoff: Address | null;
  details: Pick<BookingDetails, 'transmission' | 'cargoDescription'>;
  payment: PaymentMethod;
  deposit: number;
  scheduledAt: string | null;
}

/** What a driver sees of an order before accepting it: no name, phone number, plate or note. */
export type OrderPreview = OrderPreviewFields & ServiceSelection;

/** `GET /driver/offers` lists them. The holder may read `GET /orders/:orderId/route`. */
export type Offer = OrderPreview & {
  expiresAt: string;
  pickupDistanceKm: number;
  pickupDurationMin: number;
};

/** `GET /driver/jobs?status=available|claimed` lists them by start time. */
export type ScheduledJob = OrderPreview & { scheduledAt: string; isClaimed: boolean };
