import type { Coordinates } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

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
