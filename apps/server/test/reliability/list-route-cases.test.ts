import { describe, expect, it, onTestFinished } from 'vitest';
import { createRouters } from '../../src/http/create-routers.ts';
import { createMetrics } from '../../src/http/metrics.ts';
import { PositionBuffer } from '../../src/modules/positions/position-buffer.ts';
import { createTestServer } from '../create-test-server.ts';
import type { TestServer } from '../index.ts';
import { createScenario } from './create-scenario.ts';
import { listRouteCases } from './list-route-cases.ts';
import { sendRouteCase } from './route-case.ts';

function listRegisteredRoutes({ context }: TestServer) {
  const positionBuffer = new PositionBuffer(context);
  onTestFinished(() => positionBuffer.close());
  const metrics = createMetrics({ getSocketCount: () => 0, getWaitingQueryCount: () => 0 });
  const { publicRouter, userRouter, operatorRouter } = createRouters(
    context,
    positionBuffer,
    metrics,
  );
  return [...publicRouter.stack, ...userRouter.stack, ...operatorRouter.stack].flatMap(
    ({ methods, path }) =>
      methods.filter((method) => method !== 'HEAD').map((method) => `${method} ${String(path)}`),
  );
}

describe('the cases of the authorization and bad input tests', () => {
  it('cover every registered route', async () => {
    const server = await createTestServer();

    const routes = listRouteCases(await createScenario(server)).map(({ route }) => route);

    expect(routes.toSorted()).toEqual(listRegisteredRoutes(server).toSorted());
  });

  it('are valid requests for their owners', async () => {
    const scenario = await createScenario(await createTestServer());

    const failures: Record<string, number> = {};
    for (const routeCase of listRouteCases(scenario)) {
      const response = await sendRouteCase(scenario.callers[routeCase.owner], routeCase);
      if (!response.ok) {
        failures[routeCase.route] = response.status;
      }
    }

    // The fake geocoder knows no place, and the catalog already holds the starter data.
    expect(failures).toEqual({ 'GET /places/resolve': 404, 'POST /operator/starter-data': 403 });
  });
});
