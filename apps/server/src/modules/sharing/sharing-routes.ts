import type { ShareLink } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseId } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { createShareToken, saveShareLink } from './share-links.ts';

export function registerSharingRoutes(router: UserRouter, context: ServerContext): void {
  router.post('/orders/:id/share', async (ctx) => {
    const orderId = parseId(ctx);
    const { hashSecret, publicUrl } = context.config;
    const token = createShareToken(hashSecret, orderId);
    // The write returns nothing, because a stored response would hold the token unhashed.
    await runIdempotentWrite(context, ctx, (unit) =>
      saveShareLink(unit, ctx.state.userId, orderId, token),
    );
    const url = new URL(`/trip/${token}`, publicUrl ?? `${ctx.protocol}://${ctx.host}`);
    ctx.body = { url: url.href } satisfies ShareLink;
  });
}
