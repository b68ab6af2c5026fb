import { flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { beforeAll, describe, expect, it } from 'vitest';
import { type Scenario, startSharedScenario } from './create-scenario.ts';
import { listRouteCases } from './list-route-cases.ts';
import { type RouteCase, sendRouteCase } from './route-case.ts';

const NESTED_JSON = `{"details":${'['.repeat(20_000)}${']'.repeat(20_000)}}`;

let scenario: Scenario;

beforeAll(async () => {
  scenario = await startSharedScenario();
  return scenario.server.close;
});

/** Resolves to the status and the body on one line. */
async function getResponseText(
  routeCase: RouteCase,
  headers: Record<string, string | undefined> = {},
) {
  const response = await sendRouteCase(scenario.callers[routeCase.owner], routeCase, { headers });
  return `${response.status} ${await response.text()}`;
}

/** Lists every route with each dot-separated field path in the given part of its request. */
function listFields(part: 'params' | 'query' | 'json') {
  return listRouteCases(scenario).flatMap((routeCase) =>
    Object.keys(flattenObject(routeCase[part] ?? {})).map((field) => ({ routeCase, field })),
  );
}

function createValidationPattern(field: string) {
  const fieldName = field.split('.').findLast((segment) => !/^\d+$/.test(segment));
  return new RegExp(`^400 .*"validation_failed","message":.*${String(fieldName)}`);
}

describe('every JSON route', () => {
  it.each([
    { kind: 'truncated JSON', body: '{"name":', expected: /^400 .*malformed_request.*JSON/ },
    { kind: 'a JSON scalar', body: 'null', expected: /^400 .*malformed_request.*JSON/ },
    {
      kind: 'a __proto__ key',
      body: '{"__proto__":{}}',
      expected: /^400 .*malformed_request.*prototype/,
    },
    { kind: 'deep nesting', body: NESTED_JSON, expected: /^400 .*nesting exceeds 10 levels/ },
    { kind: 'a body above 100 KiB', body: '{}'.padEnd(102_401), expected: /^413 .*102400 bytes/ },
    {
      kind: 'plain text',
      headers: { 'Content-Type': 'text/plain' },
      expected: /^400 .*Content-Type must be/,
    },
    {
      kind: 'a compressed body',
      headers: { 'Content-Encoding': 'gzip' },
      expected: /^400 .*Content-Encoding/,
    },
  ])('names the cause when it rejects $kind', async ({ body = '{}', headers, expected }) => {
    for (const { json, ...routeCase } of listRouteCases(scenario)) {
      if (json) {
        const text = await getResponseText(
          { ...routeCase, upload: body },
          { 'Content-Type': 'application/json', ...headers },
        );

        expect.soft(text, routeCase.route).toMatch(expected);
      }
    }
  });

  it.each([
    { kind: 'NUL', value: 'a\0b' },
    { kind: 'an unpaired surrogate', value: 'a\uD800' },
    { kind: '5,000 characters', value: 'a'.repeat(5000) },
    { kind: 'a huge number', value: 1e308 },
    { kind: 'a huge negative number', value: -1e15 },
    { kind: 'an object', value: { constructor: null, toString: null, toJSON: 1 } },
  ])('names each field that holds $kind', async ({ value }) => {
    for (const { routeCase, field } of listFields('json')) {
      const json = set(structuredClone(routeCase.json ?? {}), field, value);

      const text = await getResponseText({ ...routeCase, json });

      expect.soft(text, `${routeCase.route} ${field}`).toMatch(createValidationPattern(field));
    }
  });

  it.each([
    { fieldPattern: /lat$/, value: 90.1 },
    { fieldPattern: /lng$/, value: -180.1 },
    { fieldPattern: /At$/, value: '2027-01-08T12:00:00' },
    { fieldPattern: /At$/, value: '2027-13-08T12:00:00Z' },
    { fieldPattern: /At$/, value: '2027-02-30T12:00:00Z' },
    { fieldPattern: /At$/, value: '2027-01-08T24:00:30Z' },
    { fieldPattern: /At$/, value: '2027-01-08T12:00:00+08:99' },
    { fieldPattern: /At$/, value: '0000-01-01T00:00:00Z' },
    { fieldPattern: /At$/, value: '+275760-09-13T00:00:00Z' },
  ])('names each coordinate or time with the value $value', async ({ fieldPattern, value }) => {
    for (const { routeCase, field } of listFields('json').filter(({ field }) =>
      fieldPattern.test(field),
    )) {
      const json = set(structuredClone(routeCase.json ?? {}), field, value);

      const text = await getResponseText({ ...routeCase, json });

      expect.soft(text, `${routeCase.route} ${field}`).toMatch(createValidationPattern(field));
    }
  });
});

describe('every route', () => {
  it.each([
    { kind: 'NUL', value: 'a\0b' },
    { kind: '3,000 digits', value: '9'.repeat(3000) },
  ])('names each query parameter that holds $kind', async ({ value }) => {
    for (const { routeCase, field } of listFields('query')) {
      const text = await getResponseText({
        ...routeCase,
        query: { ...routeCase.query, [field]: value },
      });

      expect.soft(text, `${routeCase.route} ${field}`).toMatch(createValidationPattern(field));
    }
  });

  it.each([
    { kind: 'NUL', value: 'a%00b' },
    { kind: 'bad percent-encoding', value: '%E0%A4%A' },
    { kind: 'a relative path', value: '..%2Fpackage.json' },
    { kind: '3,000 digits', value: '9'.repeat(3000) },
  ])('rejects each path parameter that holds $kind', async ({ value }) => {
    for (const { routeCase, field } of listFields('params')) {
      const text = await getResponseText({
        ...routeCase,
        params: { ...routeCase.params, [field]: value },
      });

      expect.soft(text, `${routeCase.route} ${field}`).toMatch(/^(400 .*validation_failed|404 )/);
    }
  });

  it('names a query parameter with bad percent-encoding', async () => {
    const response = await scenario.callers.customer.sendRequest('/orders?cursor=%E0%A4%A');

    expect(await response.json()).toMatchObject({
      error: { code: 'validation_failed', field: 'cursor' },
    });
  });
});

describe('every upload route', () => {
  it.each([
    { kind: 'an empty body', upload: '' },
    { kind: 'a truncated JPEG', upload: new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0]) },
    { kind: 'deeply nested JSON', upload: NESTED_JSON },
  ])('rejects $kind', async ({ upload }) => {
    for (const routeCase of listRouteCases(scenario).filter((routeCase) => routeCase.upload)) {
      const text = await getResponseText({ ...routeCase, upload });

      expect
        .soft(text, routeCase.route)
        .toMatch(/^(400 .*validation_failed.*The file|415 .*invalid_photo)/);
    }
  });
});

describe('the WebSocket', () => {
  it.each([
    { kind: 'truncated JSON', frame: '{"type":', expectedMessage: 'not valid JSON' },
    { kind: 'binary data', frame: Buffer.from([0xff, 0]), expectedMessage: 'not valid JSON' },
    { kind: 'deep nesting', frame: NESTED_JSON, expectedMessage: 'nesting exceeds 10 levels' },
    { kind: 'null', frame: 'null', expectedMessage: 'must be an object' },
    { kind: 'an unknown type', frame: '{"type":"order"}', expectedMessage: 'type must be' },
    {
      kind: 'an out-of-range latitude',
      frame: '{"type":"locations","locations":[{"lat":91}]}',
      expectedMessage: 'lat must be at most 90',
    },
  ])('rejects $kind with an error that names the cause', async ({ frame, expectedMessage }) => {
    const connection = await scenario.callers.driver.connectRealtime();

    connection.socket.send(frame);

    expect((await connection.waitForEvent('error')).message).toContain(expectedMessage);
  });
});
