import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import { selectLocationPermission } from '../../common/location/location-slice.ts';
import { Banner } from '../../ui/banner.tsx';

/** Renders nothing unless the location permission is denied. */
export function LocationBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const { linking, monitoring } = useAdapters();
  const isDenied = useSelector(selectLocationPermission) === 'denied';
  if (!isDenied) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={NavigationOff}
      title={t('driver.location.title')}
      message={message}
      action={{
        label: t('common.actions.openSettings'),
        onPress: () => void linking.openSettings().catch(monitoring.reportError),
      }}
    />
  );
}
