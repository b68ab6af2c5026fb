import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import {
  createCompletedOrder,
  createCustomer,
  createDriver,
  createLateCancellation,
  createRentalBooking,
  createScheduledOrder,
  getTimeAfter,
  reportPosition,
  reviewDriver,
} from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton } from '../support/locators.ts';
import {
  addPhoto,
  captureListStates,
  fillRegistration,
  throttleLicenceUpload,
  waitForUploads,
} from '../support/steps/driver-account.ts';
import { openPastOrder } from '../support/steps/history.ts';
import { openMenuItem } from '../support/steps/home.ts';
import { goBack, pressSheetButton } from '../support/steps/navigation.ts';
import { createTaxiRequest, localizeBooking } from '../support/steps/sample-trips.ts';

test('registration and its statuses', async ({ server, openApp, t }) => {
  test.slow();
  const applicant = await createCustomer(server);
  const page = await openApp(applicant, { device: { cameraPermission: 'denied' } });
  const submitButton = getButton(page, t('driverAccount.registration.submit'));
  await openMenuItem(page, t, 'DriverRegistration');
  await captureScreen(page, 'registration');

  await page.getByRole('button', { name: t('driverAccount.photos.licence.title') }).click();
  await captureScreen(page, 'photo-source');
  await pressSheetButton(page, t('driverAccount.photos.camera'));
  await expect(page.getByText(t('driverAccount.photos.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'camera-denied');
  await setDeviceState(page, { cameraPermission: 'granted' });

  const restoreBandwidth = await throttleLicenceUpload(page);
  await addPhoto(page, t, 'licence');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[3-9]\d$/);
  await captureScreen(page, 'uploading');
  await restoreBandwidth();
  await waitForUploads(page, t, 1);

  const restoreUploads = await failRequests(page, '/photos');
  await addPhoto(page, t, 'licence');
  await expect(page.getByText(t('driverAccount.photos.uploadFailed'))).toBeVisible();
  await expect(page.getByText(t('device.retryingWrite'))).toBeHidden();
  await captureScreen(page, 'upload-failed');
  await restoreUploads();
  await getButton(page, t('common.actions.retry')).click();
  await waitForUploads(page, t, 1);
  await submitButton.click();
  await captureScreen(page, 'field-errors');

  await getButton(page, t('driverAccount.registration.colour')).click();
  await captureScreen(page, 'colour');
  await pressSheetButton(page, t('common.actions.close'));
  await page.getByRole('button', { name: t('driverAccount.registration.category') }).click();
  await captureScreen(page, 'category');
  await pressSheetButton(page, t('common.actions.close'));
  await fillRegistration(page, t);
  await goBack(page, t);
  await captureScreen(page, 'discard');
  await pressSheetButton(page, t('booking.discard.cancel'));
  const releaseRegistration = await holdRequests(page, '/driver/registration');
  await submitButton.click();
  await captureScreen(page, 'submitting');
  releaseRegistration();
  await expect(page.getByText(t('driverAccount.status.pending.title'))).toBeVisible();
  await captureScreen(page, 'pending');

  await reviewDriver(server, applicant.id, {
    status: 'rejected',
    reason: 'Үнэмлэхний зураг бүдэг, дугаар нь уншигдахгүй байна.',
  });
  await expect(page.getByText(t('driverAccount.status.rejected.title'))).toBeVisible();
  await captureScreen(page, 'rejected');
  await getButton(page, t('driverAccount.status.resubmit')).click();
  await waitForUploads(page, t, 3);
  await captureScreen(page, 'resubmission');
  const restoreRegistration = await failRequests(page, '/driver/registration');
  await submitButton.click();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'registration-not-saved');
  await restoreRegistration();
  await submitButton.click();
  await expect(page.getByText(t('driverAccount.status.pending.title'))).toBeVisible();

  await reviewDriver(server, applicant.id, {
    status: 'suspended',
    reason: 'Жолооны үнэмлэхний хугацаа дууссан.',
  });
  await expect(page.getByText(t('driverAccount.status.suspended.title'))).toBeVisible();
  await expect(page.getByText(t('errors.internal_error'))).toBeHidden();
  await captureScreen(page, 'suspended');

  await page.getByRole('button', { name: t('history.support.contactOffice') }).click();
  await expect(page.getByText(t('history.support.accountHint'))).toBeVisible();
  await captureScreen(page, 'contact-office');
});

test('earnings, ledger and trips', async ({ server, openApp, t, language }) => {
  test.slow();
  const request = createTaxiRequest(language);
  const driver = await createDriver(server);
  await server.advanceTime({ days: 2 });
  for (const tripCount of [2, 3, 1, 2]) {
    await server.advanceTime({ hours: 23 });
    for (let tripIndex = 0; tripIndex < tripCount; tripIndex++) {
      server.clock.advanceTime({ minutes: 1 });
      await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
      await createCompletedOrder(server, {
        driver,
        request,
        payment: tripIndex === 0 ? 'bonus' : 'cash',
      });
    }
  }
  server.clock.advanceTime({ minutes: 1 });
  await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
  const { customer } = await createLateCancellation(server, { driver, request });
  await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
  await createCompletedOrder(server, { customer, driver });
  await customer.delete('/profile');
  const page = await openApp(driver, { mode: 'driver' });
  await openMenuItem(page, t, 'Earnings');
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen(page, 'earnings');

  const releaseEarnings = await holdRequests(page, '/driver/earnings');
  await getButton(page, t('driverAccount.earnings.previousWeek')).click();
  await captureScreen(page, 'earnings-loading');
  releaseEarnings();
  await expect(page.getByText(t('driverAccount.earnings.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'earnings-empty');
  const restoreEarnings = await failRequests(page, '/driver/earnings');
  await getButton(page, t('driverAccount.earnings.previousWeek')).click();
  await expect(getButton(page, t('common.actions.retry'))).toBeVisible();
  await captureScreen(page, 'earnings-error');
  await restoreEarnings();
  await setDeviceState(page, { isOnline: false });
  await getButton(page, t('common.actions.retry')).click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen(page, 'earnings-offline');
  await setDeviceState(page, { isOnline: true });

  await page.getByRole('button', { name: t('driverAccount.ledger.owedToDriver') }).click();
  await expect(page.getByText(t('driverAccount.ledger.reasons.fee_collected'))).toBeVisible();
  await captureScreen(page, 'ledger');
  await goBack(page, t);
  await page.getByRole('button', { name: t('driverAccount.earnings.tripsHint') }).click();
  await expect(page.getByRole('heading', { name: t('calendar.today') })).toBeVisible();
  await captureScreen(page, 'trips');
  await openPastOrder(page, t, '7,500₮');
  await captureScreen(page, 'anonymized-trip');
});

test('scheduled jobs and empty lists', async ({ server, openApp, t, language }) => {
  test.slow();
  const request = createTaxiRequest(language);
  const driver = await createDriver(server, { services: ['taxi', 'rental'] });
  const scheduledAt = getTimeAfter(server, { hours: 16, minutes: 18 });
  const rentalBooking = createRentalBooking(server, { scheduledAt, hours: 8, withDriver: true });
  await createScheduledOrder(server, { driver, ...localizeBooking(rentalBooking, language) });
  await createScheduledOrder(server, { driver, request, startsIn: { hours: 18, minutes: 48 } });
  const page = await openApp(driver, { mode: 'driver' });
  await captureListStates(page, t, {
    name: 'trips',
    path: '/orders',
    openList: () => openMenuItem(page, t, 'DriverTrips'),
  });
  await expect(page.getByText(t('driverAccount.trips.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'trips-empty');
  await goBack(page, t);
  await captureListStates(page, t, {
    name: 'ledger',
    path: '/driver/ledger',
    openList: () =>
      page.getByRole('button', { name: t('driverAccount.ledger.owedToDriver') }).click(),
  });
  await expect(page.getByText(t('driverAccount.ledger.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'ledger-empty');
  await getButton(page, t('driverAccount.backToMap')).click();

  await openMenuItem(page, t, 'ScheduledJobs');
  const rentalCard = page.getByRole('button', { name: '10:00' });
  const claimedTab = page.getByRole('radio', { name: t('driverAccount.jobs.claimed.tab') });
  await expect(rentalCard).toBeVisible();
  await captureScreen(page, 'jobs');
  await captureListStates(page, t, {
    name: 'jobs',
    path: '/driver/jobs',
    openList: () => claimedTab.click(),
  });
  await expect(page.getByText(t('driverAccount.jobs.claimed.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'jobs-empty');
  await getButton(page, t('driverAccount.jobs.claimed.emptyAction')).click();
  await rentalCard.click();
  await captureScreen(page, 'job');
  await pressSheetButton(page, t('driverAccount.jobs.claim.action'));
  await expect(rentalCard).toBeHidden();
  await page.getByRole('button', { name: '12:30' }).click();
  await pressSheetButton(page, t('driverAccount.jobs.claim.action'));
  await expect(page.getByText(t('errors.claim_overlaps'))).toBeVisible();
  await expect(page.getByText(t('driverAccount.jobs.claim.done'))).toBeHidden();
  await captureScreen(page, 'job-overlap');
  await pressSheetButton(page, t('common.actions.close'));
  await claimedTab.click();
  await rentalCard.click();
  await captureScreen(page, 'job-claimed');
  await pressSheetButton(page, t('driverAccount.jobs.release.action'));
  await expect(page.getByText(t('driverAccount.jobs.claimed.emptyTitle'))).toBeVisible();
});
