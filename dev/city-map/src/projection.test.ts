import { CITY_CENTER, offsetCoordinates } from '@mobility/domain';
import { expect, it } from 'vitest';
import { getPixelsPerMeter, projectCoordinates, unprojectPoint } from './projection.ts';

it('projects to metres east and south of the city centre', () => {
  const position = offsetCoordinates(CITY_CENTER, { eastMeters: 300, northMeters: 400 });

  expect(projectCoordinates(position)).toEqual({
    x: expect.closeTo(300, 1),
    y: expect.closeTo(-400, 1),
  });
});

it('inverts the projection far from the city', () => {
  const position = unprojectPoint(projectCoordinates({ lat: 48.97, lng: 89.96 }));

  expect(position).toEqual({ lat: expect.closeTo(48.97, 8), lng: expect.closeTo(89.96, 8) });
});

it('has the Web Mercator scale of 3.2 m per pixel at zoom 15', () => {
  expect(1 / getPixelsPerMeter(15)).toBeCloseTo(3.2);
});
