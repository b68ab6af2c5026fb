import { readFile } from 'node:fs/promises';
import { formatInteger, type Page } from '@mobility/domain';
import type { Command } from 'commander';
import type { ZoneSummary } from '../../modules/catalog/zones.ts';
import type { CatalogRowCounts } from '../../modules/operator/import-starter-data.ts';
import type { PlaceImport } from '../../modules/operator/imports/import-catalog.ts';
import type { CliContext } from '../cli-context.ts';
import { type Columns, formatDetails, formatTable } from '../format-output.ts';
import { resolvePath } from '../parse-arguments.ts';

const ZONE_COLUMNS: Columns<ZoneSummary> = {
  Name: (zone) => zone.name,
  Polygons: (zone) => zone.polygonCount,
  Holes: (zone) => zone.holeCount,
};

export function addImportCommands(
  program: Command,
  { createClient, printResult }: CliContext,
): void {
  const zones = program.command('zones').description('import the service area');

  zones
    .command('list')
    .description('list zones')
    .action(async () => {
      const page = await createClient().get<Page<ZoneSummary>>('zones');
      printResult(page, formatTable(page.items, ZONE_COLUMNS));
    });

  zones
    .command('import')
    .description('replace all zones; an invalid file changes nothing')
    .argument('<file>', 'GeoJSON with polygons or multipolygons in WGS 84', resolvePath)
    .action(async (filePath: string) => {
      const page = await createClient().uploadFile<Page<ZoneSummary>>(
        'zones',
        await readFile(filePath),
      );
      printResult(page, `Imported zones: ${formatInteger(page.items.length)}.`);
    });

  program
    .command('places')
    .description('import the catalog of place search')
    .command('import')
    .description('replace all places; an invalid file changes nothing')
    .argument('<file>', 'UTF-8 CSV with id,category,name_mn,name_en,lat,lng,district', resolvePath)
    .action(async (filePath: string) => {
      const result = await createClient().uploadFile<PlaceImport>(
        'places',
        await readFile(filePath),
      );
      printResult(result, `Imported places: ${formatInteger(result.placeCount)}.`);
    });

  program
    .command('import-starter-data')
    .description('fill an empty catalog; never overwrites')
    .action(async () => {
      const rowCounts = await createClient().post<CatalogRowCounts>('starter-data');
      printResult(rowCounts, `Imported ${formatDetails(rowCounts)}.`);
    });
}
