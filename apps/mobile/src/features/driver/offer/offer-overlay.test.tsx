import type { Offer } from '@mobility/domain';
import { buildDriver, buildOffer, buildRoute } from '@mobility/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, type FakeApi } from '../../../../test/fake-api.ts';
import { fakeMap } from '../../../../test/fakes/fake-map.tsx';
import { advanceTime } from '../../../../test/render-app.tsx';
import { setDeviceState } from '../../../../test/set-device-state.ts';
import type { MapPolylineProps } from '../../../adapters/map/map-adapter.ts';
import {
  listSentActions,
  ORDER_ROUTE,
  pressGuardedButton,
  renderDriverApp,
  TRANSITION_ROUTE,
} from '../test/render-driver-app.ts';

const SECOND_OFFER = { orderId: 'order-2', estimateMin: 5000, estimateMax: 6000 };

async function sendOffer(api: FakeApi, overrides?: Partial<Offer>) {
  await act(() => api.sendEvent({ type: 'offer', offer: buildOffer(overrides) }));
}

async function renderOffer(options?: Parameters<typeof renderDriverApp>[0]) {
  const app = await renderDriverApp(options);
  await sendOffer(app.api);
  return app;
}

async function acceptUnavailableOffer() {
  await renderOffer({
    responses: { [TRANSITION_ROUTE]: createErrorResponse('offer_unavailable') },
  });
  await pressGuardedButton('Accept');
}

describe('availability', () => {
  it('goes online with the switch', async () => {
    const { api } = await renderDriverApp({ driver: { online: false } });
    api.responses['PUT /driver/availability'] = buildDriver({ online: true });
    api.responses['GET /driver'] = buildDriver({ online: true });

    await fireEvent.press(screen.getByRole('switch', { name: 'Online' }));
    await advanceTime(1000);

    expect(screen.getByText('Waiting for offers')).toBeOnTheScreen();
  });

  it('stays offline when the server rejects the change', async () => {
    await renderDriverApp({
      driver: { online: false },
      responses: { 'PUT /driver/availability': createErrorResponse('driver_not_approved') },
    });

    await fireEvent.press(screen.getByRole('switch', { name: 'Online' }));
    await advanceTime(1000);

    expect(screen.getByRole('switch', { name: 'Online' })).not.toBeChecked();
  });

  it('says that the change could not be saved after the last retry', async () => {
    await renderDriverApp({
      responses: { 'PUT /driver/availability': createErrorResponse('internal_error') },
    });

    await fireEvent.press(screen.getByRole('switch', { name: 'Online' }));
    await advanceTime(2000);

    expect(screen.getByText(/^Could not save\. Something went wrong/)).toBeOnTheScreen();
  });

  it('cannot go online without the location permission', async () => {
    await renderDriverApp({ driver: { online: false }, device: { locationPermission: 'denied' } });

    expect(screen.getByRole('switch', { name: 'Online' })).toBeDisabled();
  });
});

describe('OfferOverlay', () => {
  it('plays the alert while an offer is pending', async () => {
    const { device } = await renderOffer();

    expect(device.state.isOfferAlertPlaying).toBe(true);
  });

  it('counts down in server time', async () => {
    await renderOffer({ serverTime: '2027-01-11T04:00:04.000Z' });

    expect(screen.getByRole('timer')).toHaveTextContent('11');
  });

  it('closes when the offer expires', async () => {
    await renderOffer();

    await advanceTime(16_000);

    expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
  });

  it('stops the alert when the offer expires', async () => {
    const { device } = await renderOffer();

    await advanceTime(16_000);

    expect(device.state.isOfferAlertPlaying).toBe(false);
  });

  it.each(['driver', 'customer'] as const)(
    'opens the accepted order from %s mode',
    async (mode) => {
      await renderOffer({ mode });

      await pressGuardedButton('Accept');

      expect(await screen.findByRole('button', { name: 'I’ve arrived' })).toBeOnTheScreen();
    },
  );

  it('does not apply Arrived for a double tap on Accept', async () => {
    const { api } = await renderOffer();

    await fireEvent.press(screen.getByRole('button', { name: 'Accept' }));
    await pressGuardedButton('I’ve arrived');

    expect(listSentActions(api)).toEqual(['accept']);
  });

  it('does not queue an acceptance without a connection', async () => {
    const { api, device } = await renderOffer();
    await setDeviceState(device, { isOnline: false });

    await pressGuardedButton('No connection');
    await setDeviceState(device, { isOnline: true });
    await advanceTime(10_000);

    expect(listSentActions(api)).toEqual([]);
  });

  it('closes an offer that the server no longer holds', async () => {
    await acceptUnavailableOffer();

    expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
  });

  it('says that the server no longer holds the offer', async () => {
    await acceptUnavailableOffer();

    expect(await screen.findByText('This offer is no longer available.')).toBeOnTheScreen();
  });

  it('says that another driver took the offer', async () => {
    const { api } = await renderOffer();

    await act(() =>
      api.sendEvent({ type: 'offerWithdrawn', orderId: buildOffer().orderId, reason: 'taken' }),
    );

    expect(screen.getByText('Offer taken')).toBeOnTheScreen();
  });

  it('keeps the displayed offer when a second one arrives', async () => {
    const { api } = await renderOffer();

    await sendOffer(api, SECOND_OFFER);

    expect(screen.getByRole('radio', { name: '10,100–12,400₮' })).toBeChecked();
  });

  it('displays the next offer after a decline', async () => {
    const { api } = await renderOffer();
    await sendOffer(api, SECOND_OFFER);

    await pressGuardedButton('Decline');

    expect(screen.getByText('5,000–6,000₮')).toBeOnTheScreen();
  });

  it('reports a decline to the server', async () => {
    const { api } = await renderOffer();

    await pressGuardedButton('Decline');

    expect(listSentActions(api)).toEqual(['decline']);
  });
});

describe('dotted lines on the offer map', () => {
  const position = { lat: 47.9, lng: 106.89 };
  const pickup = { lat: 47.91, lng: 106.9, label: 'Pickup' };
  const dropoff = { lat: 47.91, lng: 106.95, label: 'Drop-off' };

  /** Returns the points of each dotted line that the offer's map has drawn. */
  async function renderDottedLines(responses: FakeApi['responses'] = {}) {
    const Polyline = jest.fn<null, [MapPolylineProps]>(() => null);
    const adapters = { map: { ...fakeMap, Polyline } };
    const { api } = await renderDriverApp({ adapters, device: { position }, responses });
    await sendOffer(api, { pickup, dropoff });
    await advanceTime(1000);
    return Polyline.mock.calls.filter(([line]) => line.isDotted).map(([line]) => line.points);
  }

  it('join the driver to the pickup', async () => {
    expect(await renderDottedLines()).toContainEqual([expect.objectContaining(position), pickup]);
  });

  it('join the stops without a route', async () => {
    expect(await renderDottedLines()).toContainEqual([pickup, dropoff]);
  });

  it('join the ends of the route to the stops', async () => {
    const routeStart = { lat: 47.911, lng: 106.9 };
    const routeEnd = { lat: 47.911, lng: 106.95 };
    const tripRoute = buildRoute({
      segments: [{ congestion: 'low', points: [routeStart, routeEnd] }],
    });

    const lines = await renderDottedLines({
      [`${ORDER_ROUTE}/route`]: { tripRoute, legRoute: null },
    });

    expect(lines).toContainEqual([pickup, routeStart]);
    expect(lines).toContainEqual([routeEnd, dropoff]);
  });
});
