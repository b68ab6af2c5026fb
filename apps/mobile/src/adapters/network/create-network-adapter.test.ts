import { createNetworkAdapter } from './create-network-adapter.ts';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: (listener: (state: object) => void) =>
    listener({ isConnected: null, isInternetReachable: false }),
}));

describe('network', () => {
  it('rejects a network failure with the standard TypeError', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new Error('fetch failed: offline'));

    await expect(createNetworkAdapter().fetch('https://server.test')).rejects.toBeInstanceOf(
      TypeError,
    );
  });

  it('rejects an aborted request with the abort reason', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new Error('fetch failed: aborted'));
    const reason = new Error('Timed out');
    const request = new Request('https://server.test', { signal: AbortSignal.abort(reason) });

    await expect(createNetworkAdapter().fetch(request)).rejects.toBe(reason);
  });

  it('reports an unknown connection state as online', () => {
    const listener = jest.fn();

    createNetworkAdapter().watchConnectivity(listener);

    expect(listener).toHaveBeenCalledWith(true);
  });
});

describe('sendUpload', () => {
  function startUpload(signal?: AbortSignal) {
    const xhr = {
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(),
      getResponseHeader: () => 'application/json',
      status: 413,
      responseText: '{}',
      onload: jest.fn(),
      onerror: jest.fn(),
      upload: { onprogress: jest.fn() },
    };
    Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
    const onProgress = jest.fn();
    const response = createNetworkAdapter().sendUpload(
      new Request('https://server.test/photos', { method: 'POST', signal }),
      { bytes: new Uint8Array(200), contentType: 'image/jpeg', onProgress },
    );
    return { xhr, onProgress, response };
  }

  it('sets the content type that Android requires', () => {
    const { xhr } = startUpload();

    expect(xhr.setRequestHeader).toHaveBeenCalledWith('Content-Type', 'image/jpeg');
  });

  it('reports the sent fraction of the bytes', () => {
    const { xhr, onProgress } = startUpload();

    xhr.upload.onprogress({ loaded: 50 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('resolves to the response of a refused upload', async () => {
    const { xhr, response } = startUpload();

    xhr.onload();

    expect((await response).status).toBe(413);
  });

  it('rejects a network failure with the standard TypeError', async () => {
    const { xhr, response } = startUpload();

    xhr.onerror();

    await expect(response).rejects.toBeInstanceOf(TypeError);
  });

  it('stops the transfer when the request is aborted', () => {
    const controller = new AbortController();
    const { xhr } = startUpload(controller.signal);

    controller.abort();

    expect(xhr.abort).toHaveBeenCalledTimes(1);
  });
});
