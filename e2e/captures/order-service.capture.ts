import {
  createArrivedOrder,
  createCustomer,
  createDriver,
  createRentalBooking,
  DRIVER_HIRE_BOOKING,
  DRIVER_HIRE_DRIVER,
  getPointAt,
  JUMP_START_BOOKING,
  reportPosition,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { PORTRAIT } from '../support/portrait.ts';
import { captureWhenVisible } from '../support/steps/capture-when-visible.ts';
import { openOrder, WITHOUT_SOCKET } from '../support/steps/orders.ts';
import {
  createTaxiRequest,
  INTERCITY_FREIGHT,
  localizeBooking,
  LONG_ADDRESS_DELIVERY,
  LONG_NAME,
} from '../support/steps/sample-trips.ts';

test('each service from arrival to rating', async ({ server, openApp, t, language }) => {
  const customer = await createCustomer(server, { language });
  const driver = await createDriver(server, {
    name: LONG_NAME,
    portrait: PORTRAIT,
    ...DRIVER_HIRE_DRIVER,
    services: ['taxi', 'delivery', 'rental', 'service'],
    serviceTypeIds: ['jump-start'],
    vehicle: { model: 'Toyota Land Cruiser Prado 150 TX-L', colour: 'silver' },
  });
  const bookings = {
    delivery: LONG_ADDRESS_DELIVERY,
    'driver-hire': { ...DRIVER_HIRE_BOOKING, request: createTaxiRequest(language) },
    rental: createRentalBooking(server),
    'jump-start': JUMP_START_BOOKING,
    freight: {
      ...INTERCITY_FREIGHT,
      driver: await createDriver(server, {
        portrait: PORTRAIT,
        services: ['freight'],
        vehicle: { model: 'Isuzu Forward', colour: 'white', category: 'truck5' },
      }),
    },
  };
  const page = await openApp(customer, WITHOUT_SOCKET);

  for (const [name, booking] of Object.entries(bookings)) {
    const parties = await createArrivedOrder(server, {
      customer,
      driver,
      payment: 'bonus',
      ...localizeBooking(booking, language),
    });
    await reportPosition(server, parties.driver, getPointAt(40));
    await openOrder(page);
    await captureWhenVisible(getButton(page, t('orders.cancel.action')), `${name}-arrived`);

    await parties.driver.transitionOrder(parties.order.id, 'start');
    await expect(getButton(page, t('orders.cancel.action'))).toBeHidden();
    await captureScreen(page, name);

    await parties.driver.transitionOrder(parties.order.id, 'complete');
    await captureWhenVisible(getButton(page, t('common.actions.skip')), `${name}-rating`);
    await getButton(page, t('common.actions.skip')).click();
  }
});
