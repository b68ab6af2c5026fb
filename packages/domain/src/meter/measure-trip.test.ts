import { describe, expect, it } from 'vitest';
import { generateDrive } from '../../test/index.ts';
import { measureTrip } from './measure-trip.ts';

/** 6 km in 10 minutes, with a fix every 3 seconds. */
const drive = generateDrive({
  durationSeconds: 600,
  meanSpeedKmh: 36,
  hasStops: false,
  hasTurns: false,
});

describe('measureTrip', () => {
  it('bills the distance and time driven for a ride that ended halfway', () => {
    expect(measureTrip({ ...drive, estimatedDistanceKm: 12 })).toEqual({
      distanceKm: 6,
      durationMin: 10,
    });
  });

  it('bills the distance driven for a ride longer than its estimate', () => {
    expect(measureTrip({ ...drive, estimatedDistanceKm: 4.4 }).distanceKm).toBe(6);
  });

  it('bills the estimated distance and the actual time without a usable trace', () => {
    expect(measureTrip({ ...drive, fixes: [], estimatedDistanceKm: 4.4 })).toEqual({
      distanceKm: 4.4,
      durationMin: 10,
    });
  });

  it('bills no distance for a car that stayed parked', () => {
    const parkedDrive = generateDrive({ meanSpeedKmh: 0 });

    expect(measureTrip({ ...parkedDrive, estimatedDistanceKm: 4.4 }).distanceKm).toBe(0);
  });

  it.each([
    ['first', drive.fixes.slice(40)],
    ['last', drive.fixes.slice(0, -40)],
  ])('extrapolates the missing %s two minutes at the mean speed', (_, fixes) => {
    expect(measureTrip({ ...drive, fixes, estimatedDistanceKm: 12 }).distanceKm).toBe(6);
  });

  it('extrapolates no farther than the estimated distance', () => {
    const fixes = drive.fixes.slice(40);

    expect(measureTrip({ ...drive, fixes, estimatedDistanceKm: 5 }).distanceKm).toBe(5);
  });
});
