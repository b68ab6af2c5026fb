import type { UserNotification } from '@mobility/domain';
import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import type { StoreState } from '../../api/app-thunk.ts';
import { useNavigationContainer } from '../../navigation/use-navigation-container.ts';
import { selectIsSocketOpen, serverEventReceived } from '../../state/connection-slice.ts';
import { useActionListener } from '../../state/use-action-listener.ts';
import { useToast } from '../../ui/toast.tsx';
import { findNotificationTarget } from './notification-target.ts';
import type { OpenNotification } from './use-open-notification.ts';

/** Displays a notification as a toast in the open app, unless its own screen is in front. */
export function useInAppNotifications(openNotification: OpenNotification): void {
  const store = useStore<StoreState>();
  const navigationContainer = useNavigationContainer();
  const { feedback, notifications } = useAdapters();
  const { showToast, hideToast } = useToast();
  const isSocketOpen = useSelector(selectIsSocketOpen);

  function needsToast(data: UserNotification['data']): boolean {
    if (data.kind === 'approach') {
      return true;
    }
    const target = findNotificationTarget(store.getState(), data);
    const route = navigationContainer.getCurrentRoute();
    const isTargetInFront = route?.name === target?.name && isEqual(route?.params, target?.params);
    return target !== null && !isTargetInFront;
  }

  function showNotification({ title, body, data }: UserNotification): void {
    // In the background, the system displays the push message with the same content.
    if (AppState.currentState === 'background') {
      return;
    }
    if (needsToast(data)) {
      showToast(title, 'info', {
        detail: body,
        onPress() {
          hideToast(title);
          openNotification(data);
        },
      });
    }
    if (data.kind === 'approach') {
      feedback.playHaptic('warning');
    }
  }

  useActionListener(serverEventReceived, (event) => {
    if (event.type === 'notification') {
      showNotification(event.notification);
    }
  });

  // An open socket delivers the same content as each push message.
  const handlePushMessage = useEffectEvent(showNotification);
  useEffect(
    () =>
      isSocketOpen
        ? undefined
        : notifications.watchMessages((notification) => handlePushMessage(notification)),
    [isSocketOpen, notifications],
  );
}
