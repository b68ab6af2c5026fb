import { locationReportSchema } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { parseBody } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { assertCanReportPositions } from './driver-positions.ts';
import type { PositionBuffer } from './position-buffer.ts';

export function registerPositionRoutes(
  router: UserRouter,
  context: ServerContext,
  positionBuffer: PositionBuffer,
): void {
  router.post('/driver/locations', async (ctx) => {
    const { locations } = parseBody(ctx, locationReportSchema);
    await assertCanReportPositions(context.db, ctx.state.userId);
    await positionBuffer.storeFixes(ctx.state.userId, locations);
    ctx.status = 204;
  });
}
