import { pushTokenSchema } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { UserRouter } from '../../http/authentication.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseBody, parseId } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { savePushToken } from './save-push-token.ts';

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
