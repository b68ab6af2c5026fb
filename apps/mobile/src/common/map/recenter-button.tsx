import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { selectLocationPermission } from '../location/location-slice.ts';
import { selectIsMapAvailable } from './map-slice.ts';

/** Opens the system settings instead while the location permission is denied. */
export function RecenterButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { linking, monitoring } = useAdapters();
  const isMapAvailable = useSelector(selectIsMapAvailable);
  const isDenied = useSelector(selectLocationPermission) === 'denied';
  if (!isMapAvailable) {
    return null;
  }
  if (isDenied) {
    return (
      <IconButton
        icon={NavigationOff}
        label={t('home.enableLocation')}
        variant="floating"
        onPress={() => void linking.openSettings().catch(monitoring.reportError)}
      />
    );
  }
  return (
    <IconButton icon={Navigation} label={t('home.recenter')} variant="floating" onPress={onPress} />
  );
}
