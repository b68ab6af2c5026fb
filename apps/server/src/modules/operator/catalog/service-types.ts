import type { ServiceType } from '@mobility/domain';
import { ApiError } from '../../../api-error.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { addAuditEntry } from '../audit/audit-log.ts';

export interface PricedServiceType extends ServiceType {
  price: number;
}

/** Creates or replaces a service type together with its fixed-price tariff. */
export async function setServiceType(
  unit: UnitOfWork,
  serviceType: PricedServiceType,
): Promise<PricedServiceType> {
  const { id, name, price } = serviceType;
  const rates = { base: price, minimum: price };
  await unit.db
    .insertInto('serviceTypes')
    .values({ id, name })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name }))
    .execute();
  await unit.db
    .insertInto('tariffs')
    .values({ service: 'service', variant: id, ...rates })
    .onConflict((conflict) => conflict.columns(['service', 'variant']).doUpdateSet(rates))
    .execute();
  await addAuditEntry(unit, 'setServiceType', id, { name, price });
  return serviceType;
}

/** Drivers keep their approval for the type, so that its open orders are still dispatched. */
export async function deleteServiceType(unit: UnitOfWork, id: string): Promise<void> {
  const { name } = await unit.db
    .deleteFrom('serviceTypes')
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `serviceTypeId=${id} is not in the catalog`),
    );
  await unit.db
    .deleteFrom('tariffs')
    .where('service', '=', 'service')
    .where('variant', '=', id)
    .execute();
  await addAuditEntry(unit, 'deleteServiceType', id, { name });
}
