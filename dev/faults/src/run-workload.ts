import { setMaxListeners } from 'node:events';
import {
  createCustomer,
  createDriver,
  type TestServer,
  type UserClient,
} from '@mobility/server/test';
import { range } from 'es-toolkit';
import { checkFinalState } from './check-final-state.ts';
import { History } from './history.ts';
import { injectFaults } from './inject-faults.ts';
import { RandomSource } from './random-source.ts';
import { type RunContext, waitForInstances } from './run-context.ts';
import { runCustomer } from './run-customer.ts';
import { runDriver } from './run-driver.ts';
import { ServerProcess } from './server-process.ts';
import { SimulatedApp } from './simulated-app.ts';
import { createAcceleratedClock, startInstance } from './start-instance.ts';

const INSTANCE_ENTRY_POINT = new URL('./instance-main.ts', import.meta.url);
const INSTANCE_COUNT = 2;
const CUSTOMER_COUNT = 24;
const DRIVER_COUNT = 24;

interface WorkloadOptions {
  databaseUrl: string;
  orderCount: number;
  seed: string;
  signal: AbortSignal;
}

interface Users {
  customers: UserClient[];
  drivers: UserClient[];
}

async function createUsers(server: TestServer): Promise<Users> {
  return {
    customers: await Promise.all(range(CUSTOMER_COUNT).map(() => createCustomer(server))),
    drivers: await Promise.all(
      range(DRIVER_COUNT).map(() => createDriver(server, { services: ['taxi', 'delivery'] })),
    ),
  };
}

/** Runs `work` on an instance in this process, which exists only before and after the faults. */
async function runOnLocalInstance<Result>(
  { databaseUrl, epochMs }: RunContext,
  work: (server: TestServer) => Promise<Result>,
): Promise<Result> {
  const server = await startInstance(databaseUrl, epochMs);
  return work(server).finally(server.close);
}

async function runOrders(context: RunContext): Promise<string[]> {
  const users = await runOnLocalInstance(context, createUsers);
  const customers = users.customers.map((user) => new SimulatedApp(context, user));
  const drivers = users.drivers.map((user) => new SimulatedApp(context, user));
  const apps = [...customers, ...drivers];
  await waitForInstances(context);

  async function bookAndCheckOrders(): Promise<string[]> {
    const hasWork = (): boolean =>
      context.remainingOrderCount > 0 || customers.some((app) => app.findOpenOrder());
    await Promise.all([
      injectFaults(context, apps, hasWork),
      ...customers.map((app) => runCustomer(context, app)),
    ]);
    return runOnLocalInstance(context, (server) => checkFinalState(context, server, apps));
  }

  // The apps and drivers never resolve, so they settle the race only by failing.
  return Promise.race([
    bookAndCheckOrders(),
    ...apps.map((app) => app.maintainState()),
    ...drivers.map((app) => runDriver(context, app)),
  ]);
}

export async function runWorkload({
  databaseUrl,
  orderCount,
  seed,
  signal,
}: WorkloadOptions): Promise<{
  history: History;
  violations: string[];
}> {
  const epochMs = Date.now();
  const variables = { DATABASE_URL: databaseUrl, CLOCK_EPOCH_MS: String(epochMs) };
  const runController = new AbortController();
  const context: RunContext = {
    databaseUrl,
    epochMs,
    clock: createAcceleratedClock(epochMs),
    instances: range(INSTANCE_COUNT).map(() => new ServerProcess(INSTANCE_ENTRY_POINT, variables)),
    remainingOrderCount: orderCount,
    history: new History(),
    random: new RandomSource(seed),
    signal: AbortSignal.any([signal, runController.signal]),
  };
  setMaxListeners(Infinity, context.signal);
  try {
    return { history: context.history, violations: await runOrders(context) };
  } finally {
    runController.abort();
    context.instances.forEach((instance) => instance.stop());
  }
}
