import type { Unsubscribe } from '../adapter-types.ts';

export interface SocketListeners {
  onMessage: (data: string) => void;
  /** Also called when the connection attempt fails. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (data: string) => void;
  close: () => void;
}

export interface Upload {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
  /** Receives the fraction of `bytes` that has been sent. */
  onProgress: (sentFraction: number) => void;
}

export interface NetworkAdapter {
  /** Rejects with `TypeError('Network request failed')` on a network failure. */
  fetch: typeof fetch;
  /** Like `fetch`, with `upload` as the body. The response's only header is its content type. */
  sendUpload: (request: Request, upload: Upload) => Promise<Response>;
  openSocket: (url: string, protocols: string[], listeners: SocketListeners) => Socket;
  /** Calls `listener` with the current state and with each change. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
