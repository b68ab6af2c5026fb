import { fireEvent, render, screen } from '@testing-library/react-native';
import { FakeApi } from '../../test/fake-api.ts';
import { FakeDevice } from '../../test/fakes/fake-device.ts';
import { createTestAdapters } from '../../test/render-app.tsx';
import { App } from './app.tsx';

const error = new Error('Native call failed');

function createAdapters() {
  const api = new FakeApi({}, '2027-01-11T04:00:00.000Z');
  const monitoring = { setUserId: jest.fn(), reportError: jest.fn() };
  return { ...createTestAdapters(new FakeDevice(), api), monitoring };
}

async function renderWithUnreadableStorage() {
  const adapters = createAdapters();
  const onReady = jest.fn();
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(error);
  await render(<App adapters={adapters} onReady={onReady} />);
  await screen.findByText('Something went wrong');
  return { adapters, onReady };
}

async function renderWithFailingComponent() {
  const adapters = createAdapters();
  const onReady = jest.fn();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValueOnce();
  jest.spyOn(adapters.network, 'watchConnectivity').mockImplementationOnce(() => {
    throw error;
  });
  await render(<App adapters={adapters} onReady={onReady} />);
  await screen.findByText('Something went wrong');
  return { adapters, onReady };
}

describe.each([
  ['unreadable secure storage', renderWithUnreadableStorage],
  ['an error in a component', renderWithFailingComponent],
])('after %s', (_cause, renderFailedApp) => {
  it('reports the error', async () => {
    const { adapters } = await renderFailedApp();

    expect(adapters.monitoring.reportError).toHaveBeenCalledWith(error);
  });

  it('calls onReady, which hides the splash screen', async () => {
    const { onReady } = await renderFailedApp();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('starts the app on Retry', async () => {
    await renderFailedApp();

    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});
