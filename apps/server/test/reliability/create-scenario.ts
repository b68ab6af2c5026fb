import { basename } from 'node:path/posix';
import type { Driver, Estimate } from '@mobility/domain';
import {
  ApiClient,
  createAcceptedOrder,
  createCompletedOrder,
  createCustomer,
  createDriver,
  createPendingDriver,
  createPhoto,
  getPointAt,
  resetWorkerDatabase,
  reviewDriver,
  sendMessage,
  shareOrder,
  startServer,
  TAXI_REQUEST,
  type TestServer,
  type UserClient,
} from '../index.ts';

const NEW_PHONE = '99112233';

/** A driver accepts the customer's order and cancels it. Then `driver` accepts it. */
async function createReassignedOrder(server: TestServer, customer: UserClient, driver: UserClient) {
  const { order, driver: cancelledDriver } = await createAcceptedOrder(server, { customer });
  await cancelledDriver.cancelOrder(order.id, { reason: 'Flat tyre' });
  await driver.transitionOrder(order.id, 'accept');
  await sendMessage(customer, order.id);
  return { orderId: order.id, cancelledDriver };
}

async function createOutsiders(server: TestServer) {
  const suspendedDriver = await createDriver(server);
  await reviewDriver(server, suspendedDriver.id, {
    status: 'suspended',
    reason: 'Expired licence',
  });
  const deletedAccount = await createCustomer(server);
  await deletedAccount.delete('/profile');
  return {
    anonymous: server.anonymous,
    deletedAccount,
    otherCustomer: await createCustomer(server),
    unassignedDriver: await createDriver(server, { position: getPointAt(4000) }),
    pendingDriver: await createPendingDriver(server),
    suspendedDriver,
  };
}

/** Creates a customer and a driver who own one of each resource, and every other kind of caller. */
export async function createScenario(server: TestServer) {
  const {
    customer,
    driver,
    order: completedOrder,
  } = await createCompletedOrder(server, { payment: 'bonus' });
  const { orderId, cancelledDriver } = await createReassignedOrder(server, customer, driver);
  const outsiders = await createOutsiders(server);
  await server.anonymous.post('/auth/code', { phone: NEW_PHONE });
  return {
    server,
    callers: {
      customer,
      driver,
      cancelledDriver,
      ...outsiders,
      operator: server.operator,
      monitor: new ApiClient(server.url, server.context.config.metricsToken),
    },
    orderId,
    completedOrderId: completedOrder.id,
    estimate: await customer.createEstimate(TAXI_REQUEST),
    bookableEstimate: await outsiders.otherCustomer.createEstimate(TAXI_REQUEST),
    destinationEstimate: await customer.post<Estimate>(`/orders/${orderId}/destination/estimate`, {
      dropoff: getPointAt(2000),
    }),
    supportRequest: await customer.post<{ id: string }>(`/orders/${completedOrder.id}/support`, {
      topic: 'lostItem',
      message: 'I left my gloves',
    }),
    registration: await driver.get<Driver>('/driver'),
    pendingRegistration: await outsiders.pendingDriver.get<Driver>('/driver'),
    shareToken: basename(await shareOrder(customer, orderId)),
    signInCode: { phone: NEW_PHONE, code: server.codeSender.findLatestCode(NEW_PHONE) },
    photo: await createPhoto(),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type Caller = keyof Scenario['callers'];

/** Starts a server for all tests of a file. The caller closes it. */
export async function startSharedScenario() {
  const databaseUrl = await resetWorkerDatabase();
  return createScenario(await startServer(databaseUrl));
}
