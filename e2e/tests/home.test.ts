import { createCustomer, createDriverAt } from '@mobility/server/test';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/locators.ts';
import { OUTSIDE_POSITION } from '../support/steps/places.ts';

test('acceptance check 4: the traffic toggle shows and hides the congestion colours', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createCustomer(server));
  const trafficToggle = page.getByRole('switch', { name: 'Traffic' });
  const congestedRoads = page.getByTestId('traffic-layer').locator('path[stroke="#E5322D"]');

  await trafficToggle.click();
  await expect(congestedRoads.first()).toBeVisible();

  await trafficToggle.click();
  await expect(congestedRoads).toHaveCount(0);
});

test('acceptance check 5: outside every zone, Home says so and blocks taxi booking', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createCustomer(server), {
    device: { position: OUTSIDE_POSITION },
  });

  await expect(page.getByRole('alert')).toContainText('Outside service area');
  await expect(getButton(page, 'Taxi')).toBeDisabled();
  await expect(getButton(page, 'Delivery')).toBeDisabled();
  await expect(getButton(page, 'Where to?')).toBeDisabled();
});

test('Home displays the nearby vehicles and the pickup time of the nearest', async ({
  server,
  openApp,
}) => {
  await createDriverAt(server, 400);
  await createDriverAt(server, -600);

  const page = await openApp(await createCustomer(server));

  await expect(page.getByTestId('vehicle-marker')).toHaveCount(2);
  await expect(getButton(page, 'Taxi')).toContainText(/\d min/);
});
