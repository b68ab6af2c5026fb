import type { Page } from '@mobility/domain';
import { type Command, Option } from 'commander';
import type {
  ClosedSupportRequest,
  SupportRequestDetails,
} from '../../modules/operator/support/support-requests.ts';
import { addListCommand, type ListOptions } from '../add-list-command.ts';
import type { CliContext } from '../cli-context.ts';
import {
  type Columns,
  formatPage,
  formatPerson,
  formatRecords,
  formatTime,
} from '../format-output.ts';
import { parseIdentifier } from '../parse-arguments.ts';

const SUPPORT_FIELDS: Columns<SupportRequestDetails> = {
  Id: (request) => request.id,
  Created: (request) => formatTime(request.createdAt),
  Closed: (request) => formatTime(request.closedAt),
  From: formatPerson,
  Order: (request) => request.orderId,
  Topic: (request) => request.topic,
  Message: (request) => request.message,
};

export function addSupportCommands(
  program: Command,
  { createClient, printResult }: CliContext,
): void {
  const support = program.command('support').description('list and close support requests');

  addListCommand(support)
    .description('list support requests, newest first')
    .addOption(
      new Option('--status <status>', 'filter by status')
        .choices(['open', 'closed'])
        .default('open'),
    )
    .action(async (options: ListOptions) => {
      const page = await createClient().get<Page<SupportRequestDetails>>(
        'support-requests',
        options,
      );
      printResult(page, formatPage(page, SUPPORT_FIELDS, formatRecords));
    });

  support
    .command('close')
    .description('close a support request')
    .argument('<request-id>', 'from "support list"', parseIdentifier)
    .action(async (requestId: string) => {
      const request = await createClient().post<ClosedSupportRequest>(
        `support-requests/${requestId}/close`,
      );
      printResult(request, `Closed support request ${requestId}.`);
    });
}
