import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useInAppNotifications } from './use-in-app-notifications.ts';
import { useOpenNotification } from './use-open-notification.ts';
import { usePushRegistration } from './use-push-registration.ts';

/** A component, so that its state changes do not re-render the other session services. */
export function NotificationSession(): null {
  const { notifications } = useAdapters();
  const openNotification = useOpenNotification();
  usePushRegistration();
  useInAppNotifications(openNotification);
  useEffect(() => notifications.watchTaps(openNotification), [notifications, openNotification]);
  return null;
}
