import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import { selectDevicePosition } from '../../common/location/location-slice.ts';

export function OwnVehicleMarker(): ReactElement | null {
  const { map } = useAdapters();
  const position = useSelector(selectDevicePosition);
  return position && <map.VehicleMarker position={position} heading={position.heading ?? 0} />;
}
