import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  type Driver,
  DRIVER_STATUSES,
  formatMoney,
  type LedgerEntry,
  type Page,
  RIDE_CLASSES,
  SERVICES,
} from '@mobility/domain';
import { type Command, Option } from 'commander';
import type { DriverDetails } from '../../modules/operator/drivers/driver-queries.ts';
import { PHOTO_KINDS } from '../../modules/operator/drivers/photo-kinds.ts';
import type { Settlement } from '../../modules/operator/drivers/record-settlement.ts';
import type { DriverReview } from '../../modules/operator/drivers/review-driver.ts';
import { addListCommand, type ListOptions } from '../add-list-command.ts';
import type { CliContext } from '../cli-context.ts';
import { formatPage, formatRecord } from '../format-output.ts';
import { parseIdentifier, parseInteger, parseList, resolvePath } from '../parse-arguments.ts';
import { DRIVER_COLUMNS, DRIVER_FIELDS, LEDGER_COLUMNS, REVIEW_FIELDS } from './driver-columns.ts';

/** Licence photos are personal data, so only the file's owner may read them. */
const PHOTO_FILE_MODE = 0o600;

type ReviewOptions = Omit<DriverReview, 'status'>;

function addQueryCommands(drivers: Command, { createClient, printResult }: CliContext): void {
  addListCommand(drivers)
    .description('list drivers, newest first')
    .addOption(new Option('--status <status>', 'filter by status').choices(DRIVER_STATUSES))
    .option('--phone <phone>', 'filter by phone number')
    .action(async (options: ListOptions) => {
      const page = await createClient().get<Page<DriverDetails>>('drivers', options);
      printResult(page, formatPage(page, DRIVER_COLUMNS));
    });

  drivers
    .command('show')
    .description('show a registration')
    .argument('<driver-id>', 'from "drivers list"', parseIdentifier)
    .action(async (driverId: string) => {
      const driver = await createClient().get<DriverDetails>(`drivers/${driverId}`);
      printResult(driver, formatRecord(driver, DRIVER_FIELDS));
    });

  drivers
    .command('photos')
    .description('download the licence, portrait and vehicle photos')
    .argument('<driver-id>', 'from "drivers list"', parseIdentifier)
    .argument('<directory>', 'created if absent', resolvePath)
    .action(async (driverId: string, outputDirectory: string) => {
      const client = createClient();
      const filePaths: string[] = [];
      for (const kind of PHOTO_KINDS) {
        const jpeg = await client.downloadFile(`drivers/${driverId}/photos/${kind}`);
        const filePath = path.join(outputDirectory, `${driverId}-${kind}.jpg`);
        await mkdir(outputDirectory, { recursive: true });
        await writeFile(filePath, jpeg, { mode: PHOTO_FILE_MODE });
        filePaths.push(filePath);
      }
      printResult({ filePaths }, filePaths.join('\n'));
    });
}

function addReviewCommands(drivers: Command, { createClient, printResult }: CliContext): void {
  async function submitReview(driverId: string, review: DriverReview): Promise<void> {
    const driver = await createClient().put<Driver>(`drivers/${driverId}/review`, review);
    printResult(driver, formatRecord(driver, REVIEW_FIELDS));
  }

  drivers
    .command('approve')
    .description('approve or reinstate a driver; an omitted list keeps its value')
    .argument('<driver-id>', 'from "drivers list"', parseIdentifier)
    .option('--services <list>', `any of ${SERVICES.join(',')}`, parseList)
    .option('--classes <list>', `any of ${RIDE_CLASSES.join(',')}`, parseList)
    .option('--service-type-ids <list>', 'from "service-types list"', parseList)
    .action((driverId: string, options: ReviewOptions) =>
      submitReview(driverId, { status: 'approved', ...options }),
    );

  drivers
    .command('reject')
    .description('reject a registration; the driver can submit it again')
    .argument('<driver-id>', 'from "drivers list"', parseIdentifier)
    .requiredOption('--reason <text>', 'displayed to the driver')
    .action((driverId: string, options: ReviewOptions) =>
      submitReview(driverId, { status: 'rejected', ...options }),
    );

  drivers
    .command('suspend')
    .description('suspend a driver, who can still finish the current order')
    .argument('<driver-id>', 'from "drivers list"', parseIdentifier)
    .requiredOption('--reason <text>', 'displayed to the driver')
    .action((driverId: string, options: ReviewOptions) =>
      submitReview(driverId, { status: 'suspended', ...options }),
    );
}

function addLedgerCommands(drivers: Command, { createClient, printResult }: CliContext): void {
  addListCommand(drivers, 'ledger')
    .description('list ledger entries; a positive amount is owed to the driver')
    .argument('<driver-id>', 'from "drivers list"', parseIdentifier)
    .action(async (driverId: string, options: ListOptions) => {
      const page = await createClient().get<Page<LedgerEntry>>(
        `drivers/${driverId}/ledger`,
        options,
      );
      printResult(page, formatPage(page, LEDGER_COLUMNS));
    });

  drivers
    .command('settle')
    .description('record a payment to or from a driver')
    .argument('<driver-id>', 'from "drivers list"', parseIdentifier)
    .argument(
      '<amount>',
      'paid to the driver; negative, such as -1200, if the driver paid',
      parseInteger,
    )
    .option('--reason <text>', 'for the audit log, such as a transfer reference')
    .action(async (driverId: string, amount: number, { reason }: { reason?: string }) => {
      const settlement = await createClient().post<Settlement>(`drivers/${driverId}/settlements`, {
        amount,
        reason,
      });
      printResult(
        settlement,
        `Recorded ${formatMoney(amount)}. Owed to the driver: ${formatMoney(settlement.owedAmount)}.`,
      );
    });
}

export function addDriverCommands(program: Command, context: CliContext): void {
  const drivers = program.command('drivers').description('review drivers and record settlements');
  addQueryCommands(drivers, context);
  addReviewCommands(drivers, context);
  addLedgerCommands(drivers, context);
}
