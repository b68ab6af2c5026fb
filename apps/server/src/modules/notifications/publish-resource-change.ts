import type { UnitOfWork } from '../../unit-of-work.ts';

/** Tells the user's open apps to reload `resource` after the commit. */
export function publishResourceChange(
  unit: UnitOfWork,
  userId: string,
  resource: 'wallet' | 'driver' | 'earnings',
): void {
  unit.publish({ kind: 'event', userId, event: { type: 'resourceChanged', resource } });
}
