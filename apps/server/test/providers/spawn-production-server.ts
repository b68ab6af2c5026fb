import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { resetWorkerDatabase } from '../reset-worker-database.ts';
import { spawnNode } from '../spawn-node.ts';
import { WAIT_OPTIONS } from '../wait-options.ts';
import { REQUIRED_VARIABLES } from './required-variables.ts';
import { type ResponseSource, startHttpProvider } from './start-http-provider.ts';
import { startSentryProvider } from './start-sentry-provider.ts';
import { startSmtpProvider } from './start-smtp-provider.ts';

const ENTRY_POINT_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

export const SMS_QUEUED_RESPONSE = { body: { status: 'queued', message_id: 'message-1' } };

/**
 * Starts a local server for every provider and returns the variables that select them. Yandex
 * rejects every request, with the request in its response body.
 */
export async function startProviders(callProResponse: ResponseSource = SMS_QUEUED_RESPONSE) {
  const yandex = await startHttpProvider((request) => ({ status: 429, body: request }));
  const callPro = await startHttpProvider(callProResponse);
  const expo = await startHttpProvider({ body: { data: [] } });
  const smtp = await startSmtpProvider();
  const sentry = await startSentryProvider();
  const variables = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: await resetWorkerDatabase(),
    PORT: '0',
    YANDEX_ROUTING_URL: yandex.baseUrl,
    YANDEX_GEOSUGGEST_URL: yandex.baseUrl,
    YANDEX_GEOCODER_URL: yandex.baseUrl,
    CALLPRO_URL: callPro.baseUrl,
    EXPO_PUSH_URL: expo.baseUrl,
    SMTP_URL: smtp.url,
    SMTP_REQUIRE_TLS: 'false',
    SENTRY_DSN: sentry.dsn,
    SENTRY_TRACES_SAMPLE_RATE: '1',
  };
  return { variables, yandex, callPro, sentry };
}

/** Runs the production entry point with no other settings than `variables`. */
export function spawnProductionServer(variables: Record<string, string>) {
  const child = spawnNode([ENTRY_POINT_PATH], variables);
  const closeEvent = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await closeEvent;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  function waitForOutput(pattern: RegExp) {
    return vi.waitFor(() => {
      const match = pattern.exec(output);
      if (!match) {
        throw new Error(`Server output does not match pattern=${pattern.source}:\n${output}`);
      }
      return match[0];
    }, WAIT_OPTIONS);
  }

  return {
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    waitForOutput,
    async waitForUrl() {
      const port = await waitForOutput(/(?<="port":)\d+(?=,"msg":"Server started")/);
      return `http://127.0.0.1:${port}`;
    },
    async waitForExit() {
      await closeEvent;
      return { exitCode: child.exitCode, output };
    },
  };
}
