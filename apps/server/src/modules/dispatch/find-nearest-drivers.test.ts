import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  type BookingOptions,
  bookOrder,
  createAcceptedOrder,
  createCustomer,
  createDriver,
  createDriverAt,
  createFreightBooking,
  createOfferedOrder,
  createRentalBooking,
  DELIVERY_BOOKING,
  DELIVERY_DRIVER,
  DRIVER_HIRE_BOOKING,
  DRIVER_HIRE_DRIVER,
  type DriverOptions,
  FREIGHT_DRIVER,
  JUMP_START_BOOKING,
  JUMP_START_DRIVER,
  RENTAL_DRIVER,
  reviewDriver,
} from '../../../test/index.ts';

interface MatchCase {
  title: string;
  booking: BookingOptions;
  approval: DriverOptions;
}

describe('driver eligibility', () => {
  it.each<MatchCase>([
    {
      title: 'a taxi of an approved class',
      booking: { rideClass: 'eco' },
      approval: { classes: ['basic', 'eco'] },
    },
    {
      title: 'a manual car to a driver with that skill',
      booking: DRIVER_HIRE_BOOKING,
      approval: DRIVER_HIRE_DRIVER,
    },
    { title: 'a delivery to a courier', booking: DELIVERY_BOOKING, approval: DELIVERY_DRIVER },
    { title: 'van freight to a van', booking: createFreightBooking(), approval: FREIGHT_DRIVER },
    { title: 'an approved service type', booking: JUMP_START_BOOKING, approval: JUMP_START_DRIVER },
  ])('offers $title', async ({ booking, approval }) => {
    const server = await createTestServer();
    const driver = await createDriver(server, approval);

    const order = await bookOrder(await createCustomer(server), booking);

    expect(await driver.listOffers()).toMatchObject([{ orderId: order.id }]);
  });

  it.each<MatchCase>([
    {
      title: 'a taxi of another class',
      booking: { rideClass: 'premium' },
      approval: { classes: ['standard'] },
    },
    {
      title: 'a manual car without that skill',
      booking: DRIVER_HIRE_BOOKING,
      approval: { classes: ['driverHire'] },
    },
    {
      title: 'a delivery to a taxi driver',
      booking: DELIVERY_BOOKING,
      approval: { services: ['taxi'] },
    },
    {
      title: 'truck freight to a van',
      booking: createFreightBooking({ vehicleSize: 'truck5' }),
      approval: FREIGHT_DRIVER,
    },
    {
      title: 'another service type',
      booking: JUMP_START_BOOKING,
      approval: { services: ['service'], serviceTypeIds: ['towing'] },
    },
  ])('does not offer $title', async ({ booking, approval }) => {
    const server = await createTestServer();
    const driver = await createDriver(server, approval);

    await bookOrder(await createCustomer(server), booking);

    expect(await driver.listOffers()).toEqual([]);
  });

  it.each([
    { category: 'car', offerCount: 1 },
    { category: 'xl', offerCount: 0 },
  ] as const)(
    'sends $offerCount offers of a car rental to the category $category',
    async ({ category, offerCount }) => {
      const server = await createTestServer();
      const driver = await createDriver(server, { ...RENTAL_DRIVER, vehicle: { category } });

      await bookOrder(await createCustomer(server), createRentalBooking(server));

      expect(await driver.listOffers()).toHaveLength(offerCount);
    },
  );

  it.each([
    { meters: 4900, offerCount: 1 },
    { meters: 5100, offerCount: 0 },
  ])('sends $offerCount taxi offers to a driver at $meters m', async ({ meters, offerCount }) => {
    const server = await createTestServer();
    const driver = await createDriverAt(server, meters);

    await bookOrder(await createCustomer(server));

    expect(await driver.listOffers()).toHaveLength(offerCount);
  });

  it.each([
    { meters: 14_900, offerCount: 1 },
    { meters: 15_100, offerCount: 0 },
  ])(
    'sends $offerCount freight offers to a driver at $meters m',
    async ({ meters, offerCount }) => {
      const server = await createTestServer();
      const driver = await createDriverAt(server, meters, FREIGHT_DRIVER);

      await bookOrder(await createCustomer(server), createFreightBooking());

      expect(await driver.listOffers()).toHaveLength(offerCount);
    },
  );

  it.each([
    { seconds: 60, offerCount: 1 },
    { seconds: 61, offerCount: 0 },
  ])(
    'sends $offerCount offers to a driver located $seconds s ago',
    async ({ seconds, offerCount }) => {
      const server = await createTestServer();
      const driver = await createDriver(server);
      server.clock.advanceTime({ seconds });

      await bookOrder(await createCustomer(server));

      expect(await driver.listOffers()).toHaveLength(offerCount);
    },
  );

  it('skips an offline driver', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    await driver.setAvailability(false);

    await bookOrder(await createCustomer(server));

    expect(await driver.listOffers()).toEqual([]);
  });

  it('skips a suspended driver', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    await reviewDriver(server, driver.id, { status: 'suspended', reason: 'Licence expired' });

    await bookOrder(await createCustomer(server));

    expect(await driver.listOffers()).toEqual([]);
  });

  it('skips a driver with an active order', async () => {
    const server = await createTestServer();
    const { driver } = await createAcceptedOrder(server);

    await bookOrder(await createCustomer(server));

    expect(await driver.listOffers()).toEqual([]);
  });

  it('skips an approved driver who booked the ride', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);

    await bookOrder(driver);

    expect(await driver.listOffers()).toEqual([]);
  });

  it('skips a driver who holds the sequential offer of another order', async () => {
    const server = await createTestServer();
    const { driver, order } = await createOfferedOrder(server);

    await bookOrder(await createCustomer(server));

    expect(await driver.listOffers()).toMatchObject([{ orderId: order.id }]);
  });
});
