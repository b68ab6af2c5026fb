import { sendMessageSchema } from '@mobility/domain';
import { pageRequestSchema } from '../../database/pagination.ts';
import type { UserRouter } from '../../http/authentication.ts';
import { runIdempotentWrite, runPreparedWrite } from '../../http/idempotency.ts';
import { parseBody, parseId, parseQuery } from '../../http/validation.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { listMessages, markMessagesRead } from './conversations.ts';
import { sendMessage } from './send-message.ts';

export function registerChatRoutes(router: UserRouter, context: ServerContext): void {
  router.get('/orders/:id/messages', async (ctx) => {
    const page = parseQuery(ctx, pageRequestSchema);
    ctx.body = await listMessages(context.db, ctx.state.userId, parseId(ctx), page);
  });

  router.post('/orders/:id/messages', async (ctx) => {
    const orderId = parseId(ctx);
    const request = parseBody(ctx, sendMessageSchema);
    ctx.body = await runPreparedWrite(context, ctx, async () => {
      await consumeRateLimit(context, RATE_LIMITS.messages, ctx.state.userId);
      return (unit) => sendMessage(unit, ctx.state.userId, orderId, request);
    });
  });

  router.post('/orders/:id/messages/read', async (ctx) => {
    const orderId = parseId(ctx);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      markMessagesRead(unit, ctx.state.userId, orderId),
    );
  });
}
