import { type Catalog, formatInteger, type Page, SERVICES, type Tariff } from '@mobility/domain';
import { Argument, type Command, Option } from 'commander';
import { kebabCase, omit, sortBy } from 'es-toolkit';
import type { TariffChanges, TariffKey } from '../../modules/operator/catalog/tariffs.ts';
import type { CliContext } from '../cli-context.ts';
import { type Columns, formatTable } from '../format-output.ts';
import { parseDecimal, parseIdentifier, parseInteger } from '../parse-arguments.ts';

/** Lists the non-zero rates under the names of their options. */
function formatRates(tariff: Tariff): string {
  return Object.entries(omit(tariff, ['service', 'variant', 'surgeFactor']))
    .filter(([, value]) => value !== 0)
    .map(([rate, value]) => `${kebabCase(rate)}=${formatInteger(value)}`)
    .join(' ');
}

const TARIFF_COLUMNS: Columns<Tariff> = {
  Service: (tariff) => tariff.service,
  Variant: (tariff) => tariff.variant,
  Rates: formatRates,
  Surge: (tariff) => `×${tariff.surgeFactor}`,
};

function formatTariffs(tariffs: Tariff[]): string {
  return formatTable(sortBy(tariffs, ['service', 'minimum']), TARIFF_COLUMNS);
}

export function addTariffCommands(
  program: Command,
  { createClient, printResult }: CliContext,
): void {
  const tariffs = program.command('tariffs').description('set tariffs and surge');

  tariffs
    .command('list')
    .description('list all tariffs')
    .action(async () => {
      const { tariffs: items } = await createClient().get<Catalog>('catalog');
      printResult({ items }, formatTariffs(items));
    });

  tariffs
    .command('set')
    .description('change the given rates of one tariff and keep the others')
    .addArgument(new Argument('<service>').choices(SERVICES))
    .argument('<variant>', 'from "tariffs list"', parseIdentifier)
    .option('--base <amount>', 'starting price', parseInteger)
    .option('--per-km <amount>', 'per kilometre', parseInteger)
    .option('--per-min <amount>', 'per minute', parseInteger)
    .option('--minimum <amount>', 'lowest fare; the cancel fee is 30% of it', parseInteger)
    .option('--per-hour <amount>', 'rental: vehicle per hour', parseInteger)
    .option('--per-day <amount>', 'rental: vehicle per day', parseInteger)
    .option('--driver-per-hour <amount>', 'rental: driver per hour', parseInteger)
    .option('--driver-per-day <amount>', 'rental: driver per day', parseInteger)
    .option('--loader-fee <amount>', 'freight: loaders per load', parseInteger)
    .option('--deposit-percent <percent>', 'freight: deposit, 0 to 100', parseInteger)
    .action(async (service: string, variant: string, changes: TariffChanges) => {
      const tariff = await createClient().patch<Tariff>(`tariffs/${service}/${variant}`, changes);
      printResult(tariff, formatTariffs([tariff]));
    });

  tariffs
    .command('surge')
    .description('set the surge factor of all tariffs, one service or one tariff')
    .argument('<factor>', '1 to 5; 1 ends the surge', parseDecimal)
    .addOption(new Option('--service <service>', 'only this service').choices(SERVICES))
    .option('--variant <variant>', 'only this variant of the service')
    .action(async (surgeFactor: number, filter: Partial<TariffKey>) => {
      const page = await createClient().put<Page<Tariff>>('surge', { surgeFactor, ...filter });
      printResult(page, formatTariffs(page.items));
    });
}
