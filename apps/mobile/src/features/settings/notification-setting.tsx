import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useWriteErrorToast } from '../../api/use-write-error-toast.ts';
import { useUpdateProfileMutation } from '../../common/account/profile-endpoints.ts';
import { Banner } from '../../ui/banner.tsx';
import { Column } from '../../ui/column.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useNotificationPermission } from '../notifications/use-notification-permission.ts';

export function NotificationSetting({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const showWriteError = useWriteErrorToast();
  const [updateProfile, update] = useUpdateProfileMutation();
  const pendingValue = update.isLoading ? update.originalArgs?.notificationsEnabled : undefined;
  const isOn = pendingValue ?? isEnabled;

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('settings.notifications.title')}
        subtitle={t('settings.notifications.hint')}
        isOn={isOn}
        onChange={(notificationsEnabled) =>
          void updateProfile({ notificationsEnabled }).unwrap().catch(showWriteError)
        }
      />
      {isOn && <PermissionBanner />}
    </>
  );
}

function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, linking, monitoring } = useAdapters();
  const permission = useNotificationPermission();
  if (permission === null || permission === 'granted') {
    return null;
  }

  // After a denial the system shows no further prompt, so only its settings can grant the permission.
  const { label, requestAccess } =
    permission === 'denied'
      ? { label: t('common.actions.openSettings'), requestAccess: linking.openSettings }
      : {
          label: t('settings.notifications.allow'),
          requestAccess: notifications.requestPermission,
        };

  return (
    <Column paddingY="xs">
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('settings.notifications.deniedTitle')}
        message={t('settings.notifications.deniedMessage')}
        action={{ label, onPress: () => void requestAccess().catch(monitoring.reportError) }}
      />
    </Column>
  );
}
