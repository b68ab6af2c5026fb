import { describe, expect, it } from 'vitest';
import { expectProviderError } from '../../../test/providers/expect-provider-error.ts';
import { HTTP_FAILURE_CASES, LONG_TIMEOUT_MS } from '../../../test/providers/http-failure-cases.ts';
import {
  type ResponseSource,
  startHttpProvider,
} from '../../../test/providers/start-http-provider.ts';
import { createYandexRoutingProvider } from './create-yandex-routing-provider.ts';

const origin = { lat: 47.91, lng: 106.91 };
const destination = { lat: 47.94, lng: 106.94 };
const { signal } = new AbortController();

async function startProvider(response: ResponseSource, timeoutMs = LONG_TIMEOUT_MS) {
  const { baseUrl, requests } = await startHttpProvider(response);
  const provider = createYandexRoutingProvider(
    {
      router: { baseUrl, apiKey: 'router-key', timeoutMs },
      matrix: { baseUrl, apiKey: 'matrix-key', timeoutMs },
    },
    { getTime: () => new Date('2027-01-15T08:00:00Z') },
  );
  return { provider, requests };
}

function createStep({ length = 1000, duration = 120, fromLng = 106.91, toLng = 106.92 } = {}) {
  const points = [fromLng, toLng].map((lng) => [47.91, lng]);
  return { length, duration, mode: 'driving', waiting_duration: 0, polyline: { points } };
}

function createRouteResponse(steps: object[] = [createStep()]) {
  return { body: { traffic_type: 'realtime', route: { legs: [{ status: 'OK', steps }] } } };
}

function createMatrixResponse(durations: (number | null)[]) {
  const elements = durations.map((duration) =>
    duration === null
      ? { status: 'FAIL' }
      : { status: 'OK', distance: { value: 1650 }, duration: { value: duration } },
  );
  return { body: { rows: elements.map((element) => ({ elements: [element] })) } };
}

describe('findRoute', () => {
  it('sends the Router key and the waypoints with latitude first', async () => {
    const { provider, requests } = await startProvider(createRouteResponse());

    await provider.findRoute({ origin, destination }, signal);

    expect(requests).toMatchObject([{ method: 'GET', path: '/v2/route' }]);
    expect(requests[0]?.query).toEqual({
      apikey: 'router-key',
      waypoints: '47.91,106.91|47.94,106.94',
      mode: 'driving',
    });
  });

  it('sends a future departure as Unix seconds', async () => {
    const { provider, requests } = await startProvider(createRouteResponse());
    const departureAt = new Date('2027-01-15T09:00:00Z');

    await provider.findRoute({ origin, destination, departureAt }, signal);

    expect(requests[0]?.query.departure_time).toBe('1800003600');
  });

  it('omits a departure that is less than a minute ahead', async () => {
    const { provider, requests } = await startProvider(createRouteResponse());
    const departureAt = new Date('2027-01-15T08:00:59Z');

    await provider.findRoute({ origin, destination, departureAt }, signal);

    expect(requests[0]?.query).not.toHaveProperty('departure_time');
  });

  it('sums the length and duration of the steps', async () => {
    const { provider } = await startProvider(
      createRouteResponse([
        createStep({ length: 1040.5, duration: 212.3 }),
        createStep({ length: 459.7, duration: 87.9 }),
      ]),
    );

    const route = await provider.findRoute({ origin, destination }, signal);

    expect(route).toMatchObject({ distanceMeters: 1500, durationSeconds: 300 });
  });

  it.each([
    { length: 1000, duration: 120, expectedCongestion: 'low' },
    { length: 1000, duration: 240, expectedCongestion: 'medium' },
    { length: 1000, duration: 600, expectedCongestion: 'high' },
    { length: 0, duration: 0, expectedCongestion: 'low' },
  ])(
    'gives $length m in $duration s the congestion $expectedCongestion',
    async ({ expectedCongestion, ...step }) => {
      const { provider } = await startProvider(createRouteResponse([createStep(step)]));

      const route = await provider.findRoute({ origin, destination }, signal);

      expect(route?.segments).toMatchObject([{ congestion: expectedCongestion }]);
    },
  );

  it('merges consecutive steps that have the same congestion', async () => {
    const { provider } = await startProvider(
      createRouteResponse([
        createStep({ fromLng: 106.91, toLng: 106.92 }),
        createStep({ fromLng: 106.92, toLng: 106.93 }),
      ]),
    );

    const route = await provider.findRoute({ origin, destination }, signal);

    expect(route?.segments.map(({ points }) => points)).toEqual([
      [
        { lat: 47.91, lng: 106.91 },
        { lat: 47.91, lng: 106.92 },
        { lat: 47.91, lng: 106.93 },
      ],
    ]);
  });

  it.each([
    { name: 'a failed leg', legs: [{ status: 'FAIL' }] },
    { name: 'a leg without steps', legs: [{ status: 'OK', steps: [] }] },
    { name: 'no leg', legs: [] },
  ])('returns null for $name', async ({ legs }) => {
    const { provider } = await startProvider({ body: { route: { legs } } });

    expect(await provider.findRoute({ origin, destination }, signal)).toBeNull();
  });

  it('rejects a polyline with longitude first', async () => {
    const step = { ...createStep(), polyline: { points: [[106.91, 47.91]] } };
    const { provider } = await startProvider(createRouteResponse([step]));

    const result = provider.findRoute({ origin, destination }, signal);

    await expectProviderError(result, 'provider=yandex-router reason=malformed_response');
  });

  it('rejects when the signal aborts during the request', async () => {
    const abortController = new AbortController();
    const { provider } = await startProvider(() => {
      abortController.abort();
      return 'no_response';
    });

    const result = provider.findRoute({ origin, destination }, abortController.signal);

    await expectProviderError(result, 'provider=yandex-router reason=aborted');
  });

  it('rejects with reason=timeout when the signal times out', async () => {
    const { provider } = await startProvider('no_response');

    const result = provider.findRoute({ origin, destination }, AbortSignal.timeout(1));

    await expectProviderError(result, 'provider=yandex-router reason=timeout');
  });

  it('does not retry after status 429', async () => {
    const { provider, requests } = await startProvider({ status: 429, body: {} });

    await expect(provider.findRoute({ origin, destination }, signal)).rejects.toThrow();

    expect(requests).toHaveLength(1);
  });

  it.each(HTTP_FAILURE_CASES)(
    'rejects on $name',
    async ({ response, timeoutMs, expectedFields }) => {
      const { provider } = await startProvider(response, timeoutMs);

      const result = provider.findRoute({ origin, destination }, signal);

      await expectProviderError(result, `provider=yandex-router ${expectedFields}`);
    },
  );
});

describe('getTravelTimes', () => {
  const origins = [origin, { lat: 47.92, lng: 106.92 }];

  it('sends the Distance Matrix key and the points with latitude first', async () => {
    const { provider, requests } = await startProvider(createMatrixResponse([340, 410]));

    await provider.getTravelTimes(origins, destination, signal);

    expect(requests).toMatchObject([{ method: 'GET', path: '/v2/distancematrix' }]);
    expect(requests[0]?.query).toEqual({
      apikey: 'matrix-key',
      origins: '47.91,106.91|47.92,106.92',
      destinations: '47.94,106.94',
      mode: 'driving',
    });
  });

  it('returns one entry per origin, with null for a failed cell', async () => {
    const { provider } = await startProvider(createMatrixResponse([null, 340]));

    const travelTimes = await provider.getTravelTimes(origins, destination, signal);

    expect(travelTimes).toEqual([null, { distanceMeters: 1650, durationSeconds: 340 }]);
  });

  it('sends no request without origins', async () => {
    const { provider, requests } = await startProvider(createMatrixResponse([]));

    await provider.getTravelTimes([], destination, signal);

    expect(requests).toEqual([]);
  });

  it('splits 101 origins into two requests', async () => {
    const { provider, requests } = await startProvider(({ query }) =>
      createMatrixResponse(
        String(query.origins)
          .split('|')
          .map(() => 340),
      ),
    );
    const manyOrigins = Array.from({ length: 101 }, () => origin);

    const travelTimes = await provider.getTravelTimes(manyOrigins, destination, signal);

    expect(requests).toHaveLength(2);
    expect(travelTimes).toHaveLength(101);
  });

  it('rejects a response with fewer rows than origins', async () => {
    const { provider } = await startProvider(createMatrixResponse([340]));

    const result = provider.getTravelTimes(origins, destination, signal);

    await expectProviderError(result, 'provider=yandex-matrix reason=malformed_response');
  });

  it.each(HTTP_FAILURE_CASES)(
    'rejects on $name',
    async ({ response, timeoutMs, expectedFields }) => {
      const { provider } = await startProvider(response, timeoutMs);

      const result = provider.getTravelTimes(origins, destination, signal);

      await expectProviderError(result, `provider=yandex-matrix ${expectedFields}`);
    },
  );
});
