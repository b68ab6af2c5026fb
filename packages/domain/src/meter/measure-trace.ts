import { sortBy } from 'es-toolkit';
import { calculateDistanceMeters } from '../geo/coordinates.ts';
import type { LocationFix } from '../geo/location-fix.ts';

const MIN_DISPLACEMENT_METERS = 30;

/** Returns the meters driven during `period`, or null if the trace is unusable. */
export function measureTrace(
  fixes: readonly LocationFix[],
  period: { startedAt: Date; completedAt: Date },
): number | null {
  const tripFixes = fixes.filter(
    ({ recordedAt }) =>
      new Date(recordedAt) >= period.startedAt && new Date(recordedAt) <= period.completedAt,
  );
  const [firstFix, ...laterFixes] = sortBy(tripFixes, [(fix) => Date.parse(fix.recordedAt)]);
  if (!firstFix || laterFixes.length === 0) {
    return null;
  }
  let acceptedFix = firstFix;
  let totalMeters = 0;
  for (const fix of laterFixes) {
    const displacementMeters = calculateDistanceMeters(acceptedFix, fix);
    if (displacementMeters >= MIN_DISPLACEMENT_METERS) {
      totalMeters += displacementMeters;
      acceptedFix = fix;
    }
  }
  return totalMeters;
}
