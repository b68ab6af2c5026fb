import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { Middleware } from 'koa';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';
import { createSupportRequest, PLACES_CSV } from '../../test/factories/operator.ts';
import { createCustomer, createPendingDriver, type TestServer } from '../../test/index.ts';
import { spawnNode } from '../../test/spawn-node.ts';

const MAIN_PATH = path.join(import.meta.dirname, 'main.ts');
const UNSAFE_MESSAGE = 'a\u001B[2Jb\u009Bc\u202Ed';

async function runCli(server: TestServer, command: string, variables: NodeJS.ProcessEnv = {}) {
  const child = spawnNode([MAIN_PATH, ...command.split(' ')], {
    PORT: String(server.port),
    OPERATOR_TOKEN: server.operator.token,
    ...variables,
  });
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'operator-cli-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Closes the connection after the server has processed the first request to `requestPath`. */
function dropFirstResponse(requestPath: string): Middleware {
  let isDropped = false;
  return async (ctx, next) => {
    await next();
    if (ctx.path === requestPath && !isDropped) {
      isDropped = true;
      ctx.socket.destroy();
    }
  };
}

describe('operator CLI', () => {
  it('prints drivers as a table', async () => {
    const server = await createTestServer();
    await createPendingDriver(server, { name: 'Дорж', phone: '99112233' });

    const { stdout } = await runCli(server, 'drivers list --status pending');

    expect(stdout).toContain('│ Дорж, 9911 2233 │ pending │');
  });

  it('approves a driver for a list of classes', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    await runCli(server, `drivers approve ${driver.id} --services taxi --classes basic,eco`);

    expect(await driver.get('/driver')).toMatchObject({
      status: 'approved',
      classes: ['basic', 'eco'],
    });
  });

  it("downloads a driver's three photos", async () => {
    const server = await createTestServer();
    const { id } = await createPendingDriver(server);
    const directory = await createTemporaryDirectory();

    await runCli(server, `drivers photos ${id} photos`, { INIT_CWD: directory });

    expect(await readdir(path.join(directory, 'photos'))).toEqual([
      `${id}-licence.jpg`,
      `${id}-portrait.jpg`,
      `${id}-vehicle.jpg`,
    ]);
  });

  it('resolves a relative path from the directory in which npm was run', async () => {
    const server = await createTestServer();
    const directory = await createTemporaryDirectory();
    await writeFile(path.join(directory, 'places.csv'), PLACES_CSV);

    const result = await runCli(server, 'places import places.csv', { INIT_CWD: directory });

    expect(result).toEqual({ exitCode: 0, stdout: 'Imported places: 2.\n', stderr: '' });
  });

  it('grants a bonus once when it retries after a lost response', async () => {
    const server = await createTestServer({ middleware: [dropFirstResponse('/operator/bonuses')] });
    await createCustomer(server, { phone: '99112233' });

    const { stdout } = await runCli(server, 'bonuses grant 9911-2233 5,000');

    expect(stdout).toBe('Granted +5,000₮. Balance: 15,000₮.\n');
  });

  it("replaces control characters in a user's text", async () => {
    const server = await createTestServer();
    await createSupportRequest(server, UNSAFE_MESSAGE);

    const { stdout } = await runCli(server, 'support list');

    expect(stdout).toContain('a\uFFFD[2Jb\uFFFDc\uFFFDd');
  });

  it('escapes control characters with --json', async () => {
    const server = await createTestServer();
    await createSupportRequest(server, UNSAFE_MESSAGE);

    const { stdout } = await runCli(server, 'support list --json');

    expect(stdout).toContain(String.raw`"message": "a\u001b[2Jb\u009bc\u202ed"`);
  });

  it('exits with code 0 when every invariant holds', async () => {
    const server = await createTestServer();

    expect(await runCli(server, 'check-invariants')).toMatchObject({ exitCode: 0 });
  });

  it('exits with code 1 and the subject id when an invariant is violated', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    await server.context.db.updateTable('users').set({ bonusBalance: 1 }).execute();

    expect(await runCli(server, 'check-invariants')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining(`VIOLATED by ${customer.id}`),
    });
  });

  it.each([
    [
      'a missing token',
      'tariffs list',
      { OPERATOR_TOKEN: '' },
      /^error: OPERATOR_TOKEN is not set.+\n$/,
    ],
    [
      'an incorrect token',
      'tariffs list',
      { OPERATOR_TOKEN: 'incorrect' },
      /^error: .+ rejected OPERATOR_TOKEN\n$/,
    ],
    ['a rejected value', 'tariffs surge 15', {}, /^error: surgeFactor must be .+\n$/],
    ['a missing file', 'zones import absent.geojson', {}, /^error: ENOENT.+absent\.geojson'\n$/],
  ])('exits with code 1 and one line for %s', async (_name, command, variables, expectedError) => {
    const server = await createTestServer();

    expect(await runCli(server, command, variables)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(expectedError),
    });
  });

  it('prints the idempotency key of a write whose result is unknown', async () => {
    const server = await createTestServer({ middleware: [(ctx) => ctx.socket.destroy()] });

    const { stderr } = await runCli(server, 'tariffs surge 2');

    expect(stderr).toMatch(/^error: .+ --idempotency-key [\da-f-]{36}\n$/);
  });
});
