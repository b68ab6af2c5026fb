import type { RouterMiddleware } from '@koa/router';
import { Gauge, Histogram, Registry } from 'prom-client';
import { getRoutePattern } from './get-route-pattern.ts';

interface MetricSources {
  getSocketCount: () => number;
  getWaitingQueryCount: () => number;
}

export interface Metrics {
  registry: Registry;
  measureRequest: RouterMiddleware;
}

export function createMetrics(sources: MetricSources): Metrics {
  const registry = new Registry();

  function registerGauge(name: string, help: string, getValue: () => number): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: () => gauge.set(getValue()),
    });
  }
  registerGauge('websocket_connections', 'Open WebSocket connections', sources.getSocketCount);
  registerGauge(
    'database_waiting_queries',
    'Queries that wait for a connection',
    sources.getWaitingQueryCount,
  );
  registerGauge('process_resident_memory_bytes', 'Resident memory size', () =>
    process.memoryUsage.rss(),
  );

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'HTTP request duration',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  return {
    registry,
    async measureRequest(ctx, next) {
      const stopTimer = requestDuration.startTimer();
      await next();
      stopTimer({
        method: ctx.method,
        route: getRoutePattern(ctx),
        status: ctx.status,
      });
    },
  };
}
