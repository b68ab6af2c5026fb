import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { PermissionStatus } from '../../adapters/adapter-types.ts';
import { useAdapters } from '../../adapters/adapters.ts';
import { useAppDispatch } from '../../api/app-thunk.ts';
import { selectIsOnline } from '../../state/connection-slice.ts';
import { selectOrders } from '../../state/orders-slice.ts';
import { selectUser, selectUserId } from '../../state/session-slice.ts';
import { driverApi } from '../driver/driver-endpoints.ts';
import { startTokenRegistration } from './start-token-registration.ts';
import { useNotificationPermission } from './use-notification-permission.ts';

function useNotificationChannels(): void {
  const { t } = useTranslation();
  const { notifications, monitoring } = useAdapters();

  useEffect(() => {
    notifications
      .createChannels({
        offers: t('device.channels.offers'),
        orders: t('device.channels.orders'),
        messages: t('device.channels.messages'),
      })
      .catch(monitoring.reportError);
  }, [monitoring, notifications, t]);
}

/** Asks when the reason is evident to the user: with the first order, or on going online. */
function usePermissionPrompt(permission: PermissionStatus | null): void {
  const { notifications, monitoring } = useAdapters();
  const isEnabled = useSelector(selectUser)?.notificationsEnabled === true;
  const hasOrder = useSelector(selectOrders).length > 0;
  const isDriverOnline = driverApi.endpoints.getDriver.useQueryState().data?.online === true;
  const shouldAsk = permission === 'undetermined' && isEnabled && (hasOrder || isDriverOnline);

  useEffect(() => {
    if (shouldAsk) {
      notifications.requestPermission().catch(monitoring.reportError);
    }
  }, [monitoring, notifications, shouldAsk]);
}

/** Prepares the device for push messages and registers its token with the server. */
export function usePushRegistration(): void {
  const permission = useNotificationPermission();
  useNotificationChannels();
  usePermissionPrompt(permission);
  const dispatch = useAppDispatch();
  const userId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);
  const [isRegistered, setIsRegistered] = useState(false);
  const shouldRegister = permission === 'granted' && isOnline && !isRegistered;

  useEffect(
    () =>
      userId && shouldRegister
        ? dispatch(startTokenRegistration(userId, () => setIsRegistered(true)))
        : undefined,
    [dispatch, shouldRegister, userId],
  );
}
