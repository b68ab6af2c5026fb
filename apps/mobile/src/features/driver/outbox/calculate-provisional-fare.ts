import {
  calculateFinalFare,
  type FinalFare,
  type LocationFix,
  measureTrip,
  type Order,
  type PaymentSplit,
  splitPayment,
  type TripMeasurement,
} from '@mobility/domain';

export type ProvisionalFare = TripMeasurement & FinalFare & PaymentSplit;

/** Settles an `in_progress` order with the functions that the server applies to the same fixes. */
export function calculateProvisionalFare(
  order: Order,
  fixes: readonly LocationFix[],
  completedAt: Date,
): ProvisionalFare {
  const trip = measureTrip({
    fixes,
    startedAt: new Date(order.startedAt ?? completedAt),
    completedAt,
    estimatedDistanceKm: order.distanceKm,
  });
  const fare = calculateFinalFare(order, trip, completedAt);
  return { ...trip, ...fare, ...splitPayment(order, fare.finalFare, order.availableBonus) };
}
