import { buildEstimate, buildEstimateOption } from '@mobility/domain/test';
import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createErrorResponse } from '../../../../test/fake-api.ts';
import { pressButton } from '../../../../test/press-button.ts';
import { advanceTime } from '../../../../test/render-app.tsx';
import { pasteText, pressOption, renderBooking } from '../test/render-booking.ts';

const TOAST_DURATION_MS = 4000;

describe('DeliveryBookingScreen', () => {
  async function sendParcel(recipientPhone: string) {
    await pasteText('Recipient’s name', 'Болд');
    await pasteText('Recipient’s phone', recipientPhone);
    await pressButton('Send parcel');
  }

  it.each([
    ['9911-2233', '99112233'],
    ['+976 9911 2233', '99112233'],
    ['97612345', '97612345'],
  ])('sends the typed phone %s as %s', async (typedPhone, recipientPhone) => {
    const { api } = await renderBooking('DeliveryBooking');

    await sendParcel(typedPhone);

    expect(api.listRequests('POST /orders')).toMatchObject([
      { body: { details: { recipientPhone } } },
    ]);
  });

  it('rejects an incomplete phone without booking', async () => {
    const { api } = await renderBooking('DeliveryBooking');

    await sendParcel('9911');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an 8-digit mobile number.');
    expect(api.listRequests('POST /orders')).toEqual([]);
  });

  it('displays a server error at its field', async () => {
    const rejection = createErrorResponse('validation_failed', { field: 'details.recipientPhone' });
    await renderBooking('DeliveryBooking', { responses: { 'POST /orders': rejection } });

    await sendParcel('99112233');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter an 8-digit mobile number.');
  });

  it('removes the error of a rejected time when the time changes', async () => {
    const rejection = createErrorResponse('schedule_too_soon', { field: 'scheduledAt' });
    const { api } = await renderBooking('DeliveryBooking', {
      draft: { scheduledAt: '2027-01-11T04:30:00.000Z' },
      responses: { 'POST /orders': rejection },
    });
    await sendParcel('99112233');
    api.responses['POST /estimate'] = buildEstimate({ id: 'immediate-estimate' });

    await pressButton(/^Pickup time/);
    await pressButton('Now');
    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('disables booking until the price of a changed parcel size has arrived', async () => {
    const { api } = await renderBooking('DeliveryBooking');
    await screen.findByRole('button', { name: 'Send parcel', disabled: false });
    api.responses['POST /estimate'] = () => new Promise(noop);

    await pressOption(/^Large/);

    expect(screen.getByRole('button', { name: 'Send parcel' })).toBeDisabled();
  });
});

describe('RentalBookingScreen', () => {
  async function chooseHour(field: RegExp, hour: string) {
    await pressButton(field);
    await pressOption(`Hour ${hour}`);
    await pressOption('Minute 00');
    await pressButton('Confirm');
  }

  it('sets the end from a duration chip', async () => {
    await renderBooking('RentalBooking');

    await pressOption('4 hours');

    expect(screen.getByRole('button', { name: 'End, Today, 16:00' })).toBeOnTheScreen();
  });

  it('keeps the duration when the start changes', async () => {
    await renderBooking('RentalBooking');
    await pressOption('4 hours');

    await chooseHour(/^Start/, '15');

    expect(screen.getByRole('button', { name: 'End, Today, 19:00' })).toBeOnTheScreen();
  });

  it('keeps a picked end time when the start changes', async () => {
    await renderBooking('RentalBooking');
    await chooseHour(/^End/, '09');

    await chooseHour(/^Start/, '15');

    expect(screen.getByRole('button', { name: 'End, Tomorrow, 09:00' })).toBeOnTheScreen();
  });
});

describe('FreightBookingScreen', () => {
  it.each([
    ['800', /^Small van/],
    ['1,200', /^1\.5 t truck/],
    ['1 501 kg', /^5 t truck/],
  ])('proposes the smallest vehicle for the weight %s', async (weight, vehicle) => {
    await renderBooking('FreightBooking');

    await pasteText('Weight', weight);

    expect(screen.getByRole('radio', { name: vehicle })).toBeChecked();
  });

  it('keeps a chosen vehicle that is larger than needed', async () => {
    await renderBooking('FreightBooking');
    await pressOption(/^5 t truck/);

    await pasteText('Weight', '300');

    expect(screen.getByRole('radio', { name: /^5 t truck/ })).toBeChecked();
  });

  it('displays the number of loads above 5,000 kg', async () => {
    await renderBooking('FreightBooking');

    await pasteText('Weight', '12,000');

    expect(screen.getByText('3 loads of the 5 t truck')).toBeOnTheScreen();
  });

  it.each(['0', '20001', '1.200'])('rejects the weight %s', async (weight) => {
    await renderBooking('FreightBooking');

    await pasteText('Weight', weight);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 20,000 kg.',
    );
  });

  it('reports a missing cargo description in the footer', async () => {
    await renderBooking('FreightBooking');
    await pasteText('Weight', '500');
    await screen.findByRole('button', { name: 'Request truck', disabled: false });

    await pressButton('Request truck');

    expect(screen.getByText('Describe the cargo to continue')).toBeOnTheScreen();
  });

  it('displays the deposit', async () => {
    const options = [buildEstimateOption({ rideClass: null, deposit: 93_600 })];
    await renderBooking('FreightBooking', {
      responses: { 'POST /estimate': buildEstimate({ options }) },
    });

    await pasteText('Weight', '500');

    expect(await screen.findByText(/^Includes a 93,600₮ cash deposit/)).toBeOnTheScreen();
  });

  it.each(['Мөрөн', 'murun', 'huvsgul'])('finds a town by the query %s', async (query) => {
    await renderBooking('FreightBooking');
    await pressOption('Intercity');

    await pasteText('Town or province', query);

    expect(screen.getByRole('radio', { name: / km$/ })).toHaveTextContent(/^Mörön/);
  });
});

describe('ServiceBookingScreen', () => {
  it('omits a service type without a tariff', async () => {
    await renderBooking('ServiceBooking');

    expect(await screen.findByRole('radio')).toHaveTextContent(/^Towing/);
  });

  it('displays the service area error at the location', async () => {
    const rejection = createErrorResponse('outside_service_area', { field: 'pickup' });
    await renderBooking('ServiceBooking', { responses: { 'POST /estimate': rejection } });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This pickup is outside the service area.',
    );
  });
});

describe('leaving a form with typed text', () => {
  async function leaveFormWithNote(note: string) {
    await renderBooking('Home');
    await pressButton('Services');
    await pasteText('Note for the driver', note);
    await pressButton('Back');
  }

  it('keeps the text when the user declines to discard it', async () => {
    await leaveFormWithNote('White Prius');

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('White Prius')).toBeOnTheScreen();
  });

  it('closes the form when the user discards the text', async () => {
    await leaveFormWithNote('White Prius');

    await pressButton('Discard');

    expect(screen.queryByDisplayValue('White Prius')).toBeNull();
  });
});
