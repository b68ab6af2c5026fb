import { getRoutePoints, type Coordinates, type Route } from '@mobility/domain';
import { compact } from 'es-toolkit';
import type { MapCamera } from '../../adapters/map/map-adapter.ts';

/** Returns the camera that displays the non-null `points` and all of `route`. */
export function createFitCamera(
  points: (Coordinates | null | undefined)[],
  route?: Route | null,
): Extract<MapCamera, { type: 'fit' }> {
  const routePoints = route ? getRoutePoints(route) : [];
  return { type: 'fit', points: [...compact(points), ...routePoints] };
}
