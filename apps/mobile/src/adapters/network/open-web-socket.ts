import type { Socket, SocketListeners } from './network-adapter.ts';

export function openWebSocket(
  url: string,
  protocols: string[],
  { onMessage, onClose }: SocketListeners,
): Socket {
  const socket = new WebSocket(url, protocols);
  socket.onmessage = (event) => onMessage(String(event.data));
  socket.onclose = (event) => onClose(event.code);
  return socket;
}
