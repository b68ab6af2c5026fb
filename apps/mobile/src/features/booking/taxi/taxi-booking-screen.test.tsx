import type { ForecastSlot } from '@mobility/domain';
import { buildEstimate, buildEstimateOption, buildOrder } from '@mobility/domain/test';
import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../test/fake-api.ts';
import { pressButton } from '../../../../test/press-button.ts';
import { advanceTime } from '../../../../test/render-app.tsx';
import { setDeviceState } from '../../../../test/set-device-state.ts';
import { selectBookingDraft } from '../../../state/booking-draft-slice.ts';
import { pasteText, pressOption, renderBooking } from '../test/render-booking.ts';

const REFRESHED_ESTIMATE = buildEstimate({
  id: '00000000-0000-4000-8000-000000000022',
  expiresAt: '2027-01-11T04:10:00.000Z',
  options: [buildEstimateOption({ estimateMin: 15_000, estimateMax: 18_400 })],
});

const DRIVER_HIRE_ORDER = buildOrder({
  rideClass: 'driverHire',
  details: { plate: '1234 УНА', transmission: 'manual' },
});

describe('TaxiBookingScreen', () => {
  it('books the chosen class', async () => {
    const { api } = await renderBooking('TaxiBooking');

    await pressOption(/^Premium/);
    await pressButton('Book Premium');

    expect(api.listRequests('POST /orders')).toMatchObject([{ body: { rideClass: 'premium' } }]);
  });

  it('books with the default payment method of the profile', async () => {
    const { api } = await renderBooking('TaxiBooking', { user: { defaultPayment: 'bonus' } });

    await pressButton('Book Standard');

    expect(api.listRequests('POST /orders')).toMatchObject([{ body: { payment: 'bonus' } }]);
  });

  it('books with the chosen payment method', async () => {
    const { api } = await renderBooking('TaxiBooking', { user: { defaultPayment: 'bonus' } });

    await pressButton(/^Payment/);
    await pressOption(/^Cash/);
    await pressButton('Book Standard');

    expect(api.listRequests('POST /orders')).toMatchObject([{ body: { payment: 'cash' } }]);
  });

  it('keeps the note when its sheet is dismissed', async () => {
    const { api } = await renderBooking('TaxiBooking');

    await pressButton('Note');
    await userEvent.paste(screen.getByPlaceholderText(/^Entrance/), 'Entrance 2');
    await pressButton('Close');
    await pressButton('Book Standard');

    expect(api.listRequests('POST /orders')).toMatchObject([{ body: { note: 'Entrance 2' } }]);
  });

  it('opens the place search from Change route', async () => {
    await renderBooking('TaxiBooking');

    await pressButton(/^Change route/);

    expect(await screen.findByRole('searchbox', { name: 'Drop-off' })).toBeOnTheScreen();
  });

  it('opens the place search from the pickup while the map is unavailable', async () => {
    const { device } = await renderBooking('TaxiBooking');
    await setDeviceState(device, { isMapFailing: true });

    await pressButton('Pickup, State Department Store');

    expect(await screen.findByRole('searchbox', { name: 'Pickup' })).toBeOnTheScreen();
  });

  it('plays a haptic after booking', async () => {
    const { device } = await renderBooking('TaxiBooking');

    await pressButton('Book Standard');
    await screen.findByText('Finding your driver');

    expect(device.state.haptics).toEqual(['success']);
  });

  it('clears the draft after booking', async () => {
    const { store } = await renderBooking('TaxiBooking');

    await pressButton('Book Standard');
    await screen.findByText('Finding your driver');

    expect(selectBookingDraft(store.getState())).toEqual({
      pickup: null,
      dropoff: null,
      scheduledAt: null,
    });
  });

  it('preselects the proposed class instead of that of the previous order', async () => {
    await renderBooking('TaxiBooking', {
      params: { previousOrder: buildOrder({ rideClass: 'premium' }), rideClass: 'eco' },
    });

    expect(await screen.findByRole('radio', { name: /^Eco/ })).toBeChecked();
  });

  it('displays the pickup time of each class that has a driver', async () => {
    const supply = {
      isInServiceArea: true,
      vehicles: [],
      pickupMinutesByService: {},
      pickupMinutesByClass: { basic: 4 },
    };
    await renderBooking('TaxiBooking', { responses: { 'GET /supply': supply } });

    expect(await screen.findByLabelText('Basic, 8,100–9,900₮, 4 min, 4 seats')).toBeOnTheScreen();
    expect(screen.getByLabelText('XL, 14,800–18,100₮, No cars nearby, 6 seats')).toBeOnTheScreen();
  });

  it.each([
    [
      'Approximate price: live traffic is unavailable',
      { 'POST /estimate': buildEstimate({ isApproximate: true }) },
    ],
    [
      'High demand: prices are ×1.5',
      { 'POST /estimate': buildEstimate({ options: [buildEstimateOption({ surgeFactor: 1.5 })] }) },
    ],
    [
      'Plus 1,200₮ in cash for an earlier cancellation',
      { 'GET /wallet': { bonusBalance: 0, outstandingFeeAmount: 1200 } },
    ],
  ])('displays the notice "%s"', async (notice, responses) => {
    await renderBooking('TaxiBooking', { responses });

    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  it.each([
    ['outside_service_area', 'Choose a pickup'],
    ['points_too_close', 'Choose a destination'],
    ['schedule_too_soon', 'Choose a time'],
  ] as const)('replaces Book after the error %s with "%s"', async (code, action) => {
    await renderBooking('TaxiBooking', {
      responses: { 'POST /estimate': createErrorResponse(code) },
    });

    expect(await screen.findByRole('button', { name: action })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Book Standard' })).toBeNull();
  });

  it('displays a Latin plate in Cyrillic for confirmation', async () => {
    await renderBooking('TaxiBooking', { params: { rideClass: 'driverHire' } });

    await pressButton('Add your car');
    await pasteText('Plate number', '1234una');

    expect(screen.getByText('1234 УНА')).toBeOnTheScreen();
  });

  it('books the car of the previous order on Book again', async () => {
    const { api } = await renderBooking('TaxiBooking', {
      params: { previousOrder: DRIVER_HIRE_ORDER },
    });

    await pressButton('Confirm your car');
    await pressButton('Book a driver');

    expect(api.listRequests('POST /orders')).toMatchObject([
      { body: { details: { plate: '1234 УНА', transmission: 'manual' } } },
    ]);
  });

  it('fills in the car of the latest driver hire after a restart', async () => {
    const params = { rideClass: 'driverHire' } as const;
    const responses = { 'POST /orders': DRIVER_HIRE_ORDER };
    const { adapters } = await renderBooking('TaxiBooking', { params, responses });
    await pressButton('Add your car');
    await pasteText('Plate number', '1234una');
    await pressOption('Manual');
    await pressButton('Book a driver');
    await advanceTime(100);
    await screen.unmount();

    const { storage, secureStorage } = adapters;
    await renderBooking('TaxiBooking', { params, adapters: { storage, secureStorage } });
    await pressButton('Confirm your car');

    expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('1234 УНА');
    expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
  });

  it('disables Book while the device is offline', async () => {
    const { device } = await renderBooking('TaxiBooking');
    await screen.findByText('10,100–12,400₮');

    await setDeviceState(device, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Book Standard' })).toBeDisabled();
  });

  it('displays the new price when the estimate expires', async () => {
    const { api } = await renderBooking('TaxiBooking', { serverTime: '2027-01-11T04:04:55.000Z' });
    await screen.findByText('10,100–12,400₮');
    api.responses['POST /estimate'] = REFRESHED_ESTIMATE;

    await advanceTime(6000);

    expect(await screen.findByText('15,000–18,400₮')).toBeOnTheScreen();
  });

  it('displays the new price without booking it when the server rejects the estimate', async () => {
    const { api } = await renderBooking('TaxiBooking', {
      responses: {
        'POST /orders': createErrorResponse('estimate_expired', { field: 'estimateId' }),
      },
    });
    await screen.findByText('10,100–12,400₮');
    api.responses['POST /estimate'] = REFRESHED_ESTIMATE;

    await pressButton('Book Standard');

    expect(await screen.findByText('15,000–18,400₮')).toBeOnTheScreen();
    expect(api.listRequests('POST /orders')).toHaveLength(1);
  });
});

describe('TrafficAheadScreen', () => {
  function buildSlot(
    departureAt: string,
    durationMin: number,
    isSchedulable: boolean,
  ): ForecastSlot {
    return {
      departureAt,
      durationMin,
      isSchedulable,
      congestion: 'medium',
      options: [buildEstimateOption()],
    };
  }

  function renderForecast(recommendedDepartureAt: string | null) {
    const slots = [
      buildSlot('2027-01-11T04:00:00.000Z', 22, false),
      buildSlot('2027-01-11T04:30:00.000Z', 27, false),
      buildSlot('2027-01-11T05:00:00.000Z', 14, true),
    ];
    return renderBooking('TrafficAhead', {
      params: { rideClass: 'standard' },
      responses: {
        [`GET /estimate/${buildEstimate().id}/forecast`]: { slots, recommendedDepartureAt },
      },
    });
  }

  it('states the time that the recommended departure saves', async () => {
    await renderForecast('2027-01-11T05:00:00.000Z');

    expect(await screen.findByText('Leave at 13:00, save 8 min')).toBeOnTheScreen();
  });

  it('advises leaving now without a recommendation', async () => {
    await renderForecast(null);

    expect(await screen.findByText('Now is a good time to go')).toBeOnTheScreen();
  });

  it('disables scheduling for a departure that is too soon', async () => {
    await renderForecast(null);

    await pressOption(/^12:30/);

    expect(screen.getByRole('button', { name: 'Too soon to schedule' })).toBeDisabled();
  });
});
