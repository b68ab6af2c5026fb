import { calculateDisplacement, type Coordinates, offsetCoordinates } from '@mobility/domain';
import { round } from 'es-toolkit';

export const MAP_SIZE = { width: 390, height: 340 };
const MAP_PADDING = { horizontal: 52, vertical: 84 };
/** The schematic has too little detail and accuracy for a closer view. */
const MIN_METERS_PER_PIXEL = 6;

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport {
  center: Coordinates;
  metersPerPixel: number;
}

/** Returns the closest view that shows all of `points`, which must not be empty. */
export function fitViewport(points: Coordinates[]): Viewport {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const southwest = { lat: Math.min(...latitudes), lng: Math.min(...longitudes) };
  const northeast = { lat: Math.max(...latitudes), lng: Math.max(...longitudes) };
  const { eastMeters, northMeters } = calculateDisplacement(southwest, northeast);
  return {
    center: { lat: (southwest.lat + northeast.lat) / 2, lng: (southwest.lng + northeast.lng) / 2 },
    metersPerPixel: Math.max(
      MIN_METERS_PER_PIXEL,
      eastMeters / (MAP_SIZE.width - 2 * MAP_PADDING.horizontal),
      northMeters / (MAP_SIZE.height - 2 * MAP_PADDING.vertical),
    ),
  };
}

export function projectToPixel({ center, metersPerPixel }: Viewport, point: Coordinates): Pixel {
  const { eastMeters, northMeters } = calculateDisplacement(center, point);
  return {
    x: round(MAP_SIZE.width / 2 + eastMeters / metersPerPixel, 1),
    y: round(MAP_SIZE.height / 2 - northMeters / metersPerPixel, 1),
  };
}

export function getViewportCorners({
  center,
  metersPerPixel,
}: Viewport): [Coordinates, Coordinates] {
  const eastMeters = (MAP_SIZE.width / 2) * metersPerPixel;
  const northMeters = (MAP_SIZE.height / 2) * metersPerPixel;
  return [
    offsetCoordinates(center, { eastMeters: -eastMeters, northMeters: -northMeters }),
    offsetCoordinates(center, { eastMeters, northMeters }),
  ];
}
