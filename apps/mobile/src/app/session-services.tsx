import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useServerSync } from '../api/use-server-sync.ts';
import { useGetProfileQuery } from '../common/account/profile-endpoints.ts';
import { useLocationUpdates } from '../common/location/use-location-updates.ts';
import { useChatSync } from '../features/chat/use-chat-sync.ts';
import { DriverSession } from '../features/driver/session/driver-session.tsx';
import { NotificationSession } from '../features/notifications/notification-session.tsx';
import { useOrderNavigation } from '../features/orders/use-order-navigation.ts';
import { selectUser } from '../state/session-slice.ts';
import { useMonitoringUser } from './use-monitoring-user.ts';

/** Runs what must continue on every screen while a user is signed in. */
export function SessionServices(): ReactElement {
  useMonitoringUser();
  useServerSync();
  useGetProfileQuery();
  useLocationUpdates();
  useOrderNavigation();
  useChatSync();
  const isDriver = useSelector(selectUser)?.role === 'driver';
  return (
    <>
      <NotificationSession />
      {isDriver && <DriverSession />}
    </>
  );
}
