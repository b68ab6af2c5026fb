import type { NearbyVehicle } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { assignMarkerKeys } from './assign-marker-keys.ts';

export function NearbyVehicles({
  vehicles,
}: {
  vehicles: NearbyVehicle[] | undefined;
}): ReactElement {
  const { map } = useAdapters();
  const [displayedVehicles, setDisplayedVehicles] = useState(vehicles);
  const [markers, setMarkers] = useState(() => assignMarkerKeys(vehicles ?? [], []));
  if (vehicles !== displayedVehicles) {
    setDisplayedVehicles(vehicles);
    setMarkers(assignMarkerKeys(vehicles ?? [], markers));
  }

  return (
    <>
      {markers.map((marker) => (
        <map.VehicleMarker key={marker.key} position={marker} heading={marker.heading} />
      ))}
    </>
  );
}
