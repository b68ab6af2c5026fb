import { describe, expect, it } from 'vitest';
import { buildCompletedOrder, buildOrder } from '../../test/order-builders.ts';
import type { FareLine } from '../pricing/fare-lines.ts';
import { presentReceipt } from './present-receipt.ts';

describe('presentReceipt', () => {
  it.each<[FareLine, string]>([
    [{ kind: 'distance', quantity: 4.6, rate: 1500, amount: 6900 }, 'Distance (4.6 km × 1,500₮)'],
    [
      { kind: 'rentalDays', quantity: 2, rate: 150_000, amount: 300_000 },
      'Rental days (2 × 150,000₮)',
    ],
    [{ kind: 'surge', factor: 1.5, amount: 3000 }, 'High demand (×1.5)'],
    [{ kind: 'lateReturn', hours: 2, amount: 40_000 }, 'Late return (2 h)'],
    [{ kind: 'cap', amount: -2000 }, 'Price limit discount'],
  ])('labels %o as %s', (line, expectedLabel) => {
    const receipt = presentReceipt(buildCompletedOrder({ fareLines: [line] }), 'en');

    expect(receipt.fareRows).toMatchObject([{ label: expectedLabel }]);
  });

  it('lists the outstanding fee, the deposit, the bonus and the cash', () => {
    const order = buildCompletedOrder({
      outstandingFeeAmount: 1200,
      deposit: 2000,
      bonusUsed: 5000,
      cashToCollect: 5500,
    });

    expect(presentReceipt(order, 'en').paymentRows).toEqual([
      { label: 'Earlier cancellation fee', value: '1,200₮' },
      { label: 'Deposit paid at loading', value: '2,000₮' },
      { label: 'Paid with bonus', value: '5,000₮' },
      { label: 'Paid in cash', value: '5,500₮' },
    ]);
  });

  it('has no stops for an anonymized order', () => {
    const order = buildCompletedOrder({ pickup: null, dropoff: null });

    expect(presentReceipt(order, 'en').stopRows).toEqual([]);
  });

  it('throws for an order without a final fare', () => {
    expect(() => presentReceipt(buildOrder(), 'en')).toThrow('state=searching has no receipt');
  });
});
