import type { Coordinates, Supply } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { noop, range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createCustomer,
  createDriver,
  createDriverAt,
  overrideRouting,
  type UserClient,
} from '../../../test/index.ts';

function getSupply(customer: UserClient, { lat, lng }: Coordinates = STATE_DEPARTMENT_STORE) {
  return customer.get<Supply>('/supply', { lat, lng });
}

const EMPTY_SUPPLY: Supply = {
  isInServiceArea: true,
  vehicles: [],
  pickupMinutesByService: {},
  pickupMinutesByClass: {},
};

describe('GET /supply', () => {
  it('flags a point outside every zone', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    const supply = await getSupply(customer, { lat: 49.487, lng: 105.923 });

    expect(supply).toEqual({ ...EMPTY_SUPPLY, isInServiceArea: false });
  });

  it('returns a vehicle with a coarsened position and heading, and no identity', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    const recordedAt = server.clock.getTime().toISOString();
    await driver.reportLocations([{ lat: 47.91734, lng: 106.91068, heading: 94, recordedAt }]);

    const { vehicles } = await getSupply(await createCustomer(server));

    expect(vehicles).toEqual([{ lat: 47.917, lng: 106.911, heading: 90 }]);
  });

  it('returns only the eight nearest vehicles', async () => {
    const server = await createTestServer();
    await Promise.all(range(1, 10).map((index) => createDriverAt(server, index * 200)));

    const { vehicles } = await getSupply(await createCustomer(server));

    expect(vehicles).toHaveLength(8);
    expect(vehicles.at(-1)).toMatchObject({ lng: 106.928 });
  });

  it('returns the pickup time of the nearest driver of each class', async () => {
    const server = await createTestServer();
    await createDriverAt(server, 2000);
    await createDriverAt(server, 600);
    await createDriverAt(server, 3000, { classes: ['premium'] });

    const supply = await getSupply(await createCustomer(server));

    expect(supply.pickupMinutesByClass).toEqual({ standard: 3, premium: 16 });
  });

  it('applies the search radius of each service', async () => {
    const server = await createTestServer();
    await createDriverAt(server, 8000, { services: ['taxi', 'delivery', 'rental'] });

    const supply = await getSupply(await createCustomer(server));

    expect(supply.pickupMinutesByService).toEqual({ rental: 43 });
  });

  it('omits the vehicle of the caller', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);

    expect(await getSupply(driver)).toEqual(EMPTY_SUPPLY);
  });

  it('omits a driver with an active order', async () => {
    const server = await createTestServer();
    const { customer } = await createAcceptedOrder(server);

    expect(await getSupply(customer)).toEqual(EMPTY_SUPPLY);
  });

  it('omits a driver 5 s after the driver goes offline', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const driver = await createDriver(server);
    await getSupply(customer);

    await driver.setAvailability(false);
    server.clock.advanceTime({ seconds: 5 });

    expect(await getSupply(customer)).toEqual(EMPTY_SUPPLY);
  });

  it('returns the vehicles directly after a failed query', async () => {
    const server = await createTestServer({ errorReporter: { reportError: noop } });
    const customer = await createCustomer(server);
    await createDriver(server);
    const positionTable = server.context.db.schema.alterTable('driverPositions');
    await positionTable.renameColumn('heading', 'renamed').execute();
    await getSupply(customer).catch(noop);
    await positionTable.renameColumn('renamed', 'heading').execute();

    const { vehicles } = await getSupply(customer);

    expect(vehicles).toHaveLength(1);
  });

  it('makes no provider request', async () => {
    const sendRequest = vi.fn();
    const server = await createTestServer(
      overrideRouting({ findRoute: sendRequest, getTravelTimes: sendRequest }),
    );
    await createDriver(server);

    await getSupply(await createCustomer(server));

    expect(sendRequest).not.toHaveBeenCalled();
  });
});
