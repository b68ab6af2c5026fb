import type { EstimateRequest } from '@mobility/domain';
import type { BookingDraft } from '../../../state/booking-draft-slice.ts';

export function createTaxiRequest({
  pickup,
  dropoff,
  scheduledAt,
}: BookingDraft): EstimateRequest | null {
  return pickup && dropoff && { service: 'taxi', pickup, dropoff, scheduledAt };
}
