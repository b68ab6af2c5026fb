import { type Coordinates, type LocationFix, offsetCoordinates } from '../src/index.ts';
import { STATE_DEPARTMENT_STORE } from './addresses.ts';

const START_MS = Date.parse('2027-01-11T04:06:00.000Z');

export interface Drive {
  fixes: LocationFix[];
  startedAt: Date;
  completedAt: Date;
  trueMeters: number;
}

export interface DriveOptions {
  seed?: number;
  durationSeconds?: number;
  intervalSeconds?: number;
  /** Including the stops. */
  meanSpeedKmh?: number;
  /** Each fix has an independent, uniform error of up to this distance on each axis. */
  noiseMeters?: number;
  /** Alternates between standing and moving, for 10 to 50 seconds each. */
  hasStops?: boolean;
  /** Turns 90° to the left or right every 150 to 650 meters. */
  hasTurns?: boolean;
}

/** Returns a Park–Miller generator of uniform numbers in [min, max). `seed` must be positive. */
function createRandomGenerator(seed: number): (min: number, max: number) => number {
  const modulus = 2 ** 31 - 1;
  const multiplier = 48_271;
  let state = (seed * multiplier) % modulus;
  return (min, max) => {
    state = (state * multiplier) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

/** Simulates a drive. The default is 30 minutes of stop-and-go at 10 km/h with ±15 m of noise. */
export function generateDrive({
  seed = 1,
  durationSeconds = 1800,
  intervalSeconds = 3,
  meanSpeedKmh = 10,
  noiseMeters = 15,
  hasStops = true,
  hasTurns = true,
}: DriveOptions = {}): Drive {
  const getRandom = createRandomGenerator(seed);
  const meanMetersPerSecond = meanSpeedKmh / 3.6;
  const fixes: LocationFix[] = [];
  let position: Coordinates = STATE_DEPARTMENT_STORE;
  let headingRadians = getRandom(0, 2 * Math.PI);
  let metersPerSecond = meanMetersPerSecond;
  let trueMeters = 0;
  let nextTurnMeters = getRandom(150, 650);
  let nextSpeedChangeSecond = 0;

  function recordFix(second: number): void {
    const noisyPosition = offsetCoordinates(position, {
      eastMeters: getRandom(-noiseMeters, noiseMeters),
      northMeters: getRandom(-noiseMeters, noiseMeters),
    });
    fixes.push({ ...noisyPosition, recordedAt: new Date(START_MS + second * 1000).toISOString() });
  }

  recordFix(0);
  for (let second = 1; second <= durationSeconds; second += 1) {
    if (hasStops && second >= nextSpeedChangeSecond) {
      metersPerSecond = metersPerSecond > 0 ? 0 : 2 * meanMetersPerSecond * getRandom(0.6, 1.4);
      nextSpeedChangeSecond = second + getRandom(10, 50);
    }
    if (hasTurns && trueMeters >= nextTurnMeters) {
      headingRadians += (Math.sign(getRandom(-1, 1)) * Math.PI) / 2;
      nextTurnMeters = trueMeters + getRandom(150, 650);
    }
    position = offsetCoordinates(position, {
      eastMeters: metersPerSecond * Math.sin(headingRadians),
      northMeters: metersPerSecond * Math.cos(headingRadians),
    });
    trueMeters += metersPerSecond;
    if (second % intervalSeconds === 0) {
      recordFix(second);
    }
  }

  const completedAt = new Date(START_MS + durationSeconds * 1000);
  return { fixes, startedAt: new Date(START_MS), completedAt, trueMeters };
}
