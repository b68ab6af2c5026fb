import { type Coordinates, getRoutePoints, type Route } from '@mobility/domain';
import { type ReactElement, use } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { MapCallout } from '../../ui/map-callout.tsx';
import { calculateCalloutPlacement } from './calculate-callout-placement.ts';
import { LongitudeRangeContext } from './longitude-range-context.ts';

const CALLOUT_Z_INDEX = 2;
const BOTTOM_CENTER_ANCHOR = { x: 0.5, y: 1 };

interface StopCalloutProps {
  position: Coordinates;
  /** The other end of `route`. */
  otherPosition?: Coordinates | null;
  route?: Route | null;
  value?: string;
  label: string;
}

export function StopCallout({
  position,
  otherPosition,
  route,
  value,
  label,
}: StopCalloutProps): ReactElement {
  const { map } = useAdapters();
  const longitudeRange = use(LongitudeRangeContext);
  const routePoints = route ? getRoutePoints(route) : [];
  const placement = otherPosition
    ? calculateCalloutPlacement(position, otherPosition, routePoints, longitudeRange)
    : { position, anchor: BOTTOM_CENTER_ANCHOR };
  return (
    <map.Marker {...placement} zIndex={CALLOUT_Z_INDEX}>
      <MapCallout value={value} label={label} />
    </map.Marker>
  );
}
