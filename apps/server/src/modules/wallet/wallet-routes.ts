import { getCityDayStart } from '@mobility/domain';
import { type } from 'arktype';
import { pageRequestSchema } from '../../database/pagination.ts';
import type { UserRouter } from '../../http/authentication.ts';
import { parseQuery } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { listBonusTransactions } from './bonus-ledger.ts';
import { listLedgerEntries } from './driver-ledger.ts';
import { getEarnings } from './get-earnings.ts';
import { getWallet } from './get-wallet.ts';

const earningsQuerySchema = type({ 'date?': type('string.date.iso').and(/^2\d{3}-\d\d-\d\d$/) });

export function registerWalletRoutes(router: UserRouter, { db, clock }: ServerContext): void {
  router.get('/wallet', async (ctx) => {
    ctx.body = await getWallet(db, ctx.state.userId);
  });

  router.get('/wallet/transactions', async (ctx) => {
    ctx.body = await listBonusTransactions(
      db,
      ctx.state.userId,
      parseQuery(ctx, pageRequestSchema),
    );
  });

  router.get('/driver/earnings', async (ctx) => {
    const { date } = parseQuery(ctx, earningsQuerySchema);
    ctx.body = await getEarnings(
      db,
      ctx.state.userId,
      date ? getCityDayStart(date) : clock.getTime(),
    );
  });

  router.get('/driver/ledger', async (ctx) => {
    ctx.body = await listLedgerEntries(db, ctx.state.userId, parseQuery(ctx, pageRequestSchema));
  });
}
