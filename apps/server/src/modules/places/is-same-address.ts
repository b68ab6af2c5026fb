import { type Address, calculateDistanceMeters } from '@mobility/domain';

const MAX_SAME_ADDRESS_METERS = 100;

export function isSameAddress(first: Address, second: Address): boolean {
  return (
    first.label === second.label &&
    calculateDistanceMeters(first, second) <= MAX_SAME_ADDRESS_METERS
  );
}
