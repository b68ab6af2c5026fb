import {
  findScheduleError,
  type ForecastSlot,
  getCongestion,
  type TrafficForecast,
} from '@mobility/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { range } from 'es-toolkit';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { getTypicalSpeedKmh, listMeasuredSpeeds } from '../routing/typical-speeds.ts';
import { type EstimateTerms, getUnexpiredEstimate, presentOption } from './estimates.ts';
import { priceOption } from './price-options.ts';

const SLOT_MINUTES = 30;
const LATER_SLOT_COUNT = 6;

/** A later departure is recommended only if it saves both of these. */
const MIN_SAVED_MINUTES = 5;
const MIN_SAVED_FRACTION = 0.2;

function listLaterDepartures(now: Date): Date[] {
  const slotStart = roundToNearestMinutes(now, {
    nearestTo: SLOT_MINUTES,
    roundingMethod: 'floor',
  });
  return range(1, LATER_SLOT_COUNT + 1).map((index) => addMinutes(slotStart, index * SLOT_MINUTES));
}

function createSlot(estimate: EstimateTerms, departureAt: Date, speedKmh: number): ForecastSlot {
  const { distanceKm, selection } = estimate;
  const durationMin = Math.max(1, Math.round((distanceKm / speedKmh) * 60));
  return {
    departureAt: departureAt.toISOString(),
    durationMin,
    congestion: getCongestion(speedKmh),
    // Judged at the estimate's expiry, so that it still holds when the customer selects the slot.
    isSchedulable: findScheduleError(departureAt, estimate.expiresAt) === null,
    options: estimate.options.map((option) =>
      presentOption(priceOption(option, selection, { distanceKm, durationMin })),
    ),
  };
}

/** Returns the earliest schedulable slot that is clearly faster than `currentSlot`. */
function findRecommendedSlot(
  currentSlot: ForecastSlot,
  laterSlots: ForecastSlot[],
): ForecastSlot | undefined {
  const minSavedMinutes = Math.max(MIN_SAVED_MINUTES, currentSlot.durationMin * MIN_SAVED_FRACTION);
  return laterSlots.find(
    (slot) => slot.isSchedulable && currentSlot.durationMin - slot.durationMin >= minSavedMinutes,
  );
}

/** Prices the distance of a taxi estimate with its stored tariffs at the typical speeds. */
export async function getForecast(
  { db, clock }: ServerContext,
  customerId: string,
  estimateId: string,
): Promise<TrafficForecast> {
  const now = clock.getTime();
  const estimate = await getUnexpiredEstimate(
    { db, now },
    { id: estimateId, customerId, orderId: null },
  );
  const { service } = estimate.selection;
  if (service !== 'taxi') {
    const message = `estimateId=${estimateId} has service=${service}; a forecast requires service=taxi`;
    throw new ApiError('service_unavailable', message);
  }

  const measuredSpeeds = await listMeasuredSpeeds(db);
  const currentSlot = createSlot(estimate, now, getTypicalSpeedKmh(measuredSpeeds, now));
  const laterSlots = listLaterDepartures(now).map((departureAt) =>
    createSlot(estimate, departureAt, getTypicalSpeedKmh(measuredSpeeds, departureAt)),
  );
  return {
    slots: [currentSlot, ...laterSlots],
    recommendedDepartureAt: findRecommendedSlot(currentSlot, laterSlots)?.departureAt ?? null,
  };
}
