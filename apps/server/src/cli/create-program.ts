import { Command, Option } from 'commander';
import { createCliContext } from './cli-context.ts';
import { addAuditCommands } from './commands/audit-commands.ts';
import { addBonusCommands } from './commands/bonus-commands.ts';
import { addCatalogCommands } from './commands/catalog-commands.ts';
import { addDriverCommands } from './commands/driver-commands.ts';
import { addImportCommands } from './commands/import-commands.ts';
import { addOrderCommands } from './commands/order-commands.ts';
import { addSupportCommands } from './commands/support-commands.ts';
import { addTariffCommands } from './commands/tariff-commands.ts';

const DEFAULT_PORT = 3000;

const HELP_FOOTER = `
OPERATOR_TOKEN must be set to the server's value. Amounts are whole MNT, and
times are in Ulaanbaatar time. Add --help to any command for its options.

Examples:
  npm run operator -- import-starter-data
  npm run operator -- drivers list --status pending
  npm run operator -- drivers photos DRIVER_ID ./photos
  npm run operator -- drivers approve DRIVER_ID --services taxi --classes basic,standard
  npm run operator -- tariffs set taxi standard --per-km 1,600
  npm run operator -- tariffs surge 1.5 --service taxi
  npm run operator -- zones import districts.geojson
  npm run operator -- bonuses grant 9911-2233 5,000 --reason "Late pickup"
  npm run --silent operator -- orders list --phone 99112233 --json`;

export function createProgram(): Command {
  const program = new Command('npm run operator --')
    .description('Operates Mobility Ride Booking through the operator API.')
    .addOption(
      new Option('--server-url <url>', 'address of the server')
        .env('OPERATOR_SERVER_URL')
        .default(`http://127.0.0.1:${process.env.PORT ?? DEFAULT_PORT}`),
    )
    .option('--json', 'print JSON instead of a table')
    .option('--idempotency-key <key>', 'repeat a write whose result is unknown')
    .configureHelp({ showGlobalOptions: true })
    .addHelpText('after', HELP_FOOTER);

  const context = createCliContext(program);
  addDriverCommands(program, context);
  addOrderCommands(program, context);
  addBonusCommands(program, context);
  addSupportCommands(program, context);
  addTariffCommands(program, context);
  addCatalogCommands(program, context);
  addImportCommands(program, context);
  addAuditCommands(program, context);
  return program;
}
