import type { Catalog } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { clearCatalog } from '../../../test/factories/operator.ts';
import { importStarterDataIfEmpty } from './import-starter-data.ts';

describe('importStarterDataIfEmpty', () => {
  it('fills an empty catalog once for concurrent calls', async () => {
    const server = await createTestServer();
    const { db } = server.context;
    await clearCatalog(server);

    await Promise.all([importStarterDataIfEmpty(db), importStarterDataIfEmpty(db)]);

    expect((await server.operator.get<Catalog>('/operator/catalog')).cities).toHaveLength(22);
  });

  it("keeps the operator's changes", async () => {
    const server = await createTestServer();
    await server.operator.delete('/operator/cities/darkhan');

    await importStarterDataIfEmpty(server.context.db);

    expect((await server.operator.get<Catalog>('/operator/catalog')).cities).toHaveLength(21);
  });
});
