import type { City, ServiceType, Service, Tariff } from '@mobility/domain';
import type { Generated, GeneratedAlways } from 'kysely';

type TariffRate = Exclude<keyof Tariff, 'service' | 'variant'>;

export type DayType = 'weekday' | 'weekend';

export interface CatalogTables {
  tariffs: { service: Service; variant: string } & Record<TariffRate, Generated<number>>;
  serviceTypes: ServiceType & { sequence: GeneratedAlways<number> };
  cities: City;
  zones: { id: Generated<string>; name: string };
  zonePolygons: { zoneId: string; boundary: string; holes: string[] };
  typicalSpeeds: { dayType: DayType; hour: number; speedKmh: number; tripCount: number };
}
