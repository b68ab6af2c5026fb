import { once } from 'node:events';
import { HEARTBEAT_INTERVAL_MS, REALTIME_PATH, REALTIME_PROTOCOL } from '@mobility/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createTestServer } from '../../test/create-test-server.ts';
import { createCustomer, type UserClient } from '../../test/index.ts';

async function connectWithoutPongs({ serverUrl, token }: UserClient) {
  const socket = new WebSocket(serverUrl + REALTIME_PATH, [REALTIME_PROTOCOL, token], {
    autoPong: false,
  });
  await once(socket, 'message');
  return socket;
}

/** Resolves when the server has answered the frame, and so has read everything before it. */
async function sendInvalidFrame(socket: WebSocket) {
  socket.send('{}');
  await once(socket, 'message');
}

async function receiveNextHeartbeat(socket: WebSocket): Promise<unknown> {
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  const [frame] = await once(socket, 'message');
  return JSON.parse(String(frame));
}

describe('WebSocket heartbeat', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'performance'] });
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  it('terminates a silent socket that does not answer the ping', async () => {
    const socket = await connectWithoutPongs(await createCustomer(await createTestServer()));
    await receiveNextHeartbeat(socket);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1006);
  });

  it('continues for a silent socket that answers the ping', async () => {
    const socket = await connectWithoutPongs(await createCustomer(await createTestServer()));
    await receiveNextHeartbeat(socket);

    socket.pong();
    await sendInvalidFrame(socket);

    expect(await receiveNextHeartbeat(socket)).toMatchObject({ type: 'heartbeat' });
  });

  it('requires no pong from a socket that sends frames', async () => {
    const socket = await connectWithoutPongs(await createCustomer(await createTestServer()));

    await sendInvalidFrame(socket);
    await receiveNextHeartbeat(socket);

    expect(await receiveNextHeartbeat(socket)).toMatchObject({ type: 'heartbeat' });
  });

  it('ends with code 4401 after the session has expired', async () => {
    const server = await createTestServer();
    const realtime = await (await createCustomer(server)).connectRealtime();
    server.clock.advanceTime({ days: 91 });

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await realtime.closed).toBe(4401);
  });
});
