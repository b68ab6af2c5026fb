import { MIN_TRIP_DISTANCE_METERS } from '@mobility/domain';
import type { TFunction } from 'i18next';
import { match } from 'ts-pattern';
import type { RequestError } from '../../../api/request-error.ts';
import type { BookingDraft } from '../../../state/booking-draft-slice.ts';

/** Why the trip has no price, and the field whose change resolves it. */
export interface TripError {
  field: keyof BookingDraft;
  title: string;
  message: string;
}

export function findTripError(
  t: TFunction,
  { pickup, dropoff }: BookingDraft,
  error: RequestError | undefined,
): TripError | null {
  if (!pickup) {
    return {
      field: 'pickup',
      title: t('booking.taxi.noPickupTitle'),
      message: t('booking.hints.pickup'),
    };
  }
  if (!dropoff) {
    return {
      field: 'dropoff',
      title: t('booking.taxi.noDropoffTitle'),
      message: t('booking.hints.dropoff'),
    };
  }
  return match(error?.code)
    .returnType<TripError | null>()
    .with('outside_service_area', () => ({
      field: 'pickup',
      title: t('booking.taxi.outsideTitle'),
      message: t('booking.taxi.outsideMessage'),
    }))
    .with('points_too_close', () => ({
      field: 'dropoff',
      title: t('booking.taxi.tooCloseTitle'),
      message: t('booking.taxi.tooCloseMessage', { meters: MIN_TRIP_DISTANCE_METERS }),
    }))
    .with('trip_too_long', () => ({
      field: 'dropoff',
      title: t('booking.taxi.tooFarTitle'),
      message: t('booking.taxi.tooFarMessage'),
    }))
    .with('schedule_too_soon', 'schedule_too_late', (code) => ({
      field: 'scheduledAt',
      title: t('booking.taxi.invalidTimeTitle'),
      message: t(`errors.${code}`),
    }))
    .otherwise(() => null);
}
