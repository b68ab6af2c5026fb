import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

/** Starts a loopback TCP server and returns its port. It stops when the test finishes. */
export async function startTcpServer(handleConnection: (socket: Socket) => void = noop) {
  const server = createServer((socket) => handleConnection(socket.on('error', noop)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  return (server.address() as AddressInfo).port;
}
