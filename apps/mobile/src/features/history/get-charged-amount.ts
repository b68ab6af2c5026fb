import type { Order } from '@mobility/domain';

/** Returns the fare or the cancel fee of an ended order in MNT. */
export function getChargedAmount({ isVoided, finalFare, cancelFee }: Order): number {
  return isVoided ? 0 : (finalFare ?? cancelFee);
}
