import { completeProfileSchema, updateProfileSchema } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseBody } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction } from '../../unit-of-work.ts';
import { completeProfile } from './complete-profile.ts';
import { deleteAccount } from './delete-account.ts';
import { updateProfile } from './update-profile.ts';
import { getUser } from './user-queries.ts';

export function registerUserRoutes(router: UserRouter, context: ServerContext): void {
  router.get('/profile', async (ctx) => {
    ctx.body = await getUser(context.db, ctx.state.userId);
  });

  router.post('/profile/complete', async (ctx) => {
    const request = parseBody(ctx, completeProfileSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      completeProfile(unit, ctx.state.userId, request),
    );
  });

  router.patch('/profile', async (ctx) => {
    const changes = parseBody(ctx, updateProfileSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      updateProfile(unit, ctx.state.userId, changes),
    );
  });

  // Stores no idempotency key, because the deletion removes the caller's keys and session.
  router.delete('/profile', async (ctx) => {
    await runInTransaction(context, (unit) => deleteAccount(unit, ctx.state.userId));
    ctx.status = 204;
  });
}
