import { CITY_CENTER } from '@mobility/domain';
import { CAR_WASH, createSquareRing, KHARKHORIN, PLACES_CSV } from '../factories/operator.ts';
import type { Scenario } from './create-scenario.ts';
import { PAGE_QUERY, type RouteCase } from './route-case.ts';

const ZONE_GEOJSON = JSON.stringify({
  type: 'Polygon',
  coordinates: [createSquareRing(CITY_CENTER)],
});

export function listStaffRouteCases({ callers, orderId, supportRequest }: Scenario): RouteCase[] {
  const base = { access: 'staff', owner: 'operator' } as const;
  const driver = { ...base, params: { id: callers.driver.id } };
  const order = { ...base, params: { id: orderId } };
  const serviceType = { ...base, params: { id: 'car-wash' } };
  const city = { ...base, params: { id: 'kharkhorin' } };
  const { phone } = callers.driver;
  const reason = 'Checked by phone';
  return [
    { ...base, route: 'GET /metrics', owner: 'monitor' },
    { ...base, route: 'GET /operator/invariants' },
    {
      ...base,
      route: 'GET /operator/audit-entries',
      query: { action: 'voidOrder', ...PAGE_QUERY },
    },
    { ...base, route: 'POST /operator/bonuses', json: { phone, amount: 1000, reason } },
    {
      ...base,
      route: 'GET /operator/drivers',
      query: { status: 'approved', phone, ...PAGE_QUERY },
    },
    { ...driver, route: 'GET /operator/drivers/:id' },
    {
      ...base,
      route: 'GET /operator/drivers/:id/photos/:kind',
      params: { ...driver.params, kind: 'licence' },
    },
    { ...driver, route: 'GET /operator/drivers/:id/ledger', query: PAGE_QUERY },
    {
      ...driver,
      route: 'PUT /operator/drivers/:id/review',
      json: { status: 'suspended', services: ['taxi'], serviceTypeIds: ['jump-start'], reason },
    },
    { ...driver, route: 'POST /operator/drivers/:id/settlements', json: { amount: 100, reason } },
    { ...base, route: 'GET /operator/orders', query: { state: 'accepted', phone, ...PAGE_QUERY } },
    { ...order, route: 'GET /operator/orders/:id' },
    { ...order, route: 'POST /operator/orders/:id/complete', json: { finalFare: 5000, reason } },
    { ...order, route: 'POST /operator/orders/:id/void', json: { reason } },
    { ...base, route: 'GET /operator/support-requests', query: { status: 'open', ...PAGE_QUERY } },
    { ...base, route: 'POST /operator/support-requests/:id/close', params: supportRequest },
    { ...base, route: 'GET /operator/catalog' },
    {
      ...base,
      route: 'PATCH /operator/tariffs/:service/:variant',
      params: { service: 'taxi', variant: 'standard' },
      json: { perKm: 1600 },
    },
    { ...base, route: 'PUT /operator/surge', json: { surgeFactor: 1.5, service: 'taxi' } },
    { ...serviceType, route: 'PUT /operator/service-types/:id', json: CAR_WASH },
    { ...serviceType, route: 'DELETE /operator/service-types/:id' },
    { ...city, route: 'PUT /operator/cities/:id', json: KHARKHORIN },
    { ...city, route: 'DELETE /operator/cities/:id' },
    { ...base, route: 'GET /operator/zones' },
    { ...base, route: 'PUT /operator/zones', upload: ZONE_GEOJSON },
    { ...base, route: 'PUT /operator/places', upload: PLACES_CSV },
    { ...base, route: 'POST /operator/starter-data' },
  ];
}
