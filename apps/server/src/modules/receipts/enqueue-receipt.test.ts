import type { UpdateProfileRequest } from '@mobility/domain';
import { NARANTUUL_MARKET } from '@mobility/domain/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  type BookingOptions,
  createCompletedOrder,
  createCustomer,
  createDriver,
  type DriverOptions,
  FREIGHT_DRIVER,
  INTERCITY_FREIGHT_BOOKING,
  TAXI_REQUEST,
} from '../../../test/index.ts';

interface ReceiptOptions extends BookingOptions {
  profile?: UpdateProfileRequest;
  driverOptions?: DriverOptions;
}

/** Completes an order and returns the mail that its customer receives. */
async function findReceipt({ profile, driverOptions, ...booking }: ReceiptOptions = {}) {
  const server = await createTestServer();
  const customer = await createCustomer(server);
  await customer.patch('/profile', { email: 'saraa@example.com', ...profile });
  const driver = await createDriver(server, driverOptions);
  await createCompletedOrder(server, { customer, driver, ...booking });
  await server.runJobs();
  return server.mailSender.mails.find((mail) => mail.to !== 'operator@example.com');
}

describe('mail receipt', () => {
  it('lists every fare line, the total, the payment and the reward', async () => {
    const receipt = await findReceipt({ payment: 'bonus' });

    expect(receipt?.text).toContain(
      [
        'Base fare: 1,500₮',
        'Distance (3 km × 1,500₮): 4,500₮',
        'Time (10 min × 150₮): 1,500₮',
        '',
        'Total: 7,500₮',
        'Paid with bonus: 7,500₮',
        'Bonus earned: +150₮',
      ].join('\n'),
    );
  });

  it('has the fare lines in its HTML part', async () => {
    const receipt = await findReceipt();

    expect(receipt?.html).toMatch(
      /Base fare.*Distance.*4,500₮.*Time.*Total.*7,500₮.*Paid in cash/s,
    );
  });

  it('uses the language of the customer and the time in Ulaanbaatar', async () => {
    expect(await findReceipt({ profile: { language: 'mn' } })).toMatchObject({
      to: 'saraa@example.com',
      subject: 'Таны баримт: Такси, 2027.01.08 12:10',
    });
  });

  it('lists the deposit of intercity freight', async () => {
    const receipt = await findReceipt({
      ...INTERCITY_FREIGHT_BOOKING,
      driverOptions: FREIGHT_DRIVER,
    });

    expect(receipt?.text).toContain('Deposit paid at loading');
  });

  it('escapes an address only in the HTML part', async () => {
    const dropoff = { ...NARANTUUL_MARKET, label: '<b>Tom & Toms</b>' };

    expect(await findReceipt({ request: { ...TAXI_REQUEST, dropoff } })).toMatchObject({
      text: expect.stringContaining('<b>Tom & Toms</b>'),
      html: expect.stringContaining('&lt;b&gt;Tom &amp; Toms&lt;/b&gt;'),
    });
  });

  it('is not sent to a customer without an email address', async () => {
    expect(await findReceipt({ profile: { email: null } })).toBeUndefined();
  });
});
