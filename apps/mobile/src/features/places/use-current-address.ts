import type { Address } from '@mobility/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectStablePosition } from '../../common/location/location-slice.ts';
import { usePointAddress } from './use-point-address.ts';

/** Returns the device's location as an address, or null without a position. */
export function useCurrentAddress(): Address | null {
  const isFocused = useIsFocused();
  const latestPosition = useSelector(selectStablePosition);
  // A covered screen keeps its position, so that it sends no requests during a ride.
  const [position, setPosition] = useState(latestPosition);
  if (isFocused && position !== latestPosition) {
    setPosition(latestPosition);
  }
  return usePointAddress(position).address;
}
