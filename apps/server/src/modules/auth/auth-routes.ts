import type { Router } from '@koa/router';
import { CODE_RESEND_SECONDS, requestCodeSchema, verifyCodeSchema } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { parseBody } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction } from '../../unit-of-work.ts';
import { sendCode } from './send-code.ts';
import { endSessions } from './sessions.ts';
import { verifyCode } from './verify-code.ts';

export function registerSignInRoutes(router: Router, context: ServerContext): void {
  router.post('/auth/code', async (ctx) => {
    await sendCode(context, parseBody(ctx, requestCodeSchema), ctx.ip);
    ctx.body = { resendAfterSeconds: CODE_RESEND_SECONDS };
  });

  router.post('/auth/verify', async (ctx) => {
    ctx.body = await verifyCode(context, parseBody(ctx, verifyCodeSchema));
  });
}

export function registerSignOutRoute(router: UserRouter, context: ServerContext): void {
  router.post('/auth/sign-out', async (ctx) => {
    await runInTransaction(context, (unit) => endSessions(unit, { id: ctx.state.sessionId }));
    ctx.status = 204;
  });
}
