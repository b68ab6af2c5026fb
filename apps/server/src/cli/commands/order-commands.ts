import {
  formatFareRange,
  formatMoney,
  formatSignedMoney,
  type Order,
  ORDER_STATES,
  type Page,
} from '@mobility/domain';
import { type Command, Option } from 'commander';
import type { CompletionResult } from '../../modules/operator/orders/complete-order.ts';
import type { VoidResult } from '../../modules/operator/orders/void-order.ts';
import { addListCommand, type ListOptions } from '../add-list-command.ts';
import type { CliContext } from '../cli-context.ts';
import {
  type Columns,
  formatDetails,
  formatPage,
  formatPerson,
  formatRecord,
  formatTime,
} from '../format-output.ts';
import { parseIdentifier, parseInteger } from '../parse-arguments.ts';

function formatNonZeroAmount(amount: number | null): string | null {
  return amount ? formatMoney(amount) : null;
}

const ORDER_COLUMNS: Columns<Order> = {
  Id: (order) => order.id,
  Created: (order) => formatTime(order.createdAt),
  Service: (order) => order.service,
  State: (order) => (order.isVoided ? `${order.state}, voided` : order.state),
  Customer: (order) => formatPerson(order.customer),
  Fare: (order) => (order.finalFare === null ? null : formatMoney(order.finalFare)),
};

const ORDER_FIELDS: Columns<Order> = {
  ...ORDER_COLUMNS,
  'Fare lines': (order) =>
    order.fareLines.map((line) => `${line.kind} ${formatMoney(line.amount)}`).join(', '),
  Estimate: formatFareRange,
  Payment: (order) => order.payment,
  Deposit: (order) => formatNonZeroAmount(order.deposit),
  'Earlier fees': (order) => formatNonZeroAmount(order.outstandingFeeAmount),
  'Bonus used': (order) => formatNonZeroAmount(order.bonusUsed),
  'Cash to collect': (order) => formatNonZeroAmount(order.cashToCollect),
  Reward: (order) => formatNonZeroAmount(order.rewardAmount),
  'Cancel fee': (order) => formatNonZeroAmount(order.cancelFee),
  'Cancel cause': (order) => order.cancelCause,
  Driver: (order) => formatPerson(order.driver),
  'Driver id': (order) => order.driverId,
  Class: (order) => order.rideClass,
  Pickup: (order) => order.pickup?.label,
  'Drop-off': (order) => order.dropoff?.label,
  Trip: (order) => `${order.distanceKm} km, ${order.durationMin} min`,
  Details: (order) => formatDetails(order.details),
  Note: (order) => order.note,
  Scheduled: (order) => formatTime(order.scheduledAt),
  Accepted: (order) => formatTime(order.acceptedAt),
  Arrived: (order) => formatTime(order.arrivedAt),
  Started: (order) => formatTime(order.startedAt),
  Ended: (order) => formatTime(order.endedAt),
  Rating: ({ rating }) => rating && `${rating.stars}/5 ${rating.comment}`,
};

const COMPLETION_FIELDS: Columns<CompletionResult> = {
  'Completed order': (result) => result.orderId,
  Fare: (result) => formatMoney(result.finalFare),
  'Bonus used': (result) => formatMoney(result.bonusUsed),
  'Cash to collect': (result) => formatMoney(result.cashToCollect ?? 0),
  Reward: (result) => formatMoney(result.rewardAmount),
};

const VOID_FIELDS: Columns<VoidResult> = {
  'Voided order': (result) => result.orderId,
  'Bonus adjustment': (result) => formatSignedMoney(result.bonusAdjustment),
  'Ledger reversal': (result) => formatSignedMoney(result.ledgerReversal),
  'Waived fee': (result) => formatMoney(result.waivedFeeAmount),
};

export function addOrderCommands(
  program: Command,
  { createClient, printResult }: CliContext,
): void {
  const orders = program.command('orders').description('find, complete or void an order');

  addListCommand(orders)
    .description('list orders, newest first')
    .option('--phone <phone>', 'filter by the phone number of the customer or driver')
    .addOption(new Option('--state <state>', 'filter by state').choices(ORDER_STATES))
    .action(async (options: ListOptions) => {
      const page = await createClient().get<Page<Order>>('orders', options);
      printResult(page, formatPage(page, ORDER_COLUMNS));
    });

  orders
    .command('show')
    .description('show an order')
    .argument('<order-id>', 'from "orders list"', parseIdentifier)
    .action(async (orderId: string) => {
      const order = await createClient().get<Order>(`orders/${orderId}`);
      printResult(order, formatRecord(order, ORDER_FIELDS));
    });

  orders
    .command('complete')
    .description('complete an active order with a stated fare')
    .argument('<order-id>', 'from "orders list"', parseIdentifier)
    .requiredOption('--fare <amount>', 'the whole fare, including any deposit', parseInteger)
    .option('--reason <text>', 'for the audit log')
    .action(async (orderId: string, { fare, reason }: { fare: number; reason?: string }) => {
      const result = await createClient().post<CompletionResult>(`orders/${orderId}/complete`, {
        finalFare: fare,
        reason,
      });
      printResult(result, formatRecord(result, COMPLETION_FIELDS));
    });

  orders
    .command('void')
    .description('cancel an order if it is open, and reverse its bonus, fee and ledger entries')
    .argument('<order-id>', 'from "orders list"', parseIdentifier)
    .option('--reason <text>', 'for the audit log')
    .action(async (orderId: string, { reason }: { reason?: string }) => {
      const result = await createClient().post<VoidResult>(`orders/${orderId}/void`, { reason });
      printResult(
        result,
        result.wasAlreadyVoided
          ? 'The order was already voided.'
          : formatRecord(result, VOID_FIELDS),
      );
    });
}
