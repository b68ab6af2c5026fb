import { availabilitySchema, driverRegistrationSchema } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseBody } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { getDriver, presentDriver } from './driver-queries.ts';
import { registerDriver } from './register-driver.ts';
import { setAvailability } from './set-availability.ts';

export function registerDriverRoutes(router: UserRouter, context: ServerContext): void {
  router.get('/driver', async (ctx) => {
    ctx.body = presentDriver(await getDriver(context.db, ctx.state.userId));
  });

  router.post('/driver/registration', async (ctx) => {
    const request = parseBody(ctx, driverRegistrationSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      registerDriver(unit, ctx.state.userId, request),
    );
  });

  router.put('/driver/availability', async (ctx) => {
    const { online } = parseBody(ctx, availabilitySchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      setAvailability(unit, ctx.state.userId, online),
    );
  });
}
