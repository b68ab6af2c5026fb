import type { Service } from '@mobility/domain';
import { createCustomer } from '@mobility/server/test';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests, overrideResponses } from '../support/intercept-requests.ts';
import { getButton, getOption, getTextField } from '../support/locators.ts';
import { chooseCity, chooseTimeTomorrow } from '../support/steps/booking.ts';
import { choosePlace, openService } from '../support/steps/home.ts';

const LONGEST_NAME = 'Лувсандамбадаржаагийн Энхбаярсайханбаатар Мөнхцэцэгмаа Оюуна';

async function captureFailedBooking(
  page: Page,
  t: TFunction,
  bookButton: Locator,
  service: Service,
) {
  await failRequests(page, '/orders');
  const releaseOrders = await holdRequests(page, '/orders');
  await bookButton.click();
  await captureScreen(page, `${service}-submitting`);
  releaseOrders();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, `${service}-could-not-save`);
}

test('delivery and rental', async ({ server, openApp, t }) => {
  const page = await openApp(await createCustomer(server));
  const releaseCatalogs = await holdRequests(page, '/catalog');
  await openService(page, t, 'rental');
  await captureScreen(page, 'rental-skeleton');
  releaseCatalogs();
  await expect(getButton(page, t('common.actions.book'))).toBeEnabled();
  await captureScreen(page, 'rental');
  await getOption(page, t('common.vehicleCategories.xl')).click();
  await page.getByRole('switch', { name: t('services.rental.withDriver') }).click();
  await chooseTimeTomorrow(page, t, t('services.rental.start'), '10');
  await chooseTimeTomorrow(page, t, t('services.rental.end'), '08');
  await captureScreen(page, 'rental-date-error');
  await getButton(page, t('common.actions.back')).click();

  const sendButton = getButton(page, t('services.delivery.book'));
  await openService(page, t, 'delivery');
  await choosePlace(page, 'Chinggis Khaan International Airport');
  await expect(sendButton).toBeEnabled();
  await captureScreen(page, 'delivery');
  await sendButton.click();
  await expect(page.getByText(t('services.delivery.recipientNameError'))).toBeVisible();
  await captureScreen(page, 'delivery-field-errors');

  await getTextField(page, t('services.delivery.recipientName')).fill(LONGEST_NAME);
  await getTextField(page, t('services.delivery.recipientPhone')).fill('+976 9911 2233');
  await captureFailedBooking(page, t, sendButton, 'delivery');
});

test('freight', async ({ server, openApp, t }) => {
  const page = await openApp(await createCustomer(server));
  const weightField = getTextField(page, t('services.freight.weight'));
  const requestButton = getButton(page, t('services.freight.book'));
  await openService(page, t, 'freight');
  await expect(weightField).toBeVisible();
  await captureScreen(page, 'freight-empty');

  await getOption(page, t('common.freightScopes.intercity')).click();
  await captureScreen(page, 'freight-cities');
  await getTextField(page, t('services.freight.citySearch')).fill('Paris');
  await captureScreen(page, 'freight-no-cities');
  await chooseCity(page, t, 'darhan');
  await chooseTimeTomorrow(page, t, t('booking.pickupTime'), '09');

  await weightField.fill('500');
  await requestButton.click();
  await expect(page.getByText(t('services.freight.cargoError'))).toBeInViewport();
  await captureScreen(page, 'freight-cargo-error');

  await weightField.fill('25000');
  await getTextField(page, t('services.freight.cargo')).fill('Буйдан, хөргөгч, 12 хайрцаг');
  await expect(page.getByText(t('booking.hints.invalidField'))).toBeVisible();
  await captureScreen(page, 'freight-weight-error');

  await page.getByRole('switch', { name: t('services.freight.loaders') }).click();
  await weightField.fill('900');
  await expect(requestButton).toBeEnabled();
  await captureScreen(page, 'freight');

  await weightField.fill('12,000');
  await expect(requestButton).toBeEnabled();
  await captureScreen(page, 'freight-several-loads');
  const priceBox = await page.getByText(/^[\d,]{9}–[\d,]{9}₮$/).boundingBox();
  expect(priceBox?.height, 'A seven-digit range occupies one line').toBeLessThan(25);
  await captureFailedBooking(page, t, requestButton, 'freight');
});

test('roadside services, loading and failures', async ({ server, openApp, t }) => {
  const page = await openApp(await createCustomer(server));
  const retryButton = getButton(page, t('common.actions.retry'));
  const restoreCatalogs = await failRequests(page, '/catalog');
  const releaseCatalogs = await holdRequests(page, '/catalog');
  await openService(page, t, 'service');
  await captureScreen(page, 'catalog-skeleton');
  releaseCatalogs();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'catalog-error');
  await restoreCatalogs();

  const restoreEstimates = await failRequests(page, '/estimate');
  const releaseEstimates = await holdRequests(page, '/estimate');
  await retryButton.click();
  await expect(getButton(page, t('services.roadside.book'))).toBeDisabled();
  await captureScreen(page, 'price-skeleton');
  releaseEstimates();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'price-error');
  await restoreEstimates();
  await retryButton.click();
  await expect(getButton(page, t('services.roadside.book'))).toBeEnabled();
  await captureScreen(page, 'roadside');

  await setDeviceState(page, { isOnline: false });
  await captureScreen(page, 'offline');
  await setDeviceState(page, { isOnline: true, position: { lat: 48.2, lng: 106.4 } });
  await expect(page.getByText(t('errors.outside_service_area'))).toBeVisible();
  await captureScreen(page, 'outside-service-area');

  await getButton(page, t('common.actions.back')).click();
  await overrideResponses(page, '/catalog', { serviceTypes: [] });
  await openService(page, t, 'service');
  await expect(page.getByText(t('services.roadside.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'roadside-empty');
});
