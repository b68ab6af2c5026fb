import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Bulkhead } from './bulkhead.ts';
import { createDatabase, createPool } from './database/database.ts';
import { createApp } from './http/create-app.ts';
import { drainHttpServer } from './http/drain-http-server.ts';
import { createMetrics } from './http/metrics.ts';
import { BackgroundTasks } from './jobs/background-tasks.ts';
import { startJobs } from './jobs/job-runner.ts';
import { JOBS } from './jobs/jobs.ts';
import { PositionBuffer } from './modules/positions/position-buffer.ts';
import { EventBus } from './realtime/event-bus.ts';
import { RealtimeGateway } from './realtime/realtime-gateway.ts';
import type { ServerContext, ServerDependencies } from './server-context.ts';

const MAX_WAITING_QUERY_COUNT = 300;

/** Leaves most of the pool's connections to bookings. A full queue takes about 2 s. */
const RECONNECTION_LIMITS = { maxRunningCount: 4, maxWaitingCount: 2000 };

export interface Server {
  port: number;
  context: ServerContext;
  /** Runs every job once, and waits for the background tasks. */
  runJobs: () => Promise<void>;
  /** Stops accepting connections, finishes the work in progress and closes the database. */
  close: () => Promise<void>;
}

/** Starts one instance on a database that `migrateDatabase` has prepared. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config, errorReporter } = dependencies;
  const pool = createPool(config.databaseUrl, (error) =>
    errorReporter.reportError(error, { operation: 'databaseConnection' }),
  );
  const db = createDatabase(pool);
  const backgroundTasks = new BackgroundTasks(errorReporter);
  const eventBus = new EventBus(config.databaseUrl, errorReporter);
  const context: ServerContext = {
    ...dependencies,
    db,
    eventBus,
    backgroundTasks,
    isOverloaded: () => pool.waitingCount > MAX_WAITING_QUERY_COUNT,
    reconnectionBulkhead: new Bulkhead(RECONNECTION_LIMITS),
  };

  const positionBuffer = new PositionBuffer(context);
  const gateway = new RealtimeGateway(context, positionBuffer);
  const metrics = createMetrics({
    getSocketCount: () => gateway.getSocketCount(),
    getWaitingQueryCount: () => pool.waitingCount,
  });
  await eventBus.start((message) => gateway.deliverMessage(message));

  const httpServer = createApp(context, positionBuffer, metrics).listen(config.port, config.host);
  httpServer.on('upgrade', (request, socket, head) => gateway.handleUpgrade(request, socket, head));
  await once(httpServer, 'listening');
  const jobRunner = startJobs(context, JOBS);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    runJobs: jobRunner.runJobs,
    async close() {
      gateway.close();
      await Promise.all([drainHttpServer(httpServer), jobRunner.stop()]);
      await positionBuffer.close();
      await backgroundTasks.waitUntilIdle();
      await eventBus.stop();
      await pool.end();
    },
  };
}
