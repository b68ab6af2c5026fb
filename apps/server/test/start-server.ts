import type { Duration } from 'date-fns';
import { pino } from 'pino';
import { createServer, type Server } from '../src/create-server.ts';
import type { ServerConfig, ServerDependencies } from '../src/server-context.ts';
import { ApiClient } from './api-client.ts';
import { AdjustableClock } from './fakes/adjustable-clock.ts';
import { createFakeGeocodingProvider, createFakeRoutingProvider } from './fakes/fake-providers.ts';
import { FakeCodeSender, FakeMailSender, FakeNotificationSender } from './fakes/fake-senders.ts';

/** Friday 8 January 2027, 12:00 in Ulaanbaatar. */
const FROZEN_TIME = new Date('2027-01-08T04:00:00Z');

export const DEFAULT_CONFIG: Omit<ServerConfig, 'databaseUrl'> = {
  host: '127.0.0.1',
  port: 0,
  publicUrl: null,
  hashSecret: 'development-hash-secret',
  operatorToken: 'development-operator-token',
  metricsToken: 'development-metrics-token',
  operatorEmail: 'operator@example.com',
  trustedProxyCount: 0,
  codeLimitPerAddress: 100_000,
};

interface Fakes {
  clock: AdjustableClock;
  codeSender: FakeCodeSender;
  mailSender: FakeMailSender;
  notificationSender: FakeNotificationSender;
}

export type ServerOverrides = Partial<Omit<ServerDependencies, 'config' | keyof Fakes> & Fakes> & {
  config?: Partial<ServerConfig>;
};

export interface TestServer extends Server, Fakes {
  url: string;
  anonymous: ApiClient;
  operator: ApiClient;
  /** Advances the clock, then waits for the jobs and notifications that became due. */
  advanceTime: (duration: Duration) => Promise<void>;
}

/** Starts the real server with fake providers. Its default clock moves only when it is advanced. */
export async function startServer(
  databaseUrl: string,
  overrides: ServerOverrides = {},
): Promise<TestServer> {
  const dependencies = {
    clock: new AdjustableClock({ getTime: () => FROZEN_TIME }),
    logger: pino({ level: 'silent' }),
    errorReporter: {
      reportError: (error: unknown, context: object) => console.error(context, error),
    },
    routingProvider: createFakeRoutingProvider(),
    geocodingProvider: createFakeGeocodingProvider(),
    codeSender: new FakeCodeSender(),
    notificationSender: new FakeNotificationSender(),
    mailSender: new FakeMailSender(),
    ...overrides,
    config: { ...DEFAULT_CONFIG, databaseUrl, ...overrides.config },
  };
  const { clock, codeSender, mailSender, notificationSender, config } = dependencies;
  const server = await createServer(dependencies);
  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...server,
    url,
    clock,
    codeSender,
    mailSender,
    notificationSender,
    anonymous: new ApiClient(url),
    operator: new ApiClient(url, config.operatorToken),
    async advanceTime(duration) {
      clock.advanceTime(duration);
      await server.runJobs();
    },
  };
}
