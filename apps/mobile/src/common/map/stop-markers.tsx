import type { Coordinates } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { DropoffPin } from '../../ui/dropoff-pin.tsx';
import { MapCallout } from '../../ui/map-callout.tsx';
import { PickupPin } from '../../ui/pickup-pin.tsx';

const CALLOUT_Z_INDEX = 2;

/** The share of a callout's width that extends away from the other stop. */
const CALLOUT_OVERHANG = 0.18;

interface Callout {
  value?: string;
  label: string;
}

interface StopCalloutProps extends Callout {
  position: Coordinates;
  otherPosition?: Coordinates | null;
}

/** Extends towards `otherPosition` horizontally and away from it vertically, clear of the route. */
export function StopCallout({
  position,
  otherPosition,
  ...callout
}: StopCalloutProps): ReactElement {
  const { map } = useAdapters();
  const anchor = otherPosition
    ? {
        x: position.lng < otherPosition.lng ? CALLOUT_OVERHANG : 1 - CALLOUT_OVERHANG,
        y: position.lat > otherPosition.lat ? 1 : 0,
      }
    : { x: 0.5, y: 1 };
  return (
    <map.Marker position={position} anchor={anchor} zIndex={CALLOUT_Z_INDEX}>
      <MapCallout {...callout} />
    </map.Marker>
  );
}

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
