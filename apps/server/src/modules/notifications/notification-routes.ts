import { pushTokenSchema } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { UserRouter, UserState } from '../../http/authentication.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseBody, parseId } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';

/** A session has one token, and a token belongs to the session that registered it last. */
async function savePushToken(
  { db }: UnitOfWork,
  { userId, sessionId }: UserState,
  token: string,
): Promise<void> {
  await db
    .deleteFrom('pushTokens')
    .where('sessionId', '=', sessionId)
    .where('token', '<>', token)
    .execute();
  await db
    .insertInto('pushTokens')
    .values({ token, userId, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ userId, sessionId }))
    .execute();
}

export function registerNotificationRoutes(router: UserRouter, context: ServerContext): void {
  router.put('/users/:id/pushToken', async (ctx) => {
    const userId = parseId(ctx);
    const { token } = parseBody(ctx, pushTokenSchema);
    if (userId !== ctx.state.userId) {
      throw new ApiError('forbidden', `userId=${userId} is not the caller`);
    }
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      savePushToken(unit, ctx.state, token),
    );
  });
}
