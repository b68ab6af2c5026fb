import type { UserRouter } from '../http/authentication.ts';
import type { ServerContext } from '../server-context.ts';
import { getSyncState } from './get-sync-state.ts';

export function registerSyncRoute(router: UserRouter, { db, clock }: ServerContext): void {
  router.get('/sync', async (ctx) => {
    ctx.body = await getSyncState(db, ctx.state.userId, clock.getTime());
  });
}
