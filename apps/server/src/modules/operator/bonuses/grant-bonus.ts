import { ApiError } from '../../../api-error.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { addBonusTransaction } from '../../wallet/bonus-ledger.ts';
import { addAuditEntry } from '../audit/audit-log.ts';

export interface BonusRequest {
  phone: string;
  /** Negative to correct an earlier grant. */
  amount: number;
  reason?: string;
}

export interface BonusGrant {
  userId: string;
  amount: number;
  bonusBalance: number;
}

export async function grantBonus(
  unit: UnitOfWork,
  { phone, amount, reason }: BonusRequest,
): Promise<BonusGrant> {
  const user = await unit.db
    .selectFrom('users')
    .select(['id', 'bonusBalance'])
    .where('phone', '=', phone)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No account has phone=${phone}`));
  const bonusBalance = user.bonusBalance + amount;
  if (bonusBalance < 0) {
    const message = `amount=${amount} would take bonusBalance=${user.bonusBalance} below zero`;
    throw new ApiError('validation_failed', message, { field: 'amount' });
  }

  await addBonusTransaction(unit, { userId: user.id, amount, reason: 'adjustment' });
  await addAuditEntry(unit, 'grantBonus', user.id, { amount, reason });
  return { userId: user.id, amount, bonusBalance };
}
