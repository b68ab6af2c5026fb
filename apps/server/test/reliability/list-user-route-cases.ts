import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { createRentalBooking, getTimeAfter, TAXI_REQUEST } from '../index.ts';
import type { Scenario } from './create-scenario.ts';
import { PAGE_QUERY, type RouteCase } from './route-case.ts';

const POINT_QUERY = { lat: '47.9169', lng: '106.9062' };
const ADDRESS = { ...TAXI_REQUEST.dropoff, entranceNote: 'North gate' };

function listPublicCases({ signInCode, shareToken }: Scenario): RouteCase[] {
  const base = { access: 'public', owner: 'anonymous' } as const;
  return [
    { ...base, route: 'GET /health' },
    { ...base, route: 'POST /auth/code', json: { phone: '99112244', language: 'en' } },
    { ...base, route: 'POST /auth/verify', json: signInCode },
    { ...base, route: 'GET /trip/:token', params: { token: shareToken } },
    { ...base, route: 'GET /assets/*path', params: { path: 'wght.css' } },
  ];
}

function listAccountCases({ callers, registration, photo }: Scenario): RouteCase[] {
  const base = { access: 'signedIn', owner: 'customer' } as const;
  const profile = { name: 'Сараа', language: 'en' };
  const settings = {
    email: 'saraa@example.com',
    defaultPayment: 'cash',
    notificationsEnabled: true,
  };
  return [
    { ...base, route: 'GET /profile' },
    { ...base, route: 'POST /profile/complete', json: profile },
    { ...base, route: 'PATCH /profile', json: { ...profile, ...settings } },
    { ...base, route: 'DELETE /profile', owner: 'suspendedDriver' },
    { ...base, route: 'POST /auth/sign-out', owner: 'cancelledDriver' },
    {
      ...base,
      route: 'PUT /users/:id/pushToken',
      access: 'accountOwner',
      params: { id: callers.customer.id },
      json: { token: 'ExponentPushToken[1]' },
    },
    { ...base, route: 'POST /support', json: { topic: 'other', message: 'Please call me' } },
    { ...base, route: 'POST /photos', upload: photo },
    {
      ...base,
      route: 'GET /photos/:id',
      access: 'resourceOwner',
      params: { id: registration.portraitPhotoId },
    },
    { ...base, route: 'GET /wallet' },
    { ...base, route: 'GET /wallet/transactions', query: PAGE_QUERY },
    { ...base, route: 'GET /sync' },
  ];
}

function listBookingCases({ server, estimate, bookableEstimate }: Scenario): RouteCase[] {
  const base = { access: 'signedIn', owner: 'customer' } as const;
  const params = { id: randomUUID() };
  const rental = createRentalBooking(server, { scheduledAt: getTimeAfter(server, { hours: 1 }) });
  return [
    { ...base, route: 'GET /catalog' },
    { ...base, route: 'GET /supply', query: POINT_QUERY },
    { ...base, route: 'GET /places', query: { query: 'zaisan', language: 'en', ...POINT_QUERY } },
    { ...base, route: 'GET /places/reverse', query: POINT_QUERY },
    { ...base, route: 'GET /places/resolve', query: { uri: 'place:1' } },
    { ...base, route: 'GET /places/recent' },
    { ...base, route: 'GET /places/saved' },
    {
      ...base,
      route: 'PUT /places/saved/:id',
      params,
      json: { kind: 'other', name: 'Market', address: ADDRESS },
    },
    { ...base, route: 'DELETE /places/saved/:id', params },
    { ...base, route: 'POST /estimate', json: rental.request },
    {
      ...base,
      route: 'GET /estimate/:id/forecast',
      access: 'resourceOwner',
      params: { id: estimate.id },
    },
    {
      ...base,
      route: 'POST /orders',
      owner: 'otherCustomer',
      json: {
        estimateId: bookableEstimate.id,
        rideClass: 'standard',
        payment: 'cash',
        note: 'Call me',
      },
    },
    { ...base, route: 'GET /orders', query: { status: 'open', service: 'taxi', ...PAGE_QUERY } },
  ];
}

function listOrderCases({
  server,
  orderId,
  completedOrderId,
  destinationEstimate,
}: Scenario): RouteCase[] {
  const active = { access: 'resourceOwner', owner: 'customer', params: { id: orderId } } as const;
  const completed = { ...active, params: { id: completedOrderId } };
  const occurredAt = server.clock.getTime().toISOString();
  return [
    { ...active, route: 'GET /orders/:id' },
    { ...active, route: 'GET /orders/:id/route' },
    {
      ...active,
      route: 'POST /orders/:id/transition',
      owner: 'driver',
      json: { action: 'arrive', reason: '', occurredAt },
    },
    { ...active, route: 'POST /orders/:id/destination/estimate', json: { dropoff: ADDRESS } },
    {
      ...active,
      route: 'PUT /orders/:id/destination',
      json: { estimateId: destinationEstimate.id },
    },
    { ...active, route: 'GET /orders/:id/messages', query: PAGE_QUERY },
    { ...active, route: 'POST /orders/:id/messages', json: { id: randomUUID(), text: 'Hello' } },
    { ...active, route: 'POST /orders/:id/messages/read' },
    { ...active, route: 'POST /orders/:id/share' },
    { ...completed, route: 'POST /orders/:id/rating', json: { stars: 5, comment: 'Careful' } },
    {
      ...completed,
      route: 'POST /orders/:id/support',
      json: { topic: 'fare', message: 'Too high' },
    },
  ];
}

function listDriverCases({ server, pendingRegistration }: Scenario): RouteCase[] {
  const signedIn = { access: 'signedIn', owner: 'driver' } as const;
  const approved = { access: 'approvedDriver', owner: 'driver' } as const;
  const fix = {
    lat: 47.9169,
    lng: 106.9062,
    heading: 90,
    recordedAt: server.clock.getTime().toISOString(),
  };
  return [
    { ...signedIn, route: 'GET /driver', access: 'registeredDriver' },
    {
      ...signedIn,
      route: 'POST /driver/registration',
      owner: 'pendingDriver',
      json: pick(pendingRegistration, [
        'licenceNo',
        'licencePhotoId',
        'portraitPhotoId',
        'vehicle',
      ]),
    },
    { ...signedIn, route: 'GET /driver/offers' },
    { ...signedIn, route: 'GET /driver/earnings', query: { date: '2027-01-08' } },
    { ...signedIn, route: 'GET /driver/ledger', query: PAGE_QUERY },
    { ...approved, route: 'PUT /driver/availability', json: { online: true } },
    { ...approved, route: 'POST /driver/locations', json: { locations: [fix] } },
    {
      ...approved,
      route: 'GET /driver/jobs',
      query: { status: 'available', cursor: '0_0', limit: '10' },
    },
  ];
}

export function listUserRouteCases(scenario: Scenario) {
  return [
    ...listPublicCases(scenario),
    ...listAccountCases(scenario),
    ...listBookingCases(scenario),
    ...listOrderCases(scenario),
    ...listDriverCases(scenario),
  ];
}
