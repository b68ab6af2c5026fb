import { calculateHeading, getRoutePoints, type Language, type Route } from '@mobility/domain';
import { compact, isEqual } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import { getOpenOrderPickup } from '../orders/order-rows.ts';
import type { TripProgress } from './get-trip-progress.ts';
import { type LandmarkLabel, listLandmarkLabels } from './list-landmark-labels.ts';
import {
  fitViewport,
  MAP_SIZE,
  type Pixel,
  projectToPixel,
  type Viewport,
} from './map-viewport.ts';

/** The shapes of templates/map.eta. Lines are SVG point lists. */
interface TripMap {
  viewBox: string;
  wholeLine: string;
  remainingLine: string;
  pickup: Pixel;
  dropoff: Pixel | null;
  vehicle: Pixel | null;
  vehicleHeading: number;
  landmarks: LandmarkLabel[];
}

function projectRoute(viewport: Viewport, route: Route | null): Pixel[] {
  return route ? getRoutePoints(route).map((point) => projectToPixel(viewport, point)) : [];
}

function formatLine(line: Pixel[]): string {
  return line.map(({ x, y }) => `${x},${y}`).join(' ');
}

function getVehicleHeading({ position, remainingRoute, route }: TripProgress): number {
  const routeAhead = remainingRoute ?? route;
  const [from, ...nextPoints] = routeAhead ? getRoutePoints(routeAhead) : [];
  const to = nextPoints.find((point) => !isEqual(point, from));
  const routeHeading = from && to ? calculateHeading(from, to) : 0;
  return Math.round(position?.heading ?? routeHeading);
}

/** Lays out an open order. Landmarks replace map tiles, which would come from a third party. */
export async function createTripMap(
  db: Database,
  order: OrderRow,
  progress: TripProgress,
  language: Language,
): Promise<TripMap> {
  const { position, route, remainingRoute } = progress;
  const pickup = getOpenOrderPickup(order);
  const isApproachingPickup = order.state === 'accepted' && remainingRoute !== null;
  const dropoff = isApproachingPickup ? null : order.dropoff;
  const routePoints = compact([route, remainingRoute]).flatMap(getRoutePoints);
  const viewport = fitViewport(compact([pickup, dropoff, position, ...routePoints]));

  const routeLine = projectRoute(viewport, route);
  const markers = {
    pickup: projectToPixel(viewport, pickup),
    dropoff: dropoff && projectToPixel(viewport, dropoff),
    vehicle: position && projectToPixel(viewport, position),
  };
  return {
    viewBox: `0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`,
    wholeLine: formatLine(routeLine),
    remainingLine: formatLine(projectRoute(viewport, remainingRoute ?? route)),
    ...markers,
    vehicleHeading: getVehicleHeading(progress),
    landmarks: await listLandmarkLabels(db, viewport, language, {
      markers: compact(Object.values(markers)),
      routeLine,
    }),
  };
}
