import type { Coordinates } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export interface ZoneSummary {
  id: string;
  name: string;
  polygonCount: number;
  holeCount: number;
}

export async function isInServiceArea(db: Database, { lat, lng }: Coordinates): Promise<boolean> {
  const point = sql`point(${lng}, ${lat})`;
  const polygon = await db
    .selectFrom('zonePolygons')
    .select('zoneId')
    .where(
      sql<boolean>`bounding_box @> ${point} AND boundary @> ${point} AND NOT ${point} <@ ANY(holes)`,
    )
    .limit(1)
    .executeTakeFirst();
  return polygon !== undefined;
}

export function listZones(db: Database): Promise<ZoneSummary[]> {
  return db
    .selectFrom('zones')
    .innerJoin('zonePolygons', 'zoneId', 'id')
    .select([
      'id',
      'name',
      sql<number>`count(*)`.as('polygonCount'),
      sql<number>`sum(cardinality(holes))`.as('holeCount'),
    ])
    .groupBy('id')
    .orderBy('name')
    .execute();
}
