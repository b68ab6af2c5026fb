import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Drive, generateDrive } from '../../test/index.ts';
import { CITY_CENTER, offsetCoordinates } from '../geo/coordinates.ts';
import { measureTrace } from './measure-trace.ts';

/** A drive through `positions`, each given as meters east and north of the city centre. */
function buildDrive(intervalSeconds: number, positions: [number, number][]) {
  const getTime = (index: number) => new Date(index * intervalSeconds * 1000);
  return {
    fixes: positions.map(([eastMeters, northMeters], index) => ({
      ...offsetCoordinates(CITY_CENTER, { eastMeters, northMeters }),
      recordedAt: getTime(index).toISOString(),
    })),
    startedAt: getTime(0),
    completedAt: getTime(positions.length - 1),
  };
}

/** 6,000 m in 10 minutes without noise: 201 fixes that are 30 m apart. */
function generateStraightDrive(intervalSeconds = 3) {
  return generateDrive({
    durationSeconds: 600,
    intervalSeconds,
    meanSpeedKmh: 36,
    noiseMeters: 0,
    hasStops: false,
    hasTurns: false,
  });
}

function displaceFixes(drive: Drive, startIndex: number, count: number, eastMeters: number): Drive {
  const displacedFixes = drive.fixes
    .slice(startIndex, startIndex + count)
    .map((fix) => ({ ...fix, ...offsetCoordinates(fix, { eastMeters }) }));
  return { ...drive, fixes: drive.fixes.toSpliced(startIndex, count, ...displacedFixes) };
}

function removeFixes(drive: Drive, startIndex: number, count: number): Drive {
  return { ...drive, fixes: drive.fixes.toSpliced(startIndex, count) };
}

/** Returns whole meters, or null for an unusable trace. */
function measureMeters(drive: Omit<Drive, 'trueMeters'>) {
  const measurement = measureTrace(drive.fixes, drive);
  return measurement && Math.round(measurement.distanceMeters);
}

function calculateErrorPercent(drive: Drive) {
  return Math.abs((measureMeters(drive) ?? 0) / drive.trueMeters - 1) * 100;
}

describe('a noisy trace', () => {
  it.each(range(1, 21))('of stop-and-go traffic measures within 2 percent (seed %i)', (seed) => {
    expect(calculateErrorPercent(generateDrive({ seed }))).toBeLessThan(2);
  });

  it('of 10 minutes measures within 2 percent for at least 95 of 100 seeds', () => {
    const errorsPercent = range(1, 101).map((seed) =>
      calculateErrorPercent(generateDrive({ seed, durationSeconds: 600 })),
    );

    expect(errorsPercent.filter((errorPercent) => errorPercent < 2).length).toBeGreaterThanOrEqual(
      95,
    );
  });

  it.each([
    ['a straight street', { hasTurns: false }],
    ['a constant 10 km/h', { hasStops: false }],
    ['one fix a second', { intervalSeconds: 1 }],
    ['a 30-hour trip', { durationSeconds: 30 * 3600 }],
  ])('of %s measures within 2 percent', (_, options) => {
    expect(calculateErrorPercent(generateDrive(options))).toBeLessThan(2);
  });

  it.each(range(1, 11))('of a car parked for 10 minutes measures 0 m (seed %i)', (seed) => {
    expect(measureMeters(generateDrive({ seed, durationSeconds: 600, meanSpeedKmh: 0 }))).toBe(0);
  });
});

describe('a clean trace', () => {
  it.each([1, 3, 10, 30, 60, 150])('with a fix every %i s measures exactly', (intervalSeconds) => {
    expect(measureMeters(generateStraightDrive(intervalSeconds))).toBe(6000);
  });

  it('includes every side of a loop', () => {
    // prettier-ignore
    const drive = buildDrive(60, [[0, 0], [300, 0], [300, 200], [0, 200], [0, 0]]);

    expect(measureMeters(drive)).toBe(1000);
  });

  it('includes both directions of a U-turn', () => {
    // prettier-ignore
    const drive = buildDrive(10, [[0, 0], [0, 60], [0, 120], [0, 180], [0, 120], [0, 60]]);

    expect(measureMeters(drive)).toBe(300);
  });

  it('includes a slight bend between distant fixes', () => {
    // prettier-ignore
    const drive = buildDrive(30, [[0, 0], [0, 200], [44, 317]]);

    expect(measureMeters(drive)).toBe(325);
  });

  it('includes a final 30 m turn into a courtyard', () => {
    const street = range(0, 301, 10).map((northMeters): [number, number] => [0, northMeters]);
    const drive = buildDrive(3, [...street, [10, 300], [20, 300], [30, 300]]);

    expect(measureMeters(drive)).toBe(330);
  });
});

describe('the distance is unchanged by', () => {
  const drive = generateStraightDrive();

  it('duplicated fixes', () => {
    expect(measureMeters({ ...drive, fixes: [...drive.fixes, ...drive.fixes] })).toBe(6000);
  });

  it('fixes in reverse order', () => {
    expect(measureMeters({ ...drive, fixes: drive.fixes.toReversed() })).toBe(6000);
  });

  it('a batch of fixes that arrives late', () => {
    const fixes = [...drive.fixes.toSpliced(50, 40), ...drive.fixes.slice(50, 90)];

    expect(measureMeters({ ...drive, fixes })).toBe(6000);
  });

  it('a two-minute gap', () => {
    expect(measureMeters(removeFixes(drive, 80, 40))).toBe(6000);
  });

  it.each([1, 5, 40])('a 5 km jump of %i fixes', (count) => {
    expect(measureMeters(displaceFixes(drive, 80, count, 5000))).toBe(6000);
  });

  it('a 5 km jump directly after the first fix', () => {
    expect(measureMeters(displaceFixes(drive, 1, 5, 5000))).toBe(6000);
  });

  it('a 5 km jump directly after a two-minute gap', () => {
    expect(measureMeters(displaceFixes(removeFixes(drive, 80, 40), 80, 2, 5000))).toBe(6000);
  });

  it('a 150 m spike', () => {
    const positions = range(0, 3001, 30).map((northMeters): [number, number] => [0, northMeters]);

    expect(measureMeters(buildDrive(3, positions.with(50, [150, 1500])))).toBe(3000);
  });

  it('a position that is repeated for a minute and then corrected', () => {
    const positions = range(0, 3001, 30).map((northMeters): [number, number] => [0, northMeters]);

    expect(measureMeters(buildDrive(3, positions.fill([0, 1200], 40, 60)))).toBe(3000);
  });
});

describe('the ends of a trace', () => {
  const drive = generateStraightDrive();

  it.each([
    ['the first fix', 0, 1, 5970],
    ['the first 3 fixes', 0, 3, 5910],
    ['the last fix', 200, 1, 5970],
    ['the last 3 fixes', 198, 3, 5910],
  ])('exclude a 5 km jump of %s', (_, startIndex, count, expectedMeters) => {
    expect(measureMeters(displaceFixes(drive, startIndex, count, 5000))).toBe(expectedMeters);
  });

  it('exclude fixes outside the period', () => {
    const startedAt = new Date(drive.startedAt.getTime() + 60_000);
    const completedAt = new Date(drive.completedAt.getTime() - 60_000);

    expect(measureMeters({ ...drive, startedAt, completedAt })).toBe(4800);
  });
});

describe('an arbitrary trace', () => {
  const positionArbitrary = fc.tuple(fc.nat(300), fc.nat(300));
  const driveArbitrary = fc
    .tuple(fc.nat(90), fc.array(positionArbitrary, { minLength: 1, maxLength: 60 }))
    .map(([intervalSeconds, positions]) => buildDrive(intervalSeconds, positions));

  it('is unusable or has a finite distance', () =>
    fc.assert(
      fc.property(driveArbitrary, (drive) => Number.isFinite(measureMeters(drive) ?? 0)),
      { seed: 976, numRuns: 1000 },
    ));
});

describe('a trace is unusable with', () => {
  const drive = generateStraightDrive();

  it('no fixes', () => {
    expect(measureMeters({ ...drive, fixes: [] })).toBeNull();
  });

  it('two fixes', () => {
    expect(measureMeters(generateStraightDrive(600))).toBeNull();
  });

  it('fixes for less than half of the period', () => {
    expect(measureMeters(removeFixes(drive, 0, 101))).toBeNull();
  });

  it('a 20-minute gap in a 30-minute period', () => {
    expect(measureMeters(removeFixes(generateDrive(), 100, 400))).toBeNull();
  });

  it('a speed of 300 km/h', () => {
    const fastDrive = generateDrive({ durationSeconds: 60, meanSpeedKmh: 300, hasStops: false });

    expect(measureMeters(fastDrive)).toBeNull();
  });
});
