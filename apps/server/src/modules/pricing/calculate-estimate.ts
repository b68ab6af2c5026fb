import { type EstimateRequest, findScheduleError, roundTripMeasurement } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { listServiceTariffs } from '../catalog/catalog-queries.ts';
import { isInServiceArea } from '../catalog/zones.ts';
import type { NewEstimate } from './estimates.ts';
import { planTrip } from './plan-trip.ts';
import { priceOptions } from './price-options.ts';
import { resolveSelection } from './resolve-selection.ts';

function assertSchedulable(scheduledAt: Date, now: Date): void {
  const errorCode = findScheduleError(scheduledAt, now);
  if (errorCode) {
    const message = `scheduledAt=${scheduledAt.toISOString()} must be 30 minutes to 90 days after ${now.toISOString()}`;
    throw new ApiError(errorCode, message, { field: 'scheduledAt' });
  }
}

export async function calculateEstimate(
  context: ServerContext,
  customerId: string,
  request: EstimateRequest,
): Promise<NewEstimate> {
  const { db, clock } = context;
  const { pickup } = request;
  const now = clock.getTime();
  const scheduledAt = request.scheduledAt ? new Date(request.scheduledAt) : null;
  if (scheduledAt) {
    assertSchedulable(scheduledAt, now);
  }
  if (!(await isInServiceArea(db, pickup))) {
    throw new ApiError(
      'outside_service_area',
      `pickup lat=${pickup.lat} lng=${pickup.lng} is outside every zone`,
      { field: 'pickup' },
    );
  }

  const selection = await resolveSelection(db, request, scheduledAt ?? now);
  const plan = await planTrip(context, customerId, request);
  const trip = plan.route ? roundTripMeasurement(plan.route) : { distanceKm: 0, durationMin: 0 };
  const options = priceOptions(await listServiceTariffs(db, selection.service), selection, trip);
  return { customerId, orderId: null, selection, pickup, scheduledAt, ...plan, ...trip, options };
}
