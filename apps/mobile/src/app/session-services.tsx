import { useServerSync } from '../api/use-server-sync.ts';
import { useLocationUpdates } from '../features/location/use-location-updates.ts';
import { useGetProfileQuery } from '../features/profile/profile-endpoints.ts';

/** Runs what must continue on every screen while a user is signed in. */
export function SessionServices(): null {
  useServerSync();
  useGetProfileQuery();
  useLocationUpdates();
  return null;
}
