import { useServerSync } from '../api/use-server-sync.ts';
import { useChatSync } from '../features/chat/use-chat-sync.ts';
import { useLocationUpdates } from '../features/location/use-location-updates.ts';
import { useOrderNavigation } from '../features/orders/use-order-navigation.ts';
import { useGetProfileQuery } from '../features/profile/profile-endpoints.ts';

/** Runs what must continue on every screen while a user is signed in. */
export function SessionServices(): null {
  useServerSync();
  useGetProfileQuery();
  useLocationUpdates();
  useOrderNavigation();
  useChatSync();
  return null;
}
