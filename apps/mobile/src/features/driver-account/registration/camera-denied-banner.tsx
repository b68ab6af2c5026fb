import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/adapters.ts';
import { Banner } from '../../../ui/banner.tsx';

export function CameraDeniedBanner(): ReactElement {
  const { t } = useTranslation();
  const { linking, monitoring } = useAdapters();

  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      title={t('driverAccount.photos.deniedTitle')}
      message={t('driverAccount.photos.deniedMessage')}
      action={{
        label: t('common.actions.openSettings'),
        onPress: () => void linking.openSettings().catch(monitoring.reportError),
      }}
    />
  );
}
