import { lightFormat } from 'date-fns/lightFormat';
import { compact } from 'es-toolkit';
import { match, P } from 'ts-pattern';
import { formatMoney, formatSignedMoney } from '../format/format-number.ts';
import type { Order } from '../orders/order.ts';
import type { ServiceSelection } from '../orders/service-details.ts';
import type { FareLine } from '../pricing/fare-lines.ts';
import { toCityTime } from '../time/city-time.ts';
import type { Language } from '../users/user.ts';
import { RECEIPT_TEXTS, type ReceiptText } from './receipt-texts.ts';

/** An Order fits, and so does the server's order row with its `selection`. */
type ReceiptOrder = ServiceSelection &
  Pick<
    Order,
    | 'id'
    | 'state'
    | 'pickup'
    | 'dropoff'
    | 'fareLines'
    | 'finalFare'
    | 'rewardAmount'
    | 'outstandingFeeAmount'
    | 'deposit'
    | 'bonusUsed'
    | 'cashToCollect'
  > & {
    endedAt: Date | string | null;
  };

export interface ReceiptRow {
  label: string;
  value: string;
}

/** Names no driver, so a queued receipt holds only the data of its customer. */
export interface Receipt {
  orderId: string;
  service: string;
  endTime: string;
  total: string;
  stopRows: ReceiptRow[];
  fareRows: ReceiptRow[];
  paymentRows: ReceiptRow[];
  reward: string | null;
}

function formatCalculation(line: FareLine, { units }: ReceiptText): string | null {
  return match(line)
    .with(
      { kind: 'distance' },
      ({ quantity, rate }) => `${quantity} ${units.kilometers} × ${formatMoney(rate)}`,
    )
    .with(
      { kind: 'time' },
      ({ quantity, rate }) => `${quantity} ${units.minutes} × ${formatMoney(rate)}`,
    )
    .with({ rate: P.number }, ({ quantity, rate }) => `${quantity} × ${formatMoney(rate)}`)
    .with({ kind: 'surge' }, ({ factor }) => `×${factor}`)
    .with({ kind: 'lateReturn' }, ({ hours }) => `${hours} ${units.hours}`)
    .otherwise(() => null);
}

function presentFareLine(line: FareLine, text: ReceiptText): ReceiptRow {
  const name = text.fareLines[line.kind];
  const calculation = formatCalculation(line, text);
  return {
    label: calculation ? `${name} (${calculation})` : name,
    value: formatMoney(line.amount),
  };
}

function presentPayments(order: ReceiptOrder, text: ReceiptText): ReceiptRow[] {
  return [
    { label: text.outstandingFee, amount: order.outstandingFeeAmount },
    { label: text.deposit, amount: order.deposit },
    { label: text.bonus, amount: order.bonusUsed },
    { label: text.cash, amount: order.cashToCollect ?? 0 },
  ]
    .filter(({ amount }) => amount > 0)
    .map(({ label, amount }) => ({ label, value: formatMoney(amount) }));
}

/** Returns the receipt of a completed order, as the app displays it and the server mails it. */
export function presentReceipt(order: ReceiptOrder, language: Language): Receipt {
  const { pickup, dropoff, finalFare, endedAt, rewardAmount } = order;
  if (finalFare === null || endedAt === null) {
    throw new Error(`orderId=${order.id} in state=${order.state} has no receipt`);
  }
  const text = RECEIPT_TEXTS[language];
  return {
    orderId: order.id,
    service:
      order.service === 'service'
        ? order.details.serviceTypeName[language]
        : text.services[order.service],
    endTime: lightFormat(toCityTime(endedAt), 'yyyy.MM.dd HH:mm'),
    total: formatMoney(finalFare),
    stopRows: compact([
      pickup && { label: text.pickup, value: pickup.label || text.unnamedPoint },
      dropoff && { label: text.dropoff, value: dropoff.label || text.unnamedPoint },
    ]),
    fareRows: order.fareLines.map((line) => presentFareLine(line, text)),
    paymentRows: presentPayments(order, text),
    reward: rewardAmount > 0 ? formatSignedMoney(rewardAmount) : null,
  };
}
