import { ORDER_ACTIONS } from '@mobility/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { RealtimeClient, TAXI_REQUEST } from '../index.ts';
import { type Scenario, startSharedScenario } from './create-scenario.ts';
import { countOutcomes } from './get-outcome.ts';
import { listRouteCases } from './list-route-cases.ts';
import { type AccessLevel, sendRouteCase } from './route-case.ts';

const SIGNED_OUT_CALLERS = ['anonymous', 'deletedAccount'] as const;
const UNAPPROVED_CALLERS = ['otherCustomer', 'pendingDriver', 'suspendedDriver'] as const;
const SIGNED_IN_CALLERS = [...UNAPPROVED_CALLERS, 'unassignedDriver', 'cancelledDriver'] as const;
const CALLERS = [...SIGNED_OUT_CALLERS, ...SIGNED_IN_CALLERS];

/** The status that rejects each of `CALLERS`, in that sequence. Null means that access is allowed. */
const REFUSAL_STATUSES: Record<AccessLevel, (number | null)[]> = {
  public: [null, null, null, null, null, null, null],
  signedIn: [401, 401, null, null, null, null, null],
  registeredDriver: [401, 401, 404, null, null, null, null],
  approvedDriver: [401, 401, 403, 403, 403, null, null],
  accountOwner: [401, 401, 403, 403, 403, 403, 403],
  resourceOwner: [401, 401, 404, 404, 404, 404, 404],
  staff: [401, 401, 401, 401, 401, 401, 401],
};

let scenario: Scenario;

beforeAll(async () => {
  scenario = await startSharedScenario();
  return scenario.server.close;
});

describe('HTTP authorization', () => {
  it.each(CALLERS)('rejects %s on every route above their access level', async (caller) => {
    for (const routeCase of listRouteCases(scenario)) {
      const expectedStatus = REFUSAL_STATUSES[routeCase.access][CALLERS.indexOf(caller)];
      if (expectedStatus) {
        const response = await sendRouteCase(scenario.callers[caller], routeCase);

        expect.soft(response.status, routeCase.route).toBe(expectedStatus);
      }
    }
  });

  it.each(SIGNED_IN_CALLERS)(
    'shows %s nothing of other users on the routes that they may read',
    async (caller) => {
      const { callers, orderId, completedOrderId } = scenario;
      const { customer, driver } = callers;
      const privateValues = [
        customer.id,
        driver.id,
        customer.phone,
        driver.phone,
        orderId,
        completedOrderId,
      ];
      const readCases = listRouteCases(scenario).filter(
        ({ access, route }) =>
          route.startsWith('GET') && !REFUSAL_STATUSES[access][CALLERS.indexOf(caller)],
      );

      for (const routeCase of readCases) {
        const response = await sendRouteCase(callers[caller], routeCase);

        expect
          .soft(await response.text(), routeCase.route)
          .not.toMatch(new RegExp(privateValues.join('|')));
      }
    },
  );

  it.each(SIGNED_IN_CALLERS)(
    'denies %s every action on the order of other users',
    async (caller) => {
      const outcomes = await countOutcomes(
        ORDER_ACTIONS.map((action) =>
          scenario.callers[caller].transitionOrder(scenario.orderId, action),
        ),
      );

      expect(outcomes).toEqual({ not_found: 6, offer_unavailable: 3 });
    },
  );

  it.each([
    { caller: 'operator', path: '/metrics' },
    { caller: 'operator', path: '/profile' },
    { caller: 'monitor', path: '/operator/orders' },
  ] as const)('rejects the token of the $caller on $path', async ({ caller, path }) => {
    await expect(scenario.callers[caller].get(path)).rejects.toMatchObject({ status: 401 });
  });
});

describe('WebSocket authorization', () => {
  it.each([...SIGNED_OUT_CALLERS, 'operator'] as const)(
    'rejects the connection of %s',
    async (caller) => {
      const { serverUrl, token } = scenario.callers[caller];

      await expect(RealtimeClient.connect(serverUrl, token || 'none')).rejects.toThrow('401');
    },
  );

  it.each(UNAPPROVED_CALLERS)('rejects the locations message of %s', async (caller) => {
    const connection = await scenario.callers[caller].connectRealtime();
    const fix = { ...TAXI_REQUEST.pickup, recordedAt: scenario.server.clock.getTime() };

    connection.sendMessage({ type: 'locations', locations: [fix] });

    expect(await connection.waitForEvent('error')).toMatchObject({ code: 'driver_not_approved' });
  });
});
