import type { Estimate, SignInResult } from '@mobility/domain';
import { describe, expect, it, vi } from 'vitest';
import { ApiClient } from '../test/api-client.ts';
import { createDatabaseIfAbsent, getTestDatabaseUrl } from '../test/databases.ts';
import {
  SMS_QUEUED_RESPONSE,
  spawnProductionServer,
  startProviders,
} from '../test/providers/spawn-production-server.ts';
import type {
  ProviderResponse,
  RecordedRequest,
  ResponseSource,
} from '../test/providers/start-http-provider.ts';
import { startSentryProvider } from '../test/providers/start-sentry-provider.ts';
import { startTcpServer } from '../test/providers/start-tcp-server.ts';
import { RealtimeClient } from '../test/realtime-client.ts';
import { WAIT_OPTIONS } from '../test/wait-options.ts';

const phone = '99112233';
const estimateRequest = {
  service: 'taxi',
  pickup: { lat: 47.916543, lng: 106.906543, label: 'Peace Avenue' },
  dropoff: { lat: 47.884123, lng: 106.915123, label: 'Zaisan' },
};

async function startProductionServer(callProResponse?: ResponseSource) {
  const providers = await startProviders(callProResponse);
  const server = spawnProductionServer(providers.variables);
  const url = await server.waitForUrl();
  return { ...providers, server, url, anonymous: new ApiClient(url) };
}

function readSentCode(smsRequests: RecordedRequest[]) {
  const { text } = smsRequests.at(-1)?.body as { text: string };
  return text.replace(/\D/g, '');
}

async function signIn(anonymous: ApiClient, smsRequests: RecordedRequest[]) {
  await anonymous.post('/auth/code', { phone });
  const code = readSentCode(smsRequests);
  const { token } = await anonymous.post<SignInResult>('/auth/verify', { phone, code });
  return new ApiClient(anonymous.serverUrl, token);
}

/** Answers the startup message with PostgreSQL's ErrorResponse for a wrong password. */
function startPasswordRejectingDatabase() {
  const fields = Buffer.from('SFATAL\0C28P01\0Mpassword authentication failed\0\0');
  const header = Buffer.from('E\0\0\0\0');
  header.writeInt32BE(fields.length + 4, 1);
  return startTcpServer((socket) =>
    socket.once('data', () => socket.end(Buffer.concat([header, fields]))),
  );
}

describe('startup', () => {
  it('exits with the names of the missing settings', async () => {
    const result = await spawnProductionServer({}).waitForExit();

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Invalid configuration.+\n( {2}[A-Z_]+ is required\n){15}$/),
    });
  });

  it.each([
    ['is unreachable', () => startTcpServer((socket) => socket.resetAndDestroy())],
    ['rejects the password', startPasswordRejectingDatabase],
  ])('exits with one line and no password when the database %s', async (_name, startDatabase) => {
    const { variables } = await startProviders();
    const DATABASE_URL = `postgres://mobility:secret@127.0.0.1:${await startDatabase()}/mobility`;

    const { exitCode, output } = await spawnProductionServer({
      ...variables,
      DATABASE_URL,
    }).waitForExit();

    expect(exitCode).toBe(1);
    expect(output).toMatch(/^Cannot connect to PostgreSQL .+\n$/);
    expect(output).not.toContain('secret');
  });

  it('exits with one line when the port is in use', async () => {
    const { variables } = await startProviders();
    const PORT = String(await startTcpServer());

    const result = await spawnProductionServer({ ...variables, PORT }).waitForExit();

    expect(result).toEqual({ exitCode: 1, output: expect.stringMatching(/^.+EADDRINUSE.+\n$/) });
  });

  it('starts two instances together on an empty database', async () => {
    const { variables, callPro } = await startProviders();
    const DATABASE_URL = getTestDatabaseUrl('empty');
    await createDatabaseIfAbsent(DATABASE_URL);

    const [firstUrl, secondUrl] = await Promise.all([
      spawnProductionServer({ ...variables, DATABASE_URL }).waitForUrl(),
      spawnProductionServer({ ...variables, DATABASE_URL }).waitForUrl(),
    ]);

    const customer = await signIn(new ApiClient(firstUrl), callPro.requests);
    expect(await new ApiClient(secondUrl, customer.token).get('/profile')).toMatchObject({ phone });
  });
});

describe('routes', () => {
  it('serves health without a token', async () => {
    const { anonymous } = await startProductionServer();

    expect(await anonymous.get('/health')).toEqual({ status: 'ok' });
  });

  it('serves Prometheus metrics for METRICS_TOKEN', async () => {
    const { url, variables } = await startProductionServer();

    const response = await new ApiClient(url, variables.METRICS_TOKEN).sendRequest('/metrics');

    expect(await response.text()).toContain('# TYPE http_request_duration_seconds histogram');
  });

  it('has no development routes', async () => {
    const { anonymous } = await startProductionServer();
    await anonymous.post('/auth/code', { phone });

    const responses = await Promise.all([
      anonymous.sendRequest(`/dev/codes/${phone}`),
      anonymous.sendRequest('/dev/clock/advance', { method: 'POST', json: { seconds: 1 } }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });

  it('returns an approximate estimate when Yandex reports a quota error', async () => {
    const { anonymous, callPro, yandex } = await startProductionServer();
    const customer = await signIn(anonymous, callPro.requests);

    const estimate = await customer.post<Estimate>('/estimate', estimateRequest);

    expect(yandex.requests).toMatchObject([{ query: { apikey: 'secret-router-key' } }]);
    expect(estimate.isApproximate).toBe(true);
  });
});

describe('logs and Sentry events', () => {
  it('hold no phone number, code or key after CallPro rejects a message', async () => {
    const { anonymous, server, callPro, sentry } = await startProductionServer((request) => ({
      status: 403,
      body: request,
    }));
    await anonymous.sendRequest('/auth/code', { method: 'POST', json: { phone } });
    const code = readSentCode(callPro.requests);

    server.sendSignal('SIGTERM');
    const { output } = await server.waitForExit();

    for (const text of [output, sentry.getReceivedText()]) {
      expect(text).toContain('provider=callpro reason=rejected status=403');
      expect(text).not.toMatch(new RegExp(`secret|\\b${phone}\\b|(?<![\\w.])${code}\\b`));
    }
  });

  it('hold no token, key or location after Yandex rejects a request', async () => {
    const { anonymous, server, callPro, sentry } = await startProductionServer();
    const customer = await signIn(anonymous, callPro.requests);
    await customer.post('/estimate', estimateRequest);

    server.sendSignal('SIGTERM');
    const { output } = await server.waitForExit();

    for (const text of [output, sentry.getReceivedText()]) {
      expect(text).toContain('provider=yandex-router reason=rejected status=429');
      expect(text).not.toMatch(/secret|47\.916543|Peace Avenue/);
      expect(text).not.toContain(customer.token);
    }
  });

  it('hold the sanitized error after an unhandled rejection', async () => {
    const { variables, sentry } = await startProviders();
    const preloadUrl = new URL('../test/providers/reject-on-signal.ts', import.meta.url);
    const server = spawnProductionServer({
      ...variables,
      NODE_OPTIONS: `--import=${preloadUrl.href}`,
    });
    await server.waitForUrl();

    server.sendSignal('SIGUSR2');
    const { exitCode, output } = await server.waitForExit();

    expect(exitCode).toBe(1);
    for (const text of [output, sentry.getReceivedText()]) {
      expect(text).toContain('Unknown [redacted]');
      expect(text).not.toContain(phone);
    }
  });
});

describe('SIGTERM', () => {
  it('finishes the request in progress before the process exits with code 0', async () => {
    const smsResponse = Promise.withResolvers<ProviderResponse>();
    const { anonymous, server, callPro } = await startProductionServer(() => smsResponse.promise);
    const pendingRequest = anonymous.post('/auth/code', { phone });
    await vi.waitUntil(() => callPro.requests.length > 0, WAIT_OPTIONS);

    server.sendSignal('SIGTERM');
    await server.waitForOutput(/Server stopping/);
    smsResponse.resolve(SMS_QUEUED_RESPONSE);

    expect(await pendingRequest).toEqual({ resendAfterSeconds: 60 });
    expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
  });

  it('exits with code 0 when Sentry never responds', async () => {
    const { variables } = await startProviders();
    const sentry = await startSentryProvider('no_response');
    const server = spawnProductionServer({ ...variables, SENTRY_DSN: sentry.dsn });
    await new ApiClient(await server.waitForUrl()).get('/health');

    server.sendSignal('SIGTERM');

    expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
  });

  it('closes each WebSocket with code 1001', async () => {
    const { anonymous, server, callPro, url } = await startProductionServer();
    const customer = await signIn(anonymous, callPro.requests);
    const realtimeClient = await RealtimeClient.connect(url, customer.token);

    server.sendSignal('SIGTERM');

    expect(await realtimeClient.closed).toBe(1001);
  });
});
