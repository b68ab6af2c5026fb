import {
  createLineSchema,
  type Language,
  languageSchema,
  MAX_QUERY_LENGTH,
  savedPlaceSchema,
} from '@mobility/domain';
import { type } from 'arktype';
import type { Context } from 'koa';
import { createSinglePage } from '../../database/pagination.ts';
import type { UserRouter, UserState } from '../../http/authentication.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseBody, parseCoordinatesQuery, parseId, parseQuery } from '../../http/validation.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { getUser } from '../users/user-queries.ts';
import { findAddress, resolvePlace } from './geocode-address.ts';
import { listRecentPlaces } from './list-recent-places.ts';
import { deleteSavedPlace, listSavedPlaces, savePlace } from './saved-places.ts';
import { searchPlaces } from './search-places.ts';

const MAX_URI_LENGTH = 2000;

const searchQuerySchema = type({ query: createLineSchema({ maxLength: MAX_QUERY_LENGTH }) });
const uriQuerySchema = type({ uri: createLineSchema({ minLength: 1, maxLength: MAX_URI_LENGTH }) });
const languageQuerySchema = type({ 'language?': languageSchema });

async function getRequestLanguage(
  { db }: ServerContext,
  ctx: Pick<Context, 'query'> & { state: UserState },
): Promise<Language> {
  const { language } = parseQuery(ctx, languageQuerySchema);
  return language ?? (await getUser(db, ctx.state.userId)).language;
}

export function registerPlaceRoutes(router: UserRouter, context: ServerContext): void {
  router.get('/places', async (ctx) => {
    const { query } = parseQuery(ctx, searchQuerySchema);
    const hasOrigin = 'lat' in ctx.query || 'lng' in ctx.query;
    const origin = hasOrigin ? parseCoordinatesQuery(ctx) : null;
    const language = await getRequestLanguage(context, ctx);
    await consumeRateLimit(context, RATE_LIMITS.placeSearches, ctx.state.userId);
    ctx.body = createSinglePage(await searchPlaces(context, { query, origin, language }));
  });

  router.get('/places/reverse', async (ctx) => {
    const point = parseCoordinatesQuery(ctx);
    const language = await getRequestLanguage(context, ctx);
    await consumeRateLimit(context, RATE_LIMITS.placeSearches, ctx.state.userId);
    ctx.body = await findAddress(context, point, language);
  });

  router.get('/places/resolve', async (ctx) => {
    const { uri } = parseQuery(ctx, uriQuerySchema);
    const language = await getRequestLanguage(context, ctx);
    await consumeRateLimit(context, RATE_LIMITS.placeSearches, ctx.state.userId);
    ctx.body = await resolvePlace(context, uri, language);
  });

  router.get('/places/recent', async (ctx) => {
    ctx.body = createSinglePage(await listRecentPlaces(context.db, ctx.state.userId));
  });

  router.get('/places/saved', async (ctx) => {
    ctx.body = createSinglePage(await listSavedPlaces(context.db, ctx.state.userId));
  });

  router.put('/places/saved/:id', async (ctx) => {
    const place = { id: parseId(ctx), ...parseBody(ctx, savedPlaceSchema) };
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      savePlace(unit, ctx.state.userId, place),
    );
  });

  router.delete('/places/saved/:id', async (ctx) => {
    const placeId = parseId(ctx);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      deleteSavedPlace(unit, ctx.state.userId, placeId),
    );
  });
}
