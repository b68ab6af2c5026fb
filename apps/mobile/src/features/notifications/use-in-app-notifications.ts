import type { UserNotification } from '@mobility/domain';
import { isEqual } from 'es-toolkit';
import { AppState as NativeAppState } from 'react-native';
import { useStore } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import type { AppState } from '../../api/app-thunk.ts';
import { useNavigationContainer } from '../../navigation/use-navigation-container.ts';
import { serverEventReceived } from '../../state/connection-slice.ts';
import { useActionListener } from '../../state/use-action-listener.ts';
import { useToast } from '../../ui/toast.tsx';
import { findNotificationTarget } from './notification-target.ts';

/** Displays a notification from the WebSocket as a toast, unless its own screen is in front. */
export function useInAppNotifications(): void {
  const store = useStore<AppState>();
  const navigationContainer = useNavigationContainer();
  const { feedback } = useAdapters();
  const { showToast } = useToast();

  function needsToast(data: UserNotification['data']): boolean {
    if (data.kind === 'approach') {
      return true;
    }
    const target = findNotificationTarget(store.getState(), data);
    const route = navigationContainer.getCurrentRoute();
    const isTargetInFront = route?.name === target?.name && isEqual(route?.params, target?.params);
    return target !== null && !isTargetInFront;
  }

  useActionListener(serverEventReceived, (event) => {
    // In the background, the system displays the push message with the same content.
    if (event.type !== 'notification' || NativeAppState.currentState === 'background') {
      return;
    }
    const { title, body, data } = event.notification;
    if (needsToast(data)) {
      showToast(title, 'info', body);
    }
    if (data.kind === 'approach') {
      feedback.playHaptic('warning');
    }
  });
}
