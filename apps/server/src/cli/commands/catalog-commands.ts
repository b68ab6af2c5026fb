import { type Catalog, type City, findTariff, formatMoney } from '@mobility/domain';
import type { Command } from 'commander';
import type { PricedServiceType } from '../../modules/operator/catalog/service-types.ts';
import type { CliContext } from '../cli-context.ts';
import { type Columns, formatTable } from '../format-output.ts';
import { parseDecimal, parseIdentifier, parseInteger } from '../parse-arguments.ts';

interface NameOptions {
  nameMn: string;
  nameEn: string;
}

interface CityOptions extends NameOptions, Pick<City, 'lat' | 'lng' | 'roadDistanceKm'> {
  provinceMn: string;
  provinceEn: string;
}

const SERVICE_TYPE_COLUMNS: Columns<PricedServiceType> = {
  Id: ({ id }) => id,
  Name: ({ name }) => `${name.mn} / ${name.en}`,
  Price: ({ price }) => formatMoney(price),
};

const CITY_COLUMNS: Columns<City> = {
  Id: ({ id }) => id,
  Name: ({ name }) => `${name.mn} / ${name.en}`,
  Province: ({ province }) => `${province.mn} / ${province.en}`,
  Position: ({ lat, lng }) => `${lat}, ${lng}`,
  'Road km': ({ roadDistanceKm }) => roadDistanceKm,
};

function listPricedServiceTypes({ serviceTypes, tariffs }: Catalog): PricedServiceType[] {
  return serviceTypes.map((serviceType) => {
    const tariff = findTariff(tariffs, 'service', serviceType.id);
    return { ...serviceType, price: tariff ? Math.max(tariff.base, tariff.minimum) : 0 };
  });
}

/** The name of `collection` is also its API path. */
function addDeleteCommand(collection: Command, { createClient, printResult }: CliContext): void {
  collection
    .command('delete')
    .description('stop offering it; existing orders are not affected')
    .argument('<id>', `from "${collection.name()} list"`, parseIdentifier)
    .action(async (id: string) => {
      await createClient().delete(`${collection.name()}/${id}`);
      printResult({ deletedId: id }, `Deleted ${id}.`);
    });
}

function addServiceTypeCommands(program: Command, context: CliContext): void {
  const { createClient, printResult } = context;
  const serviceTypes = program.command('service-types').description('set roadside services');

  serviceTypes
    .command('list')
    .description('list service types')
    .action(async () => {
      const items = listPricedServiceTypes(await createClient().get<Catalog>('catalog'));
      printResult({ items }, formatTable(items, SERVICE_TYPE_COLUMNS));
    });

  serviceTypes
    .command('set')
    .description('create or replace a service type')
    .argument('<id>', 'such as jump-start', parseIdentifier)
    .requiredOption('--name-mn <name>', 'Mongolian name')
    .requiredOption('--name-en <name>', 'English name')
    .requiredOption('--price <amount>', 'fixed price', parseInteger)
    .action(async (id: string, { nameMn, nameEn, price }: NameOptions & { price: number }) => {
      const serviceType = await createClient().put<PricedServiceType>(`service-types/${id}`, {
        name: { mn: nameMn, en: nameEn },
        price,
      });
      printResult(serviceType, formatTable([serviceType], SERVICE_TYPE_COLUMNS));
    });

  addDeleteCommand(serviceTypes, context);
}

function addCityCommands(program: Command, context: CliContext): void {
  const { createClient, printResult } = context;
  const cities = program.command('cities').description('set intercity freight destinations');

  cities
    .command('list')
    .description('list cities by road distance')
    .action(async () => {
      const { cities: items } = await createClient().get<Catalog>('catalog');
      printResult({ items }, formatTable(items, CITY_COLUMNS));
    });

  cities
    .command('set')
    .description('create or replace a city')
    .argument('<id>', 'such as darkhan', parseIdentifier)
    .requiredOption('--name-mn <name>', 'Mongolian name')
    .requiredOption('--name-en <name>', 'English name')
    .requiredOption('--province-mn <name>', 'Mongolian name of the province')
    .requiredOption('--province-en <name>', 'English name of the province')
    .requiredOption('--lat <degrees>', 'latitude', parseDecimal)
    .requiredOption('--lng <degrees>', 'longitude', parseDecimal)
    .requiredOption('--road-distance-km <km>', 'from Ulaanbaatar', parseInteger)
    .action(async (id: string, options: CityOptions) => {
      const { nameMn, nameEn, provinceMn, provinceEn, ...location } = options;
      const city = await createClient().put<City>(`cities/${id}`, {
        name: { mn: nameMn, en: nameEn },
        province: { mn: provinceMn, en: provinceEn },
        ...location,
      });
      printResult(city, formatTable([city], CITY_COLUMNS));
    });

  addDeleteCommand(cities, context);
}

export function addCatalogCommands(program: Command, context: CliContext): void {
  addServiceTypeCommands(program, context);
  addCityCommands(program, context);
}
