import type { PersistedState } from 'redux-persist';
import type { Adapters } from '../adapters/adapters.ts';
import { moveLegacyTrace } from '../features/driver/outbox/trace-storage.ts';

export const SNAPSHOT_VERSION = 2;

type Snapshot = NonNullable<PersistedState>;

/** Version 2 adds `expiredSessions`, and stores one trip trace per user instead of one per device. */
async function upgradeToVersion2(
  snapshot: Snapshot & { session?: { user: { id: string } | null } },
  { storage, monitoring }: Adapters,
): Promise<Snapshot & { expiredSessions: object }> {
  const user = snapshot.session?.user;
  if (user) {
    await moveLegacyTrace(storage, user.id).catch(monitoring.reportError);
  }
  return { ...snapshot, expiredSessions: {} };
}

/** Upgrades to `SNAPSHOT_VERSION`. It must not reject: redux-persist would discard the snapshot. */
export async function migrateSnapshot(
  snapshot: PersistedState,
  adapters: Adapters,
): Promise<PersistedState> {
  return snapshot?._persist.version === 1 ? upgradeToVersion2(snapshot, adapters) : snapshot;
}
