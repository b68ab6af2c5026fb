import { offsetCoordinates, type Supply } from '@mobility/domain';
import {
  buildAcceptedOrder,
  buildScheduledOrder,
  NARANTUUL_MARKET,
  STATE_DEPARTMENT_STORE,
} from '@mobility/domain/test';
import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createPage, type RecordedRequest } from '../../../test/fake-api.ts';
import { pressButton } from '../../../test/press-button.ts';
import { advanceTime, renderApp } from '../../../test/render-app.tsx';
import { setDeviceState } from '../../../test/set-device-state.ts';
import { draftChanged } from '../../state/booking-draft-slice.ts';
import {
  chooseSukhbaatarSquare,
  HOME_PLACE,
  SUKHBAATAR_SQUARE,
} from '../places/test/place-fixtures.ts';

const DARKHAN = { lat: 49.487, lng: 105.923 };

function getSupply({ query }: RecordedRequest): Supply {
  return {
    isInServiceArea: Number(query.lat) !== DARKHAN.lat,
    vehicles: [],
    pickupMinutesByService: { taxi: 3 },
    pickupMinutesByClass: {},
  };
}

const responses = {
  'GET /supply': getSupply,
  'GET /wallet': { bonusBalance: 2650, outstandingFeeAmount: 0 },
  'GET /places': createPage([SUKHBAATAR_SQUARE]),
  'GET /places/reverse': STATE_DEPARTMENT_STORE,
  'GET /places/saved': createPage([HOME_PLACE]),
  'GET /places/recent': createPage([NARANTUUL_MARKET]),
};

describe('HomeScreen', () => {
  it('renders from the local snapshot before any response', async () => {
    const { storage, secureStorage, network } = (await renderApp({ responses })).adapters;
    await screen.findByText('Narantuul Market');
    await advanceTime(1000);
    await screen.unmount();
    const unresponsiveNetwork = { ...network, fetch: () => new Promise<Response>(noop) };

    await renderApp({
      user: null,
      adapters: { storage, secureStorage, network: unresponsiveNetwork },
    });

    expect(screen.getByText('2,650₮')).toBeOnTheScreen();
    expect(screen.getByText('Khan-Uul, building 24')).toBeOnTheScreen();
    expect(screen.getByText('Narantuul Market')).toBeOnTheScreen();
  });

  it('starts a booking without the choices of an abandoned one', async () => {
    const { store } = await renderApp({ responses });
    const abandonedDraft = {
      pickup: HOME_PLACE.address,
      dropoff: NARANTUUL_MARKET,
      scheduledAt: '2027-01-12T01:00:00.000Z',
    };
    await act(() => store.dispatch(draftChanged(abandonedDraft)));

    await pressButton('Delivery');

    expect(store.getState().bookingDraft).toEqual({
      pickup: null,
      dropoff: null,
      scheduledAt: null,
    });
  });

  it('carries the time of a later ride into the place search', async () => {
    await renderApp({ responses });

    await pressButton('Now. Schedule for later');
    await pressButton('Confirm');

    expect(await screen.findByText('Taxi · Today, 12:40')).toBeOnTheScreen();
  });

  it('omits a saved place at the current location', async () => {
    await renderApp({ responses, device: { position: HOME_PLACE.address } });

    await screen.findByText('Narantuul Market');

    expect(screen.queryByText('Khan-Uul, building 24')).not.toBeOnTheScreen();
  });

  it('enables Taxi after a customer outside the service area chooses a pickup inside', async () => {
    await renderApp({ responses, device: { position: DARKHAN } });

    await pressButton('Choose a pickup');
    await chooseSukhbaatarSquare();

    expect(await screen.findByRole('button', { name: 'Taxi', disabled: false })).toBeOnTheScreen();
  });

  it('explains a denied location permission', async () => {
    await renderApp({ responses, device: { locationPermission: 'denied' } });

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });

  it('asks for the pickup of a repeat ride when the location is unknown', async () => {
    await renderApp({ responses, device: { locationPermission: 'denied' } });

    await pressButton(/^Home/);

    expect(screen.getByRole('searchbox', { name: 'Pickup' })).toBeOnTheScreen();
  });

  it.each([
    [10, 1],
    [50, 2],
  ])('after a move of %i m has sent %i geocoding requests', async (eastMeters, expectedCount) => {
    const { api, device } = await renderApp({ responses });

    await setDeviceState(device, {
      position: offsetCoordinates(STATE_DEPARTMENT_STORE, { eastMeters }),
    });
    await screen.findByText('3 min');

    expect(api.listRequests('GET /places/reverse')).toHaveLength(expectedCount);
  });

  it('stops polling the supply while another screen is in front', async () => {
    const { api } = await renderApp({ responses });
    await pressButton('Bonus balance 2,650₮');

    await advanceTime(30_000);

    expect(api.listRequests('GET /supply')).toHaveLength(1);
  });

  it('disables booking while offline', async () => {
    await renderApp({ responses, device: { isOnline: false } });

    expect(screen.getByRole('button', { name: 'Taxi' })).toBeDisabled();
  });

  it('hides the traffic toggle when the map fails', async () => {
    await renderApp({ responses, device: { isMapFailing: true } });

    await screen.findByText('The map is unavailable');

    expect(screen.queryByRole('switch', { name: 'Traffic' })).not.toBeOnTheScreen();
  });

  it('restores the map from Reload map', async () => {
    const { device } = await renderApp({ responses, device: { isMapFailing: true } });
    await screen.findByText('The map is unavailable');
    await setDeviceState(device, { isMapFailing: false });

    await pressButton('Reload map');

    expect(screen.getByRole('switch', { name: 'Traffic' })).toBeOnTheScreen();
  });

  it('displays a card with the plate for an accepted order', async () => {
    const { api } = await renderApp({ responses });

    await act(() => api.sendEvent({ type: 'order', order: buildAcceptedOrder() }));

    expect(await screen.findByText('1234 УБА · Toyota Prius')).toBeOnTheScreen();
  });

  it('displays a card with the start time for an upcoming order', async () => {
    await renderApp({ responses, orders: [buildScheduledOrder()] });

    expect(await screen.findByText('Sat 16 Jan, 10:00')).toBeOnTheScreen();
  });
});

describe('MenuButton', () => {
  it('offers the driver registration to a customer', async () => {
    await renderApp({ responses });

    await pressButton('Menu');

    expect(screen.getByRole('button', { name: 'Become a driver' })).toBeOnTheScreen();
  });

  it('switches a registered driver to driver mode', async () => {
    const { store } = await renderApp({ responses, user: { role: 'driver' } });

    await pressButton('Menu');
    await pressButton('Switch to driver mode');

    expect(store.getState().session.mode).toBe('driver');
  });
});
