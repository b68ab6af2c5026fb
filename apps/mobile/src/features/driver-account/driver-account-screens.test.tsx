import type { ScheduledJob } from '@mobility/domain';
import { buildDriver, buildOffer } from '@mobility/domain/test';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { delay, noop } from 'es-toolkit';
import { createErrorResponse, createPage, type Responses } from '../../../test/fake-api.ts';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { advanceTime, renderApp } from '../../../test/render-app.tsx';
import type { RouteParams } from '../../navigation/routes.ts';

const REJECTED_DRIVER = buildDriver({ status: 'rejected', reason: 'The photo is blurred' });
const NEW_PHOTO_ID = '00000000-0000-4000-8000-000000000099';
const JOB: ScheduledJob = {
  ...buildOffer(),
  scheduledAt: '2027-01-12T02:00:00.000Z',
  isClaimed: false,
};
const TRANSITION_ROUTE = `POST /orders/${JOB.orderId}/transition`;

function renderDriverScreen(name: keyof RouteParams, responses: Responses) {
  return renderApp({
    route: { name },
    mode: 'driver',
    user: { id: buildDriver().userId, role: 'driver' },
    responses: { 'GET /driver': buildDriver(), ...responses },
  });
}

async function openResubmission(responses: Responses = {}) {
  const app = await renderDriverScreen('DriverHome', {
    'GET /driver': REJECTED_DRIVER,
    'POST /driver/registration': buildDriver({ status: 'pending' }),
    ...responses,
  });
  await pressButton('Resubmit');
  return app;
}

async function takeLicencePhoto() {
  await pressButton(/Licence photo/);
  await pressButton('Take a photo');
}

describe('DriverRegistrationScreen', () => {
  it('resubmits the values of the rejected registration', async () => {
    const { api } = await openResubmission();

    await pressButton('Submit for verification');

    await waitFor(() =>
      expect(api.listRequests('POST /driver/registration')).toMatchObject([
        { body: { licenceNo: '1234567', vehicle: REJECTED_DRIVER.vehicle } },
      ]),
    );
  });

  it('displays the progress of an upload', async () => {
    await openResubmission({ 'POST /photos': () => new Promise(noop) });

    await takeLicencePhoto();

    expect(await screen.findByText('Uploading… 50%')).toBeOnTheScreen();
  });

  it('completes an upload that takes 30 seconds', async () => {
    await openResubmission({
      'POST /photos': () => delay(30_000).then(() => ({ id: NEW_PHOTO_ID })),
    });
    await takeLicencePhoto();

    await advanceTime(31_000);

    expect(screen.getAllByText(/^Uploaded/)).toHaveLength(3);
  });

  it('submits a photo whose upload succeeded on a retry', async () => {
    const { api } = await openResubmission({ 'POST /photos': createErrorResponse('rate_limited') });
    await takeLicencePhoto();
    await screen.findByText('Could not upload the photo');
    api.responses['POST /photos'] = { id: NEW_PHOTO_ID };

    await pressButton('Retry');
    await waitFor(() => expect(screen.getAllByText(/^Uploaded/)).toHaveLength(3));
    await pressButton('Submit for verification');

    await waitFor(() =>
      expect(api.listRequests('POST /driver/registration')).toMatchObject([
        { body: { licencePhotoId: NEW_PHOTO_ID } },
      ]),
    );
  });

  it('asks again for a photo that the server no longer has', async () => {
    await openResubmission({
      'POST /driver/registration': createErrorResponse('validation_failed', {
        field: 'vehicle.photoId',
      }),
    });

    await pressButton('Submit for verification');

    expect(await screen.findByText('Add this photo.')).toBeOnTheScreen();
  });

  it('displays a plate typed in Latin letters in Cyrillic', async () => {
    await openResubmission();

    await userEvent.paste(screen.getByLabelText('Plate number'), '5678 una');

    expect(screen.getByText('5678 УНА')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await openResubmission();
    await userEvent.paste(screen.getByLabelText('Make and model'), 'Toyota Aqua');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard this application?' })).toBeOnTheScreen();
  });
});

describe('RegistrationStatus', () => {
  it('displays the balance of a suspended driver', async () => {
    await renderDriverScreen('DriverHome', {
      'GET /driver': buildDriver({ status: 'suspended' }),
      'GET /driver/earnings': { days: [], owedAmount: 7500 },
    });

    expect(await screen.findByRole('button', { name: /^Owed to you/ })).toHaveTextContent(/7,500₮/);
  });

  it('sends the message of a suspended driver to the office', async () => {
    const { api } = await renderDriverScreen('DriverHome', {
      'GET /driver': buildDriver({ status: 'suspended' }),
      'POST /support': { id: 'request-1' },
    });
    await pressButton('Contact our office');
    await userEvent.paste(screen.getByLabelText('Your message'), 'I renewed my licence');

    await pressButton('Send');

    await waitFor(() =>
      expect(api.listRequests('POST /support')).toMatchObject([
        { body: { topic: 'other', message: 'I renewed my licence' } },
      ]),
    );
  });
});

describe('EarningsScreen', () => {
  const days = [
    { date: '2027-01-11', amount: 30_000, tripCount: 3 },
    { date: '2027-01-12', amount: 12_500, tripCount: 1 },
  ];

  it('displays the total of the week', async () => {
    await renderDriverScreen('Earnings', { 'GET /driver/earnings': { days, owedAmount: 0 } });

    expect(await screen.findByText('42,500₮')).toBeOnTheScreen();
  });

  it('requests the previous week by its Monday', async () => {
    const { api } = await renderDriverScreen('Earnings', {
      'GET /driver/earnings': { days, owedAmount: 0 },
    });

    await pressButton('Previous week');

    await waitFor(() =>
      expect(api.listRequests('GET /driver/earnings').at(-1)?.query).toEqual({
        date: '2027-01-04',
      }),
    );
  });

  it('words a negative balance as a debt of the driver', async () => {
    await renderDriverScreen('Earnings', { 'GET /driver/earnings': { days, owedAmount: -1200 } });

    expect(await screen.findByRole('button', { name: /^You owe/ })).toHaveTextContent(/[^−]1,200₮/);
  });
});

describe('DriverLedgerScreen', () => {
  it('names the service of an order without a destination', async () => {
    const entry = {
      id: 'entry',
      reason: 'bonus_fare',
      amount: 10_000,
      orderId: JOB.orderId,
      order: { service: 'rental', rideClass: null, state: 'completed', dropoffLabel: null },
      createdAt: '2027-01-11T02:00:00.000Z',
    };
    await renderDriverScreen('DriverLedger', { 'GET /driver/ledger': createPage([entry]) });
    await layOutList();

    expect(await screen.findByText('10:00 · Rental')).toBeOnTheScreen();
  });
});

describe('ScheduledJobsScreen', () => {
  async function openJob(job: ScheduledJob, transitionResponse: object | null) {
    const app = await renderDriverScreen('ScheduledJobs', {
      'GET /driver/jobs': createPage([job]),
      [TRANSITION_ROUTE]: transitionResponse,
    });
    await layOutList();
    await pressButton(/10:00/);
    return app;
  }

  it('displays the error of an overlapping claim', async () => {
    await openJob(JOB, createErrorResponse('claim_overlaps'));

    await pressButton('Claim job');

    expect(await screen.findByText('You already have a job at that time.')).toBeOnTheScreen();
  });

  it('removes a released job from the list', async () => {
    const { api } = await openJob({ ...JOB, isClaimed: true }, null);
    api.responses['GET /driver/jobs'] = createPage([]);

    await pressButton('Release job');

    await waitFor(() => expect(screen.queryByText('10:00')).toBeNull());
  });
});
