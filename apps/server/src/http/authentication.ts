import type { Router } from '@koa/router';
import type { Context, Middleware } from 'koa';
import { ApiError } from '../api-error.ts';
import { areSecretsEqual } from '../modules/auth/hashing.ts';
import { findSession } from '../modules/auth/sessions.ts';
import type { ServerContext } from '../server-context.ts';

export interface UserState {
  userId: string;
  sessionId: string;
}

/** A router whose routes require a session. */
export type UserRouter = Router<UserState>;

function getBearerToken(ctx: Pick<Context, 'get'>): string {
  return /^Bearer (.+)$/i.exec(ctx.get('Authorization'))?.[1] ?? '';
}

export function requireSession(context: ServerContext): Middleware<UserState> {
  return async (ctx, next) => {
    const session = await findSession(context, getBearerToken(ctx));
    if (!session) {
      throw new ApiError('unauthenticated', 'The session token is missing, unknown or expired');
    }
    ctx.state.userId = session.userId;
    ctx.state.sessionId = session.id;
    await next();
  };
}

export function requireToken(expectedToken: string): Middleware {
  return async (ctx, next) => {
    if (!areSecretsEqual(getBearerToken(ctx), expectedToken)) {
      throw new ApiError('unauthenticated', 'The bearer token is missing or incorrect');
    }
    await next();
  };
}
