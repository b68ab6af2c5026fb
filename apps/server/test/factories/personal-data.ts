import { randomUUID } from 'node:crypto';
import type { OrderAction } from '@mobility/domain';
import type { TestServer } from '../start-server.ts';
import type { UserClient } from '../user-client.ts';
import { sendMessage } from './chat.ts';
import { bookOrder, driveDistance } from './orders.ts';
import { createScheduledOrder } from './scheduled-orders.ts';
import { DELIVERY_BOOKING, DELIVERY_DRIVER } from './services.ts';
import { shareOrder } from './share-order.ts';
import { createCustomer, createDriver, reportPosition } from './users.ts';

const PICKUP = { lat: 47.916123, lng: 106.906123, label: '45-р байр', entranceNote: 'Door code' };
const DROPOFF = { lat: 47.909456, lng: 106.947456, label: '12-р гудамж' };
const DRIVER_POSITION = { lat: 47.917789, lng: 106.905789 };

export const CUSTOMER_DATA = {
  phone: '99110001',
  name: 'Оюунчимэг',
  email: 'oyuna@example.com',
  recipientName: 'Ганзориг',
  recipientPhone: '99110003',
  note: 'Ring twice',
  message: 'I wear a red deel',
  comment: 'Careful driver',
  supportMessage: 'I left my passport',
  bonusReason: 'Her parcel was late',
  pickupLabel: PICKUP.label,
  pickupLatitude: String(PICKUP.lat),
  entranceNote: PICKUP.entranceNote,
  dropoffLabel: DROPOFF.label,
  dropoffLatitude: String(DROPOFF.lat),
};

export const DRIVER_DATA = {
  phone: '99110002',
  name: 'Мөнхбаяр',
  plate: '7391 УНӨ',
  latitude: String(DRIVER_POSITION.lat),
  message: 'My car is behind the kiosk',
  cancelReason: 'My child is ill',
  reviewReason: 'His licence expired',
};

const BOOKING = {
  request: { ...DELIVERY_BOOKING.request, pickup: PICKUP, dropoff: DROPOFF },
  details: {
    recipientName: CUSTOMER_DATA.recipientName,
    recipientPhone: CUSTOMER_DATA.recipientPhone,
  },
  note: CUSTOMER_DATA.note,
};

function createKeyOption() {
  return { idempotencyKey: randomUUID() };
}

async function applyActions(driver: UserClient, orderId: string, actions: OrderAction[]) {
  for (const action of actions) {
    await driver.transitionOrder(
      orderId,
      action,
      { reason: DRIVER_DATA.cancelReason },
      createKeyOption(),
    );
  }
}

async function createOrderWithChat(customer: UserClient, driver: UserClient) {
  const { id: orderId } = await bookOrder(customer, BOOKING);
  await applyActions(driver, orderId, ['accept']);
  await customer.get(`/orders/${orderId}/route`);
  await shareOrder(customer, orderId);
  await sendMessage(customer, orderId, CUSTOMER_DATA.message);
  await sendMessage(driver, orderId, DRIVER_DATA.message);
  return orderId;
}

async function createReleasedOrder(server: TestServer, customer: UserClient) {
  const driver = await createDriver(server, DELIVERY_DRIVER);
  const { order } = await createScheduledOrder(server, { customer, driver, ...BOOKING });
  await applyActions(driver, order.id, ['claim', 'release']);
  await customer.cancelOrder(order.id);
}

/** Uses every feature that stores personal data, with `CUSTOMER_DATA` and `DRIVER_DATA`. */
export async function createPersonalData(server: TestServer) {
  const customer = await createCustomer(server, CUSTOMER_DATA);
  const driver = await createDriver(server, {
    ...DELIVERY_DRIVER,
    ...DRIVER_DATA,
    vehicle: { plate: DRIVER_DATA.plate },
    position: DRIVER_POSITION,
  });
  await customer.patch('/profile', { email: CUSTOMER_DATA.email }, createKeyOption());
  await customer.put(`/places/saved/${randomUUID()}`, { kind: 'home', name: '', address: PICKUP });

  const cancelledOrderId = await createOrderWithChat(customer, driver);
  await applyActions(driver, cancelledOrderId, ['cancel']);
  await customer.cancelOrder(cancelledOrderId);

  const orderId = await createOrderWithChat(customer, driver);
  await applyActions(driver, orderId, ['arrive', 'start']);
  await driveDistance(server, driver, { meters: 3000, minutes: 10, from: PICKUP });
  await applyActions(driver, orderId, ['complete']);
  await reportPosition(server, driver, DRIVER_POSITION);
  await customer.post(
    `/orders/${orderId}/rating`,
    { stars: 5, comment: CUSTOMER_DATA.comment },
    createKeyOption(),
  );
  await customer.post(`/orders/${orderId}/support`, {
    topic: 'other',
    message: CUSTOMER_DATA.supportMessage,
  });

  await createReleasedOrder(server, customer);
  await server.operator.post(
    '/operator/bonuses',
    { phone: customer.phone, amount: 1000, reason: CUSTOMER_DATA.bonusReason },
    createKeyOption(),
  );
  await server.operator.put(
    `/operator/drivers/${driver.id}/review`,
    { status: 'suspended', reason: DRIVER_DATA.reviewReason },
    createKeyOption(),
  );
  return { customer, driver, orderId };
}
