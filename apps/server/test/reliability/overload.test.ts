import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestServer } from '../create-test-server.ts';
import { createCustomer, TAXI_REQUEST, type TestServer } from '../index.ts';
import { WAIT_OPTIONS } from '../wait-options.ts';
import { getOutcome } from './get-outcome.ts';

/** Returns a task that lasts until the end of the test. */
function createBlockingTask() {
  const { promise, resolve } = Promise.withResolvers<null>();
  onTestFinished(() => resolve(null));
  return () => promise;
}

async function fillQueryQueue({ context }: TestServer) {
  const task = createBlockingTask();
  range(320).forEach(() => void context.db.connection().execute(task));
  await vi.waitUntil(context.isOverloaded, { ...WAIT_OPTIONS, interval: 1 });
}

function fillReconnectionQueue({ context }: TestServer) {
  const task = createBlockingTask();
  void Promise.allSettled(range(2100).map(() => context.reconnectionBulkhead.runTask(task)));
}

describe('an instance with over 300 waiting queries', () => {
  it('rejects a request', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    await fillQueryQueue(server);

    expect(await getOutcome(customer.createEstimate(TAXI_REQUEST))).toMatch('server_unavailable');
  });

  it('rejects a WebSocket upgrade', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    await fillQueryQueue(server);

    await expect(customer.connectRealtime()).rejects.toThrow('503');
  });
});

describe('an instance with a full reconnection queue', () => {
  it('rejects GET /sync', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    fillReconnectionQueue(server);

    expect(await getOutcome(customer.get('/sync'))).toMatch('server_unavailable');
  });

  it('rejects a WebSocket upgrade', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    fillReconnectionQueue(server);

    await expect(customer.connectRealtime()).rejects.toThrow('503');
  });

  it('serves an estimate', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    fillReconnectionQueue(server);

    expect(await getOutcome(customer.createEstimate(TAXI_REQUEST))).toBe('ok');
  });
});
