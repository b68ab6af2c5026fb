import type { EstimateRequest, FreightScope, FreightVehicle } from '@mobility/domain';
import type { BookingDraft } from '../../../state/booking-draft-slice.ts';

interface FreightInputs {
  scope: FreightScope;
  cityId: string | undefined;
  vehicleSize: FreightVehicle;
  weightKg: number | null;
  withLoaders: boolean;
}

type FreightRequestResult =
  | { request: EstimateRequest; missingInput?: undefined }
  | { request: null; missingInput: 'pickup' | 'dropoff' | 'weight' };

/** Returns the estimate request, or the first input that it still needs. */
export function createFreightRequest(
  { pickup, dropoff, scheduledAt }: BookingDraft,
  { cityId, weightKg, ...choices }: FreightInputs,
): FreightRequestResult {
  const destination =
    choices.scope === 'intercity' ? { cityId } : { dropoff: dropoff ?? undefined };
  if (!pickup) {
    return { request: null, missingInput: 'pickup' };
  }
  if (!destination.cityId && !destination.dropoff) {
    return { request: null, missingInput: 'dropoff' };
  }
  if (weightKg === null) {
    return { request: null, missingInput: 'weight' };
  }

  const details = { ...choices, weightKg, cityId: destination.cityId };
  return {
    request: { service: 'freight', pickup, dropoff: destination.dropoff, scheduledAt, details },
  };
}
