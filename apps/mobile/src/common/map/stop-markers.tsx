import type { Coordinates } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { DropoffPin } from '../../ui/dropoff-pin.tsx';
import { PickupPin } from '../../ui/pickup-pin.tsx';

export function StopMarkers({
  pickup,
  dropoff,
}: {
  pickup?: Coordinates | null;
  dropoff?: Coordinates | null;
}): ReactElement {
  const { map } = useAdapters();
  return (
    <>
      {pickup && (
        <map.Marker position={pickup}>
          <PickupPin />
        </map.Marker>
      )}
      {dropoff && (
        <map.Marker position={dropoff}>
          <DropoffPin />
        </map.Marker>
      )}
    </>
  );
}
