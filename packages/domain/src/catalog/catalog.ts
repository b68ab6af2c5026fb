import type { Coordinates } from '../geo/coordinates.ts';
import type { LocalizedText } from '../users/user.ts';
import type { FreightScope, FreightVehicle, Service } from './services.ts';

/** Amounts are whole MNT. A rate that does not apply to the service is 0. */
export interface Tariff {
  service: Service;
  /** Ride class, parcel size, rental category, `getFreightVariant()` result or service type id. */
  variant: string;
  base: number;
  perKm: number;
  perMin: number;
  minimum: number;
  surgeFactor: number;
  perHour: number;
  perDay: number;
  driverPerHour: number;
  driverPerDay: number;
  loaderFee: number;
  depositPercent: number;
}

export interface ServiceType {
  id: string;
  name: LocalizedText;
}

/** An intercity freight destination. */
export interface City extends Coordinates {
  id: string;
  name: LocalizedText;
  province: LocalizedText;
  roadDistanceKm: number;
}

/** `GET /catalog`: what the operator currently offers. */
export interface Catalog {
  tariffs: Tariff[];
  serviceTypes: ServiceType[];
  cities: City[];
}

export function getFreightVariant(scope: FreightScope, vehicle: FreightVehicle): string {
  return `${scope}.${vehicle}`;
}

export function findTariff(
  tariffs: readonly Tariff[],
  service: Service,
  variant: string,
): Tariff | undefined {
  return tariffs.find((tariff) => tariff.service === service && tariff.variant === variant);
}
