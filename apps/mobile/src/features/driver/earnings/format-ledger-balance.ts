import { formatMoney } from '@mobility/domain';
import type { TFunction } from 'i18next';

interface LedgerBalanceText {
  label: string;
  caption: string;
  amount: string;
}

/** States the direction of the debt in words, so the amount has no sign. */
export function formatLedgerBalance(t: TFunction, owedAmount: number): LedgerBalanceText {
  const direction = owedAmount < 0 ? 'owedByDriver' : 'owedToDriver';
  return {
    label: t(`driverAccount.ledger.${direction}`),
    caption: t(`driverAccount.ledger.${direction}Hint`),
    amount: formatMoney(Math.abs(owedAmount)),
  };
}
