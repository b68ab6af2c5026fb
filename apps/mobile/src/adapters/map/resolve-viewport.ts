import { CITY_CENTER, type Coordinates } from '@mobility/domain';
import type { MapCamera, MapPadding } from './map-adapter.ts';

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_FIT_ZOOM = 16;

/** Applies when the padding covers nearly the whole view. */
const MIN_FIT_LENGTH = 24;

export interface Size {
  width: number;
  height: number;
}

/** `center` is at the middle of the whole view. */
interface Viewport {
  center: Coordinates;
  zoom: number;
}

export interface LongitudeRange {
  west: number;
  east: number;
}

function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

/** Returns the Mercator ordinate of `lat`, at the same scale as degrees of longitude. */
function toNorthing(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function toLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function fitAxis(degrees: number[], length: number): { middle: number; zoom: number } {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const lengthAtZoomZero = ((max - min) / 360) * TILE_SIZE;
  return {
    middle: (min + max) / 2,
    zoom: Math.log2(Math.max(length, MIN_FIT_LENGTH) / lengthAtZoomZero),
  };
}

function fitPoints(points: Coordinates[], padding: MapPadding, size: Size): Viewport {
  if (points.length === 0) {
    return { center: CITY_CENTER, zoom: MAX_FIT_ZOOM };
  }
  const longitudes = points.map(({ lng }) => lng);
  const northings = points.map(({ lat }) => toNorthing(lat));
  const horizontal = fitAxis(longitudes, size.width - padding.left - padding.right);
  const vertical = fitAxis(northings, size.height - padding.top - padding.bottom);
  return {
    center: { lat: toLatitude(vertical.middle), lng: horizontal.middle },
    zoom: Math.min(horizontal.zoom, vertical.zoom, MAX_FIT_ZOOM),
  };
}

/** Returns the viewport that shows `camera` in the unpadded area of a view of `size`. */
export function resolveViewport(camera: MapCamera, padding: MapPadding, size: Size): Viewport {
  const { center, zoom } = camera.type === 'fit' ? fitPoints(camera.points, padding, size) : camera;
  const degreesPerPoint = getDegreesPerPoint(zoom);
  const northOffset = ((padding.top - padding.bottom) / 2) * degreesPerPoint;
  const eastOffset = ((padding.right - padding.left) / 2) * degreesPerPoint;
  return {
    center: { lat: toLatitude(toNorthing(center.lat) + northOffset), lng: center.lng + eastOffset },
    zoom,
  };
}

/** Returns the longitudes at the left and right edges of the unpadded area. */
export function resolveLongitudeRange(
  camera: MapCamera,
  padding: MapPadding,
  size: Size,
): LongitudeRange {
  const { center, zoom } = resolveViewport(camera, padding, size);
  const degreesPerPoint = getDegreesPerPoint(zoom);
  return {
    west: center.lng - (size.width / 2 - padding.left) * degreesPerPoint,
    east: center.lng + (size.width / 2 - padding.right) * degreesPerPoint,
  };
}
