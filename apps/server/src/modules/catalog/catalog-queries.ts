import type { Catalog, City, Service, ServiceType, Tariff } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';

export async function getCatalog(db: Database): Promise<Catalog> {
  return {
    tariffs: await db
      .selectFrom('tariffs')
      .selectAll()
      .orderBy('service')
      .orderBy('minimum')
      .execute(),
    serviceTypes: await db
      .selectFrom('serviceTypes')
      .select(['id', 'name'])
      .orderBy('sequence')
      .execute(),
    cities: await db.selectFrom('cities').selectAll().orderBy('roadDistanceKm').execute(),
  };
}

export function listServiceTariffs(db: Database, service: Service): Promise<Tariff[]> {
  return db.selectFrom('tariffs').selectAll().where('service', '=', service).execute();
}

export async function listServiceTypeIds(db: Database): Promise<string[]> {
  const serviceTypes = await db.selectFrom('serviceTypes').select('id').execute();
  return serviceTypes.map(({ id }) => id);
}

export async function getCity(db: Database, cityId: string): Promise<City> {
  const city = await db
    .selectFrom('cities')
    .selectAll()
    .where('id', '=', cityId)
    .executeTakeFirst();
  if (!city) {
    throw new ApiError('service_unavailable', `cityId=${cityId} is not in the catalog`, {
      field: 'details.cityId',
    });
  }
  return city;
}

export async function getServiceType(db: Database, serviceTypeId: string): Promise<ServiceType> {
  const serviceType = await db
    .selectFrom('serviceTypes')
    .select(['id', 'name'])
    .where('id', '=', serviceTypeId)
    .executeTakeFirst();
  if (!serviceType) {
    throw new ApiError(
      'service_unavailable',
      `serviceTypeId=${serviceTypeId} is not in the catalog`,
      { field: 'details.serviceTypeId' },
    );
  }
  return serviceType;
}
