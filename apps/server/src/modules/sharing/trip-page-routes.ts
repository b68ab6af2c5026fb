import { extname } from 'node:path';
import type { Router } from '@koa/router';
import { type Language, LANGUAGES } from '@mobility/domain';
import type { Context } from 'koa';
import type { ServerContext } from '../../server-context.ts';
import { readAsset } from './page-assets.ts';
import { renderNotFoundPage, renderTripPage } from './render-trip-page.ts';
import { findSharedOrder } from './share-links.ts';

const PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "img-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

function getPageLanguage(ctx: Pick<Context, 'query' | 'acceptsLanguages'>): Language {
  const requestedLanguage = ctx.query.language ?? ctx.acceptsLanguages(...LANGUAGES);
  return requestedLanguage === 'en' ? 'en' : 'mn';
}

export function registerTripPageRoutes(router: Router, context: ServerContext): void {
  router.get('/trip/:token', async (ctx) => {
    const language = getPageLanguage(ctx);
    const order = await findSharedOrder(context, ctx.params.token ?? '');
    ctx.set(PAGE_HEADERS);
    if (order) {
      ctx.body = await renderTripPage(context, order, language);
    } else {
      ctx.status = 404;
      ctx.body = renderNotFoundPage(language);
    }
  });

  router.get('/assets/*path', async (ctx) => {
    const { path = '' } = ctx.params;
    ctx.body = await readAsset(path);
    ctx.type = extname(path);
    ctx.set('Cache-Control', 'public, max-age=3600');
  });
}
