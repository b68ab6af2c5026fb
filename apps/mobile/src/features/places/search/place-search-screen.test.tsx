import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { omit } from 'es-toolkit';
import {
  createErrorResponse,
  createPage,
  type FakeApi,
  type Responses,
} from '../../../../test/fake-api.ts';
import type { DeviceState } from '../../../../test/fakes/fake-device.ts';
import { pressButton } from '../../../../test/press-button.ts';
import { renderApp } from '../../../../test/render-app.tsx';
import {
  chooseSukhbaatarSquare,
  enterQuery,
  HOME_PLACE,
  SUKHBAATAR_SQUARE,
} from '../test/place-fixtures.ts';

const SUGGESTION = { ...omit(SUKHBAATAR_SQUARE, ['lat', 'lng']), uri: 'provider://square' };
const SAVE_ROUTE = `PUT /places/saved/${HOME_PLACE.id}`;
const DELETE_ROUTE = `DELETE /places/saved/${HOME_PLACE.id}`;

function renderHome(responses: Responses = {}, device: Partial<DeviceState> = {}) {
  return renderApp({
    device,
    responses: {
      'GET /places': createPage([SUKHBAATAR_SQUARE]),
      'GET /places/reverse': STATE_DEPARTMENT_STORE,
      'GET /places/saved': createPage([HOME_PLACE]),
      'GET /places/recent': createPage([NARANTUUL_MARKET]),
      ...responses,
    },
  });
}

async function renderTaxiSearch(responses?: Responses, device?: Partial<DeviceState>) {
  const app = await renderHome(responses, device);
  await pressButton('Taxi');
  return app;
}

async function renderSavedPlaces(responses?: Responses) {
  const app = await renderHome(responses);
  await pressButton('Menu');
  await pressButton('Saved places');
  return app;
}

async function expectEstimateRequest(api: FakeApi, expectedBody: object) {
  await waitFor(() =>
    expect(api.listRequests('POST /estimate').at(-1)?.body).toMatchObject(expectedBody),
  );
}

describe('PlaceSearchScreen', () => {
  it('sends one request for a query that is typed without a pause', async () => {
    const { api } = await renderTaxiSearch();

    await userEvent.type(screen.getByRole('searchbox'), 'suh');

    await screen.findByText('Sükhbaatar Square');
    expect(api.listRequests('GET /places')).toMatchObject([{ query: { query: 'suh' } }]);
  });

  it('opens the booking from the current location to the chosen place', async () => {
    const { api } = await renderTaxiSearch();

    await chooseSukhbaatarSquare();

    await expectEstimateRequest(api, {
      pickup: STATE_DEPARTMENT_STORE,
      dropoff: { label: 'Sükhbaatar Square' },
    });
  });

  it('uses the current location without a label when geocoding fails', async () => {
    const { api } = await renderTaxiSearch({
      'GET /places/reverse': createErrorResponse('rate_limited'),
    });

    await chooseSukhbaatarSquare();

    await expectEstimateRequest(api, { pickup: { lat: 47.9169, lng: 106.9062, label: '' } });
  });

  it('asks for the pickup after the drop-off when the location is unknown', async () => {
    await renderTaxiSearch({}, { locationPermission: 'denied' });

    await chooseSukhbaatarSquare();

    expect(screen.getByRole('searchbox', { name: 'Pickup' })).toHaveDisplayValue('');
  });

  it('resolves the coordinates of a provider suggestion', async () => {
    const { api } = await renderTaxiSearch({
      'GET /places': createPage([SUGGESTION]),
      'GET /places/resolve': { lat: 47.92, lng: 106.93, label: '' },
    });

    await chooseSukhbaatarSquare();

    await expectEstimateRequest(api, {
      dropoff: { lat: 47.92, lng: 106.93, label: 'Sükhbaatar Square' },
    });
  });

  it('reports a suggestion that the provider cannot resolve', async () => {
    await renderTaxiSearch({
      'GET /places': createPage([SUGGESTION]),
      'GET /places/resolve': createErrorResponse('provider_unavailable'),
    });

    await chooseSukhbaatarSquare();

    expect(await screen.findByText(/^This is not working right now/)).toBeOnTheScreen();
  });

  it('rejects a drop-off at the pickup', async () => {
    await renderTaxiSearch({}, { position: SUKHBAATAR_SQUARE });

    await chooseSukhbaatarSquare();

    expect(
      screen.getByText('The pickup and the drop-off are too close together.'),
    ).toBeOnTheScreen();
  });

  it('omits the distance of a result at the pickup', async () => {
    await renderTaxiSearch({
      'GET /places': createPage([{ ...SUKHBAATAR_SQUARE, distanceMeters: 20 }]),
    });

    await enterQuery('suh');

    expect(await screen.findByRole('button', { name: /^Sükhbaatar/ })).not.toHaveTextContent(/km/);
  });

  it('displays the empty state without results', async () => {
    await renderTaxiSearch({ 'GET /places': createPage([]) });

    await enterQuery('qqq');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });
});

describe('MapPinScreen', () => {
  it('leaves neither picker screen under the booking', async () => {
    await renderTaxiSearch({}, { locationPermission: 'denied' });
    await pressButton(/^Narantuul Market/);
    await pressButton('Set on map');
    await screen.findByText('The driver goes exactly to the pin');

    await pressButton('Confirm this point');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  });
});

describe('EditSavedPlaceScreen', () => {
  it('keeps the typed entrance note when the address changes', async () => {
    const { api } = await renderSavedPlaces({ [SAVE_ROUTE]: HOME_PLACE });
    await pressButton(/^Home/);
    await userEvent.paste(screen.getByLabelText('Entrance note (optional)'), 'North gate');

    await pressButton(/^Address/);
    await chooseSukhbaatarSquare();
    await pressButton('Save');

    await screen.findByText('Place saved');
    expect(api.listRequests(SAVE_ROUTE)).toMatchObject([
      { body: { address: { label: 'Sükhbaatar Square', entranceNote: 'North gate' } } },
    ]);
  });

  it('requires a name for a place other than home and work', async () => {
    await renderSavedPlaces();
    await pressButton('Add a place');
    await chooseSukhbaatarSquare();

    await pressButton('Save');

    expect(await screen.findByText('Give this place a name.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed note', async () => {
    await renderSavedPlaces();
    await pressButton(/^Home/);
    await userEvent.paste(screen.getByLabelText('Entrance note (optional)'), 'North gate');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes a place after a confirmation', async () => {
    const { api } = await renderSavedPlaces({ [DELETE_ROUTE]: null });
    await pressButton(/^Home/);

    await pressButton('Delete place');
    await pressButton('Delete');

    await screen.findByText('Place deleted');
    expect(api.listRequests(DELETE_ROUTE)).toHaveLength(1);
  });
});
