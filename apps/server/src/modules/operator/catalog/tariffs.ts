import {
  FREIGHT_SCOPES,
  FREIGHT_VEHICLES,
  getFreightVariant,
  PARCEL_SIZES,
  RENTAL_CATEGORIES,
  RIDE_CLASSES,
  type Service,
  type Tariff,
} from '@mobility/domain';
import { difference, pickBy } from 'es-toolkit';
import { match } from 'ts-pattern';
import { ApiError } from '../../../api-error.ts';
import type { Database } from '../../../database/database.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { listServiceTypeIds } from '../../catalog/catalog-queries.ts';
import { addAuditEntry } from '../audit/audit-log.ts';

export type TariffKey = Pick<Tariff, 'service' | 'variant'>;
export type TariffChanges = Partial<Omit<Tariff, keyof TariffKey>>;

/** Without `service`, the factor applies to every tariff. */
export interface SurgeRequest extends Partial<TariffKey> {
  surgeFactor: number;
}

const METERED_RATES = ['base', 'perKm', 'perMin', 'minimum'] as const;

const SERVICE_RATES: Record<Service, readonly (keyof TariffChanges)[]> = {
  taxi: METERED_RATES,
  delivery: METERED_RATES,
  rental: ['perHour', 'perDay', 'driverPerHour', 'driverPerDay', 'minimum'],
  freight: [...METERED_RATES, 'loaderFee', 'depositPercent'],
  service: ['base', 'minimum'],
};

async function listVariants(db: Database, service: Service): Promise<readonly string[]> {
  return match(service)
    .with('taxi', () => RIDE_CLASSES)
    .with('delivery', () => PARCEL_SIZES)
    .with('rental', () => RENTAL_CATEGORIES)
    .with('freight', () =>
      FREIGHT_SCOPES.flatMap((scope) =>
        FREIGHT_VEHICLES.map((vehicle) => getFreightVariant(scope, vehicle)),
      ),
    )
    .with('service', () => listServiceTypeIds(db))
    .exhaustive();
}

function assertRatesApply(service: Service, changes: TariffChanges): void {
  const rates = SERVICE_RATES[service];
  const [field] = difference(Object.keys(changes), [...rates, 'surgeFactor']);
  if (field) {
    const message = `${field} does not apply to service=${service}, whose rates are ${rates.join(', ')}`;
    throw new ApiError('validation_failed', message, { field });
  }
}

function assertRatesComplete(service: Service, changes: TariffChanges): void {
  const missingRates = difference<string>(SERVICE_RATES[service], Object.keys(changes));
  if (missingRates.length > 0) {
    const message = `A new tariff of service=${service} also requires ${missingRates.join(', ')}`;
    throw new ApiError('validation_failed', message, { field: missingRates[0] });
  }
}

/** Changes the given rates and keeps the others. Existing estimates and orders keep their tariff. */
export async function setTariff(
  unit: UnitOfWork,
  key: TariffKey,
  changes: TariffChanges,
): Promise<Tariff> {
  const { service, variant } = key;
  const variants = await listVariants(unit.db, service);
  if (!variants.includes(variant)) {
    const message = `service=${service} has no variant=${variant}; expected one of ${variants.join(', ')}`;
    throw new ApiError('not_found', message);
  }
  assertRatesApply(service, changes);
  const previousTariff = await unit.db
    .selectFrom('tariffs')
    .selectAll()
    .where((eb) => eb.and(key))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!previousTariff) {
    assertRatesComplete(service, changes);
  }

  await addAuditEntry(unit, 'setTariff', `${service}/${variant}`, {
    ...changes,
    previous: previousTariff && pickBy(previousTariff, (_value, rate) => rate in changes),
  });
  return unit.db
    .insertInto('tariffs')
    .values({ ...key, ...changes })
    .onConflict((conflict) => conflict.columns(['service', 'variant']).doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function setSurge(unit: UnitOfWork, request: SurgeRequest): Promise<Tariff[]> {
  const { surgeFactor, ...filter } = request;
  const tariffs = await unit.db
    .updateTable('tariffs')
    .set({ surgeFactor })
    .where((eb) => eb.and(filter))
    .returningAll()
    .execute();
  if (tariffs.length === 0) {
    const message = `No tariff has service=${filter.service ?? 'any'} and variant=${filter.variant ?? 'any'}`;
    throw new ApiError('not_found', message);
  }
  await addAuditEntry(unit, 'setSurge', null, request);
  return tariffs;
}
