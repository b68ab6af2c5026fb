import { createCompletedOrder, createCustomer } from '@mobility/server/test';
import { captureScreen } from '../support/capture-screen.ts';
import { setDeviceState } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, holdRequests } from '../support/intercept-requests.ts';
import { getButton } from '../support/locators.ts';
import { choosePlace, openMenuItem, openService, searchPlaces } from '../support/steps/home.ts';
import { dragMap, HOME_PLACE, savePlace } from '../support/steps/places.ts';
import { createTaxiRequest } from '../support/steps/sample-trips.ts';

const LONG_PLACE = {
  kind: 'other',
  name: 'Хүүхдүүдийн бүжгийн дугуйлангийн заал',
  address: {
    lat: 47.9235,
    lng: 106.9365,
    label: 'Баянзүрх дүүрэг, 26-р хороо, Олимп хотхон, 45-р байр, 2-р орц, 5 давхар, 34 тоот',
    entranceNote: 'Хойд талын хаалгаар орно',
  },
} as const;

test('place search and map pin', async ({ server, openApp, t, language }) => {
  const request = createTaxiRequest(language);
  const { customer } = await createCompletedOrder(server, { request });
  await savePlace(customer, HOME_PLACE);
  await savePlace(customer, LONG_PLACE);
  const page = await openApp(customer);
  await openMenuItem(page, t, 'SavedPlaces');
  await captureScreen(page, 'saved');

  await getButton(page, t('common.actions.back')).click();
  await openService(page, t, 'taxi');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'search');

  const releaseRequests = await holdRequests(page, '/places');
  const results = await searchPlaces(page, 'suhbaatar');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');

  releaseRequests();
  await expect(results.first()).toBeVisible();
  await captureScreen(page, 'search-results');

  await searchPlaces(page, 'qqqqzzzz');
  await expect(page.getByText(t('places.search.noResultsTitle'))).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await choosePlace(page, 'State Department Store');
  await expect(page.getByText(t('errors.points_too_close'))).toBeVisible();
  await captureScreen(page, 'search-too-close');

  await setDeviceState(page, { isOnline: false });
  await searchPlaces(page, 'zaisan');
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen(page, 'search-offline');

  await setDeviceState(page, { isOnline: true });
  await getButton(page, t('places.setOnMap')).click();
  await expect(page.getByText(t('places.pin.title'))).toBeVisible();
  await captureScreen(page, 'pin-start');

  await dragMap(page, { x: 200, y: 120 });
  await expect(page.getByText(t('places.pin.hint'))).toBeVisible();
  await captureScreen(page, 'pin');

  await setDeviceState(page, { isMapFailing: true });
  await expect(getButton(page, t('places.pin.searchInstead'))).toBeVisible();
  await captureScreen(page, 'pin-map-unavailable');
});

test('saved places', async ({ server, openApp, context, t }) => {
  await context.route('**/places/saved', (route) => route.abort());
  const page = await openApp(await createCustomer(server));
  await openMenuItem(page, t, 'SavedPlaces');
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen(page, 'saved-error');

  await context.unrouteAll();
  const releaseRequests = await holdRequests(page, '/places/saved');
  await getButton(page, t('common.actions.retry')).click();
  await captureScreen(page, 'saved-loading');

  releaseRequests();
  await expect(getButton(page, t('places.add.other'))).toBeVisible();
  await captureScreen(page, 'saved-empty');

  await getButton(page, t('places.add.other')).click();
  await expect(page.getByText(t('places.search.hintTitle'))).toBeVisible();
  await captureScreen(page, 'search-first-use');

  await choosePlace(page, 'Narantuul Market');
  await getButton(page, t('common.actions.save')).click();
  await expect(page.getByText(t('places.saved.nameError'))).toBeVisible();
  await captureScreen(page, 'edit-invalid-name');

  const restoreRequests = await failRequests(page, /^\/places\/saved\//);
  await page.getByRole('textbox', { name: t('places.saved.name') }).fill('Лангуу');
  const releaseWrites = await holdRequests(page, /^\/places\/saved\//);
  await getButton(page, t('common.actions.save')).click();
  await captureScreen(page, 'edit-submitting');

  releaseWrites();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'edit-not-saved');

  await restoreRequests();
  await getButton(page, t('common.actions.save')).click();
  await page.getByRole('button', { name: 'Лангуу' }).click();
  await expect(page.getByText(t('places.saved.savedToast'))).toBeHidden();
  await captureScreen(page, 'edit');

  await getButton(page, t('places.saved.delete')).click();
  await expect(getButton(page, t('common.actions.delete'))).toBeInViewport();
  await captureScreen(page, 'edit-delete');

  await getButton(page, t('common.actions.close')).click();
  await page.getByRole('textbox', { name: t('places.saved.name') }).fill('Зах');
  await getButton(page, t('common.actions.back')).click();
  await expect(getButton(page, t('booking.discard.confirm'))).toBeInViewport();
  await captureScreen(page, 'edit-discard');
});
