import type { BonusReason, LedgerReason } from '@mobility/domain';
import type { GeneratedAlways } from 'kysely';

interface LedgerColumns {
  sequence: GeneratedAlways<number>;
  amount: number;
  orderId: string | null;
  createdAt: Date;
}

export interface LedgerTables {
  bonusTransactions: LedgerColumns & { userId: string; reason: BonusReason };
  driverLedgerEntries: LedgerColumns & { driverId: string; reason: LedgerReason };
  outstandingFees: {
    cancelledOrderId: string;
    phoneHash: string;
    amount: number;
    collectingOrderId: string | null;
  };
}
