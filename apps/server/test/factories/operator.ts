import type { Coordinates, Earnings, Page } from '@mobility/domain';
import { sql } from 'kysely';
import type { AuditEntry, AuditFilter } from '../../src/modules/operator/audit/audit-log.ts';
import { checkInvariants } from '../../src/modules/operator/invariants/check-invariants.ts';
import type { VoidResult } from '../../src/modules/operator/orders/void-order.ts';
import type { TestServer } from '../start-server.ts';
import type { UserClient } from '../user-client.ts';
import { createCompletedOrder } from './orders.ts';

/** A service type and a city that the starter data lacks. */
export const CAR_WASH = { name: { mn: 'Машин угаалга', en: 'Car wash' }, price: 40_000 };
export const KHARKHORIN = {
  name: { mn: 'Хархорин', en: 'Kharkhorin' },
  province: { mn: 'Өвөрхангай', en: 'Övörkhangai' },
  lat: 47.2,
  lng: 102.8,
  roadDistanceKm: 360,
};

export const PLACES_CSV = [
  'id,category,name_mn,name_en,lat,lng,district',
  'zaisan,landmark,Зайсан толгой,Zaisan Hill,47.884,106.915,Хан-Уул',
  'gandan,worship,Гандан хийд,,47.923,106.895,',
].join('\n');

/** Returns a closed GeoJSON ring. */
export function createSquareRing({ lat, lng }: Coordinates, halfSideDegrees = 0.01) {
  const [west, east] = [lng - halfSideDegrees, lng + halfSideDegrees];
  const [south, north] = [lat - halfSideDegrees, lat + halfSideDegrees];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function voidOrder(server: TestServer, orderId: string) {
  return server.operator.post<VoidResult>(`/operator/orders/${orderId}/void`);
}

export function grantBonus(server: TestServer, phone: string, amount: number) {
  return server.operator.post('/operator/bonuses', { phone, amount });
}

export async function listAuditEntries(server: TestServer, filter: AuditFilter = {}) {
  return (await server.operator.get<Page<AuditEntry>>('/operator/audit-entries', { ...filter }))
    .items;
}

export function listInvariantViolations(server: TestServer) {
  return checkInvariants(server.context.db, server.clock.getTime());
}

export async function getOwedAmount(driver: UserClient) {
  return (await driver.get<Earnings>('/driver/earnings')).owedAmount;
}

export async function clearCatalog(server: TestServer) {
  await sql`TRUNCATE tariffs, service_types, cities, zones, places CASCADE`.execute(
    server.context.db,
  );
}

export async function createSupportRequest(server: TestServer, message = 'I left my gloves') {
  const { customer, order } = await createCompletedOrder(server);
  const { id } = await customer.post<{ id: string }>(`/orders/${order.id}/support`, {
    topic: 'lostItem',
    message,
  });
  return { id, customer, order };
}
