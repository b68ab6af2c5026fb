import { buildDriver, buildOrder, buildScheduledOrder, buildUser } from '@mobility/domain/test';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fake-api.ts';
import { pressButton } from '../../../test/press-button.ts';
import { advanceTime, renderApp, type RenderOptions } from '../../../test/render-app.tsx';
import { type QueuedStep, stepQueued } from '../driver/outbox/driver-outbox-slice.ts';

const SNAPSHOT_WRITE_DELAY_MS = 100;
const CONFIRMATION_TITLES = { 'Sign out': 'Sign out?', 'Delete account': 'Delete your account?' };

function renderSettings(options: RenderOptions = {}) {
  const responses = {
    'POST /auth/sign-out': null,
    'PUT /driver/availability': buildDriver(),
    'PATCH /profile': buildUser(),
    ...options.responses,
  };
  return renderApp({ ...options, route: { name: 'Settings' }, responses });
}

async function confirmAction(name: keyof typeof CONFIRMATION_TITLES) {
  await pressButton(name);
  const sheet = within(screen.getByLabelText(CONFIRMATION_TITLES[name]));
  await userEvent.press(sheet.getByRole('button', { name }));
}

describe('profile settings', () => {
  it('saves an emptied email address as null', async () => {
    const { api } = await renderSettings({ user: { email: 'saraa@example.com' } });
    await pressButton(/^Email/);

    await userEvent.clear(screen.getByDisplayValue('saraa@example.com'));
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.listRequests('PATCH /profile')).toMatchObject([{ body: { email: null } }]);
  });

  it('switches to the saved language', async () => {
    await renderSettings({ responses: { 'PATCH /profile': buildUser({ language: 'mn' }) } });
    await pressButton(/^Language/);

    await userEvent.press(screen.getByRole('radio', { name: 'Монгол' }));

    expect(await screen.findByText('Тохиргоо')).toBeOnTheScreen();
  });

  it('opens the system settings while notifications are denied', async () => {
    const { device } = await renderSettings({ device: { notificationPermission: 'denied' } });

    await pressButton('Open settings');

    expect(device.state.openedUrls).toEqual(['app-settings:']);
  });
});

describe('signing out', () => {
  it('clears the snapshot', async () => {
    const order = buildScheduledOrder();
    const { adapters } = await renderSettings({ orders: [order] });
    await advanceTime(SNAPSHOT_WRITE_DELAY_MS);
    expect(await adapters.storage.getItem('persist:snapshot')).toContain(order.id);

    await confirmAction('Sign out');
    await screen.findByRole('button', { name: 'Send code' });
    await advanceTime(SNAPSHOT_WRITE_DELAY_MS);

    const snapshot = await adapters.storage.getItem('persist:snapshot');
    expect(snapshot).not.toContain(order.id);
    expect(snapshot).not.toContain('99112233');
  });

  it('removes the session token', async () => {
    const { adapters } = await renderSettings();

    await confirmAction('Sign out');
    await screen.findByRole('button', { name: 'Send code' });

    expect(await adapters.secureStorage.getItem('sessionToken')).toBeNull();
  });

  it('sets a driver offline', async () => {
    const { api } = await renderSettings({ user: { role: 'driver' } });

    await confirmAction('Sign out');

    await screen.findByRole('button', { name: 'Send code' });
    expect(api.listRequests('PUT /driver/availability')).toMatchObject([
      { body: { online: false } },
    ]);
  });

  it('does not revoke the session of a driver who could not go offline', async () => {
    const { api } = await renderSettings({
      user: { role: 'driver' },
      responses: { 'PUT /driver/availability': createErrorResponse('rate_limited') },
    });

    await confirmAction('Sign out');

    await screen.findByRole('button', { name: 'Sign out anyway' });
    expect(api.listRequests('POST /auth/sign-out')).toEqual([]);
  });

  it('signs out on the device alone after a failed request', async () => {
    await renderSettings({
      responses: { 'POST /auth/sign-out': createErrorResponse('rate_limited') },
    });
    await confirmAction('Sign out');

    await pressButton('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('warns about undelivered steps', async () => {
    const { store } = await renderSettings({
      user: { role: 'driver' },
      device: { isOnline: false },
    });
    const step: QueuedStep = {
      orderId: buildOrder().id,
      action: 'arrive',
      occurredAt: '2027-01-11T04:00:00.000Z',
      idempotencyKey: 'step-key',
      precedingFixCount: 0,
    };
    await act(() => store.dispatch(stepQueued({ step, fare: null })));

    await pressButton('Sign out');

    expect(screen.getByText('Some trip steps haven’t been sent')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('is disabled during an open order', async () => {
    await renderSettings({ orders: [buildScheduledOrder()] });

    await pressButton('Delete account');

    expect(
      screen.getByRole('button', { name: 'Delete account', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('explains a refusal by the server', async () => {
    await renderSettings({
      responses: { 'DELETE /profile': createErrorResponse('active_order_exists') },
    });

    await confirmAction('Delete account');

    expect(await screen.findByText(/open order or a claimed job/)).toBeOnTheScreen();
  });
});
