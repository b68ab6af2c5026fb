import type { UserNotification } from '@mobility/domain';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { Unsubscribe } from '../adapter-types.ts';
import { createPermissionAdapter } from '../create-permission-adapter.ts';
import type { MonitoringAdapter } from '../monitoring/monitoring-adapter.ts';
import type { ChannelNames, NotificationAdapter } from './notification-adapter.ts';

const OFFER_VIBRATION_PATTERN_MS = [0, 750, 250, 750, 250, 750];

/** The ids are the `channelId` values of the server. Android lets only a channel's name change. */
async function createChannels(names: ChannelNames): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const importance = Notifications.AndroidImportance.HIGH;
  await Promise.all([
    Notifications.setNotificationChannelAsync('offers', {
      name: names.offers,
      importance,
      vibrationPattern: OFFER_VIBRATION_PATTERN_MS,
    }),
    Notifications.setNotificationChannelAsync('orders', {
      name: names.orders,
      importance,
      enableVibrate: true,
    }),
    Notifications.setNotificationChannelAsync('messages', {
      name: names.messages,
      importance,
      enableVibrate: true,
    }),
  ]);
}

function watchMessages(listener: (notification: UserNotification) => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
    const { title, body, data } = request.content;
    listener({ title: title ?? '', body: body ?? '', data: data as UserNotification['data'] });
  });
  return () => subscription.remove();
}

function watchTaps(listener: (data: UserNotification['data']) => void): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber, such as another account, would receive the tap again.
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data as UserNotification['data']);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** The active app displays a toast instead. */
function getPresentation(): Promise<Notifications.NotificationBehavior> {
  const isVisible = AppState.currentState !== 'active';
  return Promise.resolve({
    shouldShowBanner: isVisible,
    shouldShowList: isVisible,
    shouldPlaySound: isVisible,
    shouldSetBadge: false,
  });
}

export function createNotificationAdapter(monitoring: MonitoringAdapter): NotificationAdapter {
  Notifications.setNotificationHandler({ handleNotification: getPresentation });
  const expoPermission = {
    getPermission: () => Notifications.getPermissionsAsync(),
    requestPermission: () => Notifications.requestPermissionsAsync(),
  };
  return {
    ...createPermissionAdapter(expoPermission, monitoring),
    createChannels,
    getPushToken: async () => (await Notifications.getExpoPushTokenAsync()).data,
    watchMessages,
    watchTaps,
  };
}
