import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { attempt } from 'es-toolkit';
import { expect, it } from 'vitest';
import { REQUIRED_VARIABLES } from '../../test/providers/required-variables.ts';
import { environmentSchema } from './environment-schema.ts';
import { parseEnvironment } from './parse-environment.ts';

const SETTING_NAMES = Object.keys(environmentSchema.describe().keys as object);

function listProblems(variables: NodeJS.ProcessEnv) {
  const [error] = attempt<unknown, Error>(() => parseEnvironment(variables));
  return error?.message.split('\n  ').slice(1) ?? [];
}

/** Includes the settings that are commented out. */
async function readExampleVariables() {
  const text = await readFile(new URL('../../.env.example', import.meta.url), 'utf8');
  return parseEnv(text.replace(/^# (?=[A-Z_]+=)/gm, ''));
}

it('names every missing setting at once', () => {
  const expectedProblems = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required`);

  expect(listProblems({})).toEqual(expectedProblems);
});

it.each([
  [{ CALLPRO_API_KEY: '' }, 'CALLPRO_API_KEY is required'],
  [{ HASH_SECRET: 'a'.repeat(31) }, 'HASH_SECRET length must be at least 32 characters long'],
  [
    { OPERATOR_TOKEN: REQUIRED_VARIABLES.HASH_SECRET },
    'OPERATOR_TOKEN must differ from HASH_SECRET',
  ],
  [
    { METRICS_TOKEN: REQUIRED_VARIABLES.OPERATOR_TOKEN },
    'METRICS_TOKEN must differ from HASH_SECRET and OPERATOR_TOKEN',
  ],
  [{ PORT: '65536' }, 'PORT must be a valid port'],
  [{ PUBLIC_URL: 'api.example.com' }, 'PUBLIC_URL must be an HTTP or HTTPS origin without a path'],
  [
    { CALLPRO_URL: 'https://example.com/v1/sms' },
    'CALLPRO_URL must be an HTTP or HTTPS origin without a path',
  ],
  [
    { SENTRY_DSN: 'https://example.com' },
    'SENTRY_DSN must have the format https://KEY@HOST/PROJECT_ID',
  ],
])('rejects %j', (variables, expectedProblem) => {
  expect(listProblems({ ...REQUIRED_VARIABLES, ...variables })).toEqual([expectedProblem]);
});

it('prints the value of no invalid setting', () => {
  const variables = Object.fromEntries(SETTING_NAMES.map((name) => [name, 'private value']));

  const problems = listProblems(variables);

  expect(problems).not.toEqual([]);
  expect(problems.join('\n')).not.toContain('private');
});

it('converts numbers and booleans', () => {
  const environment = parseEnvironment({
    ...REQUIRED_VARIABLES,
    PORT: '8080',
    SMTP_REQUIRE_TLS: 'false',
  });

  expect(environment).toMatchObject({ PORT: 8080, SMTP_REQUIRE_TLS: false });
});

it('removes the trailing slash of an origin', () => {
  const environment = parseEnvironment({
    ...REQUIRED_VARIABLES,
    PUBLIC_URL: 'https://example.com/',
  });

  expect(environment.PUBLIC_URL).toBe('https://example.com');
});

it('removes the line ending of a token', () => {
  const token = 'x'.repeat(32);

  const environment = parseEnvironment({ ...REQUIRED_VARIABLES, OPERATOR_TOKEN: `${token}\r\n` });

  expect(environment.OPERATOR_TOKEN).toBe(token);
});

it('has the settings that .env.example lists', async () => {
  const exampleNames = Object.keys(await readExampleVariables());

  expect(new Set(exampleNames)).toEqual(new Set(SETTING_NAMES));
});

it('has the defaults that .env.example shows', async () => {
  const exampleVariables = { ...(await readExampleVariables()), ...REQUIRED_VARIABLES };

  expect(parseEnvironment(exampleVariables)).toEqual(parseEnvironment(REQUIRED_VARIABLES));
});
