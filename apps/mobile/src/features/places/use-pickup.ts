import type { Address } from '@mobility/domain';
import { useSelector } from 'react-redux';
import { selectBookingDraft } from '../../state/booking-draft-slice.ts';
import { useCurrentAddress } from './use-current-address.ts';

/** Returns the draft's pickup, else the current location, else null. */
export function usePickup(): Address | null {
  const { pickup } = useSelector(selectBookingDraft);
  const currentAddress = useCurrentAddress();
  return pickup ?? currentAddress;
}
