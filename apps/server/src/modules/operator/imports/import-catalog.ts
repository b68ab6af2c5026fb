import type { Page } from '@mobility/domain';
import { ApiError } from '../../../api-error.ts';
import { createSinglePage } from '../../../database/pagination.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { replaceZones, type Zone, type ZoneDefinition } from '../../catalog/replace-zones.ts';
import { type CatalogPlace, replacePlaces } from '../../places/place-catalog.ts';
import { addAuditEntry } from '../audit/audit-log.ts';
import {
  type CatalogRowCounts,
  findNonEmptyCatalogTable,
  importStarterData,
  lockCatalog,
} from '../import-starter-data.ts';

export interface PlaceImport {
  placeCount: number;
}

export async function importZones(
  unit: UnitOfWork,
  definitions: ZoneDefinition[],
): Promise<Page<Zone>> {
  const zones = await replaceZones(unit.db, definitions);
  await addAuditEntry(unit, 'importZones', null, { zoneCount: zones.length });
  return createSinglePage(zones);
}

export async function importPlaces(unit: UnitOfWork, places: CatalogPlace[]): Promise<PlaceImport> {
  await replacePlaces(unit.db, places);
  const result = { placeCount: places.length };
  await addAuditEntry(unit, 'importPlaces', null, result);
  return result;
}

export async function initializeCatalog(unit: UnitOfWork): Promise<CatalogRowCounts> {
  await lockCatalog(unit.db);
  const nonEmptyTable = await findNonEmptyCatalogTable(unit.db);
  if (nonEmptyTable) {
    throw new ApiError(
      'forbidden',
      `The starter data requires an empty catalog, but table=${nonEmptyTable} has rows`,
    );
  }
  const rowCounts = await importStarterData(unit.db);
  await addAuditEntry(unit, 'importStarterData', null, rowCounts);
  return rowCounts;
}
