import { unprojectPoint } from '@mobility/dev-city-map';
import { calculateSpeedKmh, CITY_CENTER, type Coordinates } from '@mobility/domain';
import { systemClock } from '@mobility/server';
import { mean } from 'es-toolkit';
import RBush from 'rbush';
import { assert, describe, expect, it } from 'vitest';
import { createCityRoutingProvider } from '../city-routing-provider.ts';
import { loadCity } from '../load-city.ts';
import { renderScene } from '../scene/render-scene.ts';
import { renderTraffic } from '../scene/render-traffic.ts';

const WEEKDAY_PEAK = new Date('2027-01-11T08:30+08:00');
const WEEKDAY_NOON = new Date('2027-01-11T12:00+08:00');
const WEEKDAY_NIGHT = new Date('2027-01-11T02:00+08:00');
const NARANTUUL_MARKET = { lat: 47.9096, lng: 106.9498 };
const HUNNU_MALL = { lat: 47.8786, lng: 106.8511 };
const CENTER_FRAME = { zoom: 14, left: -320, top: -512, width: 640, height: 1024 };

const { signal } = new AbortController();
const city = await loadCity(undefined);
const provider = createCityRoutingProvider(city, systemClock);

async function findRouteFromCenter(destination: Coordinates, departureAt: Date) {
  const route = await provider.findRoute({ origin: CITY_CENTER, destination, departureAt }, signal);
  assert(route);
  return route;
}

describe('road network', () => {
  it('has a route from every landmark to the centre', async () => {
    const origins = city.landmarks.map(({ point }) => unprojectPoint(point));

    expect(await provider.getTravelTimes(origins, CITY_CENTER, signal)).not.toContain(null);
  });

  it('passes within 300 m of every landmark', () => {
    const { segmentIndex } = city.network;

    expect(city.landmarks.filter(({ point }) => !segmentIndex.findNearest(point, 300))).toEqual([]);
  });

  it('connects every avenue', () => {
    const disconnectedRoads = city.namedRoads.filter(({ points }) =>
      points.some((point) => !city.network.segmentIndex.findNearest(point, 1)),
    );

    expect(disconnectedRoads.map(({ name }) => name.en)).toEqual([]);
  });
});

describe('traffic', () => {
  it.each([
    { period: 'the weekday peak', departureAt: WEEKDAY_PEAK, minKmh: 8, maxKmh: 11 },
    { period: 'noon', departureAt: WEEKDAY_NOON, minKmh: 13, maxKmh: 18 },
    { period: 'night', departureAt: WEEKDAY_NIGHT, minKmh: 26, maxKmh: 36 },
  ])('averages $minKmh to $maxKmh km/h at $period', async ({ departureAt, minKmh, maxKmh }) => {
    const routes = [
      await findRouteFromCenter(NARANTUUL_MARKET, departureAt),
      await findRouteFromCenter(HUNNU_MALL, departureAt),
    ];

    const speedKmh = mean(routes.map(calculateSpeedKmh));

    expect(speedKmh).toBeGreaterThan(minKmh);
    expect(speedKmh).toBeLessThan(maxKmh);
  });

  it('gives a daytime route all three congestion levels', async () => {
    const { segments } = await findRouteFromCenter(NARANTUUL_MARKET, WEEKDAY_NOON);

    const levels = new Set(segments.map(({ congestion }) => congestion));

    expect(levels).toEqual(new Set(['low', 'medium', 'high']));
  });

  it('shows all three congestion levels at night', () => {
    const { paths } = renderTraffic(city.mapData, CENTER_FRAME, WEEKDAY_NIGHT);

    expect(Object.values(paths)).not.toContain('');
  });
});

describe('map', () => {
  it('is the same on every load', async () => {
    const frame = { ...CENTER_FRAME, zoom: 16 };
    const { mapData } = await loadCity(undefined);

    expect(renderScene(mapData, frame, 'en')).toEqual(renderScene(city.mapData, frame, 'en'));
  });

  it.each([
    { language: 'en', zoom: 15, text: 'Peace Avenue' },
    { language: 'mn', zoom: 15, text: 'Сүхбаатарын талбай' },
    { language: 'en', zoom: 12, text: 'Tuul River' },
    { language: 'en', zoom: 4, text: 'Ölgii' },
  ] as const)('labels $text at zoom $zoom', ({ language, zoom, text }) => {
    const { labels } = renderScene(city.mapData, { ...CENTER_FRAME, zoom }, language);

    expect(labels.map(({ lines }) => lines.join(' '))).toContain(text);
  });

  it.each([4, 12, 14, 16])('has no overlapping labels at zoom %d', (zoom) => {
    const { labels } = renderScene(city.mapData, { ...CENTER_FRAME, zoom }, 'mn');

    const overlappingLabels = labels.filter((label, index) => {
      const otherBoxes = new RBush().load(labels.slice(index + 1).flatMap(({ boxes }) => boxes));
      return label.boxes.some((box) => otherBoxes.collides(box));
    });

    expect(overlappingLabels).toEqual([]);
  });
});
