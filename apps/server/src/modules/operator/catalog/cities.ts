import type { City } from '@mobility/domain';
import { omit } from 'es-toolkit';
import { ApiError } from '../../../api-error.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { assertInMongolia } from '../assert-in-mongolia.ts';
import { addAuditEntry } from '../audit/audit-log.ts';

export async function setCity(unit: UnitOfWork, city: City): Promise<City> {
  assertInMongolia(city, `cityId=${city.id}`);
  await unit.db
    .insertInto('cities')
    .values(city)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(city))
    .execute();
  await addAuditEntry(unit, 'setCity', city.id, omit(city, ['id']));
  return city;
}

export async function deleteCity(unit: UnitOfWork, id: string): Promise<void> {
  const city = await unit.db
    .deleteFrom('cities')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `cityId=${id} is not in the catalog`));
  await addAuditEntry(unit, 'deleteCity', id, omit(city, ['id']));
}
