import { ApiError } from '../../../api-error.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { addLedgerEntry, getOwedAmount } from '../../wallet/driver-ledger.ts';
import { addAuditEntry } from '../audit/audit-log.ts';

export interface SettlementRequest {
  /** Positive when the operator paid the driver, and negative when the driver paid the operator. */
  amount: number;
  reason?: string;
}

export interface Settlement {
  driverId: string;
  amount: number;
  /** What remains after the settlement. */
  owedAmount: number;
}

/** A settlement moves the ledger towards zero and never past it. */
function assertWithinOwedAmount(amount: number, owedAmount: number): void {
  if (Math.sign(amount) !== Math.sign(owedAmount) || Math.abs(amount) > Math.abs(owedAmount)) {
    const message = `amount=${amount} must be between 0 and owedAmount=${owedAmount}`;
    throw new ApiError('validation_failed', message, { field: 'amount' });
  }
}

export async function recordSettlement(
  unit: UnitOfWork,
  driverId: string,
  { amount, reason }: SettlementRequest,
): Promise<Settlement> {
  // Settlements serialize on the user row, because a deleted account keeps it with its ledger.
  await unit.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', driverId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${driverId} does not exist`));
  const owedAmount = await getOwedAmount(unit.db, driverId);
  assertWithinOwedAmount(amount, owedAmount);

  await addLedgerEntry(unit, { driverId, amount: -amount, reason: 'settlement' });
  await addAuditEntry(unit, 'recordSettlement', driverId, { amount, reason });
  return { driverId, amount, owedAmount: owedAmount - amount };
}
