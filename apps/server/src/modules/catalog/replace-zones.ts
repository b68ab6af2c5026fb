import { randomUUID } from 'node:crypto';
import type { Coordinates } from '@mobility/domain';
import { maxBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ZoneSummary } from './zones.ts';

export interface ZonePolygon {
  boundary: Coordinates[];
  holes: Coordinates[][];
}

export interface ZoneDefinition {
  name: string;
  polygons: ZonePolygon[];
}

export interface Zone extends ZoneSummary {
  /** The outer boundary. For a zone of several polygons, that of the largest. */
  polygon: Coordinates[];
}

function formatPolygonLiteral(ring: Coordinates[]): string {
  const points = ring.map(({ lat, lng }) => `(${lng},${lat})`);
  return `(${points.join(',')})`;
}

/** Uses the shoelace formula, and returns square degrees. */
function calculateRingArea(closedRing: Coordinates[]): number {
  const doubledArea = sumBy(closedRing, (point, index) => {
    const nextPoint = closedRing[index + 1] ?? point;
    return point.lng * nextPoint.lat - nextPoint.lng * point.lat;
  });
  return Math.abs(doubledArea) / 2;
}

function presentZone({ id, name, polygons }: ZoneDefinition & { id: string }): Zone {
  return {
    id,
    name,
    polygon: maxBy(polygons, ({ boundary }) => calculateRingArea(boundary))?.boundary ?? [],
    polygonCount: polygons.length,
    holeCount: sumBy(polygons, ({ holes }) => holes.length),
  };
}

/** Replaces the whole service area. `db` must be a transaction. */
export async function replaceZones(db: Database, definitions: ZoneDefinition[]): Promise<Zone[]> {
  const zones = definitions.map((definition) => ({ id: randomUUID(), ...definition }));
  const polygonRows = zones.flatMap((zone) =>
    zone.polygons.map(({ boundary, holes }) => ({
      zoneId: zone.id,
      boundary: formatPolygonLiteral(boundary),
      holes: holes.map(formatPolygonLiteral),
    })),
  );

  // Serializes concurrent imports, which would otherwise merge. Readers are not blocked.
  await sql`LOCK TABLE zones IN EXCLUSIVE MODE`.execute(db);
  await db.deleteFrom('zones').execute();
  await db
    .insertInto('zones')
    .values(zones.map(({ id, name }) => ({ id, name })))
    .execute();
  await db.insertInto('zonePolygons').values(polygonRows).execute();
  return zones.map(presentZone);
}
