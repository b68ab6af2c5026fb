import { calculateRouteHeading, getRoutePoints, type Language, type Route } from '@mobility/domain';
import { compact } from 'es-toolkit';
import type { Database } from '../../../database/database.ts';
import type { OrderRow } from '../../../database/tables/order-tables.ts';
import { getOpenOrderPickup } from '../../orders/order-rows.ts';
import type { TripProgress } from '../get-trip-progress.ts';
import { listLabelCandidates } from './list-label-candidates.ts';
import {
  fitViewport,
  MAP_SIZE,
  type Pixel,
  projectToPixel,
  type Viewport,
} from './map-viewport.ts';
import { formatPathData, sampleLine } from './pixel-lines.ts';
import { type MapShape, projectSchematic } from './project-schematic.ts';
import { type MapLabel, selectLabels } from './select-labels.ts';

const CORNER_RADIUS_PIXELS = 4;
const ROUTE_SAMPLE_SPACING_PIXELS = 10;
const CURVED_KINDS = ['forest', 'river', 'stream', 'water'];

/** The shapes of templates/map.eta. */
interface TripMap {
  viewBox: string;
  basePaths: { kind: string; pathData: string }[];
  wholePathData: string;
  remainingPathData: string;
  connectorPathData: string;
  pickup: Pixel;
  dropoff: Pixel | null;
  vehicle: Pixel | null;
  vehicleHeading: number;
  labels: MapLabel[];
}

function projectRoute(viewport: Viewport, route: Route | null): Pixel[] {
  return route ? getRoutePoints(route).map((point) => projectToPixel(viewport, point)) : [];
}

function formatShape({ kind, points }: MapShape): string {
  return formatPathData(points, CURVED_KINDS.includes(kind) ? Infinity : CORNER_RADIUS_PIXELS);
}

/** Returns the straight lines that join `routeLine`, which begins and ends on a road, to its pins. */
function formatConnectors(routeLine: Pixel[], start: Pixel | null, end: Pixel | null): string {
  const startLine = compact([start, routeLine[0]]);
  const endLine = compact([routeLine.at(-1), end]);
  return formatPathData(startLine, 0) + formatPathData(endLine, 0);
}

function getVehicleHeading({ position, remainingRoute, route }: TripProgress): number {
  const routeAhead = remainingRoute ?? route;
  const routeHeading = routeAhead ? calculateRouteHeading(routeAhead) : 0;
  return Math.round(position?.heading ?? routeHeading);
}

/** Lays out an open order. A schematic replaces map tiles, which would come from a third party. */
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
  const shapes = projectSchematic(viewport, language);
  const labelCandidates = await listLabelCandidates(db, viewport, shapes, language);
  const obstacles = [
    ...compact(Object.values(markers)),
    ...sampleLine(routeLine, ROUTE_SAMPLE_SPACING_PIXELS),
  ];
  return {
    viewBox: `0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`,
    basePaths: shapes.map((shape) => ({ kind: shape.kind, pathData: formatShape(shape) })),
    wholePathData: formatPathData(routeLine, CORNER_RADIUS_PIXELS),
    remainingPathData: formatPathData(
      projectRoute(viewport, remainingRoute ?? route),
      CORNER_RADIUS_PIXELS,
    ),
    connectorPathData: isApproachingPickup
      ? formatConnectors(routeLine, null, markers.pickup)
      : formatConnectors(routeLine, markers.pickup, markers.dropoff),
    ...markers,
    vehicleHeading: getVehicleHeading(progress),
    labels: selectLabels(labelCandidates, obstacles),
  };
}
