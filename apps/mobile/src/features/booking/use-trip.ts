import { useDispatch, useSelector } from 'react-redux';
import {
  type BookingDraft,
  draftChanged,
  selectBookingDraft,
} from '../../state/booking-draft-slice.ts';
import { usePickup } from '../places/use-pickup.ts';

export interface Trip extends BookingDraft {
  setScheduledAt: (scheduledAt: string | null) => void;
}

/** Returns the booking draft. Its `pickup` is null only if the device's location is unknown too. */
export function useTrip(): Trip {
  const dispatch = useDispatch();
  const draft = useSelector(selectBookingDraft);
  const pickup = usePickup();
  return {
    ...draft,
    pickup,
    setScheduledAt: (scheduledAt) => dispatch(draftChanged({ scheduledAt })),
  };
}
