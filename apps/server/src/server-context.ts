import type { Middleware } from 'koa';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.ts';
import type { GeocodingProvider } from './adapters/geocoding/geocoding-provider.ts';
import type { MailSender } from './adapters/mail/mail-sender.ts';
import type { ErrorReporter } from './adapters/monitoring/error-reporter.ts';
import type { NotificationSender } from './adapters/push/notification-sender.ts';
import type { RoutingProvider } from './adapters/routing/routing-provider.ts';
import type { CodeSender } from './adapters/sms/code-sender.ts';
import type { Bulkhead } from './bulkhead.ts';
import type { Database } from './database/database.ts';
import type { BackgroundTasks } from './jobs/background-tasks.ts';
import type { EventBus } from './realtime/event-bus.ts';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The origin of shared trip links. Null uses the origin of the request. */
  publicUrl: string | null;
  /** Keys the hashes of phone numbers and codes. Changing it forgets granted bonuses and fees. */
  hashSecret: string;
  operatorToken: string;
  metricsToken: string;
  operatorEmail: string;
  /** How many reverse proxies append to X-Forwarded-For. With 0 the header is ignored. */
  trustedProxyCount: number;
  /** Sign-in codes per hour and client address. Mobile carriers share one address among many users. */
  codeLimitPerAddress: number;
}

/** Everything external. Each entry point constructs its own. */
export interface ServerDependencies {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  errorReporter: ErrorReporter;
  routingProvider: RoutingProvider;
  geocodingProvider: GeocodingProvider;
  codeSender: CodeSender;
  notificationSender: NotificationSender;
  mailSender: MailSender;
  /** Runs before the API routes, with a parsed body. */
  middleware?: Middleware[];
}

export interface ServerContext extends ServerDependencies {
  db: Database;
  eventBus: EventBus;
  backgroundTasks: BackgroundTasks;
  /** Whether so many queries wait for a connection that new work must be refused. */
  isOverloaded: () => boolean;
  /** For WebSocket upgrades and `GET /sync`, which all clients send at once after an outage. */
  reconnectionBulkhead: Bulkhead;
}
