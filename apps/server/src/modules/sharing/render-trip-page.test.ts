import { interpolateCoordinates } from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createClaimedOrder,
  createDriver,
  createRentalBooking,
  createStartedOrder,
  DELIVERY_BOOKING,
  DELIVERY_DRIVER,
  DRIVER_HIRE_BOOKING,
  DRIVER_HIRE_DRIVER,
  RENTAL_DRIVER,
  reportPosition,
  shareOrder,
  TAXI_REQUEST,
} from '../../../test/index.ts';

const VEHICLE_MARKER = 'id="vehicle"';

async function getPage(url: string, language = 'en') {
  return (await fetch(`${url}?language=${language}`)).text();
}

describe('shared trip page', () => {
  it.each([
    ['status', '<h1>Arriving in 5 min</h1>'],
    ['arrival time', '<strong>12:04</strong>'],
    ['progress', '<progress value="0.50"'],
    ['plate', '4821 УБЕ'],
    ['vehicle', 'Yellow Hyundai Sonata'],
    ['vehicle colour', 'data-vehicle-colour="yellow"'],
    ['position', VEHICLE_MARKER],
    ['street names', '<text>Peace Avenue</text>'],
  ])('shows the %s halfway through a trip', async (_part, expectedHtml) => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    const midpoint = interpolateCoordinates(STATE_DEPARTMENT_STORE, NARANTUUL_MARKET, 0.5);
    await reportPosition(server, driver, midpoint);

    expect(await getPage(await shareOrder(customer, order.id))).toContain(expectedHtml);
  });

  it('shows the time to the pickup in Mongolian', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, { position: NARANTUUL_MARKET });
    const { customer, order } = await createAcceptedOrder(server, { driver });

    expect(await getPage(await shareOrder(customer, order.id), 'mn')).toContain('Ирэхэд 10 мин');
  });

  it('shows the age of a stale position', async () => {
    const server = await createTestServer();
    const { customer, order } = await createStartedOrder(server);

    server.clock.advanceTime({ minutes: 2 });

    expect(await getPage(await shareOrder(customer, order.id))).toContain('Updated 2 min ago');
  });

  it('shows the plate of the customer for a driver hire', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, DRIVER_HIRE_DRIVER);
    const { customer, order } = await createStartedOrder(server, {
      driver,
      ...DRIVER_HIRE_BOOKING,
    });

    expect(await getPage(await shareOrder(customer, order.id))).toContain('1234 УБА');
  });

  it('holds no name, phone number, note or id', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server, {
      driver: await createDriver(server, DELIVERY_DRIVER),
      request: {
        ...DELIVERY_BOOKING.request,
        dropoff: { ...NARANTUUL_MARKET, entranceNote: 'Door code' },
      },
      details: { recipientName: 'Болд', recipientPhone: '99112233' },
      note: 'Fragile',
    });
    const privateTexts = [
      'Сараа',
      'Бат-Эрдэнэ',
      'Болд',
      '99112233',
      'Door code',
      'Fragile',
      customer.phone,
      driver.phone,
      order.id,
    ];

    const page = await getPage(await shareOrder(customer, order.id));

    expect(privateTexts.filter((text) => page.includes(text))).toEqual([]);
  });

  it('escapes an address', async () => {
    const request = { ...TAXI_REQUEST, dropoff: { ...NARANTUUL_MARKET, label: '<b>Market</b>' } };
    const { customer, order } = await createStartedOrder(await createTestServer(), { request });

    expect(await getPage(await shareOrder(customer, order.id))).toContain(
      '&lt;b&gt;Market&lt;/b&gt;',
    );
  });

  it('holds no map or address after the order ended', async () => {
    const { customer, driver, order } = await createStartedOrder(await createTestServer());
    const url = await shareOrder(customer, order.id);
    await driver.transitionOrder(order.id, 'complete');

    const page = await getPage(url);

    expect(page).toContain('Trip completed');
    expect(page).not.toMatch(/<svg|Narantuul|Department/);
  });

  it('holds no position of a self-drive rental after the handover', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, RENTAL_DRIVER);
    const { customer, order } = await createStartedOrder(server, {
      driver,
      ...createRentalBooking(server),
    });

    const page = await getPage(await shareOrder(customer, order.id));

    expect(page).toContain('In progress');
    expect(page).not.toContain(VEHICLE_MARKER);
  });

  it('holds no position of a driver who only claimed the order', async () => {
    const { customer, order } = await createClaimedOrder(await createTestServer());

    const page = await getPage(await shareOrder(customer, order.id));

    expect(page).toContain('Scheduled');
    expect(page).not.toContain(VEHICLE_MARKER);
  });
});
