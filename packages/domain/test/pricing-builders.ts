import type { Estimate, EstimateOption, Route, Tariff } from '../src/index.ts';

/** The starter tariff of the standard taxi class. */
export function buildTariff(overrides: Partial<Tariff> = {}): Tariff {
  return {
    service: 'taxi',
    variant: 'standard',
    base: 1500,
    perKm: 1500,
    perMin: 150,
    minimum: 4000,
    surgeFactor: 1,
    perHour: 0,
    perDay: 0,
    driverPerHour: 0,
    driverPerDay: 0,
    loaderFee: 0,
    depositPercent: 0,
    ...overrides,
  };
}

/** From the State Department Store to Narantuul Market: 4.4 km in 21 minutes. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    distanceMeters: 4400,
    durationSeconds: 1260,
    segments: [
      {
        congestion: 'high',
        points: [
          { lat: 47.9169, lng: 106.9062 },
          { lat: 47.9186, lng: 106.9298 },
        ],
      },
      {
        congestion: 'low',
        points: [
          { lat: 47.9186, lng: 106.9298 },
          { lat: 47.921, lng: 106.9478 },
          { lat: 47.9095, lng: 106.9478 },
        ],
      },
    ],
    ...overrides,
  };
}

export function buildEstimateOption(overrides: Partial<EstimateOption> = {}): EstimateOption {
  return {
    rideClass: 'standard',
    estimateMin: 10_100,
    estimateMax: 12_400,
    surgeFactor: 1,
    deposit: 0,
    ...overrides,
  };
}

/** The six ride classes at their starter tariffs for `buildRoute()`. */
export function buildEstimate(overrides: Partial<Estimate> = {}): Estimate {
  return {
    id: '00000000-0000-4000-8000-000000000021',
    expiresAt: '2027-01-11T04:05:00.000Z',
    distanceKm: 4.4,
    durationMin: 21,
    isApproximate: false,
    route: buildRoute(),
    congestion: 'medium',
    options: [
      buildEstimateOption({ rideClass: 'basic', estimateMin: 8100, estimateMax: 9900 }),
      buildEstimateOption({ rideClass: 'standard', estimateMin: 10_100, estimateMax: 12_400 }),
      buildEstimateOption({ rideClass: 'eco', estimateMin: 9100, estimateMax: 11_100 }),
      buildEstimateOption({ rideClass: 'premium', estimateMin: 17_800, estimateMax: 21_700 }),
      buildEstimateOption({ rideClass: 'xl', estimateMin: 14_800, estimateMax: 18_100 }),
      buildEstimateOption({ rideClass: 'driverHire', estimateMin: 25_800, estimateMax: 31_600 }),
    ],
    ...overrides,
  };
}
