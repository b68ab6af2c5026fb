import { CITY_CENTER } from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listTripFixes } from '../../src/modules/positions/driver-positions.ts';
import { PositionBuffer } from '../../src/modules/positions/position-buffer.ts';
import { createTestServer } from '../create-test-server.ts';
import { createSquareRing } from '../factories/operator.ts';
import {
  createCustomer,
  createDriver,
  createStartedOrder,
  type TestServer,
  uploadPhoto,
} from '../index.ts';
import { getOutcome } from './get-outcome.ts';

function createFixes(
  server: TestServer,
  { count, intervalMs = 1000 }: { count: number; intervalMs?: number },
) {
  return range(count).map((index) => ({
    ...CITY_CENTER,
    recordedAt: addMilliseconds(server.clock.getTime(), index * intervalMs).toISOString(),
  }));
}

describe('an HTTP request', () => {
  it('is rejected with a photo above 10 MiB', async () => {
    const customer = await createCustomer(await createTestServer());

    await expect(uploadPhoto(customer, new Uint8Array(10_485_761))).rejects.toThrow(
      'limit of 10485760 bytes',
    );
  });

  it('is rejected with a photo above 50 megapixels', async () => {
    const customer = await createCustomer(await createTestServer());
    const create = { width: 10_000, height: 5001, channels: 3, background: 'white' } as const;
    const photo = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();

    await expect(uploadPhoto(customer, photo)).rejects.toThrow('exceeds pixel limit');
  });

  it('is rejected with a page size above 100', async () => {
    const customer = await createCustomer(await createTestServer());

    await expect(customer.get('/orders', { limit: 101 })).rejects.toThrow(
      'limit must be at most 100',
    );
  });

  it('is rejected with an idempotency key above 255 characters', async () => {
    const customer = await createCustomer(await createTestServer());

    const request = customer.patch('/profile', {}, { idempotencyKey: 'k'.repeat(256) });

    await expect(request).rejects.toThrow('at most 255 characters');
  });

  it('is rejected with more than 500 fixes', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);

    await expect(driver.reportLocations(createFixes(server, { count: 501 }))).rejects.toThrow(
      'at most 500 items',
    );
  });

  it('is rejected with more than 5,000 zone polygons', async () => {
    const server = await createTestServer();
    const coordinates = range(5001).map(() => [createSquareRing(CITY_CENTER)]);

    const request = server.operator.put('/operator/zones', { type: 'MultiPolygon', coordinates });

    await expect(request).rejects.toThrow('1 to 5000 polygons (was 5001)');
  });
});

describe('a WebSocket', () => {
  it('closes with code 1009 after a frame above 100 KiB', async () => {
    const customer = await createCustomer(await createTestServer());
    const connection = await customer.connectRealtime();

    connection.socket.send('{}'.padEnd(102_401));

    expect(await connection.closed).toBe(1009);
  });

  it('closes with code 1008 after 1,000 frames within one heartbeat interval', async () => {
    const customer = await createCustomer(await createTestServer());
    const connection = await customer.connectRealtime();

    range(1001).forEach(() => connection.sendMessage(null));

    expect(await connection.closed).toBe(1008);
  });

  it('is refused as the eleventh of one user', async () => {
    const customer = await createCustomer(await createTestServer());
    await Promise.all(range(10).map(() => customer.connectRealtime()));

    await expect(customer.connectRealtime()).rejects.toThrow('429');
  });
});

describe('the trace of an order', () => {
  it.each([
    { behaviour: 'holds one fix per second', count: 500, intervalMs: 10, expectedCount: 5 },
    {
      behaviour: 'holds no fix more than an hour ahead',
      count: 5,
      intervalMs: 1_800_000,
      expectedCount: 3,
    },
  ])('$behaviour', async ({ count, intervalMs, expectedCount }) => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);

    await driver.reportLocations(createFixes(server, { count, intervalMs }));

    expect(await listTripFixes(server.context.db, order.id)).toHaveLength(expectedCount);
  });
});

describe('a position batch', () => {
  it('is written with the most extreme fixes that validation accepts', async () => {
    const driver = await createDriver(await createTestServer());
    const fixes = [
      { lat: -90, lng: -180, heading: 0, recordedAt: '1900-01-01T00:00+14:59' },
      {
        lat: Number.MIN_VALUE,
        lng: Number.MIN_VALUE,
        heading: Number.MIN_VALUE,
        recordedAt: `2027-01-01T00:00:00.${'9'.repeat(100)}Z`,
      },
      { lat: 90, lng: 180, heading: 360, recordedAt: '2999-12-31T23:59:59-14:59' },
    ];

    for (const fix of fixes) {
      expect(await getOutcome(driver.reportLocations([fix]))).toBe('ok');
    }
  });

  it('holds at most 2,000 fixes of one driver', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    const buffer = new PositionBuffer(server.context);
    onTestFinished(() => buffer.close());

    buffer.addBestEffortFixes(driver.id, createFixes(server, { count: 2000 }));

    expect(() => buffer.storeFixes(driver.id, createFixes(server, { count: 1 }))).toThrow(
      'exceeds 2000 unwritten fixes',
    );
  });
});
