import { MINUTE_MS } from '@mobility/domain';
import {
  buildAcceptedOrder,
  buildArrivedOrder,
  buildCompletedOrder,
  buildInProgressOrder,
  NARANTUUL_MARKET,
} from '@mobility/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { advanceTime } from '../../../../test/render-app.tsx';
import {
  listSentActions,
  pressGuardedButton,
  renderDriverApp,
  TRANSITION_ROUTE,
} from '../test/render-driver-app.ts';

const ARRIVAL_TIME = '2027-01-11T04:05:00.000Z';

async function cancelForVehicleProblem() {
  await pressGuardedButton('Order options');
  await pressGuardedButton('Cancel order');
  await fireEvent.press(screen.getByRole('radio', { name: 'A problem with my vehicle' }));
  await pressGuardedButton('Cancel order');
}

describe('DriverOrderScreen', () => {
  it('keeps the screen awake during an order', async () => {
    const { device } = await renderDriverApp({ orders: [buildAcceptedOrder()] });

    expect(device.state.isScreenKeptAwake).toBe(true);
  });

  it('stays on Home during a self-drive rental', async () => {
    const details = {
      category: 'car',
      startAt: ARRIVAL_TIME,
      endAt: '2027-01-21T04:05:00.000Z',
      withDriver: false,
    } as const;

    await renderDriverApp({
      orders: [buildInProgressOrder({ service: 'rental', details, dropoff: null })],
    });

    expect(screen.getByRole('button', { name: 'Return to your order' })).toBeOnTheScreen();
  });

  it('applies one step for a double tap', async () => {
    const { api } = await renderDriverApp({ orders: [buildAcceptedOrder()] });

    await fireEvent.press(screen.getByRole('button', { name: 'I’ve arrived' }));
    await pressGuardedButton('Start trip');

    expect(listSentActions(api)).toEqual(['arrive']);
  });

  it('asks for a confirmation far from the pickup', async () => {
    const { api } = await renderDriverApp({
      orders: [buildAcceptedOrder()],
      device: { position: NARANTUUL_MARKET },
    });

    await pressGuardedButton('I’ve arrived');

    expect(screen.getByText('You’re not at the pickup yet')).toBeOnTheScreen();
    expect(listSentActions(api)).toEqual([]);
  });

  it('displays the destination of a taxi while the driver waits', async () => {
    await renderDriverApp({ orders: [buildArrivedOrder()], serverTime: ARRIVAL_TIME });

    expect(screen.getByText('Narantuul Market')).toBeOnTheScreen();
  });

  it('asks for the deposit before the cargo is loaded', async () => {
    const details = {
      scope: 'intercity',
      vehicleSize: 'van',
      weightKg: 500,
      withLoaders: false,
    } as const;
    await renderDriverApp({
      orders: [buildArrivedOrder({ service: 'freight', details, deposit: 84_000 })],
    });

    await pressGuardedButton('Cargo loaded');

    expect(screen.getByText('Did you receive 84,000₮?')).toBeOnTheScreen();
  });

  it('enables Start 15 minutes before the scheduled time', async () => {
    await renderDriverApp({
      orders: [buildArrivedOrder({ scheduledAt: '2027-01-11T04:21:00.000Z' })],
      serverTime: ARRIVAL_TIME,
    });
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeEnabled();
  });

  it('offers a no-show report 5 minutes after the arrival', async () => {
    await renderDriverApp({
      orders: [buildArrivedOrder()],
      serverTime: '2027-01-11T04:09:50.000Z',
    });
    expect(screen.queryByText('Customer didn’t come')).not.toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Customer didn’t come' })).toBeOnTheScreen();
  });

  it('cancels with the chosen reason', async () => {
    const { api } = await renderDriverApp({ orders: [buildAcceptedOrder()] });
    await cancelForVehicleProblem();

    expect(api.listRequests(TRANSITION_ROUTE)).toMatchObject([
      { body: { action: 'cancel', reason: 'vehicleProblem' } },
    ]);
  });

  it('returns to Home after a cancellation', async () => {
    await renderDriverApp({ orders: [buildAcceptedOrder()] });
    await cancelForVehicleProblem();

    expect(await screen.findByText('Waiting for offers')).toBeOnTheScreen();
  });

  it('does not restore a cancelled order from an earlier sync response', async () => {
    const order = buildAcceptedOrder();
    const syncState = { orders: [order], offers: [], driverPositions: [] };
    await renderDriverApp({
      orders: [order],
      responses: { 'GET /sync': () => delay(5000).then(() => syncState) },
    });

    await cancelForVehicleProblem();
    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'I’ve arrived' })).not.toBeOnTheScreen();
  });

  it('remembers the chosen navigation app', async () => {
    const { device } = await renderDriverApp({ orders: [buildInProgressOrder()] });
    await pressGuardedButton('Navigate');
    await fireEvent.press(screen.getByRole('radio', { name: 'Yandex Navigator' }));

    await pressGuardedButton('Navigate');

    expect(device.state.openedUrls[1]).toBe(
      'yandexnavi://build_route_on_map?lat_to=47.9095&lon_to=106.9478',
    );
  });

  it('announces a changed destination', async () => {
    const { api } = await renderDriverApp({ orders: [buildInProgressOrder()] });
    const order = buildInProgressOrder({
      version: 5,
      dropoff: { lat: 47.8841, lng: 106.9155, label: 'Zaisan' },
    });

    await act(() => api.sendEvent({ type: 'order', order }));

    expect(screen.getByText('The customer changed the destination')).toBeOnTheScreen();
  });

  it('opens the next order only after the fare to collect is dismissed', async () => {
    const nextOrder = buildAcceptedOrder({ id: 'order-2', createdAt: '2027-01-11T04:27:05.000Z' });
    await renderDriverApp({ orders: [buildCompletedOrder(), nextOrder] });
    expect(screen.getByLabelText('Collect in cash, 11,300₮')).toBeOnTheScreen();

    await pressGuardedButton('Done');

    expect(screen.getByRole('button', { name: 'I’ve arrived' })).toBeOnTheScreen();
  });
});
