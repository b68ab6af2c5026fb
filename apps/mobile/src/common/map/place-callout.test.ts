import { placeCallout } from './place-callout.ts';

const NORTHWEST_STOP = { lat: 47.92, lng: 106.9 };
const SOUTHEAST_STOP = { lat: 47.91, lng: 106.95 };

describe('placeCallout', () => {
  it('extends above and to the right of the north-western stop', () => {
    expect(placeCallout(NORTHWEST_STOP, SOUTHEAST_STOP, []).anchor).toEqual({ x: 0.18, y: 1 });
  });

  it.each([
    ['shifts past a route just beyond the stop', { lat: 47.908, lng: 106.94 }, 47.908],
    ['stays at the stop if the route passes far beyond it', { lat: 47.89, lng: 106.94 }, 47.91],
    ['ignores a route outside its width', { lat: 47.908, lng: 106.9 }, 47.91],
  ])('%s', (_title, routePoint, expectedLatitude) => {
    const { position } = placeCallout(SOUTHEAST_STOP, NORTHWEST_STOP, [routePoint]);

    expect(position.lat).toBeCloseTo(expectedLatitude, 5);
  });
});
