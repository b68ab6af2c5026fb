import type { SignInResult } from '@mobility/domain';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { signIn, type TestServer } from '../../../test/index.ts';

const PHONE = '99112233';

async function requestCode(server: TestServer) {
  await server.anonymous.post('/auth/code', { phone: PHONE });
  const code = String(server.codeSender.findLatestCode(PHONE));
  return { code, incorrectCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(server: TestServer, code: string, phone = PHONE) {
  return server.anonymous.post<SignInResult>('/auth/verify', { phone, code });
}

describe('POST /auth/verify', () => {
  it('signs a returning number in to its account', async () => {
    const server = await createTestServer();
    const { id } = await signIn(server, PHONE);
    const { code } = await requestCode(server);

    expect(await verifyCode(server, code, '+976 9911 2233')).toMatchObject({ user: { id } });
  });

  it('rejects an incorrect code', async () => {
    const server = await createTestServer();
    const { incorrectCode } = await requestCode(server);

    await expect(verifyCode(server, incorrectCode)).rejects.toMatchObject({
      code: 'code_incorrect',
    });
  });

  it('rejects the code of another number', async () => {
    const server = await createTestServer();
    const { code } = await requestCode(server);

    await expect(verifyCode(server, code, '99110001')).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  it('rejects a code after 5 minutes', async () => {
    const server = await createTestServer();
    const { code } = await requestCode(server);

    server.clock.advanceTime({ minutes: 5 });

    await expect(verifyCode(server, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('accepts a code once among concurrent requests', async () => {
    const server = await createTestServer();
    const { code } = await requestCode(server);

    const results = await Promise.allSettled(range(4).map(() => verifyCode(server, code)));

    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  });

  it('accepts the correct code at the fifth attempt', async () => {
    const server = await createTestServer();
    const { code, incorrectCode } = await requestCode(server);
    await Promise.allSettled(range(4).map(() => verifyCode(server, incorrectCode)));

    expect(await verifyCode(server, code)).toMatchObject({ user: { phone: PHONE } });
  });

  it('rejects the correct code at the sixth attempt', async () => {
    const server = await createTestServer();
    const { code, incorrectCode } = await requestCode(server);
    await Promise.allSettled(range(5).map(() => verifyCode(server, incorrectCode)));

    await expect(verifyCode(server, code)).rejects.toMatchObject({ code: 'too_many_attempts' });
  });

  it('accepts a resent code after too many attempts', async () => {
    const server = await createTestServer();
    const { incorrectCode } = await requestCode(server);
    await Promise.allSettled(range(6).map(() => verifyCode(server, incorrectCode)));
    server.clock.advanceTime({ seconds: 60 });

    const { code } = await requestCode(server);

    expect(await verifyCode(server, code)).toMatchObject({ user: { phone: PHONE } });
  });
});
