import { describe, expect, it } from 'vitest';
import { buildOrder } from '../../test/index.ts';
import { splitPayment } from './payment.ts';

describe('splitPayment', () => {
  it('uses no bonus for a cash order', () => {
    const split = splitPayment(buildOrder({ payment: 'cash' }), 7500, 10_000);

    expect(split).toMatchObject({ bonusUsed: 0, cashToCollect: 7500 });
  });

  it('pays the whole fare from a sufficient balance', () => {
    const split = splitPayment(buildOrder({ payment: 'bonus' }), 7500, 10_000);

    expect(split).toMatchObject({ bonusUsed: 7500, cashToCollect: 0 });
  });

  it('collects in cash what the balance does not cover', () => {
    const split = splitPayment(buildOrder({ payment: 'bonus' }), 11_300, 2650);

    expect(split).toMatchObject({ bonusUsed: 2650, cashToCollect: 8650 });
  });

  it('deducts the deposit from the cash to collect', () => {
    expect(splitPayment(buildOrder({ deposit: 20_000 }), 100_000, 0).cashToCollect).toBe(80_000);
  });

  it('uses bonus only for the fare above the deposit', () => {
    const split = splitPayment(buildOrder({ payment: 'bonus', deposit: 20_000 }), 25_000, 10_000);

    expect(split).toMatchObject({ bonusUsed: 5000, cashToCollect: 0 });
  });

  it('collects outstanding fees in cash even with a sufficient balance', () => {
    const order = buildOrder({ payment: 'bonus', outstandingFeeAmount: 1200 });

    expect(splitPayment(order, 7500, 10_000)).toMatchObject({
      bonusUsed: 7500,
      cashToCollect: 1200,
    });
  });

  it.each([
    [7500, 150],
    [7549, 150],
  ])(
    'rewards a fare of %i with %i, which is 2 percent rounded down',
    (finalFare, expectedReward) => {
      expect(splitPayment(buildOrder(), finalFare, 0).rewardAmount).toBe(expectedReward);
    },
  );

  it('gives no reward for outstanding fees', () => {
    expect(splitPayment(buildOrder({ outstandingFeeAmount: 1200 }), 7500, 0).rewardAmount).toBe(
      150,
    );
  });
});
