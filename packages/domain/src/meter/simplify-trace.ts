import { clamp, mean } from 'es-toolkit';
import { calculateTurn, type Turn } from './calculate-turn.ts';
import type { TracePoint } from './trace-point.ts';

/** The tolerance is this multiple of the trace's mean turn offset, within the bounds below. */
const TOLERANCE_FACTOR = 16;
const MIN_TOLERANCE_METERS = 20;
export const MAX_TOLERANCE_METERS = 50;

/**
 * The first and last legs can be short, because a trip starts and ends anywhere along a street.
 * The adjoining leg must have the length of a street, which the drift of a parked car does not.
 */
const END_LEG_TOLERANCE_METERS = 25;
const MIN_STREET_METERS = 100;

/** A sharper turn is either a U-turn or noise. */
const REVERSAL_DEGREES = 120;

/** No vehicle drives this far, turns round and returns within `MAX_SPIKE_MS`. */
const MIN_SPIKE_METERS = 75;
const MAX_SPIKE_MS = 20_000;

/** Noise is negligible between consecutive points that are this far apart. */
const SPARSE_STEP_METERS = 100;

/** A pass removes about a third of the noise vertices. The bound keeps the running time linear. */
const MAX_PASS_COUNT = 50;

export interface Vertex extends TracePoint {
  /** In the points that were simplified. */
  index: number;
}

/** A clean trace has a lower tolerance, which keeps short manoeuvres such as courtyard turns. */
export function calculateToleranceMeters(points: readonly TracePoint[]): number {
  const offsetsMeters = points.map(
    (point, index) =>
      calculateTurn(points[index - 1] ?? point, point, points[index + 1] ?? point).offsetMeters,
  );
  return clamp(mean(offsetsMeters) * TOLERANCE_FACTOR, MIN_TOLERANCE_METERS, MAX_TOLERANCE_METERS);
}

function isSpike({ angleDegrees, offsetMeters, durationMs }: Turn): boolean {
  return (
    angleDegrees > REVERSAL_DEGREES &&
    offsetMeters >= MIN_SPIKE_METERS &&
    durationMs <= MAX_SPIKE_MS
  );
}

/** A reversal has twice the tolerance, because reflected signals cause more of them than drivers. */
function getTurnToleranceMeters(turn: Turn, hasEndLeg: boolean, toleranceMeters: number): number {
  if (turn.angleDegrees > REVERSAL_DEGREES) {
    return 2 * toleranceMeters;
  }
  return hasEndLeg && turn.longerLegMeters >= MIN_STREET_METERS
    ? Math.min(toleranceMeters, END_LEG_TOLERANCE_METERS)
    : toleranceMeters;
}

/** Returns for each vertex 0 (a spike), its turn offset (other noise) or Infinity (end or corner). */
function listNoiseOffsets(vertices: readonly Vertex[], toleranceMeters: number): number[] {
  return vertices.map((vertex, index) => {
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    if (!previous || !next) {
      return Infinity;
    }
    const turn = calculateTurn(previous, vertex, next);
    if (isSpike(turn)) {
      return 0;
    }
    const isSparse =
      next.index - previous.index === 2 && turn.shorterLegMeters >= SPARSE_STEP_METERS;
    const hasEndLeg = index === 1 || index === vertices.length - 2;
    const isCorner = turn.offsetMeters >= getTurnToleranceMeters(turn, hasEndLeg, toleranceMeters);
    return isSparse || isCorner ? Infinity : turn.offsetMeters;
  });
}

/** Removes each noise vertex whose offset is a local minimum, but never two neighbours. */
function removeSmallestTurns(vertices: readonly Vertex[], toleranceMeters: number): Vertex[] {
  const offsets = listNoiseOffsets(vertices, toleranceMeters);
  const removedIndexes = new Set<number>();
  for (const [index, offset] of offsets.entries()) {
    const isLocalMinimum = offset <= Math.min(offsets[index - 1] ?? 0, offsets[index + 1] ?? 0);
    if (offset < Infinity && isLocalMinimum && !removedIndexes.has(index - 1)) {
      removedIndexes.add(index);
    }
  }
  return vertices.filter((_, index) => !removedIndexes.has(index));
}

/**
 * Reduces `points` to the two ends and the corners between them, so that noise along a street or
 * during a stop adds no distance. As in the Visvalingam–Whyatt algorithm, the least significant
 * vertices go first, and each removal lengthens the legs by which its neighbours are judged.
 */
export function simplifyTrace(points: readonly TracePoint[], toleranceMeters: number): Vertex[] {
  let vertices = points.map((point, index) => ({ ...point, index }));
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const remainingVertices = removeSmallestTurns(vertices, toleranceMeters);
    if (remainingVertices.length === vertices.length) {
      break;
    }
    vertices = remainingVertices;
  }
  return vertices;
}
