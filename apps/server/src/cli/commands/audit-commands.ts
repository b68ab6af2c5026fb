import type { Page } from '@mobility/domain';
import type { Command } from 'commander';
import type { AuditEntry } from '../../modules/operator/audit/audit-log.ts';
import type { InvariantReport } from '../../modules/operator/invariants/check-invariants.ts';
import { addListCommand, type ListOptions } from '../add-list-command.ts';
import type { CliContext } from '../cli-context.ts';
import {
  type Columns,
  formatDetails,
  formatPage,
  formatTable,
  formatTime,
} from '../format-output.ts';

const AUDIT_COLUMNS: Columns<AuditEntry> = {
  Time: (entry) => formatTime(entry.createdAt),
  Action: (entry) => entry.action,
  Subject: (entry) => entry.subjectId,
  Details: (entry) => formatDetails(entry.details),
};

function formatInvariantResult({ violations }: InvariantReport, invariant: string): string {
  const subjectIds = violations
    .filter((violation) => violation.invariant === invariant)
    .map((violation) => violation.subjectId);
  return subjectIds.length === 0 ? 'ok' : `VIOLATED by ${subjectIds.join(' ')}`;
}

export function addAuditCommands(
  program: Command,
  { createClient, printResult }: CliContext,
): void {
  addListCommand(program, 'audit')
    .description('list the audit log, newest first')
    .option('--action <action>', 'filter by action, such as voidOrder')
    .option('--subject-id <id>', 'filter by the id of a user, order or catalog entry')
    .action(async (options: ListOptions) => {
      const page = await createClient().get<Page<AuditEntry>>('audit-entries', options);
      printResult(page, formatPage(page, AUDIT_COLUMNS));
    });

  program
    .command('check-invariants')
    .description('verify orders and ledgers; exit code 1 on a violation')
    .action(async () => {
      const report = await createClient().get<InvariantReport>('invariants');
      const table = formatTable(report.invariants, {
        Invariant: (invariant) => invariant,
        Result: (invariant) => formatInvariantResult(report, invariant),
      });
      printResult(report, table);
      if (report.violations.length > 0) {
        process.exitCode = 1;
      }
    });
}
