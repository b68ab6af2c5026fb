import type { NetworkAdapter } from '../../src/adapters/network/network-adapter.ts';
import type { FakeDevice } from './fake-device.ts';

const ABNORMAL_CLOSE_CODE = 1006;

export type Transport = Pick<NetworkAdapter, 'fetch' | 'sendUpload' | 'openSocket'>;

function failRequest(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Passes traffic to `transport` unless the device is offline or blocks WebSockets. */
export function createFakeNetwork(device: FakeDevice, transport: Transport): NetworkAdapter {
  const canUseSocket = () => device.state.isOnline && !device.state.isWebSocketBlocked;
  return {
    watchConnectivity: (listener) => device.watchValue('isOnline', listener),
    fetch: (input, init) => (device.state.isOnline ? transport.fetch(input, init) : failRequest()),
    sendUpload: (request, upload) =>
      device.state.isOnline ? transport.sendUpload(request, upload) : failRequest(),
    openSocket(url, protocols, listeners) {
      if (!canUseSocket()) {
        const timer = setTimeout(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
        return { send: () => undefined, close: () => clearTimeout(timer) };
      }
      const unsubscribe = device.subscribe(() => {
        if (!canUseSocket()) {
          socket.close();
        }
      });
      const socket = transport.openSocket(url, protocols, {
        onMessage: listeners.onMessage,
        onClose(code) {
          unsubscribe();
          listeners.onClose(code);
        },
      });
      return socket;
    },
  };
}
