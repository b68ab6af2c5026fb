import {
  CITY_CENTER,
  type Coordinates,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '@mobility/domain';

export const TILE_SIZE_PIXELS = 256;
const METERS_PER_DEGREE =
  METERS_PER_LATITUDE_DEGREE * Math.cos(CITY_CENTER.lat * RADIANS_PER_DEGREE);
const METERS_PER_RADIAN = METERS_PER_DEGREE / RADIANS_PER_DEGREE;
const WORLD_WIDTH_METERS = 360 * METERS_PER_DEGREE;
const CENTER_NORTHING = calculateNorthing(CITY_CENTER.lat);

/** `x` increases to the east and `y` to the south. */
export interface Point {
  x: number;
  y: number;
}

function calculateNorthing(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

/** Returns Web Mercator metres from `CITY_CENTER`, at true scale on the city's latitude. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - CITY_CENTER.lng) * METERS_PER_DEGREE,
    y: (CENTER_NORTHING - calculateNorthing(lat)) * METERS_PER_RADIAN,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh(CENTER_NORTHING - y / METERS_PER_RADIAN)) / RADIANS_PER_DEGREE,
    lng: CITY_CENTER.lng + x / METERS_PER_DEGREE,
  };
}

export function getPixelsPerMeter(zoom: number): number {
  'worklet';
  return (TILE_SIZE_PIXELS * 2 ** zoom) / WORLD_WIDTH_METERS;
}
