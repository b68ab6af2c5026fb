import { CITY_CENTER, IDEMPOTENCY_KEY_HEADER } from '@mobility/domain';
import { noop } from 'es-toolkit';
import type { Options } from 'ky';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  CAR_WASH,
  clearCatalog,
  createSquareRing,
  createSupportRequest,
  grantBonus,
  KHARKHORIN,
  listAuditEntries,
  PLACES_CSV,
} from '../../../test/factories/operator.ts';
import {
  createCompletedOrder,
  createCustomer,
  createPendingDriver,
  createStartedOrder,
  type TestServer,
} from '../../../test/index.ts';
import { AUDIT_ACTIONS, type AuditAction } from './audit/audit-log.ts';

type OperatorRequest = Options & { path: string };
type WriteFactory = (server: TestServer) => OperatorRequest | Promise<OperatorRequest>;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const WRITE_FACTORIES: Record<AuditAction, WriteFactory> = {
  async closeSupportRequest(server) {
    const { id } = await createSupportRequest(server);
    return { method: 'POST', path: `support-requests/${id}/close` };
  },
  async completeOrder(server) {
    const { order } = await createStartedOrder(server);
    return { method: 'POST', path: `orders/${order.id}/complete`, json: { finalFare: 5000 } };
  },
  deleteCity: () => ({ method: 'DELETE', path: 'cities/darkhan' }),
  deleteServiceType: () => ({ method: 'DELETE', path: 'service-types/towing' }),
  async grantBonus(server) {
    const { phone } = await createCustomer(server);
    return { method: 'POST', path: 'bonuses', json: { phone, amount: 5000 } };
  },
  importPlaces: () => ({ method: 'PUT', path: 'places', body: PLACES_CSV }),
  async importStarterData(server) {
    await clearCatalog(server);
    return { method: 'POST', path: 'starter-data' };
  },
  importZones: () => ({
    method: 'PUT',
    path: 'zones',
    json: { type: 'Polygon', coordinates: [createSquareRing(CITY_CENTER)] },
  }),
  async recordSettlement(server) {
    const { driver } = await createCompletedOrder(server, { payment: 'bonus' });
    return { method: 'POST', path: `drivers/${driver.id}/settlements`, json: { amount: 1000 } };
  },
  async reviewDriver(server) {
    const { id } = await createPendingDriver(server);
    return {
      method: 'PUT',
      path: `drivers/${id}/review`,
      json: { status: 'approved', services: ['delivery'] },
    };
  },
  setCity: () => ({ method: 'PUT', path: 'cities/kharkhorin', json: KHARKHORIN }),
  setServiceType: () => ({ method: 'PUT', path: 'service-types/car-wash', json: CAR_WASH }),
  setSurge: () => ({ method: 'PUT', path: 'surge', json: { surgeFactor: 2 } }),
  setTariff: () => ({
    method: 'PATCH',
    path: 'tariffs/freight/intercity.van',
    json: { base: 1000 },
  }),
  async voidOrder(server) {
    const { order } = await createCompletedOrder(server);
    return { method: 'POST', path: `orders/${order.id}/void` };
  },
};

describe('operator authentication', () => {
  it('rejects a request without a token', async () => {
    const server = await createTestServer();

    await expect(server.anonymous.get('/operator/drivers')).rejects.toMatchObject({ status: 401 });
  });

  it("rejects a customer's session token", async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    const request = customer.post('/operator/bonuses', { phone: customer.phone, amount: 5000 });

    await expect(request).rejects.toMatchObject({ status: 401 });
  });
});

describe('operator writes', () => {
  it.each(AUDIT_ACTIONS)('applies and audits a repeated %s once', async (action) => {
    const server = await createTestServer();
    const { path, ...request } = await WRITE_FACTORIES[action](server);
    const options = { ...request, headers: { [IDEMPOTENCY_KEY_HEADER]: 'repeated-key' } };

    const firstResponse = await server.operator.sendRequest(`/operator/${path}`, options);
    const secondResponse = await server.operator.sendRequest(`/operator/${path}`, options);

    expect(await secondResponse.text()).toBe(await firstResponse.text());
    expect(await listAuditEntries(server, { action })).toHaveLength(1);
  });

  it('rolls back a write whose audit entry cannot be stored', async () => {
    const server = await createTestServer({ errorReporter: { reportError: noop } });
    const { db } = server.context;
    const customer = await createCustomer(server);
    await sql`ALTER TABLE audit_entries ADD CONSTRAINT reject_all CHECK (false)`.execute(db);
    onTestFinished(() =>
      db.schema.alterTable('auditEntries').dropConstraint('reject_all').execute(),
    );

    await expect(grantBonus(server, customer.phone, 5000)).rejects.toMatchObject({ status: 500 });

    expect(await customer.getWallet()).toMatchObject({ bonusBalance: 10_000 });
  });
});

describe('operator input', () => {
  it.each([
    ['POST', 'bonuses', { phone: '99112233', amount: 1e30 }, 'amount'],
    ['POST', 'bonuses', { phone: '99112233', amount: 0.5 }, 'amount'],
    ['POST', 'bonuses', { phone: '99112233', amount: 0 }, 'amount'],
    ['POST', 'bonuses', { phone: '9911', amount: 1 }, 'phone'],
    ['POST', 'bonuses', undefined, 'phone'],
    ['POST', `orders/${UNKNOWN_ID}/void`, { reason: 'a\0b' }, 'reason'],
    ['POST', `orders/${UNKNOWN_ID}/void`, { reason: '\uD800' }, 'reason'],
    ['POST', `orders/${UNKNOWN_ID}/complete`, { finalFare: -1 }, 'finalFare'],
    ['PATCH', 'tariffs/taxi/standard', { base: 2 ** 31 }, 'base'],
    ['PATCH', 'tariffs/taxi/standard', { perkm: 100 }, 'perkm'],
    ['PATCH', 'tariffs/taxi/%00', { base: 1 }, 'variant'],
    ['PUT', 'surge', { surgeFactor: 15 }, 'surgeFactor'],
    ['PUT', 'service-types/car-wash', { price: 1, name: { mn: '\0', en: 'a' } }, 'name.mn'],
    ['DELETE', 'cities/%00', undefined, 'id'],
    ['GET', 'orders/1', undefined, 'id'],
    ['GET', 'orders?state=lost', undefined, 'state'],
    ['GET', 'audit-entries?subjectId=%00', undefined, 'subjectId'],
    ['GET', 'drivers?limit=1000', undefined, 'limit'],
    ['GET', `drivers/${UNKNOWN_ID}/photos/passport`, undefined, 'kind'],
  ])('rejects %s %s with the body %j', async (method, path, json, field) => {
    const server = await createTestServer();

    const response = await server.operator.sendRequest(`/operator/${path}`, { method, json });

    expect(await response.json()).toMatchObject({
      error: { code: 'validation_failed', message: expect.stringContaining(`${field} `) },
    });
  });
});
