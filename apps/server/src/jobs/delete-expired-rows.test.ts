import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';
import type { TestServer } from '../../test/index.ts';

async function insertFixes({ context, clock }: TestServer, fixCount: number) {
  await sql`
    INSERT INTO trip_fixes (order_id, recorded_at, lat, lng)
    SELECT gen_random_uuid(), ${clock.getTime()}, 47.9, 106.9 FROM generate_series(1, ${fixCount})
  `.execute(context.db);
}

function listFixes({ context }: TestServer) {
  return context.db.selectFrom('tripFixes').select('orderId').execute();
}

describe('trace retention', () => {
  it.each([
    { days: 59, expectedFixCount: 1 },
    { days: 60, expectedFixCount: 0 },
  ])('keeps $expectedFixCount fixes after $days days', async ({ days, expectedFixCount }) => {
    const server = await createTestServer();
    await insertFixes(server, 1);

    await server.advanceTime({ days });

    expect(await listFixes(server)).toHaveLength(expectedFixCount);
  });

  it('deletes a backlog of several batches in one run', async () => {
    const server = await createTestServer();
    await insertFixes(server, 10_001);

    await server.advanceTime({ days: 61 });

    expect(await listFixes(server)).toHaveLength(0);
  });
});
