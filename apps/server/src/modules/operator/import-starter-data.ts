import type { Service } from '@mobility/domain';
import serviceTypes from '../../../data/service-types.json' with { type: 'json' };
import tariffs from '../../../data/tariffs.json' with { type: 'json' };
import type { Database } from '../../database/database.ts';

export async function importStarterData(db: Database): Promise<void> {
  await db
    .insertInto('tariffs')
    .values(tariffs.map((tariff) => ({ ...tariff, service: tariff.service as Service })))
    .execute();
  await db.insertInto('serviceTypes').values(serviceTypes).execute();
  const zone = await db
    .insertInto('zones')
    .values({ name: 'Ulaanbaatar' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('zonePolygons')
    .values({
      zoneId: zone.id,
      boundary: '((106.65,47.82),(107.15,47.82),(107.15,48.03),(106.65,48.03))',
      holes: [],
    })
    .execute();
}
