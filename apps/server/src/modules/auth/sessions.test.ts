import { describe, expect, it } from 'vitest';
import { createSecondInstance, createTestServer } from '../../../test/create-test-server.ts';
import { findStoredText, signIn } from '../../../test/index.ts';

describe('session', () => {
  it('is required', async () => {
    const server = await createTestServer();

    await expect(server.anonymous.get('/profile')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('has a token that no table holds', async () => {
    const server = await createTestServer();

    const user = await signIn(server);

    expect(await findStoredText(server, [user.token])).toEqual([]);
  });

  it('expires after 90 days without use', async () => {
    const server = await createTestServer();
    const user = await signIn(server);

    server.clock.advanceTime({ days: 90 });

    await expect(user.get('/profile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('is extended by use', async () => {
    const server = await createTestServer();
    const user = await signIn(server);
    server.clock.advanceTime({ days: 89 });
    await user.get('/profile');

    server.clock.advanceTime({ days: 89 });

    expect(await user.get('/profile')).toMatchObject({ id: user.id });
  });
});

describe('POST /auth/sign-out', () => {
  it('ends the session', async () => {
    const user = await signIn(await createTestServer());

    await user.post('/auth/sign-out');

    await expect(user.get('/profile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('keeps the session of another device', async () => {
    const server = await createTestServer();
    const firstDevice = await signIn(server);
    const secondDevice = await signIn(server, firstDevice.phone);

    await firstDevice.post('/auth/sign-out');

    expect(await secondDevice.get('/profile')).toMatchObject({ id: firstDevice.id });
  });

  it('closes the socket of the session on another instance', async () => {
    const server = await createTestServer();
    const user = await signIn(server);
    const realtime = await user.withServer(await createSecondInstance(server)).connectRealtime();

    await user.post('/auth/sign-out');

    expect(await realtime.closed).toBe(4401);
  });
});
