import { calculateCalloutPlacement } from './calculate-callout-placement.ts';

const NORTHWEST_STOP = { lat: 47.92, lng: 106.9 };
const SOUTHEAST_STOP = { lat: 47.91, lng: 106.95 };
const RANGE = { west: 106.9, east: 106.95 };

describe('calculateCalloutPlacement', () => {
  it('extends above and to the right of the north-western stop', () => {
    expect(calculateCalloutPlacement(NORTHWEST_STOP, SOUTHEAST_STOP, [], RANGE).anchor).toEqual({
      x: 0,
      y: 1,
    });
  });

  it('extends below and mostly to the left of the south-eastern stop', () => {
    expect(calculateCalloutPlacement(SOUTHEAST_STOP, NORTHWEST_STOP, [], RANGE).anchor).toEqual({
      x: 0.8,
      y: 0,
    });
  });

  it('is centred on a stop in the middle of the range', () => {
    const { anchor } = calculateCalloutPlacement(NORTHWEST_STOP, SOUTHEAST_STOP, [], {
      west: 106.8,
      east: 107,
    });

    expect(anchor.x).toBeCloseTo(0.5);
  });

  it.each([
    ['shifts past a route just beyond the stop', { lat: 47.908, lng: 106.94 }, 47.908],
    ['stays at the stop if the route passes far beyond it', { lat: 47.89, lng: 106.94 }, 47.91],
    ['ignores a route outside its width', { lat: 47.908, lng: 106.9 }, 47.91],
  ])('%s', (_title, routePoint, expectedLatitude) => {
    const { position } = calculateCalloutPlacement(
      SOUTHEAST_STOP,
      NORTHWEST_STOP,
      [routePoint],
      RANGE,
    );

    expect(position.lat).toBeCloseTo(expectedLatitude, 5);
  });
});
