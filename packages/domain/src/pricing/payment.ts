import { type } from 'arktype';

export const REWARD_PERCENT = 2;

export const paymentMethodSchema = type("'cash' | 'bonus'");
export type PaymentMethod = typeof paymentMethodSchema.infer;

interface PaymentTerms {
  payment: PaymentMethod;
  deposit: number;
  outstandingFeeAmount: number;
}

export interface PaymentSplit {
  bonusUsed: number;
  cashToCollect: number;
  rewardAmount: number;
}

/** Bonus covers neither the deposit, which was paid at loading, nor outstanding fees. */
export function splitPayment(
  terms: PaymentTerms,
  finalFare: number,
  bonusBalance: number,
): PaymentSplit {
  const unpaidFare = finalFare - terms.deposit;
  const bonusUsed = terms.payment === 'bonus' ? Math.min(bonusBalance, unpaidFare) : 0;
  return {
    bonusUsed,
    cashToCollect: unpaidFare - bonusUsed + terms.outstandingFeeAmount,
    rewardAmount: Math.floor((finalFare * REWARD_PERCENT) / 100),
  };
}
