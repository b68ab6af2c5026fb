import {
  calculateSpeedKmh,
  type Estimate,
  ESTIMATE_TTL_MS,
  type EstimateOption,
  getCongestion,
  type RideClass,
} from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { type RawBuilder, sql } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { EstimateRow, PricedOption } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';

export type NewEstimate = Omit<EstimateRow, 'id' | 'expiresAt' | 'isApplied'>;

export type EstimateTerms = Omit<
  EstimateRow,
  'route' | 'customerId' | 'isApplied' | 'isApproximate'
>;

export function presentOption({ tariff, ...option }: PricedOption): EstimateOption {
  return { ...option, surgeFactor: tariff.surgeFactor };
}

/** Stores the estimate with its tariffs, so that a later tariff change cannot affect its order. */
export async function saveEstimate(
  { db, now }: UnitOfWork,
  estimate: NewEstimate,
): Promise<Estimate> {
  const expiresAt = addMilliseconds(now, ESTIMATE_TTL_MS);
  const { id } = await db
    .insertInto('estimates')
    .values({ ...estimate, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    id,
    expiresAt: expiresAt.toISOString(),
    distanceKm: estimate.distanceKm,
    durationMin: estimate.durationMin,
    isApproximate: estimate.isApproximate,
    route: estimate.route,
    congestion: estimate.route && getCongestion(calculateSpeedKmh(estimate.route)),
    options: estimate.options.map(presentOption),
  };
}

/** `orderId` is null for a booking's estimate, and the order's id for a destination change. */
export async function getUnexpiredEstimate(
  { db, now }: Pick<UnitOfWork, 'db' | 'now'>,
  { id, customerId, orderId }: Pick<EstimateRow, 'id' | 'customerId' | 'orderId'>,
): Promise<EstimateTerms> {
  const estimate = await db
    .selectFrom('estimates')
    .select(['id', 'orderId', 'expiresAt', 'selection', 'pickup', 'dropoff', 'scheduledAt'])
    .select(['distanceKm', 'durationMin', 'options'])
    .where('id', '=', id)
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  if (estimate?.orderId !== orderId) {
    throw new ApiError('not_found', `estimateId=${id} does not exist or is not accessible`, {
      field: 'estimateId',
    });
  }
  if (estimate.expiresAt <= now) {
    throw new ApiError(
      'estimate_expired',
      `estimateId=${id} expired at ${estimate.expiresAt.toISOString()}`,
      { field: 'estimateId' },
    );
  }
  return estimate;
}

/** A subquery that copies the polyline within PostgreSQL, so that the server does not parse it. */
export function selectEstimateRoute(estimateId: string): RawBuilder<EstimateRow['route']> {
  return sql`(SELECT route FROM estimates WHERE id = ${estimateId})`;
}

export function selectOption(estimate: EstimateTerms, rideClass: RideClass | null): PricedOption {
  const selectedOption = estimate.options.find((option) => option.rideClass === rideClass);
  if (!selectedOption) {
    const message = `rideClass=${String(rideClass)} is not an option of estimateId=${estimate.id}`;
    throw new ApiError('validation_failed', message, { field: 'rideClass' });
  }
  return selectedOption;
}
