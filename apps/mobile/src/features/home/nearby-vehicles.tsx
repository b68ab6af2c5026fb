import type { NearbyVehicle } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';

export function NearbyVehicles({
  vehicles,
}: {
  vehicles: NearbyVehicle[] | undefined;
}): ReactElement {
  const { map } = useAdapters();
  return (
    <>
      {vehicles?.map((vehicle) => (
        <map.VehicleMarker
          key={`${vehicle.lat},${vehicle.lng}`}
          position={vehicle}
          heading={vehicle.heading}
        />
      ))}
    </>
  );
}
