import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Router } from '@koa/router';
import * as Sentry from '@sentry/node';
import Koa from 'koa';
import { expect, it, onTestFinished } from 'vitest';
import { startSentryProvider } from '../../../test/providers/start-sentry-provider.ts';
import { initializeSentry } from './initialize-sentry.ts';
import { traceRequest } from './trace-request.ts';

async function sendTracedRequest(path: string, { tracesSampleRate = 1 } = {}) {
  const sentry = await startSentryProvider();
  initializeSentry({ dsn: sentry.dsn, environment: 'test', tracesSampleRate });

  const router = new Router().get('/trips/:token', (ctx) => {
    ctx.status = 204;
  });
  const server = new Koa().use(traceRequest).use(router.routes()).listen(0, '127.0.0.1');
  onTestFinished(() => server[Symbol.asyncDispose]());
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  await fetch(`http://127.0.0.1:${port}${path}`, { headers: { authorization: 'Bearer secret' } });
  await Sentry.close();
  return sentry;
}

it('names the span after the route pattern', async () => {
  const sentry = await sendTracedRequest('/trips/secret');

  expect(sentry.getPayloads('span')).toMatchObject([{ items: [{ name: 'GET /trips/:token' }] }]);
});

it.each(['/trips/secret?query=secret', '/secret'])(
  'sends no request value for %s',
  async (path) => {
    const sentry = await sendTracedRequest(path);

    expect(sentry.getPayloads('span')).toHaveLength(1);
    expect(sentry.getReceivedText()).not.toContain('secret');
  },
);

it('sends no span at tracesSampleRate=0', async () => {
  const sentry = await sendTracedRequest('/trips/secret', { tracesSampleRate: 0 });

  expect(sentry.getPayloads('span')).toEqual([]);
});
