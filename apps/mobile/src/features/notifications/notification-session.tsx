import { useInAppNotifications } from './use-in-app-notifications.ts';
import { useNotificationTaps } from './use-notification-taps.ts';
import { usePushRegistration } from './use-push-registration.ts';

/** A component, so that its state changes do not re-render the other session services. */
export function NotificationSession(): null {
  usePushRegistration();
  useNotificationTaps();
  useInAppNotifications();
  return null;
}
