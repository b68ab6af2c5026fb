import { unprojectPoint } from '@mobility/dev-city-map';
import { CITY_CENTER } from '@mobility/domain';
import { expect, it } from 'vitest';
import { resolveCamera } from './resolve-camera.ts';

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 100, right: 40, bottom: 400, left: 40 };
const ROUTE_POINTS = [CITY_CENTER, unprojectPoint({ x: 2000, y: 500 })];

it('centres the camera in the unpadded area', () => {
  const viewport = resolveCamera({ type: 'center', center: CITY_CENTER, zoom: 15 }, PADDING, SIZE);

  expect(viewport).toEqual({ x: 0, y: 0, zoom: 15, focusX: 200, focusY: 250 });
});

it('fits 2 km into 320 pixels at zoom 14', () => {
  const viewport = resolveCamera({ type: 'fit', points: ROUTE_POINTS }, PADDING, SIZE);

  expect(viewport).toMatchObject({ x: expect.closeTo(1000), y: expect.closeTo(250), zoom: 14 });
});

it('fits a single point at zoom 16', () => {
  expect(resolveCamera({ type: 'fit', points: [CITY_CENTER] }, PADDING, SIZE).zoom).toBe(16);
});

it('shows the city centre for an empty list of points', () => {
  expect(resolveCamera({ type: 'fit', points: [] }, PADDING, SIZE)).toMatchObject({ x: 0, y: 0 });
});

it('fits into a minimum area when the padding covers the view', () => {
  const padding = { ...PADDING, bottom: 800 };

  expect(resolveCamera({ type: 'fit', points: ROUTE_POINTS }, padding, SIZE).zoom).toBe(12.2);
});
