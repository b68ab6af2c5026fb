import { type Coordinates, offsetCoordinates } from '@mobility/domain';
import { range } from 'es-toolkit';

/** A cell measures 500 m × 500 m at the latitude of Ulaanbaatar. */
const CELL_LATITUDE_DEGREES = 0.0045;
const CELL_LONGITUDE_DEGREES = 0.0067;
const COLUMN_COUNT = Math.ceil(360 / CELL_LONGITUDE_DEGREES);

function getRow({ lat }: Coordinates): number {
  return Math.floor((lat + 90) / CELL_LATITUDE_DEGREES);
}

function getColumn({ lng }: Coordinates): number {
  return Math.floor((lng + 180) / CELL_LONGITUDE_DEGREES);
}

export function getGridCell(point: Coordinates): number {
  return getRow(point) * COLUMN_COUNT + getColumn(point);
}

/** Returns the cells of the square that encloses the circle. */
export function listGridCells(center: Coordinates, radiusMeters: number): number[] {
  const southWest = offsetCoordinates(center, {
    eastMeters: -radiusMeters,
    northMeters: -radiusMeters,
  });
  const northEast = offsetCoordinates(center, {
    eastMeters: radiusMeters,
    northMeters: radiusMeters,
  });
  const columns = range(getColumn(southWest), getColumn(northEast) + 1);
  return range(getRow(southWest), getRow(northEast) + 1).flatMap((row) =>
    columns.map((column) => row * COLUMN_COUNT + column),
  );
}
