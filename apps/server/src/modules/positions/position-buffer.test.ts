import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { getPointAt } from '../../../test/factories/positions.ts';
import { createAcceptedOrder, createDriver, type TestServer } from '../../../test/index.ts';
import { findDriverPosition } from './driver-positions.ts';
import { PositionBuffer } from './position-buffer.ts';

/** Returns a function that reports one fix without an acknowledgement and reads the stored position. */
function createReporter(server: TestServer, driverId: string) {
  const buffer = new PositionBuffer(server.context);
  onTestFinished(() => buffer.close());
  return async (meters: number) => {
    const recordedAt = server.clock.getTime().toISOString();
    buffer.addBestEffortFixes(driverId, [{ ...getPointAt(meters), recordedAt }]);
    await buffer.storeFixes(driverId, []);
    return findDriverPosition(server.context.db, driverId);
  };
}

async function createWaitingDriverReporter(server: TestServer) {
  const reportPosition = createReporter(server, (await createDriver(server)).id);
  await reportPosition(0);
  return reportPosition;
}

describe('a position report without an acknowledgement', () => {
  it('is skipped 40 m from the stored position of a waiting driver', async () => {
    const reportPosition = await createWaitingDriverReporter(await createTestServer());

    expect(await reportPosition(40)).toMatchObject(getPointAt(0));
  });

  it('is stored when short moves add up to 60 m', async () => {
    const reportPosition = await createWaitingDriverReporter(await createTestServer());
    await reportPosition(30);

    expect(await reportPosition(60)).toMatchObject(getPointAt(60));
  });

  it('renews the time of a stationary driver after 9 s', async () => {
    const server = await createTestServer();
    const reportPosition = await createWaitingDriverReporter(server);

    server.clock.advanceTime({ seconds: 9 });

    expect(await reportPosition(0)).toMatchObject({ recordedAt: '2027-01-08T04:00:09.000Z' });
  });

  it('is stored after a move of 1 m by a driver with an order', async () => {
    const server = await createTestServer();
    const { driver } = await createAcceptedOrder(server);
    const reportPosition = createReporter(server, driver.id);
    await reportPosition(0);

    expect(await reportPosition(1)).toMatchObject(getPointAt(1));
  });
});
