import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createPersonalData,
  CUSTOMER_DATA,
  DRIVER_DATA,
} from '../../../test/factories/personal-data.ts';
import { createCompletedOrder, createPendingDriver, findStoredText } from '../../../test/index.ts';

const JPEG_SIGNATURE = '\\xffd8ff';

describe('data after account deletion', () => {
  it('is found by the scan while the accounts exist', async () => {
    const server = await createTestServer();
    await createPersonalData(server);
    const texts = [...Object.values(CUSTOMER_DATA), ...Object.values(DRIVER_DATA), JPEG_SIGNATURE];

    const findings = (await findStoredText(server, texts)).join('\n');

    expect(texts.filter((text) => !findings.includes(text))).toEqual([]);
  });

  it('includes nothing personal about a customer, in any column', async () => {
    const server = await createTestServer();
    const { customer } = await createPersonalData(server);

    await customer.delete('/profile');

    expect(
      await findStoredText(server, [
        ...Object.values(CUSTOMER_DATA),
        DRIVER_DATA.message,
        DRIVER_DATA.cancelReason,
      ]),
    ).toEqual([]);
  });

  it('includes nothing personal about a driver, in any column', async () => {
    const server = await createTestServer();
    const { driver } = await createPersonalData(server);

    await driver.delete('/profile');

    expect(
      await findStoredText(server, [
        ...Object.values(DRIVER_DATA),
        CUSTOMER_DATA.message,
        CUSTOMER_DATA.comment,
      ]),
    ).toEqual([]);
  });

  it('includes no licence number, photo or push token', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);
    await driver.put(`/users/${driver.id}/pushToken`, { token: 'device-token' });

    await driver.delete('/profile');

    expect(await findStoredText(server, ['1234567', JPEG_SIGNATURE, 'device-token'])).toEqual([]);
  });

  it('leaves the driver the amounts of an order without its customer and addresses', async () => {
    const { customer, driver, order } = await createCompletedOrder(await createTestServer());

    await customer.delete('/profile');

    expect(await driver.getOrder(order.id)).toMatchObject({
      finalFare: 7500,
      cashToCollect: 7500,
      customer: null,
      pickup: null,
      dropoff: null,
    });
  });

  it('leaves the customer an order without its driver', async () => {
    const { customer, driver, order } = await createCompletedOrder(await createTestServer());

    await driver.delete('/profile');

    expect(await customer.getOrder(order.id)).toMatchObject({
      finalFare: 7500,
      driver: null,
      dropoff: { label: 'Narantuul Market' },
    });
  });
});
