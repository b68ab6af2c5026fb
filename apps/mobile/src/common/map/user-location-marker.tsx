import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import { UserLocationDot } from '../../ui/user-location-dot.tsx';
import { selectDevicePosition } from '../location/location-slice.ts';

const ABOVE_VEHICLES_Z_INDEX = 1;

export function UserLocationMarker(): ReactElement | null {
  const { map } = useAdapters();
  const position = useSelector(selectDevicePosition);
  return (
    position && (
      <map.Marker position={position} zIndex={ABOVE_VEHICLES_Z_INDEX}>
        <UserLocationDot />
      </map.Marker>
    )
  );
}
