import { inspect } from 'node:util';
import * as Sentry from '@sentry/node';
import { attemptAsync } from 'es-toolkit';
import ky from 'ky';
import { createTransport } from 'nodemailer';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, getTestDatabaseUrl } from '../../../test/databases.ts';
import { AdjustableClock } from '../../../test/fakes/adjustable-clock.ts';
import {
  type ResponseSource,
  startHttpProvider,
} from '../../../test/providers/start-http-provider.ts';
import { startSentryProvider } from '../../../test/providers/start-sentry-provider.ts';
import { startSmtpProvider } from '../../../test/providers/start-smtp-provider.ts';
import { connectClient } from '../../database/connect-client.ts';
import { createErrorReporter } from './create-error-reporter.ts';
import { createLogger } from './create-logger.ts';
import type { ErrorContext } from './error-reporter.ts';
import { initializeSentry } from './initialize-sentry.ts';

async function startReporter(sentryResponse?: ResponseSource) {
  const sentry = await startSentryProvider(sentryResponse);
  initializeSentry({ dsn: sentry.dsn, environment: 'test', tracesSampleRate: 0 });
  onTestFinished(async () => {
    await Sentry.close();
  });

  const logEntries: unknown[] = [];
  const logger = createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) });
  const clock = new AdjustableClock({ getTime: () => new Date('2027-01-08T04:00:00Z') });
  const errorReporter = createErrorReporter(logger, clock);

  async function reportError(error: unknown, context: ErrorContext = { operation: 'sendMail' }) {
    errorReporter.reportError(error, context);
    await Sentry.flush();
  }
  return { reportError, sentry, logEntries, clock };
}

async function runStatement(statement: string) {
  const databaseUrl = getTestDatabaseUrl('error_reporter');
  await createDatabaseIfAbsent(databaseUrl);
  const client = await connectClient(databaseUrl);
  await client.query(statement).finally(() => client.end());
}

function insertDuplicatePhone(phone: string) {
  return runStatement(`
    CREATE TEMPORARY TABLE users (phone text UNIQUE);
    INSERT INTO users VALUES ('${phone}'), ('${phone}')
  `);
}

function castToInteger(text: string) {
  return runStatement(`SELECT '${text}'::integer`);
}

async function sendRejectedRequest(apikey: string) {
  const { baseUrl } = await startHttpProvider({ status: 403, body: {} });
  await ky(baseUrl, { searchParams: { apikey } });
}

async function sendRejectedMail(to: string) {
  const { url } = await startSmtpProvider({ rejectionCode: 550 });
  await createTransport(url).sendMail({ from: 'app@example.com', to });
}

function parseJsonBody(text: string) {
  return new Response(text).json();
}

it('writes a log entry with the error, the operation and the user id', async () => {
  const { reportError, logEntries } = await startReporter();

  await reportError(new Error('Failed'), { operation: 'POST /orders', userId: 'user-1' });

  expect(logEntries).toMatchObject([
    { level: 'error', err: { message: 'Failed' }, operation: 'POST /orders', userId: 'user-1' },
  ]);
});

it('sends a Sentry event with the error, its cause and the operation', async () => {
  const { reportError, sentry } = await startReporter();

  await reportError(new Error('Failed', { cause: new RangeError('Out of range') }));

  const expectedExceptions = [
    { type: 'RangeError', value: 'Out of range' },
    { type: 'Error', value: 'Failed' },
  ];
  expect(sentry.getPayloads('event')).toMatchObject([
    { exception: { values: expectedExceptions }, tags: { operation: 'sendMail' } },
  ]);
});

it('identifies the user by id only, and only in the event of that user', async () => {
  const { reportError, sentry } = await startReporter();

  await reportError(new Error('Failed'), { operation: 'POST /orders', userId: 'user-1' });
  await reportError(new Error('Failed'), { operation: 'sendMail' });

  const users = sentry.getPayloads('event').map((event) => event?.user);
  expect(users).toEqual([{ id: 'user-1' }, undefined]);
});

it.each([
  ['the API key in a ky error', 'secret-key', sendRejectedRequest],
  ['the row value in the detail of a pg error', '99112233', insertDuplicatePhone],
  ['the input value in the message of a pg error', 'Peace Avenue', castToInteger],
  ['the recipient in a nodemailer error', 'bat@example.com', sendRejectedMail],
  ['the text in a JSON syntax error', 'Peace Avenue', parseJsonBody],
])('removes %s', async (_name, privateValue, causeError) => {
  const { reportError, sentry, logEntries } = await startReporter();
  const [error] = await attemptAsync(() => causeError(privateValue));
  expect(inspect(error)).toContain(privateValue);

  await reportError(error);

  expect(sentry.getPayloads('event')).toHaveLength(1);
  expect(sentry.getReceivedText()).not.toContain(privateValue);
  expect(JSON.stringify(logEntries)).not.toContain(privateValue);
});

it('keeps the SQLSTATE and the constraint of a pg error', async () => {
  const { reportError, sentry } = await startReporter();

  await insertDuplicatePhone('99112233').catch(reportError);

  expect(sentry.getReceivedText()).toContain('code=23505 table=users constraint=users_phone_key');
});

it.each([
  { seconds: 59, expectedReportCount: 1 },
  { seconds: 60, expectedReportCount: 2 },
])(
  'reports $expectedReportCount of 2 equal errors that are $seconds s apart',
  async ({ seconds, expectedReportCount }) => {
    const { reportError, sentry, logEntries, clock } = await startReporter();

    await reportError(new Error('Failed'));
    clock.advanceTime({ seconds });
    await reportError(new Error('Failed'));

    expect(sentry.getPayloads('event')).toHaveLength(expectedReportCount);
    expect(logEntries).toHaveLength(expectedReportCount);
  },
);

it.each<ResponseSource>([{ status: 429, body: '' }, { status: 500, body: '' }, 'connection_reset'])(
  'logs the error when the Sentry response is %j',
  async (sentryResponse) => {
    const { reportError, logEntries } = await startReporter(sentryResponse);

    await reportError(new Error('Failed'));

    expect(logEntries).toHaveLength(1);
  },
);
