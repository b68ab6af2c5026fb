import { MAX_PHOTO_BYTES } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { runPreparedWrite } from '../../http/idempotency.ts';
import { readRawBody } from '../../http/read-raw-body.ts';
import { parseId } from '../../http/validation.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { encodePhoto } from './encode-photo.ts';
import { getPhoto, savePhoto } from './photo-queries.ts';

export function registerPhotoRoutes(router: UserRouter, context: ServerContext): void {
  router.post('/photos', async (ctx) => {
    const upload = await readRawBody(ctx, MAX_PHOTO_BYTES);
    ctx.body = await runPreparedWrite(context, ctx, async () => {
      await consumeRateLimit(context, RATE_LIMITS.photos, ctx.state.userId);
      const jpeg = await encodePhoto(upload);
      return (unit) => savePhoto(unit, ctx.state.userId, jpeg);
    });
  });

  router.get('/photos/:id', async (ctx) => {
    ctx.body = await getPhoto(context.db, ctx.state.userId, parseId(ctx));
    ctx.type = 'image/jpeg';
    ctx.set({ 'Cache-Control': 'private, max-age=86400, immutable', Vary: 'Authorization' });
  });
}
