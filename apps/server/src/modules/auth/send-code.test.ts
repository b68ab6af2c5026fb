import { noop, range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { findStoredText, type TestServer } from '../../../test/index.ts';

function requestCode(server: TestServer, phone = '99112233') {
  return server.anonymous.post('/auth/code', { phone });
}

describe('POST /auth/code', () => {
  it('sends six digits in the requested language', async () => {
    const server = await createTestServer();

    await server.anonymous.post('/auth/code', { phone: '99112233', language: 'en' });

    expect(server.codeSender.messages).toEqual([
      { phone: '99112233', code: expect.stringMatching(/^\d{6}$/), language: 'en' },
    ]);
  });

  it.each([
    ['9911-2233', '99112233'],
    ['+976 9911 2233', '99112233'],
    ['97699112233', '99112233'],
    ['97612345', '97612345'],
  ])('sends the code for %s to %s', async (input, expectedPhone) => {
    const server = await createTestServer();

    await requestCode(server, input);

    expect(server.codeSender.messages).toMatchObject([{ phone: expectedPhone }]);
  });

  it.each(['9911223', '11223344', '+7 9911 2233'])('rejects the number %s', async (phone) => {
    const server = await createTestServer();

    await expect(requestCode(server, phone)).rejects.toMatchObject({ details: { field: 'phone' } });
  });

  it('stores neither the code, the number nor the client address', async () => {
    const server = await createTestServer();

    await requestCode(server);

    const code = String(server.codeSender.findLatestCode('99112233'));
    expect(await findStoredText(server, [code, '99112233', '127.0.0.1'])).toEqual([]);
  });

  it('rejects a second code within 60 seconds and states the remaining time', async () => {
    const server = await createTestServer();
    await requestCode(server);

    server.clock.advanceTime({ seconds: 45 });

    await expect(requestCode(server)).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 15 },
    });
  });

  it('sends one code for concurrent requests', async () => {
    const server = await createTestServer();

    await Promise.allSettled(range(5).map(() => requestCode(server)));

    expect(server.codeSender.messages).toHaveLength(1);
  });

  it('rejects the seventh code for a number in an hour', async () => {
    const server = await createTestServer();
    for (let codeCount = 0; codeCount < 6; codeCount++) {
      await requestCode(server);
      server.clock.advanceTime({ minutes: 1 });
    }

    await expect(requestCode(server)).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 3240 },
    });
  });

  it('limits the codes for one client address', async () => {
    const server = await createTestServer({ config: { codeLimitPerAddress: 1 } });
    await requestCode(server, '99110001');

    await expect(requestCode(server, '99110002')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('returns provider_unavailable when the SMS fails', async () => {
    const server = await createTestServer({ errorReporter: { reportError: noop } });
    vi.spyOn(server.codeSender, 'sendCode').mockRejectedValue(new Error('Provider failure'));

    await expect(requestCode(server)).rejects.toMatchObject({ code: 'provider_unavailable' });
  });
});
