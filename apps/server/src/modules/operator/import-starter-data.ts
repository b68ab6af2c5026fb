import { readFile } from 'node:fs/promises';
import type { Service } from '@mobility/domain';
import { sql } from 'kysely';
import cities from '../../../data/cities.json' with { type: 'json' };
import serviceTypes from '../../../data/service-types.json' with { type: 'json' };
import tariffs from '../../../data/tariffs.json' with { type: 'json' };
import type { Database } from '../../database/database.ts';
import { replaceZones } from '../catalog/replace-zones.ts';
import { replacePlaces } from '../places/place-catalog.ts';
import { parsePlaces } from './imports/parse-places.ts';
import { parseZones } from './imports/parse-zones.ts';

const DATA_DIRECTORY = new URL('../../../data/', import.meta.url);
const CATALOG_TABLES = ['serviceTypes', 'tariffs', 'cities', 'zones', 'places'] as const;

export type CatalogRowCounts = Record<(typeof CATALOG_TABLES)[number], number>;

/** Fills an empty catalog from the data directory. `db` must be a transaction. */
export async function importStarterData(db: Database): Promise<CatalogRowCounts> {
  const zones = parseZones(await readFile(new URL('zones.geojson', DATA_DIRECTORY)));
  const places = await parsePlaces(await readFile(new URL('places.csv', DATA_DIRECTORY)));

  await db.insertInto('serviceTypes').values(serviceTypes).execute();
  await db
    .insertInto('tariffs')
    .values(tariffs.map((tariff) => ({ ...tariff, service: tariff.service as Service })))
    .execute();
  await db.insertInto('cities').values(cities).execute();
  await replaceZones(db, zones);
  await replacePlaces(db, places);
  return {
    serviceTypes: serviceTypes.length,
    tariffs: tariffs.length,
    cities: cities.length,
    zones: zones.length,
    places: places.length,
  };
}

/** Blocks other catalog writers until the transaction `db` ends. */
export async function lockCatalog(db: Database): Promise<void> {
  const tables = sql.join(CATALOG_TABLES.map((table) => sql.table(table)));
  await sql`LOCK TABLE ${tables} IN EXCLUSIVE MODE`.execute(db);
}

export async function findNonEmptyCatalogTable(db: Database): Promise<string | undefined> {
  for (const table of CATALOG_TABLES) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      return table;
    }
  }
  return undefined;
}

/** Runs in its own transaction, and changes nothing if the catalog has any row. */
export async function importStarterDataIfEmpty(db: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockCatalog(transaction);
    if (!(await findNonEmptyCatalogTable(transaction))) {
      await importStarterData(transaction);
    }
  });
}
