import { NARANTUUL_MARKET } from '@mobility/domain/test';
import {
  bookOrder,
  createAcceptedOrder,
  createCustomer,
  createDriver,
  createStartedOrder,
  getPointAt,
} from '@mobility/server/test';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { dropResponse } from '../support/intercept-requests.ts';
import { getButton, getHeading, getVisibleText } from '../support/locators.ts';
import { signIn } from '../support/steps/auth.ts';
import { getBookTaxiButton } from '../support/steps/booking.ts';
import {
  acceptOffer,
  advanceClocks,
  driveTowards,
  freezeDeviceClock,
  getCashToCollect,
  getOnlineSwitch,
  startOrder,
} from '../support/steps/driver.ts';
import { chooseDestination } from '../support/steps/home.ts';
import { closeSheet } from '../support/steps/navigation.ts';

/** 7,500₮ in the standard class. */
const TRIP = { destination: NARANTUUL_MARKET, meters: 3000, minutes: 10 };

test.beforeEach(({ context, server }) => freezeDeviceClock(context, server));

test('acceptance check 7: a 7,500₮ ride paid with bonus leaves 2,650₮ and 0₮ to collect', async ({
  server,
  openApp,
  t,
}) => {
  const customer = await createCustomer(server);
  await customer.patch('/profile', { defaultPayment: 'bonus' });
  const driverPage = await openApp(await createDriver(server), { mode: 'driver' });
  const customerPage = await openApp(customer);
  await chooseDestination(customerPage, t);
  await getBookTaxiButton(customerPage, t).click();

  await acceptOffer(driverPage, t);
  await startOrder(driverPage, t);
  await driveTowards(driverPage, server, TRIP);
  await getButton(driverPage, 'Complete trip').click();
  // The trip ends 400 m before the catalog's point for the market, which needs a confirmation.
  await closeSheet(driverPage, 'Complete trip');

  await expect(getVisibleText(driverPage, 'The customer paid with bonus.')).toBeVisible();
  await expect(getCashToCollect(driverPage, t)).toHaveAccessibleName('Collect in cash, 0₮');
  await expect(getVisibleText(driverPage, /^Fare · 3\.0 km, 10 min\s*7,500₮$/)).toBeVisible();
  await getButton(customerPage, 'Skip').click();
  await expect(getButton(customerPage, t('home.balance', { amount: '2,650₮' }))).toBeVisible();
});

test('Complete pressed without a signal applies exactly once after reconnection', async ({
  server,
  openApp,
  t,
}) => {
  const { customer, driver, order } = await createStartedOrder(server, { payment: 'bonus' });
  const page = await openApp(driver, { mode: 'driver' });
  await expect(getButton(page, 'Complete trip')).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await driveTowards(page, server, TRIP);
  await getButton(page, 'Complete trip').click();
  await expect(getVisibleText(page, 'Provisional fare')).toBeVisible();
  await getButton(page, 'Done').click();
  await advanceClocks(page, server, { minutes: 20 });

  // The server applies the first attempt, and its response is lost.
  await page.route('**/transition', dropResponse, { times: 1 });
  const repeatResponse = page.waitForResponse('**/transition');
  await setDeviceState(page, { isOnline: true });

  expect((await repeatResponse).status()).toBe(200);
  await expect(getButton(page, `${t('driver.home.todaysEarnings')}, 7,500₮, 1 trip`)).toBeVisible();
  expect(await customer.getOrder(order.id)).toMatchObject({
    finalFare: 7500,
    distanceKm: 3,
    durationMin: 10,
  });
  const transactions = await customer.listBonusTransactions();
  expect(transactions.map(({ amount }) => amount)).toEqual([150, -7500, 10_000]);
});

test('a trip completed without a signal is settled after an expired session and a sign-in', async ({
  server,
  openApp,
  t,
}) => {
  const { customer, driver, order } = await createStartedOrder(server);
  const page = await openApp(driver, { mode: 'driver' });
  await expect(getButton(page, 'Complete trip')).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await driveTowards(page, server, TRIP);
  await getButton(page, 'Complete trip').click();
  await driver.post('/auth/sign-out');
  await advanceClocks(page, server, { minutes: 20 });
  await setDeviceState(page, { isOnline: true });

  await signIn(page, t, server, driver.phone);

  await expect
    .poll(() => customer.getOrder(order.id))
    .toMatchObject({ finalFare: 7500, distanceKm: 3, durationMin: 10 });
});

test('a driver whose customer cancels during the approach is told and receives the next offer', async ({
  server,
  openApp,
  t,
}) => {
  const { customer, driver, order } = await createAcceptedOrder(server);
  const page = await openApp(driver, { mode: 'driver', device: { position: getPointAt(900) } });
  await expect(getButton(page, 'I’ve arrived')).toBeVisible();

  await customer.cancelOrder(order.id);

  await expect(getHeading(page, 'The customer cancelled')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getOnlineSwitch(page, t)).toBeChecked();
  // The offer must also cover an open sheet.
  await getButton(page, t('home.menu.title')).click();
  await bookOrder(customer);
  await acceptOffer(page, t);
  await expect(getButton(page, 'I’ve arrived')).toBeVisible();
});
