import {
  type EstimateRequest,
  MIN_RENTAL_MS,
  type Order,
  RIDE_CLASSES,
  type RideClass,
  type Supply,
} from '@mobility/domain';
import { minBy } from 'es-toolkit';
import { match, P } from 'ts-pattern';

interface AvailableClass {
  rideClass: RideClass;
  pickupMinutes: number;
}

/** Returns the request that prices `order` again for now, or null if its addresses were erased. */
export function createRetryRequest(order: Order, now: Date): EstimateRequest | null {
  const { pickup } = order;
  if (!pickup) {
    return null;
  }
  return match(order)
    .returnType<EstimateRequest | null>()
    .with({ service: 'taxi', dropoff: P.nonNullable }, ({ service, dropoff }) => ({
      service,
      pickup,
      dropoff,
    }))
    .with({ service: 'delivery', dropoff: P.nonNullable }, ({ service, dropoff, details }) => ({
      service,
      pickup,
      dropoff,
      details,
    }))
    .with({ service: 'freight', dropoff: P.nonNullable }, ({ service, dropoff, details }) => ({
      service,
      pickup,
      details,
      ...(details.scope === 'intraCity' && { dropoff }),
    }))
    .with({ service: 'rental' }, ({ service, details }) => {
      // The failed search has shortened the period, possibly below the minimum.
      const endMs = Math.max(Date.parse(details.endAt), now.getTime() + MIN_RENTAL_MS);
      return { service, pickup, details: { ...details, endAt: new Date(endMs).toISOString() } };
    })
    .with({ service: 'service' }, ({ service, details }) => ({ service, pickup, details }))
    .otherwise(() => null);
}

/** Returns the other class with the nearest driver. Driver hire replaces no class, and none replaces it. */
export function findAvailableClass(
  bookedClass: RideClass | null,
  { pickupMinutesByClass }: Supply,
): AvailableClass | undefined {
  if (bookedClass === null || bookedClass === 'driverHire') {
    return undefined;
  }
  const candidates = RIDE_CLASSES.flatMap((rideClass) => {
    const pickupMinutes = pickupMinutesByClass[rideClass];
    const isAlternative = rideClass !== bookedClass && rideClass !== 'driverHire';
    return isAlternative && pickupMinutes !== undefined ? [{ rideClass, pickupMinutes }] : [];
  });
  return minBy(candidates, (candidate) => candidate.pickupMinutes);
}
