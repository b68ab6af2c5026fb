import type { OrderReference } from '../users/wallet.ts';

export interface DailyEarnings {
  /** `YYYY-MM-DD` in Ulaanbaatar. */
  date: string;
  /** Final fares plus cancel fees, in MNT. */
  amount: number;
  tripCount: number;
}

/** `GET /driver/earnings?date=YYYY-MM-DD`: the week that contains `date` (default today). */
export interface Earnings {
  /** Seven entries, Monday first. */
  days: DailyEarnings[];
  /** The sum of the driver's ledger. Negative when the driver owes the operator. */
  owedAmount: number;
}

export type LedgerReason =
  'bonus_fare' | 'cancel_fee' | 'fee_collected' | 'settlement' | 'reversal';

/** `GET /driver/ledger` lists them newest first. A positive `amount` is owed to the driver. */
export interface LedgerEntry {
  id: string;
  amount: number;
  reason: LedgerReason;
  orderId: string | null;
  order: OrderReference | null;
  createdAt: string;
}
