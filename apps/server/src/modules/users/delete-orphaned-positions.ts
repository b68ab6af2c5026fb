import type { ServerContext } from '../../server-context.ts';

/** Position writes take no lock, so one that overlaps an account deletion can restore its row. */
export async function deleteOrphanedPositions({ db }: ServerContext): Promise<void> {
  await db
    .deleteFrom('driverPositions')
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom('drivers').select('userId').whereRef('userId', '=', 'driverId')),
      ),
    )
    .execute();
}
