import { compact, noop } from 'es-toolkit';
import pg from 'pg';
import { type RunContext, waitForDelay, waitForInstances } from './run-context.ts';
import type { SimulatedApp } from './simulated-app.ts';

const MAX_FAULT_INTERVAL_MS = 4000;
const FULL_OUTAGE_PROBABILITY = 0.1;
const SOCKET_DROP_PROBABILITY = 0.3;

/** Kills one instance, or sometimes all, and waits for the restart so that orders can progress. */
async function killInstances(context: RunContext): Promise<void> {
  const { instances, history, random } = context;
  const targets = random.drawBoolean(FULL_OUTAGE_PROBABILITY)
    ? instances
    : compact([random.drawItem(instances)]);
  targets.forEach((instance) => instance.kill());
  history.countEvent('Killed instances', targets.length);
  await waitForInstances(context);
}

/** Affects only the run's temporary database. Does nothing while PostgreSQL is down. */
async function terminateConnections({ databaseUrl, history }: RunContext): Promise<void> {
  const client = new pg.Client(databaseUrl).on('error', noop);
  try {
    await client.connect();
    const { rows } = await client.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()
    `);
    history.countEvent('Terminated database connections', rows.length);
  } catch {
    history.countEvent('Failed terminations');
  } finally {
    await client.end();
  }
}

function dropSockets({ random }: RunContext, apps: SimulatedApp[]): void {
  apps.filter(() => random.drawBoolean(SOCKET_DROP_PROBABILITY)).forEach((app) => app.dropSocket());
}

/** Applies each kind of fault in turn, at least once. */
export async function injectFaults(
  context: RunContext,
  apps: SimulatedApp[],
  shouldContinue: () => boolean,
): Promise<void> {
  const waitForNextFault = (): Promise<void> =>
    waitForDelay(context, context.random.drawInteger(MAX_FAULT_INTERVAL_MS));
  do {
    await waitForNextFault();
    dropSockets(context, apps);
    await waitForNextFault();
    await terminateConnections(context);
    await waitForNextFault();
    await killInstances(context);
  } while (shouldContinue());
}
